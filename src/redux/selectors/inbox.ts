import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  buildGoalIndex,
  MAX_INDEXED_TASKS_PER_GOAL,
  proposeGoal,
  type GoalIndex,
} from '../../domain/clarify/proposeGoal';
import { compareCreation } from '../../domain/compareCreation';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { compareCaptureTime, getItemCapture, isItemHidden } from '../../domain/inbox/inboxItem';
import type { Goal, InboxItem, Task } from '../../domain/records';
import type { RootState } from '../store';
import { selectActiveGoals, selectGoalTasks } from './goals';
import { selectRecord, selectRecords } from './records';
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

type TitledRecords = readonly { id: string; title: string }[];

function haveSameTitles(first: TitledRecords, second: TitledRecords): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every(
        ({ id, title }, index) => id === second[index]?.id && title === second[index].title,
      ))
  );
}

/** The index reads only titles, so completing or rescheduling a task does not rebuild it. */
const getGoalIndex = lruMemoize(
  (goals: readonly Goal[], ...tasksByGoal: Task[][]) =>
    buildGoalIndex(goals, tasksByGoal.flat().sort(compareCreation)),
  haveSameTitles,
);

const selectGoalIndex = lruMemoize((state: RootState) => {
  const goals = selectActiveGoals(state);
  const tasksByGoal = [null, ...goals.map(({ id }) => id)].map((goalId) =>
    listNewestOwnTasks(selectGoalTasks(state, goalId), selectUserId(state)),
  );
  return getGoalIndex(goals, ...tasksByGoal);
});

const getProposedGoalId = weakMapMemoize((goalIndex: GoalIndex, item: InboxItem) =>
  proposeGoal(goalIndex, getItemCapture(item).title),
);

/** Returns the active goal that `item` names with `#`, else the proposed one, else null. */
export function selectProposedGoalId(state: RootState, item: InboxItem): string | null {
  const namedGoal = selectRecord(state, 'goal', getItemCapture(item).goalId);
  return namedGoal && !namedGoal.archived
    ? namedGoal.id
    : getProposedGoalId(selectGoalIndex(state), item);
}
