import { and, eq, type InferSelectModel, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { requireFound } from '../common/api-error.js';
import { isAnyOf } from '../database/database.js';
import type { Write } from '../sync/write.js';

type OwnedTable = PgTable & { id: PgColumn; ownerId: PgColumn };

/** The condition for the rows that match `condition` and belong to `ownerId`. */
export function isOwned(table: OwnedTable, ownerId: string | Placeholder, condition: SQL) {
  return and(condition, eq(table.ownerId, ownerId));
}

/** Locks and returns the actor's own row, or throws 404. */
export async function lockOwnedRow<T extends OwnedTable>(
  write: Write,
  table: T,
  id: string,
): Promise<InferSelectModel<T>> {
  const [row] = await write.db
    .select()
    .from<PgTable>(table)
    .where(isOwned(table, write.userId, eq(table.id, id)))
    .for('update');
  return requireFound(row, id) as InferSelectModel<T>;
}

/** Deletes and returns the actor's own row, or throws 404. */
export async function deleteOwnedRow<T extends OwnedTable>(
  write: Write,
  table: T,
  id: string,
): Promise<InferSelectModel<T>> {
  const [row] = await write.db
    .delete<PgTable>(table)
    .where(isOwned(table, write.userId, eq(table.id, id)))
    .returning();
  return requireFound(row, id) as InferSelectModel<T>;
}

/** Throws 404 unless the actor owns every one of `ids`, which then stay until the commit. */
export async function assertOwnedIds(
  write: Write,
  table: OwnedTable,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await write.db
    .select({ id: table.id })
    .from(table)
    .where(isOwned(table, write.userId, isAnyOf(table.id, ids)))
    .for('key share');
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const id of ids) requireFound(rowsById.get(id), id);
}
