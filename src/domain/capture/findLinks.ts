import type { CaptureToken, TextRange } from './types';

export interface Link extends TextRange {
  url: string;
}

/** Whitespace, quotes, brackets, direction marks, full-width punctuation and emoji. */
const DELIMITERS =
  '\\s<>"`“”«»…()[\\]\\u0085\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\u2600-\\u27bf' +
  '\\u3000-\\u3004\\u3008-\\u303f\\ud800-\\udfff\\uff01-\\uff65';
const KANJI_AND_KATAKANA = '\\u3005\\u30a1-\\u30ff\\u4e00-\\u9fff';
const PLAIN_CHARACTER = `[^${DELIMITERS}${KANJI_AND_KATAKANA}ぁ-ん]`;
const BRACKET_PAIR = `\\([^${DELIMITERS}]*\\)|\\[[^${DELIMITERS}]*\\]`;
/**
 * Japanese is written without spaces, so it belongs to a link only where it starts a path segment
 * or a value with kanji or katakana, as in `/wiki/東京`, and only up to the object particle を.
 */
const JAPANESE_SEGMENT = `(?<=[/=#_+-]\\d{0,4})[${KANJI_AND_KATAKANA}][${KANJI_AND_KATAKANA}ぁ-ゑん\\d]*`;
const LINK_PATTERN = new RegExp(
  `\\bhttps?://(?![/?#.,:;!'*(])(?:(?![,;]https?://)${PLAIN_CHARACTER}|${BRACKET_PAIR}|${JAPANESE_SEGMENT})+`,
  'gi',
);
const TRAILING_PUNCTUATION = ".,;:!?'’*";

/** Finds the http and https links of `text`, without the punctuation of the sentence around them. */
export function findLinks(text: string): Link[] {
  return Array.from(text.matchAll(LINK_PATTERN), (match) => {
    const start = match.index;
    let end = start + match[0].length;
    while (TRAILING_PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
    // Keyboards capitalise the first letter, and Android matches schemes case-sensitively.
    const url = text.slice(start, end).replace(/^https?/i, (scheme) => scheme.toLowerCase());
    return { start, end, url };
  });
}

export function toLinkToken({ start, end, url }: Link): CaptureToken {
  return { kind: 'link', start, end, value: url };
}

/** Returns the host of `url` without "www.", as a link's short label. */
export function getLinkHost(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?([^/?#]*).*/, '$1');
}
