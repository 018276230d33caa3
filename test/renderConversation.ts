import type { TaskRole } from '../src/domain/permissions/taskPermissions';
import type { Comment, Suggestion, Task, TaskMember } from '../src/domain/records';
import { createId } from '../src/sync/createId';
import { createSignedInServices } from './launchStore';
import { createTestComment, createTestTask, TEST_USER, type TestRecords } from './records';
import { launchApp } from './renderApp';
import { scriptChanges } from './scriptChanges';

const TEAMMATE_NAMES = { creator: 'Maya', delegate: 'Noa', reader: 'Kenji' };

/** Returns a task with one person in each role, where `TEST_USER` takes `userRole`. */
export function createSharedTestTask(userRole: TaskRole, fields: Partial<Task> = {}): Task {
  const getUserId = (role: TaskRole) => (role === userRole ? TEST_USER.id : role);
  const getName = (role: TaskRole) => (role === userRole ? 'Owner' : TEAMMATE_NAMES[role]);
  const members = (['delegate', 'reader'] as const).map((role): TaskMember => ({
    userId: getUserId(role),
    email: `${role}@example.com`,
    displayName: getName(role),
    role,
    addedAt: TEST_USER.createdAt,
  }));
  return createTestTask({
    creatorId: getUserId('creator'),
    creatorName: getName('creator'),
    creatorEmail: 'creator@example.com',
    delegateId: getUserId('delegate'),
    members,
    ...fields,
  });
}

export function createTeammateComment(task: Task, fields: Partial<Comment> = {}): Comment {
  const author = { authorId: 'teammate', authorName: 'Lucía' };
  return createTestComment({ taskId: task.id, visibility: 'shared', ...author, ...fields });
}

export function createPendingSuggestion({ id: taskId, delegateId, createdAt }: Task): Suggestion {
  const fields = { taskId, delegateId: delegateId!, createdAt, decidedAt: null };
  return { id: createId(), state: 'pending', ...fields };
}

/** Opens `task`. Pulls succeed with what `publishRecords` queued, and writes stay in the outbox. */
export async function renderConversation(
  task: Task,
  records: TestRecords = {},
  commentId?: string,
) {
  const query = commentId ? `?commentId=${commentId}` : '';
  const services = await createSignedInServices({ task: [task], ...records });
  services.deepLinks.getInitialUrl = async () => `tendril://tasks/${task.id}${query}`;
  const publishRecords = scriptChanges(services.server);
  return { ...(await launchApp(services)), publishRecords };
}
