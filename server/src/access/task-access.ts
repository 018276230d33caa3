import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { requireFound } from '../common/api-error.js';
import { defineStatement, isAnyOf, runPipeline, type Database } from '../database/database.js';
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

function selectTasksForUpdate(
  db: Database,
  userId: string | Placeholder,
  condition: SQL | undefined,
) {
  return db
    .select()
    .from(tasks)
    .where(and(condition, isTaskVisible(userId)))
    .orderBy(tasks.id)
    .for('update');
}

/** Returns undefined if the user was removed from the task while waiting for its lock. */
function buildAccess(userId: string, task: TaskRow, members: MemberRow[]): TaskAccess | undefined {
  const role =
    task.creatorId === userId
      ? 'creator'
      : members.find((member) => member.userId === userId)?.role;
  return role && { task, members, role };
}

/**
 * Locks the tasks that match `condition` and that the actor can see. Every write to a task or to
 * one of its records takes this lock first, so its members cannot change before the commit.
 */
export async function lockTasks(write: Write, condition: SQL | undefined): Promise<TaskAccess[]> {
  const { db, userId } = write;
  const rows = await selectTasksForUpdate(db, userId, condition);
  const membersByTaskId = new Map<string, MemberRow[]>(rows.map(({ id }) => [id, []]));

  // A separate statement sees the members that the previous holder of the lock committed.
  const allMembers = await db
    .select()
    .from(taskMembers)
    .where(isAnyOf(taskMembers.taskId, [...membersByTaskId.keys()]));
  for (const member of allMembers) membersByTaskId.get(member.taskId)?.push(member);

  return rows.flatMap(
    (task) => buildAccess(userId, task, membersByTaskId.get(task.id) ?? []) ?? [],
  );
}

const getLockStatements = defineStatement((db) => {
  const taskId = sql.placeholder('taskId');
  return {
    task: selectTasksForUpdate(db, sql.placeholder('userId'), eq(tasks.id, taskId)).prepare(
      'lock_task',
    ),
    members: db
      .select()
      .from(taskMembers)
      .where(eq(taskMembers.taskId, taskId))
      .prepare('load_members'),
  };
});

/** Like `lockTasks` for one task, in one round trip. Throws 404 unless the actor can see it. */
export async function lockTask({ db, userId }: Write, taskId: string): Promise<TaskAccess> {
  const statements = getLockStatements(db);
  const [[task], members] = await runPipeline(db, () => [
    statements.task.execute({ userId, taskId }),
    statements.members.execute({ taskId }),
  ]);
  return requireFound(task && buildAccess(userId, task, members), taskId);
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

type CommentScope = Pick<CommentRow, 'visibility' | 'authorId'>;

/** Whether a user who sees the comment's task also sees the comment. */
export function isInCommentAudience(comment: CommentScope, userId: string): boolean {
  return comment.visibility === 'shared' || comment.authorId === userId;
}

/** The ids of the users who see the comment. */
export function getCommentAudience(access: TaskAccess, comment: CommentScope): string[] {
  return getTaskAudience(access).filter((userId) => isInCommentAudience(comment, userId));
}
