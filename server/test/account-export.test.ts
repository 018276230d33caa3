import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { AccountExport } from '../src/account/account.schemas.js';
import { comments } from '../src/database/schema/index.js';
import { requireSuccess } from './support/api-client.js';
import {
  createComment,
  createContext,
  createFollowUp,
  createGoal,
  createInboxItem,
  createSharedTask,
  createTask,
  insertTasks,
  setMembers,
  updateTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer();

const getExport = (user: TestUser) => requireSuccess(user.get<AccountExport>('/me/export'));

describe('the export', () => {
  test('holds more records than one batch', async () => {
    const user = await server.createUser();
    await insertTasks(server, user, 251);

    expect((await getExport(user)).records.task).toHaveLength(251);
  });

  test('holds more comments on former tasks than one batch', async () => {
    const [user, creator] = [await server.createUser(), await server.createUser()];
    const { id: taskId, createdAt } = await createTask(creator);
    const comment = {
      taskId,
      authorId: user.id,
      body: 'Note',
      visibility: 'shared',
      createdAt,
    } as const;
    await server.db
      .insert(comments)
      .values(Array.from({ length: 251 }, () => ({ ...comment, id: randomUUID() })));

    expect((await getExport(user)).commentsOnFormerTasks).toHaveLength(251);
  });

  test('omits the columns that its schema does not declare', async () => {
    const user = await server.createUser();
    await requireSuccess(user.post('/feedback', { id: randomUUID(), text: 'Hello' }));

    expect((await getExport(user)).feedback).toEqual([
      { text: 'Hello', createdAt: expect.any(String) },
    ]);
  });

  test('holds the user’s own records', async () => {
    const user = await server.createUser();
    const task = await createTask(user, { goalId: (await createGoal(user)).id });
    await createComment(user, task, { visibility: 'private' });
    await Promise.all([createInboxItem(user), createContext(user), createFollowUp(user, task)]);

    expect((await getExport(user)).records).toMatchObject({
      user: [{ email: user.email }],
      goal: [{ title: 'Launch' }],
      task: [{ title: 'Book venue' }],
      comment: [{ body: 'The hall is free.' }],
      inboxItem: [{ text: 'Book venue' }],
      context: [{ name: 'Home' }],
      followUp: [{ taskId: task.id }],
    });
  });

  test('F23: omits a task that the user was removed from, but not their own comment', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    await createComment(delegate, task, { body: 'My note' });
    await setMembers(creator, task, []);
    await createComment(creator, task);
    await updateTask(creator, task, { title: 'Renamed' });

    const accountExport = await getExport(delegate);

    expect(JSON.stringify(accountExport)).not.toMatch(
      new RegExp(`${task.id}|Book venue|Renamed|The hall`),
    );
    expect(accountExport.commentsOnFormerTasks).toMatchObject([{ text: 'My note' }]);
  });

  test('F24: holds nothing of the creator’s goal, context, other tasks or private notes', async () => {
    const [creator, member] = await Promise.all([server.createUser(), server.createUser('Noa')]);
    const goal = await createGoal(creator, { title: 'Job search' });
    const context = await createContext(creator);
    const otherTask = await createTask(creator, { title: 'Update CV', goalId: goal.id });
    const task = await createTask(creator, { goalId: goal.id, contextIds: [context.id] });
    await createComment(creator, task, { body: 'Secret', visibility: 'private' });
    await setMembers(creator, task, [[member, 'delegate']]);

    const json = JSON.stringify(await getExport(member));

    expect(json).toContain('Book venue');
    expect(json).not.toMatch(
      new RegExp(`${goal.id}|${context.id}|${otherTask.id}|Job search|Home|Update CV|Secret`),
    );
  });
});
