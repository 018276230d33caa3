import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * The WidgetKit widgets and the ActivityKit Live Activity. Each `snapshotJson` is a serialised
 * `WidgetSnapshot`. Calls run in order. A failure rejects with the `code` `widgets_failed`.
 */
export interface Spec extends TurboModule {
  /** Stores the snapshot in the App Group and reloads the widgets, unless it is unchanged. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  /**
   * Starts the Live Activity, or updates the running one. Resolves false if the user has disabled
   * Live Activities. iOS starts one only while the app is in the foreground, and ends it after
   * eight hours.
   */
  startLiveActivity(snapshotJson: string): Promise<boolean>;
  /** Updates the running Live Activity. Does nothing if none runs or the user has dismissed it. */
  updateLiveActivity(snapshotJson: string): Promise<void>;
  /** Removes the Live Activity immediately; idempotent. */
  endLiveActivity(): Promise<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('TendrilWidgetsIOS');
