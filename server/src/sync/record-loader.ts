import { eq, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { defineStatement, isAnyOf, type Database } from '../database/database.js';

/** Returns the records among `ids` that the viewer may see, as the viewer may see them. */
export type RecordLoader<T> = (db: Database, viewerId: string, ids: string[]) => Promise<T[]>;

/** The loader's `viewerId`, inside its query. */
export const VIEWER_ID = sql.placeholder('viewerId');

interface LoaderQuery<T> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<T[]> };
}

/**
 * Builds a loader from a query on `table`, which must apply the condition `isRequested`. One id
 * has a statement of its own, because PostgreSQL plans `= any(...)` again for each short array.
 */
export function defineLoader<T>(
  table: PgTable & { id: PgColumn },
  buildQuery: (db: Database, isRequested: SQL) => LoaderQuery<T>,
): RecordLoader<T> {
  const name = getTableName(table);
  const getStatements = defineStatement((db) => ({
    one: buildQuery(db, eq(table.id, sql.placeholder('id'))).prepare(`load_one_of_${name}`),
    many: buildQuery(db, isAnyOf(table.id, sql.placeholder('ids'))).prepare(`load_${name}`),
  }));
  return (db, viewerId, ids) =>
    ids.length === 1
      ? getStatements(db).one.execute({ viewerId, id: ids[0] })
      : getStatements(db).many.execute({ viewerId, ids });
}
