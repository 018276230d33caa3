import type { RecordOf, RecordType } from '../domain/records';

type Shard<Row> = Record<string, Row>;

/**
 * Records by shard key, then by id. An immutable update copies one of 256 shards instead of the
 * whole table, so its cost hardly depends on the size of the account.
 */
export type RecordTable<Row> = Record<string, Shard<Row>>;

export type RecordTables = { [Type in RecordType]?: RecordTable<RecordOf<Type>> };

export function getShardKey(id: string): string {
  return id.slice(-2);
}

export function getRow<Row>(table: RecordTable<Row> | undefined, id: string): Row | undefined {
  return table?.[getShardKey(id)]?.[id];
}

/** Mutates `table`. A null `row` removes the id. */
export function setRow<Row>(table: RecordTable<Row>, id: string, row: Row | null): void {
  const shard = (table[getShardKey(id)] ??= {});
  if (row === null) {
    delete shard[id];
  } else {
    shard[id] = row;
  }
}

const rowsByShard = new WeakMap<object, unknown[]>();

/** Returns the rows of an immutable `table`, in no particular order. */
export function listRows<Row>(table: RecordTable<Row> | undefined): Row[] {
  const shardRows = Object.values(table ?? {}).map((shard) => {
    if (!rowsByShard.has(shard)) {
      rowsByShard.set(shard, Object.values(shard));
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
      for (const id in shard) {
        if (shard[id] !== excludedShard?.[id]) {
          rows.push(shard[id] as Row);
        }
      }
    }
  }
  return rows;
}
