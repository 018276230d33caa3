import { MAX_PASTED_LINES, splitPastedList } from '../capture/splitPastedList';
import { findTextEdit, mapDismissedRanges } from '../capture/textEdits';
import { findTitleEnd, isBlank, LINE_BREAK } from '../capture/textRanges';
import type { TextRange } from '../capture/types';
import { TEXT_LIMITS } from '../limits';
import { countCodePoints } from '../text/countCodePoints';

export interface CaptureDraft {
  /** The title field. It has several lines only while a pasted list awaits the user's choice. */
  text: string;
  details: string;
  /** The ranges of `joinDraft(draft)` whose chips were dismissed. */
  dismissedRanges: TextRange[];
}

/** `list` awaits the choice between one item and one item a line. */
export type DraftStatus = 'blank' | 'ready' | 'tooLong' | 'list' | 'tooManyLines';

export const EMPTY_DRAFT: CaptureDraft = { text: '', details: '', dismissedRanges: [] };

/** Returns the text that an inbox item stores: the title, then the details on further lines. */
export function joinDraft({ text, details }: CaptureDraft): string {
  return details === '' ? text : `${text}\n${details}`;
}

/** Replaces `fields` and moves the dismissed ranges with their text. */
export function editDraft(
  draft: CaptureDraft,
  fields: Partial<Pick<CaptureDraft, 'text' | 'details'>>,
): CaptureDraft {
  const newDraft = { ...draft, ...fields };
  const ranges = mapDismissedRanges(draft.dismissedRanges, joinDraft(draft), joinDraft(newDraft));
  return { ...newDraft, dismissedRanges: ranges };
}

/**
 * Applies a change of the title field. A paste of one item loses the line breaks that a spreadsheet
 * cell or a copied list item brings along and, at the start of the field, its list marker.
 */
export function editTitle(draft: CaptureDraft, text: string): CaptureDraft {
  const { start, insertedText } = findTextEdit(draft.text, text);
  const pastedItems = LINE_BREAK.test(insertedText) ? splitPastedList(insertedText) : null;
  if (!pastedItems || pastedItems.length > 1 || LINE_BREAK.test(draft.text)) {
    return editDraft(draft, { text });
  }
  const lines = start === 0 ? pastedItems : insertedText.split(LINE_BREAK).filter(Boolean);
  const suffix = text.slice(start + insertedText.length);
  return editDraft(draft, { text: text.slice(0, start) + lines.join(' ') + suffix });
}

/** Adds `text` on a line of its own, so that the user chooses whether it joins the draft's item. */
export function appendText(draft: CaptureDraft, text: string): CaptureDraft {
  if (isBlank(text)) {
    return draft;
  }
  return editDraft(draft, { text: isBlank(draft.text) ? text : `${draft.text}\n${text}` });
}

export function dismissRange(draft: CaptureDraft, { start, end }: TextRange): CaptureDraft {
  return { ...draft, dismissedRanges: [...draft.dismissedRanges, { start, end }] };
}

/** Keeps the first line of a pasted list as the title, and moves the others to the details. */
export function mergeList(draft: CaptureDraft): CaptureDraft {
  const titleEnd = findTitleEnd(draft.text);
  const laterLines = draft.text.slice(titleEnd).trim();
  return editDraft(draft, {
    text: draft.text.slice(0, titleEnd).trim(),
    details: [laterLines, draft.details].filter(Boolean).join('\n'),
  });
}

/** Returns one draft for each item of a pasted list. The first keeps the details. */
export function splitList(draft: CaptureDraft): CaptureDraft[] {
  return splitPastedList(draft.text).map((text, index) =>
    index === 0
      ? editDraft(mergeList(draft), { text, details: draft.details })
      : { ...EMPTY_DRAFT, text },
  );
}

function countListItems({ text }: CaptureDraft): number {
  return LINE_BREAK.test(text) ? splitPastedList(text).length : 1;
}

export function getDraftStatus(draft: CaptureDraft): DraftStatus {
  const itemCount = countListItems(draft);
  if (itemCount > 1) {
    return itemCount > MAX_PASTED_LINES ? 'tooManyLines' : 'list';
  }
  const text = joinDraft(draft);
  if (isBlank(text)) {
    return 'blank';
  }
  return countCodePoints(text) > TEXT_LIMITS.inboxItemText ? 'tooLong' : 'ready';
}
