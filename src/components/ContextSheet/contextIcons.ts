import type { Context } from '../../domain/records';
import type { IconName } from '../Icon/Icon';

export const CONTEXT_ICONS = {
  place: 'map-pin',
  calendar: 'calendar-days',
  person: 'user',
  manual: 'at-sign',
} as const satisfies Record<Context['type'], IconName>;
