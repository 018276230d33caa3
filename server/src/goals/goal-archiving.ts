import { and, eq, inArray, sql } from 'drizzle-orm';
import { lockTasks } from '../access/task-access.js';
import { OPEN_TASK_STATUSES } from '../common/enums.js';
import { goals, tasks } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import { prepareStatusChange } from '../tasks/task-status.js';
import { updateTaskRows } from '../tasks/tasks.writes.js';

/** Archives a goal's open tasks, or reopens exactly those that were archived with it. */
export async function setGoalTasksArchived(
  write: Write,
  goalId: string,
  archived: boolean,
): Promise<void> {
  const isAffected = archived
    ? inArray(tasks.status, OPEN_TASK_STATUSES)
    : eq(tasks.archivedWithGoal, true);
  const accesses = await lockTasks(write, and(eq(tasks.goalId, goalId), isAffected));
  const changes = await prepareStatusChange(write, accesses, archived ? 'archived' : 'open');
  await updateTaskRows(write, accesses, { ...changes, archivedWithGoal: archived });
}

/**
 * Restores a locked goal that has gained an open task, as the app does before it reopens one. The
 * device that sent the task had not seen the archiving, and a refusal would drop its change.
 */
export async function restoreGoalIfArchived(write: Write, goalId: string): Promise<void> {
  const { rowCount } = await write.db
    .update(goals)
    .set({ archived: false, version: sql`${goals.version} + 1` })
    .where(and(eq(goals.id, goalId), eq(goals.archived, true)));
  if (rowCount === 0) return;
  write.markChanged('goal', goalId);
  await setGoalTasksArchived(write, goalId, false);
}
