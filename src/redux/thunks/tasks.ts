import type { Task } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import {
  buildCreateSuggestionMutation,
  buildDecideSuggestionMutation,
  type SuggestionDecision,
} from '../mutations/suggestions';
import { buildUpdateTaskMutation, type TaskChanges } from '../mutations/tasks';
import { selectRecord } from '../selectors/records';
import { selectUserId } from '../selectors/session';
import { selectPendingSuggestion } from '../selectors/suggestions';
import type { AppThunk, RootState } from '../store';
import { enqueueMutations } from './outbox';

// These thunks read the task when they run, because an Undo runs after the task has changed.
// Each resolves with false if it wrote nothing.

export function updateTask(taskId: string, changes: TaskChanges) {
  return enqueueTaskMutation(taskId, (task) => buildUpdateTaskMutation(task, changes));
}

export function suggestCompletion(taskId: string) {
  return enqueueTaskMutation(taskId, (task, state) =>
    task.status === 'open' ? buildCreateSuggestionMutation(task, selectUserId(state)) : undefined,
  );
}

export function decideSuggestion(taskId: string, decision: SuggestionDecision) {
  return enqueueTaskMutation(taskId, (task, state) => {
    const suggestion = selectPendingSuggestion(state, taskId);
    return suggestion && buildDecideSuggestionMutation(task, suggestion, decision);
  });
}

function enqueueTaskMutation(
  taskId: string,
  buildMutation: (task: Task, state: RootState) => Mutation | undefined,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const task = selectRecord(getState(), 'task', taskId);
    const mutation = task && buildMutation(task, getState());
    return mutation ? dispatch(enqueueMutations([mutation])) : false;
  };
}
