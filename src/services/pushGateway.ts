import type { ServerEvent } from '../api/generated/types.gen';
import type { Unsubscribe } from './unsubscribe';

/**
 * Says that the server may have news. The content arrives by sync, so a notification that was
 * withdrawn in the meantime is never displayed.
 */
export interface PushMessage {
  type: ServerEvent['type'];
}

/** The system may suspend the app as soon as the returned promise settles. */
export type PushListener = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Starts delivery in the background. Add a listener first: a message may be waiting. */
  register(): Promise<void>;
  onMessage(listener: PushListener): Unsubscribe;
}
