import { and, eq, sql } from 'drizzle-orm';
import { getTaskAudience, type CommentRow, type TaskAccess } from '../access/task-access.js';
import { loadComments } from '../comments/comments.records.js';
import { requireFound } from '../common/api-error.js';
import { isAnyOf } from '../database/database.js';
import { comments } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';

/**
 * Shares the actor's private comments among `commentIds` and returns them, oldest first. Each gets
 * a new version, so an edit made while it was private is not published unseen.
 */
export async function shareComments(
  write: Write,
  access: TaskAccess,
  commentIds: string[],
): Promise<CommentRow[]> {
  if (commentIds.length === 0) return [];
  const visibleComments = await loadComments(write.db, write.userId, commentIds);
  const taskComments = new Map(
    visibleComments
      .filter(({ taskId }) => taskId === access.task.id)
      .map((comment) => [comment.id, comment]),
  );
  for (const id of commentIds) requireFound(taskComments.get(id), id);

  const rows = await write.db
    .update(comments)
    .set({ visibility: 'shared', sharedAt: write.now, version: sql`${comments.version} + 1` })
    .where(and(isAnyOf(comments.id, commentIds), eq(comments.visibility, 'private')))
    .returning();
  const audience = getTaskAudience(access);
  for (const { id } of rows) write.markChanged('comment', id, audience);
  return rows.toSorted((first, second) => first.createdAt.localeCompare(second.createdAt));
}
