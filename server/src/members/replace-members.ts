import { eq, sql } from 'drizzle-orm';
import { isInCommentAudience, type MemberRow, type TaskAccess } from '../access/task-access.js';
import { isAnyOf } from '../database/database.js';
import { comments, notifications, suggestions, taskMembers } from '../database/schema/index.js';
import { deleteFollowUps } from '../follow-ups/follow-ups.writes.js';
import { withdrawNotifications } from '../notifications/notifications.writes.js';
import type { Write } from '../sync/write.js';
import { deleteTaskContexts } from '../tasks/task-contexts.js';
import { prepareStatusChange } from '../tasks/task-status.js';
import { updateTaskRows } from '../tasks/tasks.writes.js';

type Member = Pick<MemberRow, 'userId' | 'role'>;

const getDelegateId = (members: Member[]) =>
  members.find(({ role }) => role === 'delegate')?.userId;

const subtractMembers = (members: Member[], others: Member[]) =>
  members
    .map(({ userId }) => userId)
    .filter((userId) => !others.some((other) => other.userId === userId));

/** Syncs a task and its records to users who gained it, or their tombstones to users who lost it. */
export async function markAccessChanged(
  write: Write,
  taskId: string,
  userIds: string[],
): Promise<void> {
  write.markChanged('task', taskId, userIds);
  const taskComments = await write.db
    .select({ id: comments.id, visibility: comments.visibility, authorId: comments.authorId })
    .from(comments)
    .where(eq(comments.taskId, taskId));
  for (const comment of taskComments) {
    write.markChanged(
      'comment',
      comment.id,
      userIds.filter((userId) => isInCommentAudience(comment, userId)),
    );
  }
  const taskSuggestions = await write.db
    .select()
    .from(suggestions)
    .where(eq(suggestions.taskId, taskId));
  for (const { id } of taskSuggestions) write.markChanged('suggestion', id, userIds);
}

/** Deletes what former members kept on a task. Their comments stay. */
export async function deleteMemberRecords(
  write: Write,
  taskId: string,
  userIds: string[],
): Promise<void> {
  await deleteTaskContexts(write, taskId, userIds);
  await deleteFollowUps(write, taskId, userIds);
  await withdrawNotifications(
    write,
    sql`${notifications.taskId} = ${taskId} and ${isAnyOf(notifications.recipientId, userIds)}`,
  );
}

/**
 * Replaces a locked task's members as one edit, and returns the access with the new members.
 * Changing the delegate rejects a pending suggestion.
 */
export async function replaceMembers(
  write: Write,
  previous: TaskAccess,
  members: Member[],
): Promise<TaskAccess> {
  const { task } = previous;
  const rows = members.map(({ userId, role }) => ({
    taskId: task.id,
    userId,
    role,
    addedAt: previous.members.find((member) => member.userId === userId)?.addedAt ?? write.now,
  }));
  await write.db.delete(taskMembers).where(eq(taskMembers.taskId, task.id));
  if (rows.length > 0) await write.db.insert(taskMembers).values(rows);

  const removedIds = subtractMembers(previous.members, members);
  await deleteMemberRecords(write, task.id, removedIds);
  await markAccessChanged(write, task.id, [
    ...removedIds,
    ...subtractMembers(members, previous.members),
  ]);

  const access = { ...previous, members: rows };
  const rejectsSuggestion =
    task.status === 'suggested' && getDelegateId(members) !== getDelegateId(previous.members);
  const changes = rejectsSuggestion ? await prepareStatusChange(write, [access], 'open') : {};
  await updateTaskRows(write, [access], changes);
  return access;
}
