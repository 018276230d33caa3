import type { TextDirection } from '../languages';

const LETTER = /\p{L}/u;
// Hebrew, Arabic and the other right-to-left blocks, with their presentation forms.
const RTL_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter in `text`, or null if `text` has no letter. */
export function getTextDirection(text: string): TextDirection | null {
  const letter = LETTER.exec(text)?.[0];
  if (letter === undefined) {
    return null;
  }
  return RTL_CHARACTER.test(letter) ? 'rtl' : 'ltr';
}
