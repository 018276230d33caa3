import type { RecordOf, RecordType } from '../../domain/records';
import { insertSorted, removeSorted, type Comparator } from '../../domain/sortedArray';
import { diffTables, type RecordTable, type TableDiff } from '../../sync/recordTable';
import type { RootState } from '../store';
import { selectTable } from './records';

const NO_ROWS: readonly never[] = [];

/**
 * Creates a selector of the records whose `getGroupKey` equals its second argument. A group keeps
 * its identity until one of its own records changes.
 */
export function createGroupSelector<Type extends RecordType>(
  type: Type,
  getGroupKey: (record: RecordOf<Type>) => string | null,
): (state: RootState, groupKey: string | null) => readonly RecordOf<Type>[] {
  const selectGroups = createIncrementalSelector(
    type,
    new Map<string | null, RecordOf<Type>[]>(),
    (groups, diff) => updateGroups(groups, diff, getGroupKey),
  );
  return (state, groupKey) => selectGroups(state).get(groupKey) ?? NO_ROWS;
}

/**
 * Creates a selector of the records that satisfy `isIncluded`, sorted by `compare`. The result
 * keeps its identity until one of them changes.
 */
export function createSortedSelector<Type extends RecordType>(
  type: Type,
  isIncluded: (record: RecordOf<Type>) => boolean,
  compare: Comparator<RecordOf<Type>>,
): (state: RootState) => readonly RecordOf<Type>[] {
  return createIncrementalSelector<Type, readonly RecordOf<Type>[]>(
    type,
    NO_ROWS,
    (rows, { removedRows, addedRows }) =>
      insertSorted(
        removeSorted(rows, removedRows.filter(isIncluded), compare),
        addedRows.filter(isIncluded),
        compare,
      ),
  );
}

/** `applyDiff` receives only the records that changed since the selector's previous call. */
function createIncrementalSelector<Type extends RecordType, Value>(
  type: Type,
  initialValue: Value,
  applyDiff: (value: Value, diff: TableDiff<RecordOf<Type>>) => Value,
): (state: RootState) => Value {
  let previousTable: RecordTable<RecordOf<Type>> = {};
  let value = initialValue;
  return (state) => {
    const table = selectTable(state, type);
    if (table !== previousTable) {
      value = applyDiff(value, diffTables(previousTable, table));
      previousTable = table;
    }
    return value;
  };
}

/** Mutates `groups`: replaces those that lose or gain a row, and leaves the others as they are. */
function updateGroups<Row>(
  groups: Map<string | null, Row[]>,
  { removedRows, addedRows }: TableDiff<Row>,
  getGroupKey: (row: Row) => string | null,
): Map<string | null, Row[]> {
  const removedRowSet = new Set(removedRows);
  for (const groupKey of new Set([...removedRows, ...addedRows].map(getGroupKey))) {
    groups.set(groupKey, groups.get(groupKey)?.filter((row) => !removedRowSet.has(row)) ?? []);
  }
  for (const row of addedRows) {
    groups.get(getGroupKey(row))?.push(row);
  }
  return groups;
}
