import { eq } from 'drizzle-orm';
import { lockTask, lockTasks } from '../access/task-access.js';
import { deleteCommentRow } from '../comments/comments.writes.js';
import { ApiError } from '../common/api-error.js';
import { comments, followUps, tasks, type clarifications } from '../database/schema/index.js';
import { recordGoalActivity, removeGoalIfEmpty } from '../goals/goals.writes.js';
import type { Write } from '../sync/write.js';

type ClarificationRow = typeof clarifications.$inferSelect;

function assertUnchanged(isUnchanged: boolean, resultId: string): asserts isUnchanged {
  if (!isUnchanged) {
    throw new ApiError('result_changed', `Result ${resultId} has changed since the clarification.`);
  }
}

/** A change of members raises the version, so version 1 also means that it was never shared. */
async function removeTask(
  write: Write,
  taskId: string,
  firstCommentId: string | null,
): Promise<void> {
  const { db } = write;
  const { task } = await lockTask(write, taskId);
  const taskComments = await db.select().from(comments).where(eq(comments.taskId, taskId));
  assertUnchanged(
    task.version === 1 &&
      taskComments.every(({ id, version }) => id === firstCommentId && version === 1) &&
      (await db.$count(followUps, eq(followUps.taskId, taskId))) === 0,
    taskId,
  );
  await db.delete(tasks).where(eq(tasks.id, taskId));
  write.markChanged('task', taskId);
  for (const { id } of taskComments) write.markChanged('comment', id);
  if (task.goalId) await recordGoalActivity(write, task.goalId);
}

/** A comment that is gone, or on a task that the actor has lost, leaves nothing to remove. */
async function removeComment(write: Write, taskId: string, commentId: string): Promise<void> {
  const [access] = await lockTasks(write, eq(tasks.id, taskId));
  const [comment] = await write.db.select().from(comments).where(eq(comments.id, commentId));
  if (!access || comment?.authorId !== write.userId) return;
  assertUnchanged(comment.version === 1, commentId);
  await deleteCommentRow(write, access, comment);
}

/** Deletes what a clarification created, or throws 422 if that would delete later work. */
export async function removeResults(write: Write, clarification: ClarificationRow): Promise<void> {
  const { outcome, taskId, goalId, commentId, createdGoalId } = clarification;
  if (outcome === 'comment' && taskId && commentId) return removeComment(write, taskId, commentId);

  if (taskId) await removeTask(write, taskId, commentId);
  if (outcome === 'goal' && goalId) assertUnchanged(await removeGoalIfEmpty(write, goalId), goalId);
  if (createdGoalId) await removeGoalIfEmpty(write, createdGoalId);
}
