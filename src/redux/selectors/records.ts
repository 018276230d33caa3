import { lruMemoize } from '@reduxjs/toolkit';
import type { RecordOf, RecordType } from '../../domain/records';
import type { OutboxItem } from '../../sync/mutation';
import { applyPatches } from '../../sync/patches';
import { getRow, listRows, type RecordTable } from '../../sync/recordTable';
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
  let previousGroups = new Map<string | null, RecordOf<Type>[]>();
  const groupRecords = lruMemoize((records: readonly RecordOf<Type>[]) => {
    const groups: typeof previousGroups = new Map();
    for (const record of records) {
      const groupKey = getGroupKey(record);
      const group = groups.get(groupKey);
      if (group) {
        group.push(record);
      } else {
        groups.set(groupKey, [record]);
      }
    }
    for (const [groupKey, group] of groups) {
      const previousGroup = previousGroups.get(groupKey);
      if (previousGroup && haveSameElements(previousGroup, group)) {
        groups.set(groupKey, previousGroup);
      }
    }
    previousGroups = groups;
    return groups;
  });
  return (state, groupKey) => groupRecords(selectRecords(state, type)).get(groupKey) ?? NO_ROWS;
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
  const getTable = lruMemoize(applyPatches<object>);
  const getRows = lruMemoize(listRows<object>);
  const selectTable = (state: RootState): RecordTable<object> =>
    getTable(state.records[type], getPatches(state.outbox.items));
  return { selectTable, selectRows: (state: RootState) => getRows(selectTable(state)) };
}
