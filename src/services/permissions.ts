import type { Unsubscribe } from './unsubscribe';

export const PERMISSION_NAMES = ['location', 'calendar', 'contacts', 'notifications'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `undetermined`: the system has not asked yet. `denied`: the user changes it in Settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** Android reports `undetermined` and `denied` alike, as `notGranted`. */
export type SystemPermissionStatus = PermissionStatus | 'notGranted';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<SystemPermissionStatus>;
  /** Shows the system's prompt, if it still can. Resolves with true if access is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens the app's page in the system's settings. */
  openSettings(name: PermissionName): Promise<void>;
  /** Calls `listener` whenever a status may have changed: after a request and on foregrounding. */
  onChange(listener: () => void): Unsubscribe;
}
