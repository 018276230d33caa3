import type { PermissionName } from '../../services/permissions';
import type { IconName } from '../Icon/Icon';

export const PERMISSION_ICONS = {
  location: 'map-pin',
  calendar: 'calendar-days',
  contacts: 'contact',
  notifications: 'bell-ring',
} as const satisfies Record<PermissionName, IconName>;
