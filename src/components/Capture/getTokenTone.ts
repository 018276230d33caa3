import type { CaptureToken } from '../../domain/capture/types';
import { isUrgency } from '../../domain/capture/urgencyWords';
import type { Tone } from '../../theme';
import { URGENCY_TONES } from '../UrgencyTag/urgencyTones';

/** Returns the tone that a recognised part has both as a highlight and as a chip. */
export function getTokenTone({ kind, value }: Pick<CaptureToken, 'kind' | 'value'>): Tone {
  if (kind === 'urgency' && isUrgency(value)) {
    return URGENCY_TONES[value];
  }
  return kind === 'link' ? 'info' : 'tint';
}
