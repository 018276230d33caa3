import type { Tone } from '../../theme';

export const URGENCY_TONES = {
  critical: 'danger',
  high: 'warning',
  normal: 'tint',
  low: 'neutral',
} as const satisfies Record<string, Tone>;

export type Urgency = keyof typeof URGENCY_TONES;
