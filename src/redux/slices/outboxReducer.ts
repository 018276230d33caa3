import type { UnknownAction } from '@reduxjs/toolkit';
import { insertSorted } from '../../domain/sortedArray';
import type { OutboxItem } from '../../sync/mutation';
import type { Notice } from '../../sync/notice';
import type { ReplicaChange } from '../../sync/replica';
import { replicaChanged, userDataRemoved } from '../actions';

interface OutboxState {
  items: readonly OutboxItem[];
  notices: readonly Notice[];
  /** The items that were sent and removed since the outbox was last empty. */
  completedCount: number;
}

const initialState: OutboxState = { items: [], notices: [], completedCount: 0 };

/** A plain reducer, because Immer would traverse the whole outbox on every write. */
export function outboxReducer(state = initialState, action: UnknownAction): OutboxState {
  if (replicaChanged.match(action)) {
    return applyChange(state, action.payload);
  }
  return userDataRemoved.match(action) ? initialState : state;
}

function applyChange(state: OutboxState, change: ReplicaChange): OutboxState {
  const removedItemIds = new Set(change.removedItemIds);
  const removedNoticeIds = new Set(change.removedNoticeIds);
  const items = mergeById(state.items, change.savedItems, removedItemIds, 'sequence');
  const completedItems = state.items.filter(({ id, isSent }) => isSent && removedItemIds.has(id));
  return {
    items,
    notices: mergeById(state.notices, change.savedNotices, removedNoticeIds, 'createdAt'),
    completedCount: items.length === 0 ? 0 : state.completedCount + completedItems.length,
  };
}

function mergeById<Row extends { id: string }>(
  rows: readonly Row[],
  savedRows: Row[] = [],
  removedIds: Set<string>,
  sortKey: keyof Row,
): readonly Row[] {
  if (savedRows.length === 0 && removedIds.size === 0) {
    return rows;
  }
  const replacedIds = new Set([...removedIds, ...savedRows.map(({ id }) => id)]);
  return insertSorted(
    rows.filter(({ id }) => !replacedIds.has(id)),
    savedRows,
    (first, second) => (first[sortKey] < second[sortKey] ? -1 : 1),
  );
}
