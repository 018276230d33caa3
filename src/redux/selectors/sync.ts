import { createSelector } from '@reduxjs/toolkit';
import type { SyncFailure } from '../../sync/SyncLoop';
import type { RootState } from '../store';

export const selectIsOnline = (state: RootState) => state.sync.isOnline;

export const selectIsAccountDeleted = (state: RootState) => state.sync.failure === 'accountDeleted';

export const selectNotices = (state: RootState) => state.outbox.notices;

export const selectPendingItems = createSelector(
  [(state: RootState) => state.outbox.items],
  (items) => items.filter(({ isSent }) => !isSent),
);

/** Returns the share, from 0 to 1, of the changes sent since the outbox was last empty. */
export function selectSentShare(state: RootState): number {
  const totalCount = state.outbox.completedCount + state.outbox.items.length;
  return totalCount === 0 ? 1 : 1 - selectPendingItems(state).length / totalCount;
}

export type SyncBlocker = SyncFailure | 'offline';

/** Returns why the device cannot sync now, or null if it can. */
export function selectSyncBlocker({ sync }: RootState): SyncBlocker | null {
  return sync.isOnline || sync.failure === 'unauthorized' ? sync.failure : 'offline';
}

export const selectHasPulled = (state: RootState) => state.sync.cursor !== null;

/** True while the first pull is under way, when an empty list does not mean an empty account. */
export function selectIsFirstSync(state: RootState): boolean {
  return !selectHasPulled(state) && selectSyncBlocker(state) === null;
}

/** True while the server has not accepted a change to the record with `recordId`. */
export function selectIsRecordPending(state: RootState, recordId: string): boolean {
  return selectPendingRecordIds(state).has(recordId);
}

const selectPendingRecordIds = createSelector([selectPendingItems], (items) => {
  const recordIds = new Set<string>();
  for (const { mutation } of items) {
    mutation.patches.forEach(({ id }) => recordIds.add(id));
  }
  return recordIds;
});
