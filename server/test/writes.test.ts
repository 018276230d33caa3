import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { idempotencyKeys } from '../src/database/schema/index.js';
import {
  createGoal,
  createInboxItem,
  createSharedTask,
  createTask,
  updateTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const SERVER_OPTIONS = { environment: { LOG_LEVEL: 'fatal' } };
const server = useTestServer(SERVER_OPTIONS);

describe('a repeated Idempotency-Key', () => {
  /** Sends a request again before and after its first response, as a retrying outbox may. */
  async function postThreeTimes(user: TestUser, path: string, body: object) {
    const headers = { 'Idempotency-Key': randomUUID() };
    const sendRequest = async () => (await user.post(path, body, headers)).status;
    return [...(await Promise.all([sendRequest(), sendRequest()])), await sendRequest()];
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

  test('tells the user’s devices to sync, which its first request may not have done', async () => {
    const user = await server.createUser();
    await server.db.insert(idempotencyKeys).values({ userId: user.id, key: 'applied' });
    // A new application has no earlier message to deliver.
    const { client } = await server.startApp(SERVER_OPTIONS);
    const { events } = await user.openSocket(client.baseUrl);

    await user.patch('/me', {}, { 'Idempotency-Key': 'applied' });

    await expect.poll(() => events).toEqual([{ type: 'sync.required' }]);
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

test('a write whose sync rows cannot be stored changes nothing', async () => {
  const user = await server.createUser();
  const id = randomUUID();
  await server.db.execute(
    `alter table sync_changes add constraint fault check (record_id <> '${id}')`,
  );
  onTestFinished(async () => {
    await server.db.execute('alter table sync_changes drop constraint fault');
  });

  expect((await user.post('/tasks', { id, title: 'Book venue' })).status).toBe(500);
  expect((await user.get(`/tasks/${id}`)).status).toBe(404);
});
