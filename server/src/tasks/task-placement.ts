import { and, eq, isNull, max, sql } from 'drizzle-orm';
import { generateKeyBetween } from 'fractional-indexing';
import { defineStatement, getOnlyRow, runPipeline } from '../database/database.js';
import { tasks } from '../database/schema/index.js';
import { recordGoalActivity } from '../goals/goals.writes.js';
import type { Write } from '../sync/write.js';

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
async function getNextSortIndex({ db, userId }: Write, goalId: string | null): Promise<string> {
  const { inGoal, withoutGoal } = getLastIndexStatements(db);
  const rows = await (goalId ? inGoal.execute({ goalId }) : withoutGoal.execute({ userId }));
  return generateKeyBetween(getOnlyRow(rows).lastIndex, null);
}

/**
 * Locks the goal that a task is about to join and records its activity, or throws 404. Returns the
 * task's `sortIndex`, which is the last one unless `requestedIndex` is given.
 */
export async function preparePlacement(
  write: Write,
  goalId: string | null,
  requestedIndex: string | undefined,
): Promise<{ sortIndex: string; isGoalArchived: boolean }> {
  const [goal, sortIndex] = await runPipeline(write.db, () => [
    goalId ? recordGoalActivity(write, goalId) : undefined,
    requestedIndex ?? getNextSortIndex(write, goalId),
  ]);
  return { sortIndex, isGoalArchived: goal?.archived ?? false };
}
