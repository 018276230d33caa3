import { and, eq, sql } from 'drizzle-orm';
import { lockTasks, type TaskAccess } from '../access/task-access.js';
import { selectSharedTaskIds } from '../access/visibility.js';
import { splitIntoBatches } from '../common/split-into-batches.js';
import { isAnyOf } from '../database/database.js';
import {
  comments,
  deletedAccountSessions,
  sessions,
  signInCodes,
  tasks,
  users,
} from '../database/schema/index.js';
import { deleteMemberRecords, markAccessChanged } from '../members/access-changes.js';
import { removeActorFromTask } from '../members/replace-members.js';
import type { Write } from '../sync/write.js';
import { updateTaskRows } from '../tasks/tasks.writes.js';
import { markUserReferencesChanged } from '../users/mark-user-references.js';

const BATCH_SIZE = 500;

/** Sends the members tombstones for tasks that are deleted with their creator. */
async function withdrawCreatedTasks(write: Write, accesses: TaskAccess[]): Promise<void> {
  const memberIdsByTaskId = new Map(
    accesses.map(({ task, members }) => [task.id, members.map(({ userId }) => userId)]),
  );
  const memberIds = new Set([...memberIdsByTaskId.values()].flat());
  await deleteMemberRecords(write, [...memberIdsByTaskId.keys()], [...memberIds]);
  await markAccessChanged(write, memberIdsByTaskId);
}

/** The memberships are deleted with the user, so only a pending suggestion needs more than an edit. */
async function leaveTasks(write: Write, accesses: TaskAccess[]): Promise<void> {
  const isSuggested = ({ task }: TaskAccess) => task.status === 'suggested';
  for (const access of accesses.filter(isSuggested)) await removeActorFromTask(write, access);
  await updateTaskRows(
    write,
    accesses.filter((access) => !isSuggested(access)),
  );
}

async function releaseSharedTasks(write: Write): Promise<void> {
  const { rows } = await write.db.execute<{ task_id: string }>(selectSharedTaskIds(write.userId));
  const taskIds = rows.map((row) => row.task_id).toSorted();
  for (const batch of splitIntoBatches(taskIds, BATCH_SIZE)) {
    const accesses = await lockTasks(write, isAnyOf(tasks.id, batch));
    await withdrawCreatedTasks(
      write,
      accesses.filter(({ role }) => role === 'creator'),
    );
    await leaveTasks(
      write,
      accesses.filter(({ role }) => role !== 'creator'),
    );
  }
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

  await releaseSharedTasks(write);
  await markUserReferencesChanged(write);
  await withdrawSuggestions(write);

  await endSessions(write);
  // Before the goals, whose deletion would first update each of their tasks.
  await db.delete(tasks).where(eq(tasks.creatorId, userId));
  await db
    .delete(comments)
    .where(and(eq(comments.authorId, userId), eq(comments.visibility, 'private')));
  await db.delete(signInCodes).where(eq(signInCodes.email, user.email));
  await db.delete(users).where(eq(users.id, userId));
}
