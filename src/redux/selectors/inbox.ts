import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildGoalIndex, proposeGoal } from '../../domain/clarify/proposeGoal';
import { compareCreation } from '../../domain/compareCreation';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { compareCaptureTime, getItemCapture, isItemHidden } from '../../domain/inbox/inboxItem';
import type { InboxItem, Task } from '../../domain/records';
import { reusePreviousOrder } from '../../domain/reusePreviousOrder';
import type { RootState } from '../store';
import { selectActiveGoals } from './goals';
import { selectRecords } from './records';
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

let previousSortedTasks: readonly Task[] = [];

const sortOwnTasks = lruMemoize((tasks: readonly Task[], userId: string) => {
  const ownTasks = tasks.filter(({ creatorId }) => creatorId === userId);
  previousSortedTasks = reusePreviousOrder(ownTasks, previousSortedTasks).sort(compareCreation);
  return previousSortedTasks;
});

const getGoalIndex = lruMemoize(buildGoalIndex);

function selectGoalIndex(state: RootState) {
  const tasks = sortOwnTasks(selectRecords(state, 'task'), selectUserId(state));
  return getGoalIndex(selectActiveGoals(state), tasks);
}

/** Returns the active goal that `item` names with `#`, else the proposed one, else null. */
export const selectProposedGoalId = createSelector(
  [selectGoalIndex, selectActiveGoals, (_state: RootState, item: InboxItem) => item],
  (goalIndex, goals, item) => {
    const { goalId, title } = getItemCapture(item);
    return goals.some(({ id }) => id === goalId) ? goalId : proposeGoal(goalIndex, title);
  },
);
