import { Readable } from 'node:stream';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as v from 'valibot';
import { isTaskVisible } from '../access/visibility.js';
import type { Database } from '../database/database.js';
import { comments, feedback, passkeys, syncChanges, tasks } from '../database/schema/index.js';
import { PasskeySchema } from '../passkeys/passkeys.schemas.js';
import { RECORD_TYPES, type RecordType } from '../sync/record-types.js';
import { DatedTextSchema } from './account.schemas.js';

const BATCH_SIZE = 1000;

type Batches = AsyncIterable<unknown[]>;

interface BatchQuery<Row> {
  orderBy(column: PgColumn): { limit(rowCount: number): PromiseLike<Row[]> };
}

/** Pages through a query by `idColumn`. The query must apply the condition `isAfterLastId`. */
async function* readBatches<Row extends { id: string }>(
  idColumn: PgColumn,
  buildQuery: (isAfterLastId: SQL | undefined) => BatchQuery<Row>,
) {
  let lastId: string | undefined;
  do {
    const query = buildQuery(lastId === undefined ? undefined : gt(idColumn, lastId));
    const rows = await query.orderBy(idColumn).limit(BATCH_SIZE);
    yield rows;
    lastId = rows[BATCH_SIZE - 1]?.id;
  } while (lastId !== undefined);
}

/** Uses the loaders of `/sync`, so that an export holds nothing that the user may not see. */
async function* readRecords(db: Database, userId: string, type: RecordType): Batches {
  const batches = readBatches(syncChanges.recordId, (isAfterLastId) =>
    db
      .select({ id: syncChanges.recordId })
      .from(syncChanges)
      .where(and(eq(syncChanges.userId, userId), eq(syncChanges.recordType, type), isAfterLastId)),
  );
  for await (const rows of batches) {
    yield RECORD_TYPES[type].load(
      db,
      userId,
      rows.map(({ id }) => id),
    );
  }
}

/** Reads the user's own comments on tasks that they can no longer see, without the tasks. */
function readCommentsOnFormerTasks(db: Database, userId: string): Batches {
  return readBatches(comments.id, (isAfterLastId) =>
    db
      .select({ id: comments.id, text: comments.body, createdAt: comments.createdAt })
      .from(comments)
      .innerJoin(tasks, eq(tasks.id, comments.taskId))
      .where(and(eq(comments.authorId, userId), not(isTaskVisible(userId)), isAfterLastId)),
  );
}

function readUserRows(
  db: Database,
  userId: string,
  table: typeof feedback | typeof passkeys,
): Batches {
  return readBatches(table.id, (isAfterLastId) =>
    db
      .select()
      .from(table)
      .where(and(eq(table.userId, userId), isAfterLastId)),
  );
}

/** Yields a JSON array. Parsing strips the columns that `itemSchema` does not declare. */
async function* serializeArray(itemSchema: v.GenericSchema, batches: Batches) {
  yield '[';
  let separator = '';
  for await (const items of batches) {
    if (items.length === 0) continue;
    yield separator + JSON.stringify(v.parse(v.array(itemSchema), items)).slice(1, -1);
    separator = ',';
  }
  yield ']';
}

async function* serializeExport(db: Database, userId: string, now: string) {
  yield `{"exportedAt":"${now}","commentsOnFormerTasks":`;
  yield* serializeArray(DatedTextSchema, readCommentsOnFormerTasks(db, userId));
  yield ',"feedback":';
  yield* serializeArray(DatedTextSchema, readUserRows(db, userId, feedback));
  yield ',"passkeys":';
  yield* serializeArray(PasskeySchema, readUserRows(db, userId, passkeys));
  yield ',"records":{';
  for (const [index, type] of (Object.keys(RECORD_TYPES) as RecordType[]).entries()) {
    yield `${index > 0 ? ',' : ''}"${type}":`;
    yield* serializeArray(RECORD_TYPES[type].schema, readRecords(db, userId, type));
  }
  yield '}}';
}

/** Returns an `AccountExport` as a stream of JSON, so that a large account is never in memory. */
export function createExportStream(db: Database, userId: string, now: string): Readable {
  return Readable.from(serializeExport(db, userId, now), { objectMode: false });
}
