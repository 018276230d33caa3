import { lruMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { buildNextList, type NextList } from '../../domain/next/buildNextList';
import { findAttentionItems, type AttentionItem } from '../../domain/next/findAttentionItems';
import { countTasksByView, type NextFilter, type NextView } from '../../domain/next/nextFilter';
import type { ReferenceDates } from '../../domain/next/rankTasks';
import type { FollowUp, InboxItem, Task } from '../../domain/records';
import type { RootState } from '../store';
import { selectUnclarifiedItems } from './inbox';
import { selectRecords } from './records';
import { selectUserId } from './session';

const previousTasksByView = new Map<NextView, Task[]>();

const getNextList = lruMemoize(
  (tasks: readonly Task[], filter: NextFilter, userId: string, dates: ReferenceDates) => {
    const list = buildNextList(tasks, filter, userId, dates, previousTasksByView.get(filter.view));
    previousTasksByView.set(filter.view, list.tasks);
    return list;
  },
);

/** Memoised on the identity of `filter` and `dates`. */
export function selectNextList(
  state: RootState,
  filter: NextFilter,
  dates: ReferenceDates,
): NextList {
  return getNextList(selectRecords(state, 'task'), filter, selectUserId(state), dates);
}

const getViewCounts = lruMemoize(countTasksByView);

export function selectViewCounts(state: RootState, filter: NextFilter, today: CalendarDate) {
  return getViewCounts(selectRecords(state, 'task'), filter, selectUserId(state), today);
}

const getAttentionItems = lruMemoize(
  (
    tasks: readonly Task[],
    unclarifiedItems: readonly InboxItem[],
    dueFollowUps: readonly FollowUp[],
    userId: string,
    today: CalendarDate,
  ) => findAttentionItems({ tasks, unclarifiedItems, dueFollowUps }, userId, today),
);

export function selectAttentionItems(
  state: RootState,
  dueFollowUps: readonly FollowUp[],
  today: CalendarDate,
): AttentionItem[] {
  const tasks = selectRecords(state, 'task');
  const items = selectUnclarifiedItems(state);
  return getAttentionItems(tasks, items, dueFollowUps, selectUserId(state), today);
}
