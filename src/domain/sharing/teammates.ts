import type { DeviceContact } from '../contexts/deviceData';
import { createTextMatcher } from '../inbox/createTextMatcher';
import type { Task, TaskMember } from '../records';
import { parseEmail } from '../signIn/credentials';

export type Teammate = Pick<TaskMember, 'email' | 'displayName'>;

/** Returns the creators and members of `tasks` other than `userId`, by descending `addedAt`. */
export function listTeammates(tasks: readonly Task[], userId: string): Teammate[] {
  const latestEntries = new Map<string, Teammate & Pick<TaskMember, 'addedAt'>>();
  for (const task of tasks) {
    for (const member of task.members) {
      // The user's own membership represents the creator who added them.
      const entry =
        member.userId === userId
          ? { email: task.creatorEmail, displayName: task.creatorName, addedAt: member.addedAt }
          : member;
      if (entry.addedAt > (latestEntries.get(entry.email)?.addedAt ?? '')) {
        latestEntries.set(entry.email, entry);
      }
    }
  }
  return [...latestEntries.values()]
    .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt))
    .map(({ email, displayName }) => ({ email, displayName }));
}

export function searchTeammates(teammates: readonly Teammate[], query: string): Teammate[] {
  const isMatch = createTextMatcher(query);
  return teammates.filter((teammate) =>
    isMatch(teammate, `${teammate.displayName ?? ''} ${teammate.email}`),
  );
}

/** Returns one entry for each valid address of `contacts`, with the address as its `id`. */
export function listContactAddresses(contacts: readonly DeviceContact[]): DeviceContact[] {
  const entries = contacts.flatMap(({ name, emails }) =>
    emails
      .flatMap((text) => parseEmail(text) ?? [])
      .map((email): [string, DeviceContact] => [email, { id: email, name, emails: [email] }]),
  );
  return [...new Map(entries).values()];
}
