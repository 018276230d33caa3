import { randomUUID } from 'node:crypto';
import {
  createClarification,
  createComment,
  createContext,
  createFollowUp,
  createGoal,
  createInboxItem,
  createPlace,
  createSuggestion,
  createTask,
  setMembers,
  subscribeUser,
} from '../fixtures.js';
import type { TestServer } from '../test-server.js';
import type { TestUser } from '../test-user.js';

async function createRecords(user: TestUser, delegate: TestUser, reader: TestUser) {
  await subscribeUser(user);
  const place = await createPlace(user);
  const context = await createContext(user, { placeId: place.id });
  const goal = await createGoal(user);
  await createInboxItem(user);
  await createClarification(user, await createInboxItem(user), {
    outcome: 'task',
    task: { id: randomUUID(), title: 'Print the posters', goalId: goal.id },
  });

  const task = await createTask(user, { goalId: goal.id, contextIds: [context.id] });
  await setMembers(user, task, [
    [delegate, 'delegate'],
    [reader, 'reader'],
  ]);
  await createComment(user, task, { actionable: true });
  await createComment(user, task, { visibility: 'private' });
  await createFollowUp(user, task);
  await createSuggestion(delegate, task);
}

/** Creates three subscribers with records of each kind. Each has every role on some task. */
export async function createTeam(server: TestServer): Promise<TestUser[]> {
  const [maya, noa, kenji] = await Promise.all([
    server.createUser('Maya'),
    server.createUser('Noa'),
    server.createUser('Kenji'),
  ]);
  await createRecords(maya, noa, kenji);
  await createRecords(noa, kenji, maya);
  await createRecords(kenji, maya, noa);
  const users = [maya, noa, kenji];
  await Promise.all(users.map((user) => user.pullChanges()));
  return users;
}
