import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { compareCreation } from '../../domain/compareCreation';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { buildNextList, getViewComparator, type NextList } from '../../domain/next/buildNextList';
import {
  canNeedAttention,
  findAttentionItems,
  type AttentionItem,
} from '../../domain/next/findAttentionItems';
import {
  countTasksByView,
  getTaskView,
  NEXT_VIEWS,
  type NextFilter,
  type NextView,
} from '../../domain/next/nextFilter';
import { findNextAction, type ReferenceDates } from '../../domain/next/rankTasks';
import type { FollowUp, InboxItem, Task } from '../../domain/records';
import type { RootState } from '../store';
import { selectGoalTasks } from './goals';
import { selectUnclarifiedItems } from './inbox';
import { createSortedSelector } from './incrementalSelectors';
import { haveSameElements, selectRecords } from './records';
import { selectUserId } from './session';

/** Memoised per goal, so that changing a task examines one goal's tasks and not the whole account. */
const getNextAction = weakMapMemoize(findNextAction);

/** Returns the next action of each goal that has one. */
const selectNextActions = lruMemoize(
  (state: RootState): Task[] =>
    selectRecords(state, 'goal').flatMap(
      ({ id }) => getNextAction(selectGoalTasks(state, id)) ?? [],
    ),
  { resultEqualityCheck: haveSameElements },
);

const getViewTasksSelector = lruMemoize(
  (view: NextView, userId: string, today: CalendarDate, nextWeekStart: CalendarDate) =>
    createSortedSelector(
      'task',
      (task) => getTaskView(task, userId) === view,
      getViewComparator(view, { today, nextWeekStart }),
    ),
  { maxSize: NEXT_VIEWS.length },
);

/** Returns the tasks of `view`, sorted by `getViewComparator`. */
export function selectViewTasks(state: RootState, view: NextView, dates: ReferenceDates) {
  return getViewTasksSelector(view, selectUserId(state), dates.today, dates.nextWeekStart)(state);
}

const getNextList = lruMemoize(buildNextList);

/** Memoised on the identity of `filter` and `dates`. */
export function selectNextList(
  state: RootState,
  filter: NextFilter,
  dates: ReferenceDates,
): NextList {
  const viewTasks = selectViewTasks(state, filter.view, dates);
  return getNextList(viewTasks, selectNextActions(state), filter, selectUserId(state), dates);
}

const getViewCounts = lruMemoize(countTasksByView);

export function selectViewCounts(state: RootState, filter: NextFilter, today: CalendarDate) {
  return getViewCounts(selectRecords(state, 'task'), filter, selectUserId(state), today);
}

const selectAttentionCandidates = createSortedSelector('task', canNeedAttention, compareCreation);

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
  const tasks = selectAttentionCandidates(state);
  const items = selectUnclarifiedItems(state);
  return getAttentionItems(tasks, items, dueFollowUps, selectUserId(state), today);
}
