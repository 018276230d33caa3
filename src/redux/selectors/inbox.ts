import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  buildGoalIndex,
  MAX_INDEXED_TASKS_PER_GOAL,
  proposeGoal,
} from '../../domain/clarify/proposeGoal';
import { compareCreation } from '../../domain/compareCreation';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { compareCaptureTime, getItemCapture, isItemHidden } from '../../domain/inbox/inboxItem';
import type { InboxItem, Task } from '../../domain/records';
import type { RootState } from '../store';
import { selectActiveGoals, selectGoalTasks } from './goals';
import { haveSameElements, selectRecords } from './records';
import { selectUserId } from './session';

const selectToday = (_state: RootState, today: CalendarDate) => today;

/** Returns the items that have no final outcome, snoozed or not, oldest first. */
export const selectUnclarifiedItems = createSelector(
  [(state: RootState) => selectRecords(state, 'inboxItem')],
  (items) => items.filter((item) => item.clarificationId === null).sort(compareCaptureTime),
);

/** Returns the items that the Inbox shows, oldest first. */
export const selectInboxItems = createSelector(
  [selectUnclarifiedItems, selectToday],
  (items, today) => items.filter((item) => !isItemHidden(item, today)),
);

/** Returns the items that a snooze hides, oldest first. */
export const selectLaterItems = createSelector(
  [selectUnclarifiedItems, selectToday],
  (items, today) => items.filter((item) => isItemHidden(item, today)),
);

/** Memoised per goal, so that filing an item sorts one goal's tasks and not the whole account. */
const listNewestOwnTasks = weakMapMemoize((goalTasks: readonly Task[], userId: string) =>
  goalTasks
    .filter(({ creatorId }) => creatorId === userId)
    .sort(compareCreation)
    .slice(-MAX_INDEXED_TASKS_PER_GOAL),
);

const selectGoalIndex = createSelector(
  [
    selectActiveGoals,
    lruMemoize(
      (state: RootState) =>
        [null, ...selectActiveGoals(state).map(({ id }) => id)].map((goalId) =>
          listNewestOwnTasks(selectGoalTasks(state, goalId), selectUserId(state)),
        ),
      { resultEqualityCheck: haveSameElements },
    ),
  ],
  (goals, tasksByGoal) => buildGoalIndex(goals, tasksByGoal.flat().sort(compareCreation)),
);

/** Returns the active goal that `item` names with `#`, else the proposed one, else null. */
export const selectProposedGoalId = createSelector(
  [selectGoalIndex, selectActiveGoals, (_state: RootState, item: InboxItem) => item],
  (goalIndex, goals, item) => {
    const { goalId, title } = getItemCapture(item);
    return goals.some(({ id }) => id === goalId) ? goalId : proposeGoal(goalIndex, title);
  },
);
