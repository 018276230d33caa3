import { eq } from 'drizzle-orm';
import { getCommentAudience, type CommentRow, type TaskAccess } from '../access/task-access.js';
import { getOnlyRow } from '../database/database.js';
import { comments, notifications } from '../database/schema/index.js';
import { recordGoalActivity } from '../goals/goals.writes.js';
import { notifyUsers, withdrawNotifications } from '../notifications/notifications.writes.js';
import type { Write } from '../sync/write.js';
import type { NewComment } from './comments.schemas.js';

/**
 * Syncs a comment, and its task's `latestCommentAt`, to the comment's audience alone, so a private
 * comment leaves no trace for others.
 */
export async function markCommentChanged(
  write: Write,
  access: TaskAccess,
  comment: CommentRow,
): Promise<void> {
  const { task } = access;
  const audience = getCommentAudience(access, comment);
  write.markChanged('comment', comment.id, audience);
  write.markChanged('task', task.id, audience);
  if (task.goalId && audience.includes(task.creatorId)) {
    await recordGoalActivity(write, task.goalId, task.creatorId);
  }
}

/** Adds a comment and notifies nobody. */
export async function insertComment(
  write: Write,
  access: TaskAccess,
  comment: NewComment,
  createdAt = write.now,
): Promise<CommentRow> {
  const row = await write.db
    .insert(comments)
    .values({
      ...comment,
      taskId: access.task.id,
      authorId: write.userId,
      createdAt,
      sharedAt: comment.visibility === 'shared' ? write.now : null,
    })
    .returning()
    .then(getOnlyRow);
  await markCommentChanged(write, access, row);
  return row;
}

/** Adds a comment and notifies the others who can see it. */
export async function postComment(
  write: Write,
  access: TaskAccess,
  newComment: NewComment,
): Promise<void> {
  const comment = await insertComment(write, access, newComment);
  await notifyUsers(write, access, getCommentAudience(access, comment), {
    kind: 'comment',
    comment,
  });
}

export async function deleteCommentRow(
  write: Write,
  access: TaskAccess,
  comment: CommentRow,
): Promise<void> {
  await withdrawNotifications(write, eq(notifications.commentId, comment.id));
  await write.db.delete(comments).where(eq(comments.id, comment.id));
  await markCommentChanged(write, access, comment);
}
