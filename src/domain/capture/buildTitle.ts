import { isBlank } from './textRanges';
import type { CaptureToken } from './types';

const SEPARATOR = /[\s\u200b\u200e\u200f,;:|、，：・–—-]/;
// A sign before a digit or a bracket belongs to a number or an emoticon.
const LEADING_SEPARATORS = /^(?:[\s\u200b\u200e\u200f,、，：・]|[;:|–—-](?![\d()]))*/;
const CLOSING_PUNCTUATION = /^[.!?)\]。！？）](?:[\s.!?。]|$)/;
const BRACKET_PAIRS = ['()', '[]', '（）', '【】', '**'];
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const RANGE_START = /[\d０-９日][-–~〜～]$/;
const LABEL_END = /(?::|\s[|–—-])\s+$/;
const MIN_LABEL_WORD_COUNT = 3;

function trimTrailingSeparators(text: string): string {
  let end = text.length;
  while (SEPARATOR.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** Joins the texts on both sides of a removed token, without the punctuation that set it off. */
function joinSegments(before: string, after: string): string {
  const head = trimTrailingSeparators(before);
  const tail = after.replace(LEADING_SEPARATORS, '');
  if (BRACKET_PAIRS.includes(head.slice(-1) + tail.charAt(0))) {
    return joinSegments(head.slice(0, -1), tail.slice(1));
  }
  if (head === '') return CLOSING_PUNCTUATION.test(tail) ? tail.slice(1) : tail;
  if (CLOSING_PUNCTUATION.test(tail) || /[(（[¿¡]$/.test(head)) return head + tail;
  const leadingGap = before.slice(head.length);
  const trailingGap = after.slice(0, after.length - tail.length);
  if (!isBlank(trailingGap)) return head + trailingGap + tail;
  return head + (leadingGap || trailingGap) + tail;
}

function isRemovedFromTitle(line: string, token: CaptureToken): boolean {
  // The last day of "March 15-18" cannot leave without making the first unreadable.
  if (token.kind === 'date') return !RANGE_START.test(line.slice(0, token.start).slice(-2));
  if (token.kind !== 'link') return true;
  // A link is usually part of the sentence. It leaves only where it trails a label of its own.
  if (!isBlank(line.slice(token.end))) return false;
  const label = line.slice(0, token.start);
  const wordCount = trimTrailingSeparators(label).trim().split(/\s+/).length;
  return LABEL_END.test(label.slice(-4)) && wordCount >= MIN_LABEL_WORD_COUNT;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|\t/g, ' ').trim();
}

/** Removes `tokens`, which are in text order, from `line`, unless that would leave no word. */
export function buildTitle(line: string, tokens: readonly CaptureToken[]): string {
  const removedTokens = tokens.filter((token) => isRemovedFromTitle(line, token));
  if (removedTokens.length === 0) return collapseWhitespace(line);

  let title = line.slice(0, removedTokens[0]?.start);
  removedTokens.forEach((token, index) => {
    title = joinSegments(title, line.slice(token.end, removedTokens[index + 1]?.start));
  });
  if (isBlank(line.slice(removedTokens.at(-1)?.end))) title = trimTrailingSeparators(title);
  return collapseWhitespace(WORD_CHARACTER.test(title) ? title : line);
}
