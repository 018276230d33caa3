import type { Task } from '../records';

/** Returns the display name, or else the address, of each distinct member of `tasks`. */
export function listMemberNames(tasks: readonly Pick<Task, 'members'>[]): string[] {
  const members = tasks.flatMap((task) => task.members);
  const namesById = new Map(
    members.map(({ userId, displayName, email }) => [userId, displayName ?? email]),
  );
  return [...namesById.values()];
}
