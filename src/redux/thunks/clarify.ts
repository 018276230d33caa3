import type { Clarification } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import { buildEnqueueChange } from '../../sync/outboxChanges';
import {
  buildFiling,
  buildUndoMutations,
  type Decision,
  type Filing,
} from '../mutations/clarifications';
import { selectCanUndo } from '../selectors/clarifications';
import { selectRecord } from '../selectors/records';
import type { AppThunk, RootState } from '../store';
import { saveItemDraft } from './itemDrafts';
import { commitChange } from './outbox';

/**
 * Saves the drafts of `itemIds`, then applies `decision` to those that are still unclarified.
 * Resolves with null if there is none or storage failed. Commits are serialised, so a double tap
 * files an item once.
 */
export function clarifyItems(
  itemIds: readonly string[],
  decision: Decision,
): AppThunk<Promise<Filing | null>> {
  return async (dispatch, getState) => {
    await Promise.all(itemIds.map((id) => dispatch(saveItemDraft(id))));
    let filing: Filing | null = null;
    const isStored = await dispatch(
      commitChange((replica) => {
        const state = getState();
        const items = itemIds
          .flatMap((id) => selectRecord(state, 'inboxItem', id) ?? [])
          .filter(({ clarificationId }) => clarificationId === null);
        filing = items.length > 0 ? buildFiling(state, items, decision) : null;
        return buildEnqueueChange(replica, filing?.mutations ?? []);
      }),
    );
    return isStored ? filing : null;
  };
}

/** `resultChanged`: at least one result has later work and was kept. */
export type UndoResult = 'undone' | 'resultChanged' | 'skipped';

/** Undoes those clarifications of `filing` that still exist and whose results are unchanged. */
export function undoFiling(filing: Omit<Filing, 'mutations'>): AppThunk<Promise<UndoResult>> {
  return async (dispatch, getState) => {
    let result: UndoResult = 'skipped';
    const isStored = await dispatch(
      commitChange((replica) => {
        const state = getState();
        const stored = filing.clarifications.filter(({ id }) =>
          selectRecord(state, 'clarification', id),
        );
        const undoable = stored.filter((clarification) => selectCanUndo(state, clarification));
        if (stored.length > 0) {
          result = undoable.length === stored.length ? 'undone' : 'resultChanged';
        }
        return buildEnqueueChange(replica, [
          ...buildUndoMutations(state, undoable),
          ...buildSnoozeRestorations(state, filing.items, undoable),
        ]);
      }),
    );
    return isStored ? result : 'skipped';
  };
}

/** Undoing a snooze clears it, so an item that was already snoozed gets its previous date again. */
function buildSnoozeRestorations(
  state: RootState,
  previousItems: Filing['items'],
  undone: readonly Clarification[],
): Mutation[] {
  return previousItems
    .filter(
      ({ id, snoozed }) =>
        snoozed && undone.some((entry) => entry.inboxItemId === id && entry.outcome === 'snoozed'),
    )
    .flatMap((item) => {
      const decision = { outcome: 'snoozed', snoozedUntil: item.snoozedUntil } as const;
      return buildFiling(state, [item], decision).mutations;
    });
}
