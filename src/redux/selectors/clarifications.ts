import { createSelector } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import {
  countClarifiedItems,
  listRecentClarifications,
  listWeekHistory,
} from '../../domain/inbox/inboxHistory';
import type { Clarification, Comment, Goal, Task } from '../../domain/records';
import type { RootState } from '../store';
import { selectTaskComments } from './comments';
import { selectGoalTasks } from './goals';
import { selectRecord, selectRecords } from './records';

const selectClarifications = (state: RootState) => selectRecords(state, 'clarification');
const selectToday = (_state: RootState, today: CalendarDate) => today;

export const selectRecentClarifications = createSelector(
  [selectClarifications, selectToday],
  listRecentClarifications,
);

export const selectClarifiedCount = createSelector(
  [selectClarifications, selectToday],
  countClarifiedItems,
);

export const selectWeekHistory = createSelector(
  [(state: RootState) => selectRecords(state, 'inboxItem'), selectClarifications, selectToday],
  listWeekHistory,
);

const selectEditedIds = createSelector(
  [(state: RootState) => state.outbox.items],
  (items) => new Set(items.map(({ mutation }) => mutation.edit?.id)),
);

/** An edit in the outbox counts too, although it has not raised `version` yet. */
function isUnedited(state: RootState, record: Task | Goal | Comment): boolean {
  return record.version === 1 && !selectEditedIds(state).has(record.id);
}

/** True if the goal is unedited and has no task outside `removedTaskIds`. */
export function selectIsGoalRemovable(
  state: RootState,
  goalId: string | null,
  removedTaskIds: readonly (string | null)[],
): boolean {
  const goal = selectRecord(state, 'goal', goalId);
  return (
    goal !== undefined &&
    isUnedited(state, goal) &&
    selectGoalTasks(state, goal.id).every(({ id }) => removedTaskIds.includes(id))
  );
}

function isTaskRemovable(state: RootState, { taskId, commentId }: Clarification): boolean {
  const task = selectRecord(state, 'task', taskId);
  return (
    task !== undefined &&
    isUnedited(state, task) &&
    task.status !== 'archived' &&
    task.members.length === 0 &&
    selectTaskComments(state, task.id).every(
      (comment) => comment.id === commentId && isUnedited(state, comment),
    ) &&
    !selectRecords(state, 'followUp').some((followUp) => followUp.taskId === task.id)
  );
}

/** False once undoing `clarification` would remove later work. The server applies the same rule. */
export function selectCanUndo(state: RootState, clarification: Clarification): boolean {
  const { outcome, taskId, goalId, commentId } = clarification;
  if (outcome === 'comment') {
    const comment = selectRecord(state, 'comment', commentId);
    return !comment || isUnedited(state, comment);
  }
  return (
    (taskId === null || isTaskRemovable(state, clarification)) &&
    (outcome !== 'goal' || selectIsGoalRemovable(state, goalId, [taskId]))
  );
}
