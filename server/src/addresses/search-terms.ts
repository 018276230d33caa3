// An address and a query are reduced to the same terms, which hold only letters and digits.

const JAPANESE_CHARACTERS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;
const JAPANESE_PATTERN = new RegExp(`[${JAPANESE_CHARACTERS}]`, 'u');
const TERM_PATTERN = new RegExp(
  String.raw`[${JAPANESE_CHARACTERS}]+|\d+|(?:(?![${JAPANESE_CHARACTERS}])[\p{L}\p{Mc}])+`,
  'gu',
);

/** Combining marks except the dakuten and handakuten, format characters, and quotes in a word. */
const IGNORED_PATTERN = /(?![\u3099\u309A])\p{Mn}|[\p{Cf}'"`‘’“”ʻʼ׳״]/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const KANJI_DIGITS = '一二三四五六七八九';

/** Words for "street" that users type and address files omit. */
const STOP_WORDS = new Set(['רחוב', 'רח']);

const SYNONYM_GROUPS = [
  ['street', 'st'],
  ['saint', 'st'],
  ['avenue', 'ave', 'av'],
  ['avenida', 'avda', 'av'],
  ['boulevard', 'blvd'],
  ['road', 'rd'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['place', 'pl'],
  ['court', 'ct'],
  ['square', 'sq'],
  ['highway', 'hwy'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['calle', 'cl', 'c'],
  ['שדרות', 'שד'],
];

const SYNONYMS = new Map<string, string[]>();
for (const group of SYNONYM_GROUPS) {
  for (const word of group) SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), ...group]);
}

export function isJapanese(text: string): boolean {
  return JAPANESE_PATTERN.test(text);
}

/** Converts a kanji numeral from 一 to 九十九. */
function parseKanjiNumber(numeral: string): number {
  const parseDigit = (digit = '') => (digit === '' ? 0 : KANJI_DIGITS.indexOf(digit) + 1);
  const [first, units] = numeral.split('十');
  return units === undefined
    ? parseDigit(first)
    : (parseDigit(first) || 1) * 10 + parseDigit(units);
}

function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_PATTERN, '')
      .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
      .normalize('NFC')
      // 一丁目19番11号 and 1-19-11 are the same block and building.
      .replace(/[一二三四五六七八九十]+(?=丁目)/g, (numeral) => String(parseKanjiNumber(numeral)))
      .replace(/(?<=\d)(丁目|番地?|号|ー|の)/g, ' ')
  );
}

/** Japanese has no spaces between words, so a run of it becomes its overlapping character pairs. */
function splitRun(run: string): string[] {
  const characters = Array.from(run);
  return isJapanese(run) && characters.length > 1
    ? characters.slice(1).map((character, index) => characters[index] + character)
    : [run];
}

/** Returns the terms of `text` in order, without case, accents, Hebrew points or width. */
export function extractTerms(text: string): string[] {
  const runs = foldText(text).match(TERM_PATTERN) ?? [];
  return runs.filter((run) => !STOP_WORDS.has(run)).flatMap(splitRun);
}

/** Returns the terms under which `text` is found, which include its abbreviations in both forms. */
export function extractIndexTerms(text: string): string[] {
  return extractTerms(text).flatMap((term) => SYNONYMS.get(term) ?? term);
}

export function hasSynonyms(term: string): boolean {
  return SYNONYMS.has(term);
}

/** True for a word such as "street" or "north", and for any prefix of one. */
export function isGenericPrefix(term: string): boolean {
  return [...SYNONYMS.keys()].some((word) => word.startsWith(term));
}

/** Returns the one term that stands for a town's whole name, so that an exact name ranks first. */
export function buildNameTerm(terms: string[]): string {
  return `=${terms.join('')}`;
}

/** Marks a term of a town's own name, which ranks above a match in one of its many aliases. */
export function buildOwnNameTerm(term: string): string {
  return `^${term}`;
}

export function isWord(term: string): boolean {
  return /^\p{L}/u.test(term);
}
