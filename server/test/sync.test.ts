import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../src/database/schema/index.js';
import { rotateSyncEpoch } from '../src/sync/cursor.js';
import type { ChangePage } from '../src/sync/sync.schemas.js';
import { WriteService } from '../src/sync/write.service.js';
import { insertTask } from '../src/tasks/insert-task.js';
import { markUserReferencesChanged } from '../src/users/mark-user-references.js';
import {
  createComment,
  createContext,
  createGoal,
  createInboxItem,
  createSharedTask,
  createTask,
  updateTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer();

describe('/sync', () => {
  test('returns a record once, in its latest state', async () => {
    const user = await server.createUser();
    await user.pullChanges();
    const task = await createTask(user);
    const renamed = await updateTask(user, task, { title: 'Book hall' });

    expect(await user.pullChanges()).toEqual([{ type: 'task', id: task.id, record: renamed }]);
    expect(await user.pullChanges()).toEqual([]);
  });

  test('returns a tombstone for a deleted record', async () => {
    const user = await server.createUser();
    const { id } = await createContext(user);
    await user.pullChanges();

    await user.delete(`/contexts/${id}`);

    expect(await user.pullChanges()).toEqual([{ type: 'context', id, record: null }]);
  });

  test('pages through more than 2,000 records', async () => {
    const user = await server.createUser();
    await server.app.get(WriteService).run({ userId: user.id }, async (write) => {
      for (let index = 0; index < 2001; index++) {
        await insertTask(write, { id: randomUUID(), title: 'Task', sortIndex: 'a0' });
      }
    });

    const { body } = await user.get<ChangePage>('/sync');

    expect([body.changes.length, body.hasMore]).toEqual([2000, true]);
    expect(await user.getRecords('task')).toHaveLength(2001);
  });

  test('misses no change while writes from several users commit concurrently', async () => {
    const { creator, delegate, reader, task } = await createSharedTask(server);
    const authors = [creator, delegate, reader].flatMap((user) => Array<TestUser>(15).fill(user));
    let pendingCount = authors.length;
    const writes = authors.map(async (author) => {
      await Promise.all([createComment(author, task), createInboxItem(reader)]).finally(
        () => pendingCount--,
      );
    });

    while (pendingCount > 0) await reader.pullChanges();
    await Promise.all(writes);

    expect(await reader.getRecords('comment')).toHaveLength(45);
    expect(await reader.getRecords('inboxItem')).toHaveLength(45);
  });

  test("a new name reaches teammates' tasks, comments and notifications", async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    await createComment(delegate, task);
    await creator.pullChanges();

    await delegate.patch('/me', { displayName: ' Noa Levi ' });

    expect((await creator.getRecord('task', task.id))?.members).toContainEqual(
      expect.objectContaining({ displayName: 'Noa Levi' }),
    );
    expect(await creator.getRecords('comment')).toMatchObject([{ authorName: 'Noa Levi' }]);
    expect(await creator.getRecords('notification')).toMatchObject([{ authorName: 'Noa Levi' }]);
  });

  test("a creator's new name and their address reach the members", async () => {
    const { creator, reader } = await createSharedTask(server);
    await reader.pullChanges();

    await creator.patch('/me', { displayName: 'Maya Cohen' });

    expect(await reader.getRecords('task')).toMatchObject([
      { creatorName: 'Maya Cohen', creatorEmail: creator.email },
    ]);
  });

  test('a new name resends no unshared task or private comment', async () => {
    const user = await server.createUser();
    await createComment(user, await createTask(user), { visibility: 'private' });
    await user.pullChanges();

    await user.patch('/me', { displayName: 'Maya Cohen' });

    expect(await user.pullChanges()).toMatchObject([{ type: 'user' }]);
  });
});

describe('a cursor gets 410', () => {
  test('after the epoch changes', async () => {
    const user = await server.createUser();
    const { cursor } = (await user.get<ChangePage>('/sync')).body;

    await rotateSyncEpoch(server.db);

    expect((await user.get(`/sync?cursor=${cursor}`)).body).toMatchObject({
      statusCode: 410,
      code: 'cursor_expired',
    });
  });

  test("when it is ahead of the user's counter", async () => {
    const user = await server.createUser();
    const { cursor } = (await user.get<ChangePage>('/sync')).body;

    expect((await user.get(`/sync?cursor=${cursor}0`)).status).toBe(410);
  });
});

