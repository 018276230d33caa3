import type { DeviceContact } from '../contexts/deviceData';
import { createTextMatcher } from '../inbox/createTextMatcher';
import type { Task, TaskMember } from '../records';
import { parseEmail } from '../signIn/credentials';

export type Teammate = Pick<TaskMember, 'email' | 'displayName'>;

/** Returns the members of `tasks` other than `userId`, the most recently added first. */
export function listTeammates(tasks: readonly Task[], userId: string): Teammate[] {
  const latestMemberships = new Map<string, TaskMember>();
  for (const { members } of tasks) {
    for (const member of members) {
      const latestAddedAt = latestMemberships.get(member.email)?.addedAt ?? '';
      if (member.userId !== userId && member.addedAt > latestAddedAt) {
        latestMemberships.set(member.email, member);
      }
    }
  }
  return [...latestMemberships.values()]
    .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt))
    .map(({ email, displayName }) => ({ email, displayName }));
}

export function searchTeammates(teammates: readonly Teammate[], query: string): Teammate[] {
  const isMatch = createTextMatcher(query);
  return teammates.filter((teammate) =>
    isMatch(teammate, `${teammate.displayName ?? ''} ${teammate.email}`),
  );
}

/** Returns one entry for each valid address of `contacts`. */
export function listContactAddresses(contacts: readonly DeviceContact[]): Teammate[] {
  const entries = contacts.flatMap(({ name, emails }) =>
    emails
      .flatMap((text) => parseEmail(text) ?? [])
      .map((email) => [email, { email, displayName: name }] as const),
  );
  return [...new Map(entries).values()];
}
