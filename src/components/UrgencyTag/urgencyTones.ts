import type { Urgency } from '../../domain/records';
import type { Tone } from '../../theme';

export const URGENCY_TONES = {
  critical: 'danger',
  high: 'warning',
  normal: 'tint',
  low: 'neutral',
} as const satisfies Record<Urgency, Tone>;
