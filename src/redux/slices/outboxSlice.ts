import { createSlice, original } from '@reduxjs/toolkit';
import type { OutboxItem } from '../../sync/mutation';
import type { Notice } from '../../sync/notice';
import { replicaChanged, userDataRemoved } from '../actions';

interface OutboxState {
  items: OutboxItem[];
  notices: Notice[];
  /** The items that were sent and removed since the outbox was last empty. */
  completedCount: number;
}

const initialState: OutboxState = { items: [], notices: [], completedCount: 0 };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(userDataRemoved, () => initialState)
      .addCase(replicaChanged, (draft, { payload }) => {
        // Reading through the draft would create a proxy for every item.
        const state = original(draft) as OutboxState;
        const removedItemIds = new Set(payload.removedItemIds);
        const items = mergeById(state.items, payload.savedItems, removedItemIds, 'sequence');
        const removedNoticeIds = new Set(payload.removedNoticeIds);
        const completedItems = state.items.filter(
          ({ id, isSent }) => isSent && removedItemIds.has(id),
        );
        return {
          items,
          notices: mergeById(state.notices, payload.savedNotices, removedNoticeIds, 'createdAt'),
          completedCount: items.length === 0 ? 0 : state.completedCount + completedItems.length,
        };
      }),
});

function mergeById<Row extends { id: string }>(
  rows: Row[],
  savedRows: Row[] = [],
  removedIds: Set<string>,
  sortKey: keyof Row,
): Row[] {
  if (savedRows.length === 0 && removedIds.size === 0) {
    return rows;
  }
  const savedIds = new Set(savedRows.map(({ id }) => id));
  return rows
    .filter(({ id }) => !savedIds.has(id) && !removedIds.has(id))
    .concat(savedRows)
    .sort((first, second) => (first[sortKey] < second[sortKey] ? -1 : 1));
}
