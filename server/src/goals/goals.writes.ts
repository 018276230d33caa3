import { and, eq, sql } from 'drizzle-orm';
import { lockOwnedRow } from '../access/ownership.js';
import { requireFound } from '../common/api-error.js';
import { defineStatement } from '../database/database.js';
import { goals, tasks } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import type { NewGoal } from './goals.schemas.js';

export async function insertGoal(write: Write, goal: NewGoal): Promise<void> {
  await write.db
    .insert(goals)
    .values({ ...goal, ownerId: write.userId, lastActivityAt: write.now, createdAt: write.now });
  write.markChanged('goal', goal.id);
}

const getActivityStatement = defineStatement((db) =>
  db
    .update(goals)
    .set({ lastActivityAt: sql`${sql.placeholder('now')}` })
    .where(
      and(eq(goals.id, sql.placeholder('goalId')), eq(goals.ownerId, sql.placeholder('ownerId'))),
    )
    .returning({ archived: goals.archived })
    .prepare('record_goal_activity'),
);

/**
 * Sets `lastActivityAt` without a version change, which locks the goal, and returns its state.
 * Throws 404 unless `ownerId` owns the goal.
 */
export async function recordGoalActivity(
  write: Write,
  goalId: string,
  ownerId = write.userId,
): Promise<{ archived: boolean }> {
  const [goal] = await getActivityStatement(write.db).execute({ goalId, ownerId, now: write.now });
  write.markChanged('goal', goalId, [ownerId]);
  return requireFound(goal, goalId);
}

/** Deletes the goal if it was never edited and has no tasks, and returns whether it did. */
export async function removeGoalIfEmpty(write: Write, goalId: string): Promise<boolean> {
  const goal = await lockOwnedRow(write, goals, goalId);
  const isEmpty =
    goal.version === 1 && (await write.db.$count(tasks, eq(tasks.goalId, goalId))) === 0;
  if (isEmpty) {
    await write.db.delete(goals).where(eq(goals.id, goalId));
    write.markChanged('goal', goalId);
  }
  return isEmpty;
}
