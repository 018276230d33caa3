import type { TextRange } from './types';

/** The replacement of the range `start` to `end` of the previous text by `insertedText`. */
export interface TextEdit extends TextRange {
  insertedText: string;
}

const WORD_LETTER = /[a-zà-ÿא-ת]/;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** Returns the smallest single replacement that turns `previousText` into `newText`. */
export function findTextEdit(previousText: string, newText: string): TextEdit {
  const sharedLength = Math.min(previousText.length, newText.length);
  let start = 0;
  while (start < sharedLength && previousText[start] === newText[start]) start += 1;
  if (start > 0 && LOW_SURROGATE.test(newText.charAt(start))) start -= 1;

  let suffixLength = 0;
  while (
    suffixLength < sharedLength - start &&
    previousText.at(-suffixLength - 1) === newText.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  if (LOW_SURROGATE.test(newText.charAt(newText.length - suffixLength))) suffixLength -= 1;

  return {
    start,
    end: previousText.length - suffixLength,
    insertedText: newText.slice(start, newText.length - suffixLength),
  };
}

function findOccurrences(text: string, searchText: string, start: number, end: number): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(searchText, start);
  while (offset !== -1 && offset < end) {
    offsets.push(offset);
    offset = text.indexOf(searchText, offset + 1);
  }
  return offsets;
}

/** Returns a function that gives a range's position after `edit`, or null if its text changed. */
export function createRangeMapper(
  edit: TextEdit,
  previousText: string,
): (range: TextRange) => TextRange | null {
  const newText =
    previousText.slice(0, edit.start) + edit.insertedText + previousText.slice(edit.end);
  const shift = newText.length - previousText.length;
  const offsetMapsByText = new Map<string, Map<number, number | undefined>>();

  /** Pairs the occurrences of `text` that overlap the edit, before and after it, in order. */
  function mapOccurrences(text: string): Map<number, number | undefined> {
    const start = edit.start - text.length + 1;
    const newOffsets = findOccurrences(newText, text, start, edit.end + shift);
    return new Map(
      findOccurrences(previousText, text, start, edit.end).map((offset, index) => [
        offset,
        newOffsets[index] ?? newOffsets.at(-1),
      ]),
    );
  }

  return ({ start, end }) => {
    if (end <= edit.start) return { start, end };
    if (start >= edit.end) return { start: start + shift, end: end + shift };

    // Changes on both sides of a range appear as one edit around it: find the same occurrence again.
    const text = previousText.slice(start, end);
    const offsetMap = offsetMapsByText.get(text) ?? mapOccurrences(text);
    offsetMapsByText.set(text, offsetMap);
    const newStart = offsetMap.get(start);
    return newStart === undefined ? null : { start: newStart, end: newStart + text.length };
  };
}

/** Extends a replacement to whole words: "Monday" over "Friday" leaves no "day" of the old word. */
function extendToWords(edit: TextEdit, previousText: string): TextEdit {
  if (edit.insertedText === '' || edit.start === edit.end) return edit;
  let { start, end } = edit;
  while (WORD_LETTER.test(previousText.charAt(start - 1))) start -= 1;
  while (WORD_LETTER.test(previousText.charAt(end))) end += 1;
  const insertedText =
    previousText.slice(start, edit.start) + edit.insertedText + previousText.slice(edit.end, end);
  return { start, end, insertedText };
}

/** Autocorrection capitalises weekdays. `toLowerCase` on all letters could change offsets. */
function toAsciiLowerCase(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** Returns what is left of `range` after an `edit` that overlaps it. */
function findRemainingRange(range: TextRange, edit: TextEdit): TextRange | null {
  const insertedEnd = edit.start + edit.insertedText.length;
  const start = range.start < edit.start ? range.start : insertedEnd;
  const end = range.end > edit.end ? insertedEnd + range.end - edit.end : edit.start;
  return start < end ? { start, end } : null;
}

/**
 * Carries the ranges of dismissed chips from `previousText` to `newText`. A range follows its text
 * and ends only when all of that text has been deleted or replaced.
 */
export function mapDismissedRanges(
  ranges: readonly TextRange[],
  previousText: string,
  newText: string,
): TextRange[] {
  const lowerCaseText = toAsciiLowerCase(previousText);
  const edit = extendToWords(findTextEdit(lowerCaseText, toAsciiLowerCase(newText)), lowerCaseText);
  const findUnchangedRange = createRangeMapper(edit, lowerCaseText);
  return ranges.flatMap(
    (range) => findUnchangedRange(range) ?? findRemainingRange(range, edit) ?? [],
  );
}
