import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { purchases, taskMembers } from '../src/database/schema/index.js';
import { requireSuccess } from './support/api-client.js';
import {
  createComment,
  createContext,
  createFollowUp,
  createGoal,
  createInboxItem,
  createSharedTask,
  createSuggestion,
  createTask,
  insertTasks,
  setMembers,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer();

/** Searches the text of every row of every table in the live schema. */
async function findTablesContaining(texts: string[]): Promise<string[]> {
  const { rows: tables } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await server.db.execute(sql`select * from ${sql.identifier(name)}`);
    if (texts.some((text) => JSON.stringify(rows).includes(text))) tableNames.push(name);
  }
  return tableNames;
}

async function getSyncedRecords(user: TestUser) {
  const records = [];
  for (const type of [
    'task',
    'comment',
    'suggestion',
    'notification',
    'followUp',
    'block',
  ] as const) {
    records.push(...(await user.getRecords(type)));
  }
  return new Set(records);
}

describe('deleting an account', () => {
  test('leaves no row that names the user or holds their private text', async () => {
    const name = randomUUID();
    const privateText = randomUUID();
    const user = await server.createUser(name);
    const { creator, reader, task } = await createSharedTask(server);
    await setMembers(creator, task, [[user, 'delegate']]);
    await createComment(user, task);
    await createComment(user, task, { body: privateText, visibility: 'private' });
    await createSuggestion(user, task);
    const goal = await createGoal(user, { title: privateText });
    const ownTask = await createTask(user, { title: privateText, goalId: goal.id });
    await setMembers(user, ownTask, [[reader, 'reader']]);
    await requireSuccess(reader.post(`/tasks/${ownTask.id}/departures`, { blockId: randomUUID() }));
    await createInboxItem(user, { text: privateText });
    await createContext(user, { name: privateText });
    await requireSuccess(
      user.post('/feedback', { id: randomUUID(), text: privateText }, { 'Idempotency-Key': 'key' }),
    );
    await requireSuccess(user.post('/passkeys/options'));
    await requireSuccess(server.client.post('/auth/codes', { email: user.email }));
    const now = server.clock.getNow();
    await server.db.insert(purchases).values({
      store: 'apple',
      purchaseId: 'purchase',
      subscriptionId: 'subscription',
      ownerId: user.id,
      plan: 'yearly',
      expiresAt: now,
      isActive: true,
      statedAt: now,
    });
    const texts = [user.id, user.email, name, privateText];
    expect(await findTablesContaining(texts)).toContain('sign_in_codes');

    await requireSuccess(user.delete('/me'));

    expect(await findTablesContaining(texts)).toEqual([]);
  });

  test('closes every socket and refuses every token with account_deleted', async () => {
    const user = await server.createUser();
    const otherDevice = await server.createDevice(user);
    const socketClosure = once((await otherDevice.openSocket()).socket, 'close');

    await requireSuccess(user.delete('/me'));

    await socketClosure;
    expect(await user.get('/me')).toMatchObject({ status: 401, code: 'account_deleted' });
    expect(await otherDevice.get('/me')).toMatchObject({ status: 401, code: 'account_deleted' });
  });

  test('of a delegate reopens the task and keeps their shared comment anonymously', async () => {
    const { creator, delegate, reader, task } = await createSharedTask(server);
    await createComment(delegate, task);
    await createSuggestion(delegate, task);
    await creator.pullChanges();

    await requireSuccess(delegate.delete('/me'));

    expect(await creator.getRecord('task', task.id)).toMatchObject({
      status: 'open',
      delegateId: null,
      members: [{ userId: reader.id }],
    });
    expect(await creator.getRecords('comment')).toMatchObject([{ authorId: null, authorName: '' }]);
    expect(await getSyncedRecords(creator)).toEqual(
      await getSyncedRecords(await server.createDevice(creator)),
    );
  });

  /** Returns a creator and a reader of 501 tasks, which is more than one batch. */
  async function shareManyTasks() {
    const [creator, reader] = [await server.createUser(), await server.createUser('Noa')];
    const taskIds = await insertTasks(server, creator, 501);
    const member = { userId: reader.id, role: 'reader', addedAt: server.clock.getNow() } as const;
    await server.db.insert(taskMembers).values(taskIds.map((taskId) => ({ ...member, taskId })));
    await Promise.all([creator.pullChanges(), reader.pullChanges()]);
    return { creator, reader };
  }

  test('of a creator sends a tombstone for each of many shared tasks', async () => {
    const { creator, reader } = await shareManyTasks();

    await requireSuccess(creator.delete('/me'));

    const changes = await reader.pullChanges();
    expect(changes.map(({ record }) => record)).toEqual(Array(501).fill(null));
  });

  test('of a reader edits each of many shared tasks once', async () => {
    const { creator, reader } = await shareManyTasks();

    await requireSuccess(reader.delete('/me'));

    expect(await creator.getRecords('task')).toMatchObject(
      Array(501).fill({ members: [], version: 2 }),
    );
  });

  test('of a former delegate removes their old suggestion from the creator’s device', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    await createSuggestion(delegate, task);
    await setMembers(creator, task, []);
    await creator.pullChanges();

    await requireSuccess(delegate.delete('/me'));

    expect(await creator.getRecords('suggestion')).toEqual([]);
  });

  test('of a creator removes the task and its records from members’ devices', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    await createComment(creator, task);
    await createComment(delegate, task, { visibility: 'private' });
    await createFollowUp(delegate, task);
    await createSuggestion(delegate, task);
    await delegate.pullChanges();

    await requireSuccess(creator.delete('/me'));

    expect(await getSyncedRecords(delegate)).toEqual(new Set());
  });
});
