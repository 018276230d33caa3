import type { TextDirection } from '../languages';
import { getTextDirection } from './getTextDirection';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Prepares `text` for insertion into a sentence of `sentenceDirection`. Text with letters of the
 * opposite direction is wrapped in bidi isolates, so that it cannot reorder the sentence.
 */
export function isolateText(text: string, sentenceDirection: TextDirection): string {
  const hasOppositeLetter = Array.from(text).some(
    (character) => (getTextDirection(character) ?? sentenceDirection) !== sentenceDirection,
  );
  return hasOppositeLetter ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}
