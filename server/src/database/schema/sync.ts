import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from './users.js';

/** One row. A new `epoch` invalidates every cursor. */
export const syncEpoch = pgTable('sync_epoch', {
  singleton: boolean().primaryKey().default(true),
  epoch: uuid().notNull().defaultRandom(),
});

export const syncCounters = pgTable('sync_counters', {
  userId: userReference().primaryKey(),
  sequence: bigint({ mode: 'number' }).notNull(),
});

/** The latest change of each record, for each user who sees it or once saw it. */
export const syncChanges = pgTable(
  'sync_changes',
  {
    userId: userReference(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.recordType, table.recordId] }),
    index().on(table.userId, table.sequence),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  { userId: userReference(), key: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
