import type { TextDirection } from '../languages';

const LETTER = /\p{L}/u;
// Hebrew, Arabic and the other right-to-left blocks, with their presentation forms.
const RTL_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const INNERMOST_ISOLATE = /\u2068[^\u2068\u2069]*\u2069/g;

/**
 * Returns the direction of the first letter in `text`, or null if there is none. Like the Unicode
 * bidi algorithm, it skips the parts that `isolateText` wrapped.
 */
export function getTextDirection(text: string): TextDirection | null {
  const letter = LETTER.exec(removeIsolates(text))?.[0];
  if (letter === undefined) {
    return null;
  }
  return RTL_CHARACTER.test(letter) ? 'rtl' : 'ltr';
}

function removeIsolates(text: string): string {
  const remainder = text.replace(INNERMOST_ISOLATE, '');
  return remainder === text ? text : removeIsolates(remainder);
}
