import type { Unsubscribe } from './unsubscribe';

export interface NetworkService {
  /** Calls `listener` with the current connectivity, then on every change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
