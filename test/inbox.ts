import { fireEvent, screen } from '@testing-library/react-native';
import { parseCapture } from '../src/domain/capture/parseCapture';
import type { CaptureOptions } from '../src/domain/capture/types';
import { toCalendarDate } from '../src/domain/dates/calendarDate';
import type { Clarification, InboxItem } from '../src/domain/records';
import { createId } from '../src/sync/createId';
import { createTestInboxItem, type TestRecords } from './records';
import { flushPromises, renderApp } from './renderApp';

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

export async function renderInbox(records: TestRecords = {}) {
  const app = await renderApp(records, { url: 'tendril://inbox' });
  await screen.findByRole('heading', { name: 'Inbox' });
  return app;
}

export async function performRowAction(title: string, actionName: string) {
  const row = await screen.findByRole('button', { name: title });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPromises();
}
