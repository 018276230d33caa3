import { foldText } from '../text/foldText';
import type { TextRange } from './types';

/** A text prepared for matching, with the offsets that lead back to what was typed. */
export interface NormalizedText {
  text: string;
  sourceText: string;
  /** For each code unit of `text`, the range of its character in `sourceText`. */
  sourceRanges: TextRange[];
}

const CHARACTER_WITH_MARKS = /[^](?:\p{M}|[\uff9e\uff9f])*/gu;
// Katakana marks where a Japanese word ends, and a circled number or a fraction is no date.
const UNFOLDED_CHARACTER = /^[\u30a1-\u30ff\u00bc-\u00be\u2150-\u215f\u2460-\u2473]/;
const HALF_WIDTH_KATAKANA = /^[\uff66-\uff9f]/;
const INVISIBLE_CHARACTER = /^[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

function normalizeCharacter(character: string): string {
  if (character.length === 1 && character >= ' ' && character <= '~') {
    return character.toLowerCase();
  }
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (/^\s/.test(character)) return ' ';
  if (/[\u05be\u2010-\u2015\u2212]/.test(character)) return '-';
  if (HALF_WIDTH_KATAKANA.test(character)) return character.normalize('NFKC');
  return UNFOLDED_CHARACTER.test(character) ? character.normalize('NFC') : foldText(character);
}

/**
 * Removes the differences that carry no meaning: case, accents, vowel points, character width,
 * typographic punctuation, invisible characters and repeated whitespace.
 */
export function normalizeText(sourceText: string): NormalizedText {
  const codeUnits: string[] = [];
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of sourceText.match(CHARACTER_WITH_MARKS) ?? []) {
    const range = { start, end: start + character.length };
    start = range.end;
    for (const codeUnit of normalizeCharacter(character).split('')) {
      if (codeUnit === ' ' && codeUnits.at(-1) === ' ') continue;
      codeUnits.push(codeUnit);
      sourceRanges.push(range);
    }
  }
  return { text: codeUnits.join(''), sourceText, sourceRanges };
}

export function normalizeName(name: string): string {
  return normalizeText(name).text.trim();
}

/** Converts a range of the normalized text, which must not be empty, to one of the source text. */
export function toSourceRange(line: NormalizedText, { start, end }: TextRange): TextRange {
  return {
    start: line.sourceRanges[start]?.start ?? line.sourceText.length,
    end: line.sourceRanges[end - 1]?.end ?? line.sourceText.length,
  };
}
