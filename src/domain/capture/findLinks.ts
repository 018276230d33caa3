import type { TextRange } from './types';

export interface Link extends TextRange {
  url: string;
}

// Whitespace, quotes, direction marks, full-width punctuation and emoji end a link.
const LINK_PATTERN =
  /(?<![a-z\d])https?:\/\/[^\s<>"`“”«»…\u0085\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2600-\u27bf\u3000-\u3004\u3008-\u303f\ud800-\udfff\uff01-\uff65]+/gi;
const HOST_START = /^https?:\/\/[^/?#.,:;!)\]}]/i;
const JAPANESE_CHARACTER = /[\u3005\u3040-\u30ff\u4e00-\u9fff]/;
const JAPANESE_SEGMENT_START = /[/=#_+-]/;
const OBJECT_PARTICLE = 'を';
const TRAILING_PUNCTUATION = ".,;:!?'’*";
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

/**
 * Japanese is written without spaces, so it belongs to a link only where it starts a path segment
 * or a value with kanji or katakana, as in `/wiki/東京`. Elsewhere the sentence has resumed.
 */
function findJapaneseBoundary(url: string): number {
  const index = url.search(JAPANESE_CHARACTER);
  if (index === -1) return url.length;
  const startsSegment =
    JAPANESE_SEGMENT_START.test(url.charAt(index - 1)) && !/[ぁ-ん]/.test(url.charAt(index));
  if (!startsSegment) return index;
  const particleIndex = url.indexOf(OBJECT_PARTICLE, index);
  return particleIndex === -1 ? url.length : particleIndex;
}

/** Returns the offset of the first bracket of `url` that has no partner, or its length. */
function findUnmatchedBracket(url: string): number {
  const openIndexes: number[] = [];
  for (let index = 0; index < url.length; index += 1) {
    const character = url.charAt(index);
    if (OPENING_BRACKETS.includes(character)) openIndexes.push(index);
    else if (CLOSING_BRACKETS.includes(character) && openIndexes.pop() === undefined) return index;
  }
  return openIndexes[0] ?? url.length;
}

function trimLink(matchedText: string): string {
  const url = matchedText.slice(0, findJapaneseBoundary(matchedText));
  let end = findUnmatchedBracket(url);
  while (TRAILING_PUNCTUATION.includes(url.charAt(end - 1))) end -= 1;
  return url.slice(0, end);
}

/** Finds the http and https links of `text`, without the punctuation of the sentence around them. */
export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  const pattern = new RegExp(LINK_PATTERN);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const linkText = trimLink(match[0]);
    pattern.lastIndex = match.index + linkText.length;
    if (!HOST_START.test(linkText)) continue;
    // Keyboards capitalise the first letter, and Android matches schemes case-sensitively.
    const url = linkText.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    links.push({ start: match.index, end: pattern.lastIndex, url });
  }
  return links;
}
