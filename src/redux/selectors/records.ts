import { lruMemoize } from '@reduxjs/toolkit';
import type { RecordOf, RecordType } from '../../domain/records';
import type { OutboxItem } from '../../sync/mutation';
import { createPatchApplier } from '../../sync/patches';
import {
  diffTables,
  getRow,
  listRows,
  type RecordTable,
  type TableDiff,
} from '../../sync/recordTable';
import type { RootState } from '../store';

/** Returns the record as the user sees it: the confirmed one with the outbox's patches applied. */
export function selectRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return id
    ? (getRow(getView(type).selectTable(state), id) as RecordOf<Type> | undefined)
    : undefined;
}

/** Returns all records of `type` as the user sees them, memoised and in no particular order. */
export function selectRecords<Type extends RecordType>(
  state: RootState,
  type: Type,
): readonly RecordOf<Type>[] {
  return getView(type).selectRows(state) as RecordOf<Type>[];
}

const NO_ROWS: readonly never[] = [];

/**
 * Creates a selector of the records whose `getGroupKey` equals its second argument. A group keeps
 * its identity until one of its own records changes.
 */
export function createGroupSelector<Type extends RecordType>(
  type: Type,
  getGroupKey: (record: RecordOf<Type>) => string | null,
): (state: RootState, groupKey: string | null) => readonly RecordOf<Type>[] {
  let groupedTable: RecordTable<RecordOf<Type>> = {};
  const groups = new Map<string | null, RecordOf<Type>[]>();
  return (state, groupKey) => {
    const table = getView(type).selectTable(state) as typeof groupedTable;
    if (table !== groupedTable) {
      updateGroups(groups, diffTables(groupedTable, table), getGroupKey);
      groupedTable = table;
    }
    return groups.get(groupKey) ?? NO_ROWS;
  };
}

/** Replaces the groups that lose or gain a row, and leaves the others as they are. */
function updateGroups<Row>(
  groups: Map<string | null, Row[]>,
  { removedRows, addedRows }: TableDiff<Row>,
  getGroupKey: (row: Row) => string | null,
): void {
  const removedRowSet = new Set(removedRows);
  for (const groupKey of new Set([...removedRows, ...addedRows].map(getGroupKey))) {
    groups.set(groupKey, groups.get(groupKey)?.filter((row) => !removedRowSet.has(row)) ?? []);
  }
  for (const row of addedRows) {
    groups.get(getGroupKey(row))?.push(row);
  }
}

export function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}

const viewsByType = new Map<RecordType, ReturnType<typeof createView>>();

function getView(type: RecordType) {
  const view = viewsByType.get(type) ?? createView(type);
  viewsByType.set(type, view);
  return view;
}

/** A view is recomputed only when its type's confirmed records or patches change. */
function createView(type: RecordType) {
  const getPatches = lruMemoize(
    (items: OutboxItem[]) =>
      items.flatMap(({ mutation }) => mutation.patches.filter((patch) => patch.type === type)),
    { resultEqualityCheck: haveSameElements },
  );
  const getTable = createPatchApplier<object>();
  const getRows = lruMemoize(listRows<object>);
  const selectTable = (state: RootState): RecordTable<object> =>
    getTable(state.records[type], getPatches(state.outbox.items));
  return { selectTable, selectRows: (state: RootState) => getRows(selectTable(state)) };
}
