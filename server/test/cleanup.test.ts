import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { CleanupService } from '../src/cleanup/cleanup.service.js';
import { DAY_MS } from '../src/common/clock.js';
import { sessions, signInCodes, users } from '../src/database/schema/index.js';
import {
  createClarification,
  createInboxItem,
  createTask,
  setMembers,
} from './support/fixtures.js';
import { createEmail, useTestServer } from './support/test-server.js';

const server = useTestServer();

function runCleanupAfterDays(dayCount: number): Promise<void> {
  server.clock.offsetMs = dayCount * DAY_MS;
  return server.app.get(CleanupService).deleteExpiredData();
}

test.each([
  [29, 1],
  [31, 0],
])(
  'after %i days, %i clarified items remain and the result stays',
  async (dayCount, expectedCount) => {
    const user = await server.createUser();
    await createClarification(user, await createInboxItem(user), {
      outcome: 'task',
      task: { id: randomUUID(), title: 'Book venue' },
      // A device's wrong clock does not shorten the 30 days.
      clarifiedAt: '2001-01-01T00:00:00Z',
    });
    await user.pullChanges();

    await runCleanupAfterDays(dayCount);

    expect(await user.getRecords('inboxItem')).toHaveLength(expectedCount);
    expect(await user.getRecords('clarification')).toHaveLength(expectedCount);
    expect(await user.getRecords('task')).toHaveLength(1);
  },
);

test('unclarified and snoozed items are kept', async () => {
  const user = await server.createUser();
  await createInboxItem(user);
  await createClarification(user, await createInboxItem(user), {
    outcome: 'snoozed',
    snoozedUntil: null,
  });

  await runCleanupAfterDays(60);

  expect(await user.getRecords('inboxItem')).toMatchObject([{ snoozed: false }, { snoozed: true }]);
});

test('codes and sessions are deleted once they expire', async () => {
  const user = await server.createUser();
  await server.client.post('/auth/codes', { email: user.email });
  const countRows = () =>
    Promise.all([
      server.db.$count(signInCodes),
      server.db.$count(sessions, eq(sessions.userId, user.id)),
    ]);

  await runCleanupAfterDays(0);
  expect(await countRows()).toEqual([1, 1]);
  await runCleanupAfterDays(1);
  expect(await countRows()).toEqual([0, 1]);
  await runCleanupAfterDays(91);
  expect(await countRows()).toEqual([0, 0]);
});

test('an invited address is deleted only when no task names it', async () => {
  const creator = await server.createUser();
  const [kept, removed] = [{ email: createEmail() }, { email: createEmail() }];
  const task = await setMembers(creator, await createTask(creator), [
    [kept, 'reader'],
    [removed, 'reader'],
  ]);
  await setMembers(creator, task, [[kept, 'reader']]);

  await runCleanupAfterDays(31);

  const rows = await server.db
    .select({ email: users.email })
    .from(users)
    .where(inArray(users.email, [kept.email, removed.email]));
  expect(rows).toEqual([kept]);
});
