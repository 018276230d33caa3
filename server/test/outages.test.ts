import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../dev/databases.js';
import { DAY_MS, MINUTE_MS } from '../src/common/clock.js';
import { useDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { MailQueue } from '../src/mail/mail-queue.js';
import { DatabaseProxy } from './support/database-proxy.js';
import { createTask, setMembers } from './support/fixtures.js';
import { createEmail, useTestServer } from './support/test-server.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'fatal' } });

async function startAppBehindProxy() {
  const proxy = new DatabaseProxy(server.databaseUrl);
  await proxy.start();
  onTestFinished(() => proxy.stop());
  // Created first, so that the application has no earlier events to deliver.
  const account = await server.createUser();
  const { client } = await server.startApp({
    environment: { DATABASE_URL: proxy.url, LOG_LEVEL: 'fatal' },
  });
  const user = await server.createDevice(account, client.baseUrl);
  return { proxy, client, user };
}

async function countBlockedQueries() {
  const { rowCount } = await server.db.execute(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

describe('while PostgreSQL is down', () => {
  test('health, sign-in and sync answer 503 database_unavailable', async () => {
    const { proxy, client, user } = await startAppBehindProxy();
    proxy.startOutage();

    const responses = [
      await client.get('/health'),
      await client.post('/auth/codes', { email: user.email }),
      await user.get('/sync'),
    ];

    for (const { body } of responses)
      expect(body).toMatchObject({ statusCode: 503, code: 'database_unavailable' });
  });

  test('a write in flight gets 503, and its retry is applied once PostgreSQL is back', async () => {
    const { proxy, user } = await startAppBehindProxy();
    const item = { id: randomUUID(), text: 'Water the ferns' };
    const sendItem = () => user.post('/inbox-items', item, { 'Idempotency-Key': item.id });

    await useDatabase(server.databaseUrl, async (db) => {
      await db.execute('begin; lock table inbox_items');
      const response = sendItem();
      await expect.poll(countBlockedQueries).toBe(1);
      proxy.startOutage();
      expect((await response).code).toBe('database_unavailable');
    });
    proxy.endOutage();

    expect((await sendItem()).status).toBe(201);
    expect(await user.getRecords('inboxItem')).toMatchObject([item]);
  });

  test.each(['/sync', '/me/export'])(
    'a response to %s that has begun fails, and is not cut short',
    async (path) => {
      const { proxy, user } = await startAppBehindProxy();
      await createTask(user);

      await useDatabase(server.databaseUrl, async (db) => {
        await db.execute('begin; lock table task_contexts');
        const result = user.get(path).catch((error: Error) => error.name);
        await expect.poll(countBlockedQueries).toBe(1);
        proxy.startOutage();
        // `fetch` reports a closed connection as a TypeError.
        expect(await result).toBe('TypeError');
      });
      proxy.endOutage();

      expect((await user.get(path)).status).toBe(200);
    },
  );

  test('sockets stay open, and are told to sync when it is back', async () => {
    const { proxy, user } = await startAppBehindProxy();
    const { events } = await user.openSocket();
    proxy.startOutage();

    proxy.endOutage();

    await expect.poll(() => events).toEqual([{ type: 'sync.required' }]);
  });
});

test('health answers 503 until the database is migrated', async () => {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await createDatabaseIfAbsent(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const { client } = await server.startApp({
    environment: { DATABASE_URL: databaseUrl, LOG_LEVEL: 'fatal' },
  });
  expect((await client.get('/health')).status).toBe(503);

  await migrateDatabase(databaseUrl);

  expect((await client.get('/health')).status).toBe(200);
});

describe('while the SMTP server is down', () => {
  beforeEach(() => {
    server.mailServer.isAvailable = false;
  });
  afterEach(() => {
    server.mailServer.isAvailable = true;
  });

  test('a code request answers 503 mail_unavailable', async () => {
    const { body } = await server.client.post('/auth/codes', { email: createEmail() });

    expect(body).toMatchObject({ statusCode: 503, code: 'mail_unavailable' });
  });

  test('an invitation still adds the member', async () => {
    const user = await server.createUser();
    const email = createEmail();

    const task = await setMembers(user, await createTask(user), [[{ email }, 'reader']]);

    expect(await server.getMails(email)).toEqual([]);
    expect(task.members).toMatchObject([{ email }]);
  });
});

describe('an invitation mail that failed', () => {
  async function retryMailAt(offsetMs: number) {
    server.clock.offsetMs = offsetMs;
    server.app.get(MailQueue).startDelivery();
    await server.app.get(MailQueue).waitUntilIdle();
  }

  /** Returns the invited address. The SMTP server is down for the first `failureCount` attempts. */
  async function inviteDuringOutage(failureCount: number) {
    const user = await server.createUser();
    const email = createEmail();
    server.mailServer.isAvailable = false;
    await setMembers(user, await createTask(user), [[{ email }, 'reader']]);
    for (let index = 0; index < failureCount; index++) await retryMailAt(index * 3 * DAY_MS);
    server.mailServer.isAvailable = true;
    return email;
  }

  test('is sent once after the SMTP server is back', async () => {
    const email = await inviteDuringOutage(1);

    await retryMailAt(2 * MINUTE_MS);
    await retryMailAt(DAY_MS);

    expect(await server.getMails(email)).toHaveLength(1);
  });

  test('is dropped after 13 attempts', async () => {
    const email = await inviteDuringOutage(13);

    await retryMailAt(100 * DAY_MS);

    expect(await server.getMails(email)).toEqual([]);
  });
});
