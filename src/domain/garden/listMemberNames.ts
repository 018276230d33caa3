import { getMemberName } from '../conversation/participants';
import type { Task } from '../records';

/** Returns the display name, or else the address, of each distinct member of `tasks`. */
export function listMemberNames(tasks: readonly Pick<Task, 'members'>[]): string[] {
  const members = tasks.flatMap((task) => task.members);
  const namesById = new Map(members.map((member) => [member.userId, getMemberName(member)]));
  return [...namesById.values()];
}
