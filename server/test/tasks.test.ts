import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createContext,
  createFollowUp,
  createGoal,
  createSharedTask,
  createTask,
  getTask,
  updateTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('a task', () => {
  test('goes last in its goal unless it has a sortIndex', async () => {
    const user = await server.createUser();
    const { id: goalId } = await createGoal(user);
    await createTask(user, { goalId, sortIndex: 'aZ' });
    await createTask(user, { goalId, sortIndex: 'aa' });

    expect((await createTask(user, { goalId })).sortIndex).toBe('ab');
    expect((await createTask(user)).sortIndex).toBe('a0');
  });

  test('goes last in the goal that it moves to', async () => {
    const user = await server.createUser();
    const { id: goalId } = await createGoal(user);
    await createTask(user, { goalId, sortIndex: 'a7' });

    expect(await updateTask(user, await createTask(user), { goalId })).toMatchObject({
      goalId,
      sortIndex: 'a8',
    });
  });

  test('F20: keeps its due date through an edit', async () => {
    const user = await server.createUser();
    const task = await createTask(user, { dueAt: '2027-06-10' });

    expect((await updateTask(user, task, { title: 'Book hall' })).dueAt).toBe('2027-06-10');
  });

  test('F17: refuses a stale version with 409', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    await updateTask(delegate, task, { urgency: 'high' });

    const { body } = await creator.patch(`/tasks/${task.id}`, {
      version: task.version,
      title: 'Book hall',
    });

    expect(body).toMatchObject({ statusCode: 409, code: 'version_conflict' });
  });

  test("cannot use another user's goal or context", async () => {
    const [user, other] = [await server.createUser(), await server.createUser()];
    const task = await createTask(user);
    const { id: goalId } = await createGoal(other);
    const contextIds = [(await createContext(other)).id];

    const responses = [
      await user.post('/tasks', { id: randomUUID(), title: 'A', goalId }),
      await user.post('/tasks', { id: randomUUID(), title: 'A', contextIds }),
      await user.patch(`/tasks/${task.id}`, { version: 1, goalId }),
      await user.put(`/tasks/${task.id}/contexts`, { contextIds }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('loses completedAt when reopened', async () => {
    const user = await server.createUser();
    const task = await updateTask(user, await createTask(user), { status: 'done' });

    expect(task.completedAt).toEqual(expect.any(String));
    expect((await updateTask(user, task, { status: 'open' })).completedAt).toBeNull();
  });

  test.each(['done', 'archived'])(
    'F26: that is %s withdraws its notifications and cancels its follow-ups, and no others',
    async (status) => {
      const { creator, delegate, task } = await createSharedTask(server);
      const otherFollowUp = await createFollowUp(delegate, await createTask(delegate));
      const followUp = await createFollowUp(delegate, task);
      expect(await delegate.getRecords('notification')).toHaveLength(1);

      await updateTask(creator, task, { status });

      expect(await delegate.getRecords('notification')).toEqual([]);
      expect(await delegate.getRecords('followUp')).toEqual([
        otherFollowUp,
        { ...followUp, done: true },
      ]);
    },
  );

  test('that is reopened gets back only the follow-ups that completing cancelled', async () => {
    const user = await server.createUser();
    const task = await createTask(user);
    const [handled, pending] = [await createFollowUp(user, task), await createFollowUp(user, task)];
    await user.patch(`/follow-ups/${handled.id}`, { done: true });
    await updateTask(user, task, { status: 'done' });

    await updateTask(user, task, { status: 'open' });

    expect(await user.getRecords('followUp')).toEqual([{ ...handled, done: true }, pending]);
  });
});

describe('a guided update', () => {
  const buildUpdate = (version: number) => ({
    version,
    urgency: 'critical',
    nextUpdateAt: '2027-06-01',
    comment: { id: randomUUID(), body: 'Waiting for the hall', visibility: 'shared' },
  });

  test('applies its message and fields as one edit', async () => {
    const { creator, delegate, task } = await createSharedTask(server);

    await delegate.post(`/tasks/${task.id}/updates`, buildUpdate(2));

    expect(await getTask(creator, task)).toMatchObject({
      urgency: 'critical',
      nextUpdateAt: '2027-06-01',
      version: 3,
    });
    expect(await creator.getRecords('comment')).toMatchObject([{ body: 'Waiting for the hall' }]);
  });

  test('posts no message when its version is stale', async () => {
    const { delegate, task } = await createSharedTask(server);

    expect((await delegate.post(`/tasks/${task.id}/updates`, buildUpdate(1))).status).toBe(409);
    expect(await delegate.getRecords('comment')).toEqual([]);
  });
});

describe('contexts', () => {
  test("on a shared task are each user's own, and change no version", async () => {
    const { creator, reader, task } = await createSharedTask(server);
    const [creatorContext, readerContext] = [
      await createContext(creator),
      await createContext(reader),
    ];

    await creator.put(`/tasks/${task.id}/contexts`, {
      contextIds: [creatorContext.id, creatorContext.id],
    });
    await reader.put(`/tasks/${task.id}/contexts`, { contextIds: [readerContext.id] });

    expect(await getTask(creator, task)).toMatchObject({
      contextIds: [creatorContext.id],
      version: 2,
    });
    expect(await getTask(reader, task)).toMatchObject({
      contextIds: [readerContext.id],
      version: 2,
    });
  });

  test('leave their tasks when deleted', async () => {
    const user = await server.createUser();
    const context = await createContext(user);
    await createTask(user, { contextIds: [context.id] });
    await user.pullChanges();

    await user.delete(`/contexts/${context.id}`);

    expect(await user.getRecords('task')).toMatchObject([{ contextIds: [] }]);
  });
});

test('only their owner can change a goal, a context or a follow-up', async () => {
  const { creator, delegate, goal, task } = await createSharedTask(server);
  const context = await createContext(creator);
  const followUp = await createFollowUp(creator, task);

  const responses = [
    await delegate.patch(`/goals/${goal.id}`, { version: 1, title: 'A' }),
    await delegate.post(`/goals/${goal.id}/check-ins`),
    await delegate.delete(`/goals/${goal.id}`),
    await delegate.patch(`/contexts/${context.id}`, { name: 'A' }),
    await delegate.delete(`/contexts/${context.id}`),
    await delegate.patch(`/follow-ups/${followUp.id}`, { done: true }),
    await delegate.delete(`/follow-ups/${followUp.id}`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 404]);
});

test('an edit with no fields leaves a user, a context and a follow-up as they are', async () => {
  const user = await server.createUser();
  const context = await createContext(user);
  const followUp = await createFollowUp(user, await createTask(user));

  expect((await user.patch('/me', {})).body).toMatchObject({ displayName: 'Maya' });
  expect((await user.patch(`/contexts/${context.id}`, {})).body).toEqual(context);
  expect((await user.patch(`/follow-ups/${followUp.id}`, {})).body).toEqual(followUp);
});
