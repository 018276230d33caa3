import { foldText } from '../text/foldText';
import { STOP_WORDS } from './stopWords';

export interface TextFeatures {
  /** Distinct content terms: word stems, katakana words and kanji bigrams. */
  terms: string[];
  /** Every stem, stop words included, each between spaces, so that `includes` matches only whole tokens. */
  phrase: string;
}

/** Bounds the cost of a long capture, whose subject is in its first sentences. */
const MAX_TEXT_LENGTH = 200;

/** Japanese has no spaces, so a change of script ends a token. Hiragana is mostly grammar: one token per character. */
const TOKEN_PATTERN = /[a-z0-9]+|[א-ת]+|[一-鿿々]+|[ぁ-ゖ]/g;
const KATAKANA_WORD_PATTERN = /([ァ-ヺー]+)/;
const KANJI_PATTERN = /[一-鿿]/;
const NUMBER_PATTERN = /^\d+$/;
/** Marks that occur inside a word: apostrophes, and the Hebrew geresh and gershayim as typed on any keyboard. */
const APOSTROPHE_PATTERN = /['’"׳״]/g;

/** A three-letter stem loses only a plural ending, so "cars" and "taxes" are stemmed but "care" is not. */
const LATIN_SUFFIX_PATTERN = /^(?:([a-z]{3})s|([a-z]{2}x)es|([a-z]{4,}?)(?:ing|es|s|e))$/;
const HEBREW_SUFFIX_PATTERN = /^([א-ת]{3,}?)(?:ים|ות|ה|ת)$/;
/** Also removes root letters that look like prefixes, so a word has the same stem with and without a prefix. */
const HEBREW_PREFIX_PATTERN = /^[והבלמשכ]+(?=.{3})/;
const HEBREW_FINAL_LETTER_PATTERN = /[ךםןףץ]$/;

/** Splits at katakana words before folding, because `foldText` converts katakana to hiragana. */
function splitTokens(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(APOSTROPHE_PATTERN, '')
    .split(KATAKANA_WORD_PATTERN)
    .flatMap((segment) =>
      KATAKANA_WORD_PATTERN.test(segment)
        ? foldText(segment)
        : (foldText(segment).match(TOKEN_PATTERN) ?? []),
    );
}

/** In Unicode, the medial form of each Hebrew letter directly follows its final form. */
function getMedialLetter(finalLetter: string): string {
  return String.fromCharCode(finalLetter.charCodeAt(0) + 1);
}

function stemToken(token: string): string {
  return token
    .replace(LATIN_SUFFIX_PATTERN, '$1$2$3')
    .replace(HEBREW_SUFFIX_PATTERN, '$1')
    .replace(HEBREW_PREFIX_PATTERN, '')
    .replace(HEBREW_FINAL_LETTER_PATTERN, getMedialLetter);
}

function getBigrams(token: string): string[] {
  return Array.from({ length: token.length - 1 }, (_, index) => token.slice(index, index + 2));
}

const STOP_TOKENS = new Set(Object.values(STOP_WORDS).flatMap(splitTokens));
/** Hebrew infinitives match only unstemmed: the stem of לסדר (to arrange) is also that of סדרה (a series). */
const STOP_STEMS = new Set(
  [...STOP_TOKENS].filter((token) => !token.startsWith('ל')).map(stemToken),
);

function isContentTerm(term: string): boolean {
  return term.length > 1 && !NUMBER_PATTERN.test(term) && !STOP_STEMS.has(term);
}

/** Tokenises the first `MAX_TEXT_LENGTH` UTF-16 code units of `text`, in any mix of the four languages. */
export function extractTextFeatures(text: string): TextFeatures {
  const tokens = splitTokens(text.slice(0, MAX_TEXT_LENGTH));
  const terms = tokens
    .filter((token) => !STOP_TOKENS.has(token))
    .flatMap((token) => (KANJI_PATTERN.test(token) ? getBigrams(token) : stemToken(token)))
    .filter(isContentTerm);
  return {
    terms: [...new Set(terms)],
    phrase: tokens.map((token) => ` ${stemToken(token)} `).join(''),
  };
}
