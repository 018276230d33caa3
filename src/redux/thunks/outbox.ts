import type { Mutation } from '../../sync/mutation';
import { buildDropChange, buildEnqueueChange } from '../../sync/outboxChanges';
import type { ReplicaChange, ReplicaState } from '../../sync/replica';
import type { LocalValue } from '../localValues/localValue';
import { localValuesChanged } from '../slices/localValuesSlice';
import { writeFailed } from '../slices/syncSlice';
import type { AppThunk } from '../store';

/**
 * Stores `mutations` in the outbox, shows their patches and triggers a sync. Resolves with
 * false if storage failed, which the app has then already told the user.
 */
export function enqueueMutations(mutations: Mutation[]): AppThunk<Promise<boolean>> {
  return commitChange((state) => buildEnqueueChange(state, mutations));
}

/**
 * Like `enqueueMutations`, for mutations made from `draft`. The field empties at once, ready for
 * more typing. The stored draft is cleared in the same atomic write that stores the mutations,
 * and if that write fails the text returns to the field.
 */
export function submitDraft<Draft extends { text: string }>(
  draft: LocalValue<Draft>,
  mutations: Mutation[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const submittedDraft = draft.selectValue(getState());
    dispatch(localValuesChanged({ [draft.key]: null }));
    const isStored = await dispatch(
      commitChange((state) => ({
        ...buildEnqueueChange(state, mutations),
        clearedDraftKey: draft.key,
      })),
    );
    if (!isStored) {
      const texts = [submittedDraft.text, draft.selectValue(getState()).text];
      await dispatch(
        draft.saveValue({ ...submittedDraft, text: texts.filter(Boolean).join('\n') }),
      );
    }
    return isStored;
  };
}

export function discardOutboxItem(itemId: string): AppThunk<Promise<boolean>> {
  return commitChange((state) => {
    const item = state.outbox.find(({ id, isSent }) => id === itemId && !isSent);
    return item ? buildDropChange(state, item, 'discarded') : {};
  });
}

/** Resolves with false, after telling the user, if storage failed. */
export function commitChange(
  buildChange: (state: ReplicaState) => ReplicaChange,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    try {
      await context.replica.commit(buildChange);
    } catch {
      dispatch(writeFailed());
      return false;
    }
    if (getState().sync.isOnline) {
      void context.syncSession?.requestSync();
    }
    return true;
  };
}
