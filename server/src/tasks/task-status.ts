import { sql } from 'drizzle-orm';
import type { TaskAccess } from '../access/task-access.js';
import type { TaskStatus } from '../common/enums.js';
import { isAnyOf } from '../database/database.js';
import { notifications, tasks } from '../database/schema/index.js';
import { cancelFollowUps, restoreFollowUps } from '../follow-ups/follow-ups.writes.js';
import { withdrawNotifications } from '../notifications/notifications.writes.js';
import { settleSuggestion, type Decision } from '../suggestions/suggestions.writes.js';
import type { Write } from '../sync/write.js';
import type { TaskChanges } from './tasks.writes.js';

/**
 * Applies what a new status does to the tasks' notifications, follow-ups and pending suggestions,
 * and returns the changes to pass to `updateTaskRows`.
 */
export async function prepareStatusChange(
  write: Write,
  accesses: TaskAccess[],
  status: Exclude<TaskStatus, 'suggested'>,
  decision: Decision = { state: status === 'done' ? 'accepted' : 'rejected' },
): Promise<TaskChanges> {
  const taskIds = accesses.map(({ task }) => task.id);
  if (status === 'open') {
    await restoreFollowUps(write, taskIds);
  } else {
    await cancelFollowUps(write, taskIds);
    await withdrawNotifications(write, isAnyOf(notifications.taskId, taskIds));
  }
  // After the withdrawal, so that the delegate keeps the notification of the decision.
  for (const access of accesses) {
    if (access.task.status === 'suggested') await settleSuggestion(write, access, decision);
  }
  const completedAt = {
    open: null,
    done: sql`coalesce(${tasks.completedAt}, ${write.now})`,
    archived: undefined,
  }[status];
  return { status, completedAt, archivedWithGoal: false };
}
