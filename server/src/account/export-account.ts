import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as v from 'valibot';
import { isTaskVisible } from '../access/visibility.js';
import { mapBatches, serializeArray, STREAM_BATCH_SIZE } from '../common/json-stream.js';
import type { Database } from '../database/database.js';
import { comments, feedback, passkeys, syncChanges, tasks } from '../database/schema/index.js';
import { PasskeySchema } from '../passkeys/passkeys.schemas.js';
import { loadPublicRecords, RECORD_TYPE_NAMES, type RecordType } from '../sync/record-types.js';
import { DatedTextSchema } from './account.schemas.js';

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
    const rows = await query.orderBy(idColumn).limit(STREAM_BATCH_SIZE);
    yield rows;
    lastId = rows[STREAM_BATCH_SIZE - 1]?.id;
  } while (lastId !== undefined);
}

/** Uses the loaders of `/sync`, so that an export holds nothing that the user may not see. */
function readRecords(db: Database, userId: string, type: RecordType): Batches {
  const batches = readBatches(syncChanges.recordId, (isAfterLastId) =>
    db
      .select({ id: syncChanges.recordId })
      .from(syncChanges)
      .where(and(eq(syncChanges.userId, userId), eq(syncChanges.recordType, type), isAfterLastId)),
  );
  return mapBatches(batches, (rows) =>
    loadPublicRecords(
      db,
      type,
      userId,
      rows.map(({ id }) => id),
    ),
  );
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

/** Parsing strips the columns that `rowSchema` does not declare. */
function serializeRows(rowSchema: v.GenericSchema, batches: Batches) {
  return serializeArray(mapBatches(batches, (rows) => v.parseAsync(v.array(rowSchema), rows)));
}

/** Yields an `AccountExport` as chunks of JSON, so that a large account is never in memory. */
export async function* serializeExport(db: Database, userId: string, now: string) {
  yield `{"exportedAt":"${now}","commentsOnFormerTasks":`;
  yield* serializeRows(DatedTextSchema, readCommentsOnFormerTasks(db, userId));
  yield ',"feedback":';
  yield* serializeRows(DatedTextSchema, readUserRows(db, userId, feedback));
  yield ',"passkeys":';
  yield* serializeRows(PasskeySchema, readUserRows(db, userId, passkeys));
  yield ',"records":{';
  for (const [index, type] of RECORD_TYPE_NAMES.entries()) {
    yield `${index > 0 ? ',' : ''}"${type}":`;
    yield* serializeArray(readRecords(db, userId, type));
  }
  yield '}}';
}
