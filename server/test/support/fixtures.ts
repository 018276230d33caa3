import { randomUUID } from 'node:crypto';
import type { MemberRole } from '../../src/common/enums.js';
import type { RecordOf, RecordType } from '../../src/sync/record-types.js';
import { WriteService } from '../../src/sync/write.service.js';
import { insertTask } from '../../src/tasks/insert-task.js';
import { requireSuccess, type ApiClient } from './api-client.js';
import type { TestServer } from './test-server.js';

type Task = RecordOf<'task'>;
type Identified = { id: string };

function createRecord<T extends RecordType>(user: ApiClient, path: string, fields: object) {
  return requireSuccess(user.post<RecordOf<T>>(path, { id: randomUUID(), ...fields }));
}

export const createGoal = (user: ApiClient, fields = {}) =>
  createRecord<'goal'>(user, '/goals', { title: 'Launch', ...fields });

export const createTask = (user: ApiClient, fields = {}) =>
  createRecord<'task'>(user, '/tasks', { title: 'Book venue', ...fields });

export const createContext = (user: ApiClient, fields = {}) =>
  createRecord<'context'>(user, '/contexts', { name: 'Home', ...fields });

export const OFFICE = { label: 'Office', lat: 51.5226, lng: -0.0853, radiusM: 100 };

export const createPlace = (user: ApiClient) => createRecord<'place'>(user, '/places', OFFICE);

export const createInboxItem = (user: ApiClient, fields = {}) =>
  createRecord<'inboxItem'>(user, '/inbox-items', { text: 'Book venue', ...fields });

export const createClarification = (user: ApiClient, item: Identified, fields: object) =>
  createRecord<'clarification'>(user, `/inbox-items/${item.id}/clarifications`, fields);

export const createComment = (user: ApiClient, task: Identified, fields = {}) =>
  createRecord<'comment'>(user, `/tasks/${task.id}/comments`, {
    body: 'The hall is free.',
    visibility: 'shared',
    ...fields,
  });

export const createFollowUp = (user: ApiClient, task: Identified) =>
  createRecord<'followUp'>(user, `/tasks/${task.id}/follow-ups`, {
    remindAt: '2027-03-11T09:00:00.000Z',
  });

export const getTask = (user: ApiClient, task: Identified) =>
  requireSuccess(user.get<Task>(`/tasks/${task.id}`));

/** The server must use the sandbox purchase verifier. */
export async function subscribeUser<User extends ApiClient>(user: User): Promise<User> {
  const proof = `sandbox:app.tendril.monthly:${randomUUID()}`;
  await requireSuccess(user.post('/purchases', { store: 'apple', proof }));
  return user;
}

/** Inserts tasks in one write, which is faster than the API, and returns their ids. */
export async function insertTasks(server: TestServer, user: Identified, length: number) {
  const ids = Array.from({ length }, () => randomUUID());
  await server.app.get(WriteService).run({ userId: user.id }, async (write) => {
    for (const id of ids) await insertTask(write, { id, title: 'Task', sortIndex: 'a0' });
  });
  return ids;
}

// The functions below act on the task's current version.

export async function createSuggestion(user: ApiClient, task: Identified) {
  const { version } = await getTask(user, task);
  return createRecord<'suggestion'>(user, `/tasks/${task.id}/suggestions`, { version });
}

export async function updateTask(user: ApiClient, task: Identified, changes: object) {
  const { version } = await getTask(user, task);
  return requireSuccess(user.patch<Task>(`/tasks/${task.id}`, { version, ...changes }));
}

export async function setMembers(
  user: ApiClient,
  task: Identified,
  roles: [{ email: string }, MemberRole][],
  sharedCommentIds?: string[],
) {
  const { version } = await getTask(user, task);
  const members = roles.map(([{ email }, role]) => ({ email, role }));
  return requireSuccess(
    user.put<Task>(`/tasks/${task.id}/members`, { version, members, sharedCommentIds }),
  );
}

/** Maya's task "Book venue" at version 2, with Noa as its delegate and Kenji as a reader. */
export async function createSharedTask(server: TestServer) {
  const [creator, delegate, reader] = await Promise.all([
    server.createUser('Maya'),
    server.createUser('Noa'),
    server.createUser('Kenji'),
  ]);
  const goal = await createGoal(creator);
  const task = await setMembers(creator, await createTask(creator, { goalId: goal.id }), [
    [delegate, 'delegate'],
    [reader, 'reader'],
  ]);
  return { creator, delegate, reader, goal, task };
}
