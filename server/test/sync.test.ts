import { describe, expect, test } from 'vitest';
import { rotateSyncEpoch } from '../src/sync/cursor.js';
import type { ChangePage } from '../src/sync/sync.schemas.js';
import {
  createComment,
  createContext,
  createInboxItem,
  createSharedTask,
  createTask,
  insertTasks,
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
    await insertTasks(server, user, 2001);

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

  test('an unchanged name resends nothing to teammates', async () => {
    const { creator, reader } = await createSharedTask(server);
    await reader.pullChanges();

    await creator.patch('/me', { displayName: 'Maya', locale: 'es' });

    expect(await reader.pullChanges()).toEqual([]);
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
