import { sql } from 'drizzle-orm';
import { isInCommentAudience } from '../access/task-access.js';
import { isAnyOf } from '../database/database.js';
import { comments, notifications, suggestions } from '../database/schema/index.js';
import { deleteFollowUps } from '../follow-ups/follow-ups.writes.js';
import { withdrawNotifications } from '../notifications/notifications.writes.js';
import type { Write } from '../sync/write.js';
import { deleteTaskContexts } from '../tasks/task-contexts.js';

/** Syncs tasks and their records to users who gained them, or tombstones to users who lost them. */
export async function markAccessChanged(
  write: Write,
  userIdsByTaskId: Map<string, string[]>,
): Promise<void> {
  const taskIds = [...userIdsByTaskId.keys()];
  const getUserIds = (taskId: string) => userIdsByTaskId.get(taskId) ?? [];
  for (const taskId of taskIds) write.markChanged('task', taskId, getUserIds(taskId));

  const { id, taskId, visibility, authorId } = comments;
  const taskComments = await write.db
    .select({ id, taskId, visibility, authorId })
    .from(comments)
    .where(isAnyOf(taskId, taskIds));
  for (const comment of taskComments) {
    const userIds = getUserIds(comment.taskId).filter((userId) =>
      isInCommentAudience(comment, userId),
    );
    write.markChanged('comment', comment.id, userIds);
  }

  const taskSuggestions = await write.db
    .select()
    .from(suggestions)
    .where(isAnyOf(suggestions.taskId, taskIds));
  for (const suggestion of taskSuggestions) {
    write.markChanged('suggestion', suggestion.id, getUserIds(suggestion.taskId));
  }
}

/** Deletes what former members kept on the tasks. Their comments stay. */
export async function deleteMemberRecords(
  write: Write,
  taskIds: string[],
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await deleteTaskContexts(write, taskIds, userIds);
  await deleteFollowUps(write, taskIds, userIds);
  await withdrawNotifications(
    write,
    sql`${isAnyOf(notifications.taskId, taskIds)} and ${isAnyOf(notifications.recipientId, userIds)}`,
  );
}
