import { createSelector } from '@reduxjs/toolkit';
import { compareCreation } from '../../domain/compareCreation';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getReviewReason } from '../../domain/garden/reviewReason';
import { summarizeGoal } from '../../domain/garden/summarizeGoal';
import type { Goal } from '../../domain/records';
import { groupTasksByStatus } from '../../domain/tasks/groupTasks';
import type { RootState } from '../store';
import { createGroupSelector } from './incrementalSelectors';
import { selectRecords } from './records';

/** Returns the goals that are not archived, in the Garden's order: oldest first. */
export const selectActiveGoals = createSelector(
  [(state: RootState) => selectRecords(state, 'goal')],
  (goals) => goals.filter(({ archived }) => !archived).sort(compareCreation),
);

/** Returns a goal's tasks in every status, unordered. A null id selects the tasks without a goal. */
export const selectGoalTasks = createGroupSelector('task', ({ goalId }) => goalId);

export const selectGoalSummary = createSelector(
  [
    (_state: RootState, goal: Goal) => goal,
    (state: RootState, goal: Goal) => selectGoalTasks(state, goal.id),
    (_state: RootState, _goal: Goal, today: CalendarDate) => today,
  ],
  summarizeGoal,
);

export const selectGoalTaskGroups = createSelector([selectGoalTasks], groupTasksByStatus);

export const selectReviewReason = createSelector(
  [selectGoalSummary, (state: RootState, goal: Goal) => selectGoalTasks(state, goal.id)],
  getReviewReason,
);

/** Returns a new array, in the Garden's order. Subscribe to it with `shallowEqual`. */
export function selectGoalsToReview(state: RootState, today: CalendarDate): Goal[] {
  return selectActiveGoals(state).filter((goal) => selectReviewReason(state, goal, today) !== null);
}

/** Returns the archived goals, most recently active first. */
export const selectArchivedGoals = createSelector(
  [(state: RootState) => selectRecords(state, 'goal')],
  (goals) =>
    goals
      .filter(({ archived }) => archived)
      .sort(
        (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
      ),
);
