import { eq } from 'drizzle-orm';
import type { MemberRow, TaskAccess } from '../access/task-access.js';
import { taskMembers } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import { prepareStatusChange } from '../tasks/task-status.js';
import { updateTaskRows } from '../tasks/tasks.writes.js';
import { deleteMemberRecords, markAccessChanged } from './access-changes.js';

type Member = Pick<MemberRow, 'userId' | 'role'>;

const getDelegateId = (members: Member[]) =>
  members.find(({ role }) => role === 'delegate')?.userId;

const subtractMembers = (members: Member[], others: Member[]) =>
  members
    .map(({ userId }) => userId)
    .filter((userId) => !others.some((other) => other.userId === userId));

/**
 * Replaces a locked task's members as one edit, and returns the access with the new members.
 * Changing the delegate rejects a pending suggestion.
 */
export async function replaceMembers(
  write: Write,
  previous: TaskAccess,
  members: Member[],
): Promise<TaskAccess> {
  const { task } = previous;
  const rows = members.map(({ userId, role }) => ({
    taskId: task.id,
    userId,
    role,
    addedAt: previous.members.find((member) => member.userId === userId)?.addedAt ?? write.now,
  }));
  await write.db.delete(taskMembers).where(eq(taskMembers.taskId, task.id));
  if (rows.length > 0) await write.db.insert(taskMembers).values(rows);

  const removedIds = subtractMembers(previous.members, members);
  const addedIds = subtractMembers(members, previous.members);
  await deleteMemberRecords(write, [task.id], removedIds);
  await markAccessChanged(write, new Map([[task.id, [...removedIds, ...addedIds]]]));

  const access = { ...previous, members: rows };
  const rejectsSuggestion =
    task.status === 'suggested' && getDelegateId(members) !== getDelegateId(previous.members);
  const changes = rejectsSuggestion ? await prepareStatusChange(write, [access], 'open') : {};
  await updateTaskRows(write, [access], changes);
  return access;
}

/** Removes the actor from a locked task of which they are a member. */
export async function removeActorFromTask(write: Write, access: TaskAccess): Promise<void> {
  const otherMembers = access.members.filter(({ userId }) => userId !== write.userId);
  await replaceMembers(write, access, otherMembers);
}
