import type { Unsubscribe } from './unsubscribe';

export interface KeyCommandService {
  /** Calls `listener` for Command-N (Ctrl-N on Android) on a hardware keyboard. */
  onCaptureCommand(listener: () => void): Unsubscribe;
}
