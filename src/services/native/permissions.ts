import { AppState, Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionName, PermissionService, SystemPermissionStatus } from '../permissions';

type DataPermissionName = Exclude<PermissionName, 'notifications'>;

const IOS_PERMISSIONS: Record<DataPermissionName, Permission[]> = {
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  calendar: [PERMISSIONS.IOS.CALENDARS],
  contacts: [PERMISSIONS.IOS.CONTACTS],
};

const ANDROID_PERMISSIONS: Record<DataPermissionName, Permission[]> = {
  // Android 12 ignores a request for the first alone, and the user may grant only the second.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
  calendar: [PERMISSIONS.ANDROID.READ_CALENDAR],
  contacts: [PERMISSIONS.ANDROID.READ_CONTACTS],
};

export function createPermissionService(): PermissionService {
  const permissions = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
  const listeners = new Set<() => void>();
  const emitChange = () => listeners.forEach((listener) => listener());
  AppState.addEventListener('change', (appState) => appState === 'active' && emitChange());

  return {
    async getStatus(name) {
      return toSystemStatus(
        name === 'notifications'
          ? [(await checkNotifications()).status]
          : Object.values(await checkMultiple(permissions[name])),
      );
    },
    async requestPermission(name) {
      const statuses =
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'badge', 'sound'])).status]
          : Object.values(await requestMultiple(permissions[name]));
      emitChange();
      return toSystemStatus(statuses) === 'granted';
    },
    openSettings: (name) =>
      openSettings(name === 'notifications' ? 'notifications' : 'application'),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function toSystemStatus(statuses: LibraryStatus[]): SystemPermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  // The library's `denied` means "requestable" on iOS. On Android a check never gives `blocked`.
  if (statuses.includes('denied')) {
    return Platform.OS === 'ios' ? 'undetermined' : 'notGranted';
  }
  return 'denied';
}
