import { sql } from 'drizzle-orm';
import type { RecordChange, Write } from '../sync/write.js';

/** Marks as changed every record that shows the actor's name, for each user who sees it. */
export async function markUserReferencesChanged(write: Write): Promise<void> {
  const { userId } = write;
  const { rows } = await write.db.execute<Pick<RecordChange, keyof RecordChange>>(sql`
    with audience (task_id, user_id) as not materialized (
      select id, creator_id from tasks union all select task_id, user_id from task_members
    )
    select 'task' as "recordType", task_id as "recordId", viewer.user_id as "userId"
    from audience own join audience viewer using (task_id)
    where own.user_id = ${userId}
    union all
    select 'comment', id, user_id
    from comments join audience using (task_id)
    where author_id = ${userId} and (visibility = 'shared' or user_id = author_id)
    union all
    select 'notification', id, recipient_id from notifications where author_id = ${userId}
    union all
    select 'block', id, owner_id from blocks where blocked_user_id = ${userId}`);
  for (const row of rows) write.markChanged(row.recordType, row.recordId, [row.userId]);
}
