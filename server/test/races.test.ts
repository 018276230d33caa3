import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { lockTask } from '../src/access/task-access.js';
import { suggestions, taskMembers } from '../src/database/schema/index.js';
import { WriteService } from '../src/sync/write.service.js';
import type { ApiResponse } from './support/api-client.js';
import {
  createComment,
  createGoal,
  createSharedTask,
  createSuggestion,
  createTask,
  getTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function getErrorCodes(requests: Promise<ApiResponse>[]) {
  return (await Promise.all(requests)).flatMap(({ code }) => code ?? []);
}

describe('exactly one write succeeds in a race', { repeats: 4 }, () => {
  test('between two suggestions', async () => {
    const { delegate, task } = await createSharedTask(server);
    const postSuggestion = () =>
      delegate.post(`/tasks/${task.id}/suggestions`, { id: randomUUID(), version: 2 });

    expect(await getErrorCodes([postSuggestion(), postSuggestion()])).toEqual(['version_conflict']);
    expect(await delegate.getRecords('suggestion')).toHaveLength(1);
  });

  test('between accepting and swapping the delegate', async () => {
    const { creator, delegate, reader, task } = await createSharedTask(server);
    const { id } = await createSuggestion(delegate, task);

    const codes = await getErrorCodes([
      creator.patch(`/suggestions/${id}`, { version: 3, state: 'accepted' }),
      creator.put(`/tasks/${task.id}/members`, {
        version: 3,
        members: [{ email: reader.email, role: 'delegate' }],
      }),
    ]);

    expect(codes).toEqual(['version_conflict']);
    const { status, delegateId } = await getTask(creator, task);
    expect([status, delegateId, (await creator.getRecord('suggestion', id))?.state]).toBeOneOf([
      ['done', delegate.id, 'accepted'],
      ['open', reader.id, 'rejected'],
    ]);
  });

  test('between two delegates', async () => {
    const { creator, delegate, reader, task } = await createSharedTask(server);

    const requests = [delegate, reader].map(({ email }) =>
      creator.put(`/tasks/${task.id}/members`, {
        version: 2,
        members: [{ email, role: 'delegate' }],
      }),
    );

    expect(await getErrorCodes(requests)).toEqual(['version_conflict']);
    expect((await getTask(creator, task)).members).toMatchObject([{ role: 'delegate' }]);
  });

  test('between two edits of a comment', async () => {
    const { creator, task } = await createSharedTask(server);
    const { id } = await createComment(creator, task);

    const requests = ['A', 'B'].map((body) =>
      creator.patch(`/comments/${id}`, { version: 1, body }),
    );

    expect(await getErrorCodes(requests)).toEqual(['version_conflict']);
  });
});

test('a member removed during a comment keeps no notification of it', { repeats: 4 }, async () => {
  const { creator, delegate, reader, task } = await createSharedTask(server);

  await Promise.all([
    creator.put(`/tasks/${task.id}/members`, {
      version: 2,
      members: [{ email: delegate.email, role: 'delegate' }],
    }),
    createComment(delegate, task),
  ]);

  expect(await reader.getRecords('notification')).toEqual([]);
});

test('archiving a goal and commenting on its task both succeed', { repeats: 2 }, async () => {
  const { creator, delegate, goal, task } = await createSharedTask(server);

  const codes = await getErrorCodes([
    delegate.post(`/tasks/${task.id}/comments`, {
      id: randomUUID(),
      body: 'A',
      visibility: 'shared',
    }),
    creator.patch(`/goals/${goal.id}`, { version: 1, archived: true }),
  ]);

  expect(codes).toEqual([]);
});

test(
  'archiving a goal while tasks join it leaves no open task in an archived goal',
  { repeats: 9 },
  async () => {
    const user = await server.createUser();
    const otherDevice = await server.createDevice(user);
    const { id: goalId } = await createGoal(user);
    const movedTask = await createTask(user);

    const codes = await getErrorCodes([
      otherDevice.post('/tasks', { id: randomUUID(), title: 'Book band', goalId }),
      user.patch(`/goals/${goalId}`, { version: 1, archived: true }),
      otherDevice.patch(`/tasks/${movedTask.id}`, { version: 1, goalId }),
    ]);

    expect(codes).toEqual([]);
    const statuses = (await user.getRecords('task')).map(({ status }) => status);
    expect([(await user.getRecord('goal', goalId))?.archived, ...statuses]).toBeOneOf([
      [true, 'archived', 'archived'],
      [false, 'open', 'open'],
    ]);
  },
);

test('a write that PostgreSQL aborts in a deadlock runs again', async () => {
  const user = await server.createUser();
  const [first, second] = [await createTask(user), await createTask(user)];
  let attemptCount = 0;
  const lockInOrder = (firstId: string, secondId: string) =>
    server.app.get(WriteService).run({ userId: user.id }, async (write) => {
      await lockTask(write, firstId);
      attemptCount++;
      await vi.waitUntil(() => attemptCount >= 2, { timeout: 20_000 });
      await lockTask(write, secondId);
    });

  await Promise.all([lockInOrder(first.id, second.id), lockInOrder(second.id, first.id)]);

  expect(attemptCount).toBeGreaterThan(2);
});

describe('the database refuses', () => {
  test('a second delegate', async () => {
    const { task } = await createSharedTask(server);
    const { id: userId } = await server.createUser();

    const insert = server.db
      .insert(taskMembers)
      .values({ taskId: task.id, userId, role: 'delegate', addedAt: task.createdAt });

    await expect(insert).rejects.toMatchObject({
      cause: { constraint: 'task_members_one_delegate' },
    });
  });

  test('a second pending suggestion', async () => {
    const { delegate, task } = await createSharedTask(server);
    const suggestion = await createSuggestion(delegate, task);

    const insert = server.db.insert(suggestions).values({ ...suggestion, id: randomUUID() });

    await expect(insert).rejects.toMatchObject({
      cause: { constraint: 'suggestions_one_pending' },
    });
  });
});
