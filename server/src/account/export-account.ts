import { and, eq, not } from 'drizzle-orm';
import { isTaskVisible } from '../access/visibility.js';
import type { Database } from '../database/database.js';
import { comments, feedback, passkeys, syncChanges, tasks } from '../database/schema/index.js';
import { RECORD_TYPES } from '../sync/record-types.js';
import type { AccountExport } from './account.schemas.js';

/** Uses the loaders of `/sync`, so that an export holds nothing that the user may not see. */
async function loadVisibleRecords(db: Database, userId: string) {
  const rows = await db.select().from(syncChanges).where(eq(syncChanges.userId, userId));
  const records: AccountExport['records'] = {};
  for (const [type, { load }] of Object.entries(RECORD_TYPES)) {
    const ids = rows.filter((row) => row.recordType === type).map((row) => row.recordId);
    records[type] = await load(db, userId, ids);
  }
  return records;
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

export async function buildAccountExport(
  db: Database,
  userId: string,
  now: string,
): Promise<AccountExport> {
  return {
    exportedAt: now,
    records: await loadVisibleRecords(db, userId),
    commentsOnFormerTasks: await loadCommentsOnFormerTasks(db, userId),
    feedback: await db.select().from(feedback).where(eq(feedback.userId, userId)),
    passkeys: await db.select().from(passkeys).where(eq(passkeys.userId, userId)),
  };
}
