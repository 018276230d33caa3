import type { CaptureTokenKind } from '../../domain/capture/types';
import type { IconName } from '../Icon/Icon';

export const TOKEN_ICONS = {
  date: 'calendar',
  goal: 'sprout',
  context: 'map-pin',
  urgency: 'flag',
  link: 'link',
} as const satisfies Record<CaptureTokenKind, IconName>;
