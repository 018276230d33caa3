import { and, eq } from 'drizzle-orm';
import { requireFound } from '../common/api-error.js';
import { comments, taskMembers, tasks } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import type { TaskRole } from './permissions.js';
import { isCommentVisible, isTaskVisible } from './visibility.js';

export type TaskRow = typeof tasks.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;
export type MemberRow = typeof taskMembers.$inferSelect;

export interface TaskAccess {
  task: TaskRow;
  members: MemberRow[];
  /** The actor's role. */
  role: TaskRole;
}

/**
 * Locks a task that the actor can see, or throws 404. Every write to a task or to one of its
 * records starts here, so its members cannot change before the commit.
 */
export async function lockTask(write: Write, taskId: string): Promise<TaskAccess> {
  const [row] = await write.db
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, taskId), isTaskVisible(write.userId)))
    .for('update');
  const task = requireFound(row, taskId);
  // A separate statement sees the members that the previous holder of the lock committed.
  const members = await write.db.select().from(taskMembers).where(eq(taskMembers.taskId, taskId));
  const memberRole = members.find((member) => member.userId === write.userId)?.role;
  const role = task.creatorId === write.userId ? 'creator' : memberRole;
  return { task, members, role: requireFound<TaskRole>(role, taskId) };
}

/** Locks the task of a comment that the actor can see, or throws 404. */
export async function lockComment(
  write: Write,
  commentId: string,
): Promise<{ access: TaskAccess; comment: CommentRow }> {
  const getComment = async () => {
    const [row] = await write.db
      .select({ comment: comments })
      .from(comments)
      .innerJoin(tasks, eq(tasks.id, comments.taskId))
      .where(and(eq(comments.id, commentId), isCommentVisible(write.userId)));
    return requireFound(row, commentId).comment;
  };
  const access = await lockTask(write, (await getComment()).taskId);
  // The comment may have changed while this write waited for the lock.
  return { access, comment: await getComment() };
}

/** The ids of the users who see the task. */
export function getTaskAudience({ task, members }: TaskAccess): string[] {
  return [task.creatorId, ...members.map((member) => member.userId)];
}

/** The ids of the users who see the comment. */
export function getCommentAudience(
  access: TaskAccess,
  comment: Pick<CommentRow, 'visibility' | 'authorId'>,
): string[] {
  return getTaskAudience(access).filter(
    (userId) => comment.visibility === 'shared' || comment.authorId === userId,
  );
}
