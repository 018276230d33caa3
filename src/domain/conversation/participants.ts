import type { TaskRole } from '../permissions/taskPermissions';
import type { Comment, Task, TaskMember } from '../records';

export interface Participant {
  userId: string;
  name: string;
  role: TaskRole;
}

/** An invited member has no display name until their first sign-in. */
export function getMemberName({ displayName, email }: Pick<TaskMember, 'displayName' | 'email'>) {
  return displayName ?? email;
}

export function getDelegateName({ members }: Pick<Task, 'members'>): string | null {
  const delegate = members.find(({ role }) => role === 'delegate');
  return delegate ? getMemberName(delegate) : null;
}

/** Returns everyone who sees `task` except `userId`: the creator, the delegate, then the readers. */
export function listOtherParticipants(
  task: Pick<Task, 'creatorId' | 'creatorName' | 'members'>,
  userId: string,
): Participant[] {
  const members = task.members.map((member): Participant => ({
    userId: member.userId,
    name: getMemberName(member),
    role: member.role,
  }));
  const creator: Participant = { userId: task.creatorId, name: task.creatorName, role: 'creator' };
  return [
    creator,
    ...members.filter(({ role }) => role === 'delegate'),
    ...members.filter(({ role }) => role === 'reader'),
  ].filter((participant) => participant.userId !== userId);
}

/** A new comment is shared only if somebody else can read it. */
export function getDefaultVisibility({ members }: Pick<Task, 'members'>): Comment['visibility'] {
  return members.length > 0 ? 'shared' : 'private';
}
