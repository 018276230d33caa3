import { sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { getTaskAudience, type TaskAccess } from '../access/task-access.js';
import { isAnyOf } from '../database/database.js';
import { tasks } from '../database/schema/index.js';
import { recordGoalActivity } from '../goals/goals.writes.js';
import type { Write } from '../sync/write.js';

export type TaskChanges = PgUpdateSetSource<typeof tasks>;

/** Applies one edit to locked tasks: raises each version by one, and counts as goal activity. */
export async function updateTaskRows(
  write: Write,
  accesses: TaskAccess[],
  changes: TaskChanges = {},
): Promise<void> {
  const taskIds = accesses.map(({ task }) => task.id);
  await write.db
    .update(tasks)
    .set({ ...changes, updatedAt: write.now, version: sql`${tasks.version} + 1` })
    .where(isAnyOf(tasks.id, taskIds));
  for (const access of accesses) write.markChanged('task', access.task.id, getTaskAudience(access));

  const ownerIdsByGoalId = new Map(accesses.map(({ task }) => [task.goalId, task.creatorId]));
  for (const [goalId, ownerId] of ownerIdsByGoalId) {
    if (goalId) await recordGoalActivity(write, goalId, ownerId);
  }
}
