import { countCodePoints } from './countCodePoints';

/** True if `text` is not blank and has at most `limit` code points. */
export function isValidText(text: string, limit: number): boolean {
  return text.trim() !== '' && countCodePoints(text) <= limit;
}
