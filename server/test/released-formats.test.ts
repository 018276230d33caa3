import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDatabaseIfAbsent } from '../dev/databases.js';
import { useDatabase } from '../src/database/database.js';
import type { ChangePage } from '../src/sync/sync.schemas.js';
import { TestServer } from './support/test-server.js';

const readFixture = (name: string) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

// The fixtures are what a release wrote. Never regenerate them: add a migration instead.
describe('a database of format version 1, after migration', () => {
  const server = new TestServer();
  const expectedChanges: ChangePage['changes'] = JSON.parse(
    readFixture('database-v1.changes.json'),
  );
  const userId = expectedChanges.find(({ type }) => type === 'user')?.id ?? '';

  beforeAll(async () => {
    await createDatabaseIfAbsent(server.databaseUrl);
    await useDatabase(server.databaseUrl, (db) => db.execute(readFixture('database-v1.sql')));
    await server.start({});
  });
  afterAll(() => server.stop());

  test('serves every record of a user with all its fields', async () => {
    const device = await server.createDevice({ id: userId });

    await device.pullChanges();

    expect(device.listStoredChanges()).toMatchObject(expectedChanges);
  });
});
