import type { Goal, Task } from '../records';

/** Returns the display name, or else the address, of each distinct member of `tasks`. */
export function listMemberNames(tasks: readonly Pick<Task, 'members'>[]): string[] {
  const members = tasks.flatMap((task) => task.members);
  const namesById = new Map(
    members.map(({ userId, displayName, email }) => [userId, displayName ?? email]),
  );
  return [...namesById.values()];
}

/**
 * Predicts which tasks the server restores with `goal`. Archiving stamps the goal and its open tasks
 * with one instant. If the goal had activity after that, the tasks return with the next pull.
 */
export function findTasksArchivedWithGoal<Row extends Pick<Task, 'status' | 'updatedAt'>>(
  goal: Pick<Goal, 'lastActivityAt'>,
  tasks: readonly Row[],
): Row[] {
  return tasks.filter(
    ({ status, updatedAt }) => status === 'archived' && updatedAt === goal.lastActivityAt,
  );
}
