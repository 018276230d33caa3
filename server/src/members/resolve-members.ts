import { and, eq, inArray } from 'drizzle-orm';
import type { TaskAccess } from '../access/task-access.js';
import { ApiError } from '../common/api-error.js';
import type { MemberRole } from '../common/enums.js';
import { isAnyOf } from '../database/database.js';
import { blocks, users } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import type { TaskMembersUpdate } from './members.schemas.js';

const MAX_MEMBER_COUNT = 200;

export interface ResolvedMember {
  userId: string;
  email: string;
  role: MemberRole;
  hasSignedIn: boolean;
  /** Undefined for someone who is being added. */
  previousRole?: MemberRole;
}

/** Creates a user who has not signed in for each address that has none. */
async function findOrCreateUsers({ db, now }: Write, emails: string[]) {
  if (emails.length === 0) return [];
  await db
    .insert(users)
    .values(emails.toSorted().map((email) => ({ email, createdAt: now })))
    .onConflictDoNothing();
  return db.select().from(users).where(inArray(users.email, emails));
}

async function assertNotBlocked(write: Write, userIds: string[]): Promise<void> {
  const isBlocking = and(isAnyOf(blocks.ownerId, userIds), eq(blocks.blockedUserId, write.userId));
  if ((await write.db.$count(blocks, isBlocking)) > 0) {
    throw new ApiError('member_unavailable', 'members includes someone who cannot be added.');
  }
}

/** Checks a requested member list and finds its users. A repeated address counts once. */
export async function resolveMembers(
  write: Write,
  access: TaskAccess,
  requestedMembers: TaskMembersUpdate['members'],
): Promise<ResolvedMember[]> {
  const emails = new Set(requestedMembers.map(({ email }) => email));
  const delegateEmails = new Set(
    requestedMembers.filter(({ role }) => role === 'delegate').map(({ email }) => email),
  );
  if (emails.size > MAX_MEMBER_COUNT) {
    throw new ApiError(
      'too_many_members',
      `members has ${emails.size} people; a task allows at most ${MAX_MEMBER_COUNT}.`,
    );
  }
  if (delegateEmails.size > 1) {
    throw new ApiError('multiple_delegates', 'members has more than one delegate.');
  }

  const members = (await findOrCreateUsers(write, [...emails])).map((user): ResolvedMember => ({
    userId: user.id,
    email: user.email,
    role: delegateEmails.has(user.email) ? 'delegate' : 'reader',
    hasSignedIn: user.firstSignInAt !== null,
    previousRole: access.members.find((member) => member.userId === user.id)?.role,
  }));
  if (members.some(({ userId }) => userId === access.task.creatorId)) {
    throw new ApiError('creator_as_member', "members includes the task's creator.");
  }
  await assertNotBlocked(
    write,
    members.filter((member) => !member.previousRole).map(({ userId }) => userId),
  );
  return members;
}
