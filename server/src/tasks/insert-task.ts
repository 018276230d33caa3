import { and, eq, isNull, max, sql } from 'drizzle-orm';
import { generateKeyBetween } from 'fractional-indexing';
import { defineStatement, getOnlyRow } from '../database/database.js';
import { tasks } from '../database/schema/index.js';
import { recordGoalActivity } from '../goals/goals.writes.js';
import type { Write } from '../sync/write.js';
import { insertTaskContexts } from './task-contexts.js';
import type { NewTask } from './tasks.schemas.js';

const getLastIndexStatements = defineStatement((db) => {
  const selectLastIndex = () => db.select({ lastIndex: max(tasks.sortIndex) }).from(tasks);
  return {
    inGoal: selectLastIndex()
      .where(eq(tasks.goalId, sql.placeholder('goalId')))
      .prepare('last_index_in_goal'),
    withoutGoal: selectLastIndex()
      .where(and(eq(tasks.creatorId, sql.placeholder('userId')), isNull(tasks.goalId)))
      .prepare('last_index_without_goal'),
  };
});

/** Returns a `sortIndex` after the goal's last task, or after the actor's last task with no goal. */
export async function getNextSortIndex(
  { db, userId }: Write,
  goalId: string | null,
): Promise<string> {
  const { inGoal, withoutGoal } = getLastIndexStatements(db);
  const rows = await (goalId ? inGoal.execute({ goalId }) : withoutGoal.execute({ userId }));
  return generateKeyBetween(getOnlyRow(rows).lastIndex, null);
}

const getInsertStatement = defineStatement((db) =>
  db
    .insert(tasks)
    .values({
      id: sql.placeholder('id'),
      creatorId: sql.placeholder('creatorId'),
      goalId: sql.placeholder('goalId'),
      title: sql.placeholder('title'),
      status: sql.placeholder('status'),
      urgency: sql.placeholder('urgency'),
      dueAt: sql.placeholder('dueAt'),
      sortIndex: sql.placeholder('sortIndex'),
      completedAt: sql.placeholder('completedAt'),
      createdAt: sql.placeholder('now'),
      updatedAt: sql.placeholder('now'),
    })
    .prepare('insert_task'),
);

export async function insertTask(
  write: Write,
  task: NewTask,
  status: 'open' | 'done' = 'open',
): Promise<void> {
  const { id, title, goalId = null, urgency = 'normal', dueAt = null, contextIds = [] } = task;
  if (goalId) await recordGoalActivity(write, goalId);
  await getInsertStatement(write.db).execute({
    id,
    creatorId: write.userId,
    goalId,
    title,
    status,
    urgency,
    dueAt,
    sortIndex: task.sortIndex ?? (await getNextSortIndex(write, goalId)),
    completedAt: status === 'done' ? write.now : null,
    now: write.now,
  });
  await insertTaskContexts(write, id, contextIds);
  write.markChanged('task', id);
}
