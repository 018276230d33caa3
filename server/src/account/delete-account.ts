import { and, eq, sql } from 'drizzle-orm';
import { lockTasks, type TaskAccess } from '../access/task-access.js';
import {
  comments,
  deletedAccountSessions,
  sessions,
  signInCodes,
  users,
} from '../database/schema/index.js';
import {
  deleteMemberRecords,
  markAccessChanged,
  replaceMembers,
} from '../members/replace-members.js';
import type { Write } from '../sync/write.js';
import { markUserReferencesChanged } from '../users/mark-user-references.js';

/** Sends the members tombstones for a task that is deleted with its creator. */
async function withdrawCreatedTask(write: Write, { task, members }: TaskAccess): Promise<void> {
  const memberIds = members.map(({ userId }) => userId);
  await deleteMemberRecords(write, task.id, memberIds);
  await markAccessChanged(write, task.id, memberIds);
}

/** Sends tombstones for the actor's suggestions, also on tasks that the actor left earlier. */
async function withdrawSuggestions(write: Write): Promise<void> {
  const { rows } = await write.db.execute<{ id: string; userId: string }>(sql`
    select suggestions.id, audience.user_id as "userId"
    from suggestions
    join (
      select id as task_id, creator_id as user_id from tasks
      union all select task_id, user_id from task_members
    ) as audience using (task_id)
    where delegate_id = ${write.userId}`);
  for (const { id, userId } of rows) write.markChanged('suggestion', id, [userId]);
}

/** Ends the actor's sessions. Until they would have expired, they get `account_deleted`. */
async function endSessions(write: Write): Promise<void> {
  const { db, userId } = write;
  const endedSessions = await db.delete(sessions).where(eq(sessions.userId, userId)).returning();
  for (const { id, tokenHash, expiresAt } of endedSessions) {
    await db.insert(deletedAccountSessions).values({ tokenHash, expiresAt });
    write.closeSockets(id);
  }
}

/**
 * Deletes the actor. Foreign keys cascade to the rows that they own; their shared comments on
 * others' tasks stay, without an author.
 */
export async function deleteAccountRows(write: Write): Promise<void> {
  const { db, userId } = write;
  // The lock makes concurrent writes that reference the user wait, and then fail.
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) return;

  const sharedTasks = (await lockTasks(write, undefined)).filter(
    ({ members }) => members.length > 0,
  );
  await markUserReferencesChanged(write);
  for (const access of sharedTasks) {
    if (access.role === 'creator') {
      await withdrawCreatedTask(write, access);
    } else {
      const otherMembers = access.members.filter((member) => member.userId !== userId);
      await replaceMembers(write, access, otherMembers);
    }
  }
  await withdrawSuggestions(write);

  await endSessions(write);
  await db
    .delete(comments)
    .where(and(eq(comments.authorId, userId), eq(comments.visibility, 'private')));
  await db.delete(signInCodes).where(eq(signInCodes.email, user.email));
  await db.delete(users).where(eq(users.id, userId));
}
