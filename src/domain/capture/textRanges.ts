import type { TextRange } from './types';

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const VISIBLE_CHARACTER = /[^\s\u0085\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Returns the offset at which the first line of `text` that is not blank ends. */
export function findTitleEnd(text: string): number {
  const visibleIndex = Math.max(text.search(VISIBLE_CHARACTER), 0);
  const lineLength = text.slice(visibleIndex).search(LINE_BREAK);
  return lineLength === -1 ? text.length : visibleIndex + lineLength;
}

/** Returns a predicate that tests a range for overlap with `ranges`, in time linear in its length. */
export function createOverlapTest(ranges: readonly TextRange[]): (range: TextRange) => boolean {
  const coverage = new Uint8Array(Math.max(0, ...ranges.map(({ end }) => end)));
  ranges.forEach(({ start, end }) => coverage.fill(1, start, end));
  return ({ start, end }) => coverage.subarray(start, end).includes(1);
}

/** Sorts `ranges` by position and drops each that overlaps an earlier or, at one start, longer one. */
export function removeOverlaps<Range extends TextRange>(ranges: readonly Range[]): Range[] {
  let previousEnd = 0;
  return [...ranges]
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .filter((range) => {
      if (range.start < previousEnd) return false;
      previousEnd = range.end;
      return true;
    });
}
