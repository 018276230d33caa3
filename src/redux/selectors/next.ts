import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { buildNextList, type NextList } from '../../domain/next/buildNextList';
import { findAttentionItems, type AttentionItem } from '../../domain/next/findAttentionItems';
import { countTasksByView, type NextFilter, type NextView } from '../../domain/next/nextFilter';
import { findNextActionIds, type ReferenceDates } from '../../domain/next/rankTasks';
import type { FollowUp, InboxItem, Task } from '../../domain/records';
import type { RootState } from '../store';
import { selectGoalTasks } from './goals';
import { selectUnclarifiedItems } from './inbox';
import { selectOpenTasks } from './openTasks';
import { haveSameElements, selectRecords } from './records';
import { selectUserId } from './session';

/** Memoised per goal, so that changing a task examines one goal's tasks and not the whole account. */
const getGoalNextActionIds = weakMapMemoize((goalTasks: readonly Task[]) => [
  ...findNextActionIds(goalTasks),
]);

const getIdSet = lruMemoize((ids: string[]) => new Set(ids), { equalityCheck: haveSameElements });

function selectNextActionIds(state: RootState): ReadonlySet<string> {
  const goals = selectRecords(state, 'goal');
  return getIdSet(goals.flatMap(({ id }) => getGoalNextActionIds(selectGoalTasks(state, id))));
}

const previousListsByView = new Map<NextView, NextList>();

const getNextList = lruMemoize(
  (
    tasks: readonly Task[],
    nextActionIds: ReadonlySet<string>,
    filter: NextFilter,
    userId: string,
    dates: ReferenceDates,
  ) => {
    const list = buildNextList(
      tasks,
      nextActionIds,
      filter,
      userId,
      dates,
      previousListsByView.get(filter.view),
    );
    previousListsByView.set(filter.view, list);
    return list;
  },
);

/** Memoised on the identity of `filter` and `dates`. */
export function selectNextList(
  state: RootState,
  filter: NextFilter,
  dates: ReferenceDates,
): NextList {
  const isClosedView = filter.view === 'done' || filter.view === 'archived';
  const tasks = isClosedView ? selectRecords(state, 'task') : selectOpenTasks(state);
  return getNextList(tasks, selectNextActionIds(state), filter, selectUserId(state), dates);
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
  const tasks = selectOpenTasks(state);
  const items = selectUnclarifiedItems(state);
  return getAttentionItems(tasks, items, dueFollowUps, selectUserId(state), today);
}
