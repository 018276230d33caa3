import { Readable } from 'node:stream';
import { and, eq, not } from 'drizzle-orm';
import * as v from 'valibot';
import { isTaskVisible } from '../access/visibility.js';
import type { Database } from '../database/database.js';
import { comments, feedback, passkeys, syncChanges, tasks } from '../database/schema/index.js';
import { RECORD_TYPES, type RecordType } from '../sync/record-types.js';
import { AccountExportSchema } from './account.schemas.js';

const BATCH_SIZE = 1000;

const SummarySchema = v.omit(AccountExportSchema, ['records']);

/**
 * Yields the records of one type as comma-separated JSON. It uses the loaders of `/sync`, so that
 * an export holds nothing that the user may not see.
 */
async function* serializeRecords(db: Database, userId: string, type: RecordType) {
  const { schema, load } = RECORD_TYPES[type];
  const rows = await db
    .select({ id: syncChanges.recordId })
    .from(syncChanges)
    .where(and(eq(syncChanges.userId, userId), eq(syncChanges.recordType, type)));
  let separator = '';
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const ids = rows.slice(start, start + BATCH_SIZE).map(({ id }) => id);
    const records = await load(db, userId, ids);
    if (records.length === 0) continue;
    // Parsing strips the columns that the schema does not declare.
    yield separator + records.map((record) => JSON.stringify(v.parse(schema, record))).join();
    separator = ',';
  }
}

async function* serializeExport(db: Database, userId: string, summary: object) {
  yield `${JSON.stringify(summary).slice(0, -1)},"records":{`;
  for (const [index, type] of (Object.keys(RECORD_TYPES) as RecordType[]).entries()) {
    yield `${index > 0 ? ',' : ''}"${type}":[`;
    yield* serializeRecords(db, userId, type);
    yield ']';
  }
  yield '}}';
}

/** Returns the user's own comments on tasks that they can no longer see, without the tasks. */
function loadCommentsOnFormerTasks(db: Database, userId: string) {
  return db
    .select({ text: comments.body, createdAt: comments.createdAt })
    .from(comments)
    .innerJoin(tasks, eq(tasks.id, comments.taskId))
    .where(and(eq(comments.authorId, userId), not(isTaskVisible(userId))))
    .orderBy(comments.createdAt);
}

/** Returns an `AccountExport` as a stream of JSON, so that a large account is never in memory. */
export async function createExportStream(
  db: Database,
  userId: string,
  now: string,
): Promise<Readable> {
  const summary = v.parse(SummarySchema, {
    exportedAt: now,
    commentsOnFormerTasks: await loadCommentsOnFormerTasks(db, userId),
    feedback: await db.select().from(feedback).where(eq(feedback.userId, userId)),
    passkeys: await db.select().from(passkeys).where(eq(passkeys.userId, userId)),
  });
  return Readable.from(serializeExport(db, userId, summary), { objectMode: false });
}
