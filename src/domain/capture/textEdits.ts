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

/** Returns where the text of `range` is after `edit`, or null if the edit changed that text. */
export function findUnchangedRange(
  range: TextRange,
  edit: TextEdit,
  previousText: string,
): TextRange | null {
  const offset = edit.insertedText.length - (edit.end - edit.start);
  if (range.end <= edit.start) return { start: range.start, end: range.end };
  if (range.start >= edit.end) return { start: range.start + offset, end: range.end + offset };

  // Changes on both sides of a range appear as one edit around it: find the same occurrence again.
  const rangeText = previousText.slice(range.start, range.end);
  const windowStart = Math.min(range.start, edit.start);
  const occurrenceCount = previousText.slice(windowStart, range.start).split(rangeText).length;
  const editedWindow =
    previousText.slice(windowStart, edit.start) +
    edit.insertedText +
    previousText.slice(edit.end, Math.max(range.end, edit.end));
  const segments = editedWindow.split(rangeText).slice(0, -1).slice(0, occurrenceCount);
  if (segments.length === 0) return null;
  const start = windowStart + segments.join(rangeText).length;
  return { start, end: start + rangeText.length };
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
  return ranges.flatMap(
    (range) =>
      findUnchangedRange(range, edit, lowerCaseText) ?? findRemainingRange(range, edit) ?? [],
  );
}
