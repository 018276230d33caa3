import { sql } from 'drizzle-orm';
import { selectSharedTaskIds } from '../access/visibility.js';
import type { RecordChange, Write } from '../sync/write.js';

/**
 * Marks as changed every shared record that shows the actor's name, for each user who sees it.
 * Unshared tasks and private comments are skipped, so that a new name does not resync the whole
 * account: the app shows no name on them, and sharing one syncs it again.
 */
export async function markUserReferencesChanged(write: Write): Promise<void> {
  const { userId } = write;
  const { rows } = await write.db.execute<RecordChange>(sql`
    with audience (task_id, user_id) as not materialized (
      select id, creator_id from tasks union all select task_id, user_id from task_members
    ), shared_task as (${selectSharedTaskIds(userId)})
    select 'task' as "recordType", task_id as "recordId", user_id as "userId"
    from shared_task join audience using (task_id)
    union all
    select 'comment', id, user_id
    from comments join audience using (task_id)
    where author_id = ${userId} and visibility = 'shared'
    union all
    select 'notification', id, recipient_id from notifications where author_id = ${userId}
    union all
    select 'block', id, owner_id from blocks where blocked_user_id = ${userId}`);
  for (const row of rows) write.markChanged(row.recordType, row.recordId, [row.userId]);
}
