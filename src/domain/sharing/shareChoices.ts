import type { Task, TaskMember } from '../records';

export const MAX_MEMBER_COUNT = 200;

export type MemberChoice = Pick<TaskMember, 'email' | 'role'>;

/** What the creator confirms in Share review. */
export interface ShareChoices {
  members: MemberChoice[];
  /** The creator's private comments that become shared. */
  sharedCommentIds: string[];
}

export function getCurrentChoices({ members }: Pick<Task, 'members'>): ShareChoices {
  return { members: members.map(({ email, role }) => ({ email, role })), sharedCommentIds: [] };
}

/** Adds each of `emails` that is not yet a member, as a reader. */
export function addReaders(members: MemberChoice[], emails: string[]): MemberChoice[] {
  const newEmails = emails.filter((email) => !hasMember(members, email));
  return [...members, ...newEmails.map((email): MemberChoice => ({ email, role: 'reader' }))];
}

/** A null `role` removes the member. A replaced delegate becomes a reader. */
export function setMemberRole(
  members: MemberChoice[],
  email: string,
  role: MemberChoice['role'] | null,
): MemberChoice[] {
  return members.flatMap((member): MemberChoice[] => {
    if (member.email === email) {
      return role ? [{ email, role }] : [];
    }
    return [role === 'delegate' ? { ...member, role: 'reader' } : member];
  });
}

export function hasMember(members: readonly MemberChoice[], email: string): boolean {
  return members.some((member) => member.email === email);
}

export function areChoicesEqual(first: ShareChoices, second: ShareChoices): boolean {
  return serializeChoices(first) === serializeChoices(second);
}

function serializeChoices({ members, sharedCommentIds }: ShareChoices): string {
  const roles = members.map(({ email, role }) => `${role}:${email}`);
  return [...roles, ...sharedCommentIds].sort().join(' ');
}
