import { getChangedFields } from '../../domain/getChangedFields';
import type { Goal, Task } from '../../domain/records';
import { getAppendedSortIndex, getMovedSortIndex } from '../../domain/tasks/taskOrder';
import {
  buildCreateGoalMutation,
  buildGoal,
  buildSetGoalArchivedMutation,
  buildUpdateGoalMutation,
  type GoalFields,
} from '../mutations/goals';
import { buildUpdateTaskMutation } from '../mutations/tasks';
import { selectGoalTaskGroups, selectGoalTasks } from '../selectors/goals';
import { selectRecord } from '../selectors/records';
import type { AppThunk } from '../store';
import { enqueueMutations } from './outbox';
import { updateTask } from './tasks';

/**
 * Creates a goal from `fields`, or sends those that differ from `initialGoal`. Resolves with the
 * resulting goal, or with null if storage failed.
 */
export function saveGoal(fields: GoalFields, initialGoal?: Goal): AppThunk<Promise<Goal | null>> {
  return async (dispatch, getState) => {
    if (!initialGoal) {
      const goal = buildGoal(getState(), fields);
      return (await dispatch(enqueueMutations([buildCreateGoalMutation(goal)]))) ? goal : null;
    }
    const changes = getChangedFields<GoalFields>(initialGoal, fields);
    const isStored =
      Object.keys(changes).length === 0 ||
      (await dispatch(enqueueMutations([buildUpdateGoalMutation(initialGoal, changes)])));
    return isStored ? { ...initialGoal, ...fields } : null;
  };
}

/** Resolves with false if the goal is absent or already has that state, or if storage failed. */
export function setGoalArchived(goalId: string, archived: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const goal = selectRecord(getState(), 'goal', goalId);
    if (!goal || goal.archived === archived) {
      return false;
    }
    return dispatch(enqueueMutations([buildSetGoalArchivedMutation(getState(), goal, archived)]));
  };
}

/** Reopens a task of the archived goal with `goalId`, after restoring that goal. */
export function reopenTaskWithGoal(task: Task, goalId: string): AppThunk<Promise<boolean>> {
  return async (dispatch) =>
    (await dispatch(setGoalArchived(goalId, false))) &&
    (task.archivedWithGoal || dispatch(updateTask(task.id, { status: 'open' })));
}

/** Reverses `reopenTaskWithGoal`. `task` is the record from before that call. */
export function undoReopenTaskWithGoal(task: Task, goalId: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const status = task.status === 'done' ? 'done' : 'archived';
    return (
      (task.archivedWithGoal || (await dispatch(updateTask(task.id, { status })))) &&
      dispatch(setGoalArchived(goalId, true))
    );
  };
}

/** Moves a task to `toIndex`, clamped to its goal's open tasks. Only that task is written. */
export function reorderTask(taskId: string, toIndex: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const goalId = selectRecord(getState(), 'task', taskId)?.goalId ?? null;
    const { open } = selectGoalTaskGroups(getState(), goalId);
    const index = Math.max(0, Math.min(toIndex, open.length - 1));
    if (open[index]?.id === taskId) {
      return false;
    }
    return dispatch(updateTask(taskId, { sortIndex: getMovedSortIndex(open, taskId, index) }));
  };
}

/** Makes a task the last of the goal with `goalId`, after creating `newGoal` if it is given. */
export function moveTaskToGoal(
  task: Task,
  goalId: string | null,
  newGoal?: Goal,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const sortIndex = getAppendedSortIndex(selectGoalTasks(getState(), goalId));
    return dispatch(
      enqueueMutations([
        ...(newGoal ? [buildCreateGoalMutation(newGoal)] : []),
        buildUpdateTaskMutation(task, { goalId, sortIndex }),
      ]),
    );
  };
}
