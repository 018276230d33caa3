import type { RecordOf, RecordType } from '../domain/records';

type Shard<Row> = Map<string, Row>;

/**
 * Records by shard key, then by id. An immutable update copies one of 256 shards instead of the
 * whole table, so its cost hardly depends on the size of the account.
 */
export type RecordTable<Row> = Record<string, Shard<Row>>;

export type RecordTables = { [Type in RecordType]?: RecordTable<RecordOf<Type>> };

const EMPTY_TABLE = {};

function getShardKey(id: string): string {
  return id.slice(-2);
}

export function getRow<Row>(table: RecordTable<Row> | undefined, id: string): Row | undefined {
  return table?.[getShardKey(id)]?.get(id);
}

/**
 * Returns `table` with `updates` applied in order, or `table` itself if there are none.
 * `getUpdatedRow` returns null to remove the row.
 */
export function updateTable<Row, Update extends { id: string }>(
  table: RecordTable<Row> = EMPTY_TABLE,
  updates: readonly Update[],
  getUpdatedRow: (update: Update, row: Row | undefined) => Row | null,
): RecordTable<Row> {
  const copiedShards: RecordTable<Row> = {};
  for (const update of updates) {
    const shardKey = getShardKey(update.id);
    const shard = (copiedShards[shardKey] ??= new Map(table[shardKey]));
    const row = getUpdatedRow(update, shard.get(update.id));
    if (row === null) {
      shard.delete(update.id);
    } else {
      shard.set(update.id, row);
    }
  }
  return updates.length === 0 ? table : { ...table, ...copiedShards };
}

const rowsByShard = new WeakMap<object, unknown[]>();

/** Returns the rows of an immutable `table`, in no particular order. */
export function listRows<Row>(table: RecordTable<Row> | undefined): Row[] {
  const shardRows = Object.values(table ?? {}).map((shard) => {
    if (!rowsByShard.has(shard)) {
      rowsByShard.set(shard, Array.from(shard.values()));
    }
    return rowsByShard.get(shard) as Row[];
  });
  return ([] as Row[]).concat(...shardRows);
}

/** A changed row is in both lists: its old value is removed, and its new one added. */
export interface TableDiff<Row> {
  removedRows: Row[];
  addedRows: Row[];
}

/** Compares two immutable tables, skipping the shards that they share. */
export function diffTables<Row>(
  previous: RecordTable<Row>,
  next: RecordTable<Row>,
): TableDiff<Row> {
  return { removedRows: subtractTable(previous, next), addedRows: subtractTable(next, previous) };
}

function subtractTable<Row>(table: RecordTable<Row>, excludedTable: RecordTable<Row>): Row[] {
  const rows: Row[] = [];
  for (const [shardKey, shard] of Object.entries(table)) {
    const excludedShard = excludedTable[shardKey];
    if (shard !== excludedShard) {
      shard.forEach((row, id) => {
        if (row !== excludedShard?.get(id)) {
          rows.push(row);
        }
      });
    }
  }
  return rows;
}
