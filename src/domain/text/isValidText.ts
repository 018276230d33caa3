import { isBlank } from '../capture/textRanges';
import { countCodePoints } from './countCodePoints';

/** True if `text` is not blank and has at most `limit` code points. */
export function isValidText(text: string, limit: number): boolean {
  return !isBlank(text) && countCodePoints(text) <= limit;
}