describe('a repeated Idempotency-Key', () => {
  /** Sends a request again before and after its first response, as a retrying outbox may. */
  async function postThreeTimes(user: TestUser, path: string, body: object) {
    const headers = { 'Idempotency-Key': randomUUID() };
    const send = async () => (await user.post(path, body, headers)).status;
    return [...(await Promise.all([send(), send()])), await send()];
  }

  test.each([
    ['inboxItem', '/inbox-items', { text: 'Book venue' }],
    ['task', '/tasks', { title: 'Book venue' }],
  ] as const)('F10: creates one %s', async (type, path, fields) => {
    const user = await server.createUser();

    expect(await postThreeTimes(user, path, { id: randomUUID(), ...fields })).toEqual([
      201, 201, 201,
    ]);
    expect(await user.getRecords(type)).toHaveLength(1);
  });

  test('F10: creates one comment and notifies once', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    const comment = { id: randomUUID(), body: 'Done', visibility: 'shared' };

    expect(await postThreeTimes(delegate, `/tasks/${task.id}/comments`, comment)).toEqual([
      201, 201, 201,
    ]);
    expect(await creator.getRecords('comment')).toHaveLength(1);
    expect(await creator.getRecords('notification')).toHaveLength(1);
  });

  test('F10: clarifies once', async () => {
    const user = await server.createUser();
    const item = await createInboxItem(user);
    const body = {
      id: randomUUID(),
      outcome: 'task',
      task: { id: randomUUID(), title: 'Book venue' },
    };

    expect(await postThreeTimes(user, `/inbox-items/${item.id}/clarifications`, body)).toEqual([
      201, 201, 201,
    ]);
    expect(await user.getRecords('task')).toHaveLength(1);
  });

  test('answers an edit with the record as it is now', async () => {
    const user = await server.createUser();
    const task = await createTask(user);
    const sendEdit = () =>
      user.patch(
        `/tasks/${task.id}`,
        { version: 1, title: 'Book hall' },
        { 'Idempotency-Key': 'edit' },
      );
    await sendEdit();
    await updateTask(user, task, { title: 'Book hall and band' });

    expect((await sendEdit()).body).toMatchObject({ title: 'Book hall and band', version: 3 });
  });

  test('answers result_gone if its record has since been deleted', async () => {
    const user = await server.createUser();
    const context = { id: randomUUID(), name: 'Home' };
    const sendContext = () => user.post('/contexts', context, { 'Idempotency-Key': 'create' });
    await sendContext();
    await user.delete(`/contexts/${context.id}`);

    expect((await sendContext()).code).toBe('result_gone');
    expect(await user.getRecords('context')).toEqual([]);
  });

  test('is applied if its first request was refused', async () => {
    const user = await server.createUser();
    const task = { id: randomUUID(), title: 'Book venue', goalId: randomUUID() };
    const sendTask = () => user.post('/tasks', task, { 'Idempotency-Key': 'create' });
    expect((await sendTask()).status).toBe(404);
    await createGoal(user, { id: task.goalId });

    expect((await sendTask()).status).toBe(201);
  });

  test("does not collide with another user's key", async () => {
    for (const user of [await server.createUser(), await server.createUser()]) {
      const response = await user.post(
        '/goals',
        { id: randomUUID(), title: 'Launch' },
        { 'Idempotency-Key': 'same' },
      );

      expect(response.status).toBe(201);
    }
  });
});

test("a create with an id in use gets 422 and leaves the owner's record alone", async () => {
  const [owner, other] = [await server.createUser(), await server.createUser()];
  const task = await createTask(owner);

  expect((await other.post('/tasks', { id: task.id, title: 'Mine now' })).code).toBe('id_in_use');
  expect(await owner.getRecords('task')).toEqual([task]);
});

test("a write can delete its own user, whose shared comments stay on others' tasks", async () => {
  const { creator, delegate, task } = await createSharedTask(server);
  await createComment(delegate, task);
  await createTask(delegate, {
    goalId: (await createGoal(delegate)).id,
    contextIds: [(await createContext(delegate)).id],
  });
  await creator.pullChanges();

  await server.app.get(WriteService).run({ userId: delegate.id }, async (write) => {
    await markUserReferencesChanged(write);
    await write.db.delete(users).where(eq(users.id, write.userId));
  });

  expect(await creator.getRecords('task')).toMatchObject([{ delegateId: null }]);
  expect(await creator.getRecords('comment')).toMatchObject([{ authorId: null, authorName: '' }]);
});
