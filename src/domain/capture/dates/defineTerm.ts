import type { DateFields } from './types';

/** The words or digits that give one field its value. */
export interface Term {
  field: keyof DateFields;
  /** Plain text, not patterns. */
  words: readonly string[];
  /** A regular expression for the values that are written as numerals. */
  numeralPattern?: string;
  parse: (text: string) => number;
}

/** Maps spellings, separated by `|`, to their value. */
export type Lexicon = Record<string, number>;

/** Numbers `spellings` consecutively from `firstValue`. */
export function enumerateWords(spellings: readonly string[], firstValue: number): Lexicon {
  return Object.fromEntries(spellings.map((words, index) => [words, firstValue + index]));
}

/** `numeralPattern` must match text that starts with the digits of its value. */
export function defineTerm(
  field: keyof DateFields,
  lexicon: Lexicon,
  numeralPattern?: string,
): Term {
  const values = new Map<string, number>();
  for (const [words, value] of Object.entries(lexicon)) {
    for (const word of words.split('|')) values.set(word, value);
  }
  return {
    field,
    words: Array.from(values.keys()),
    numeralPattern,
    parse: (text) => values.get(text) ?? parseInt(text, 10),
  };
}

/** Returns a regular expression for `term` that prefers numerals, then the longest word. */
export function buildTermPattern({ words, numeralPattern }: Term): string {
  const wordPatterns = [...words]
    .sort((first, second) => second.length - first.length)
    .map((word) => word.replace(/[\\^$.*+?()[\]{}]/g, '\\$&'));
  return (numeralPattern ? [numeralPattern, ...wordPatterns] : wordPatterns).join('|');
}

/** Returns the term that `placeholder`, such as `{weekday}`, names. */
export function getTerm(terms: Record<string, Term>, placeholder: string): Term {
  const term = terms[placeholder.slice(1, -1)];
  if (!term) throw new Error(`Unknown term ${placeholder} in a date template`);
  return term;
}
