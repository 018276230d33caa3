import { toContextFields, type ContextForm } from '../../domain/contexts/contextForm';
import { getChangedFields } from '../../domain/getChangedFields';
import type { Context } from '../../domain/records';
import { contextContactIds } from '../localValues/contexts';
import {
  buildContext,
  buildCreateContextMutation,
  buildDeleteContextMutation,
  buildUpdateContextMutation,
} from '../mutations/contexts';
import { buildSetTaskContextsMutation } from '../mutations/tasks';
import { selectRecord, selectRecords } from '../selectors/records';
import type { AppThunk } from '../store';
import { enqueueMutations } from './outbox';

/** Creates a context, or edits `initialContext`. Resolves with false if storage failed. */
export function saveContext(
  form: ContextForm,
  initialContext?: Context,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const fields = toContextFields(form);
    const context = initialContext ?? buildContext(fields);
    const changedFields = getChangedFields(context, { ...context, ...fields });
    const contactIds = form.type === 'person' ? form.contactIds : null;
    if (!(await dispatch(contextContactIds.getEntry(context.id).saveValue(contactIds)))) {
      return false;
    }
    if (!initialContext) {
      return dispatch(enqueueMutations([buildCreateContextMutation(context)]));
    }
    return (
      Object.keys(changedFields).length === 0 ||
      dispatch(enqueueMutations([buildUpdateContextMutation(context, changedFields)]))
    );
  };
}

/** Resolves with the thunk that undoes the deletion, or with null if storage failed. */
export function deleteContext(context: Context): AppThunk<Promise<AppThunk | null>> {
  return async (dispatch, getState) => {
    const tasks = selectRecords(getState(), 'task').filter(({ contextIds }) =>
      contextIds.includes(context.id),
    );
    const isStored = await dispatch(enqueueMutations([buildDeleteContextMutation(context, tasks)]));
    return isStored
      ? restoreContext(
          context,
          tasks.map(({ id }) => id),
        )
      : null;
  };
}

/** The context keeps its id, and with it its contacts and the inbox items that name it. */
function restoreContext(context: Context, taskIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const taskMutations = taskIds.flatMap((taskId) => {
      const task = selectRecord(getState(), 'task', taskId);
      return task ? buildSetTaskContextsMutation(task, [...task.contextIds, context.id]) : [];
    });
    void dispatch(enqueueMutations([buildCreateContextMutation(context), ...taskMutations]));
  };
}
