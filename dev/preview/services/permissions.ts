import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../../src/services/permissions';
import { createSessionValue } from './createSessionValue';

type Statuses = Record<PermissionName, PermissionStatus>;

export interface PreviewPermissions extends PermissionService {
  getStatuses(): Statuses;
  /** Models a change in the system's settings, followed by the return to the app. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Returns the permissions for which the app opened Settings, oldest first. */
  getOpenedSettings(): PermissionName[];
}

/** The system's prompt is skipped: requesting an undetermined permission grants it. */
export function createPreviewPermissions(): PreviewPermissions {
  const statuses = createSessionValue<Statuses>('tendril.permissions', {
    location: 'undetermined',
    calendar: 'undetermined',
    contacts: 'undetermined',
    notifications: 'undetermined',
  });
  const openedSettings: PermissionName[] = [];

  function setStatus(name: PermissionName, status: PermissionStatus) {
    statuses.setValue({ ...statuses.getValue(), [name]: status });
  }

  return {
    getStatus: async (name) => statuses.getValue()[name],
    async requestPermission(name) {
      const isGranted = statuses.getValue()[name] !== 'denied';
      setStatus(name, isGranted ? 'granted' : 'denied');
      return isGranted;
    },
    openSettings: async (name) => void openedSettings.push(name),
    onChange: statuses.onChange,
    getStatuses: statuses.getValue,
    setStatus,
    getOpenedSettings: () => [...openedSettings],
  };
}
