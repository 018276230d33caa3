import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * One use of the system share sheet, unprocessed. An absent part is an empty string, and at least
 * one part is not blank. The parts have no length limit and may repeat each other.
 */
export type SharedTextEntry = {
  /** A lowercase UUID, stable across reads, so it can serve as the inbox item's id. */
  id: string;
  /** The page title or subject. */
  title: string;
  /** The shared text. On Android a shared link arrives here. */
  text: string;
  /** The shared link; iOS only. */
  url: string;
  /** Milliseconds since the Unix epoch. */
  sharedAt: number;
};

/**
 * The durable queue that the iOS share extension and Android's share activity append to. Both tell
 * the user that the text is saved and neither opens the app, so read the queue after sign-in and
 * whenever the app becomes active. A failure rejects with the `code` `queue_failed`.
 */
export interface Spec extends TurboModule {
  /** Returns every unacknowledged entry, oldest first. */
  getEntries(): Promise<SharedTextEntry[]>;
  /** Removes an entry; idempotent. Call it only after the app has stored the text. */
  acknowledgeEntry(entryId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TendrilSharedText');
