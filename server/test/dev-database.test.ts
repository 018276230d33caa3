import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase } from '../dev/databases.js';
import { prepareDatabase, seedOnce } from '../dev/prepare-database.js';
import { SANDBOX_PURCHASE_PROVIDER } from '../dev/sandbox-purchase-verifier.js';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { DAY_MS } from '../src/common/clock.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer({ providers: [SANDBOX_PURCHASE_PROVIDER] });

describe('seed data', () => {
  let maya: TestUser;

  beforeAll(async () => {
    await seedDatabase(server.app, server.clock);
    maya = await server.createUser('Maya', 'maya@example.com');
  });

  test('the new account holds only its user', async () => {
    const user = await server.createUser('Sam', 'new@example.com');

    expect((await user.pullChanges()).map(({ type }) => type)).toEqual(['user']);
  });

  test("only Half marathon is quiet among Maya's goals", async () => {
    const idleDays = (await maya.getRecords('goal')).map(({ title, lastActivityAt }) => [
      title,
      Math.floor((Date.now() - Date.parse(lastActivityAt)) / DAY_MS),
    ]);

    expect(Object.fromEntries(idleDays)).toEqual({
      Launch: 0,
      Kitchen: 2,
      'Half marathon': 9,
      Spanish: 1,
      Taxes: 4,
      'Japan trip': 5,
      Family: 2,
    });
  });

  test('Maya has two unread notifications', async () => {
    const unread = (await maya.getRecords('notification')).filter(({ read }) => !read);

    expect(unread.map(({ kind }) => kind).toSorted()).toEqual(['comment', 'suggestion']);
  });
});

describe('preparing the development database', () => {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  afterAll(() => dropDatabase(databaseUrl));

  test('a database with data that it did not seed is refused', async () => {
    await server.createUser();

    await expect(prepareDatabase(server.databaseUrl)).rejects.toThrow(
      'holds data that the dev server did not seed',
    );
  });

  test('a new database is seeded once across restarts', async () => {
    let seedCount = 0;
    for (let startCount = 0; startCount < 2; startCount++) {
      await prepareDatabase(databaseUrl);
      await seedOnce(databaseUrl, async () => {
        seedCount++;
      });
    }

    expect(seedCount).toBe(1);
  });
});
