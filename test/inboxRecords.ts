import { parseCapture } from '../src/domain/capture/parseCapture';
import type { CaptureOptions } from '../src/domain/capture/types';
import { toCalendarDate } from '../src/domain/dates/calendarDate';
import type { Clarification, InboxItem } from '../src/domain/records';
import { createId } from '../src/sync/createId';
import { createTestInboxItem } from './records';

/** Returns an item whose tokens are those that capturing `text` would store. */
export function createParsedItem(
  text: string,
  options: Partial<CaptureOptions> = {},
  fields: Partial<InboxItem> = {},
): InboxItem {
  const { tokens } = parseCapture(text, {
    referenceDate: toCalendarDate(new Date()),
    regionCode: 'GB',
    goals: [],
    contexts: [],
    ...options,
  });
  return createTestInboxItem({ text, tokens, ...fields });
}

export function createTestClarification(
  fields: Pick<Clarification, 'inboxItemId'> & Partial<Clarification>,
): Clarification {
  return {
    id: createId(),
    outcome: 'deleted',
    taskId: null,
    goalId: null,
    commentId: null,
    createdGoalId: null,
    snoozedUntil: null,
    clarifiedAt: new Date().toISOString(),
    ...fields,
  };
}
