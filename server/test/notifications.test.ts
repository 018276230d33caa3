import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../src/common/clock.js';
import { createSharedTask, setMembers } from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

test('marking notifications read affects only the caller', async () => {
  const { delegate, reader } = await createSharedTask(server);
  const notifications = [
    ...(await delegate.getRecords('notification')),
    ...(await reader.getRecords('notification')),
  ];

  await delegate.post('/notifications/reads', { ids: notifications.map(({ id }) => id) });

  expect(await delegate.getRecords('notification')).toMatchObject([{ read: true }]);
  expect((await reader.get('/notifications')).body).toMatchObject([{ read: false }]);
});

describe('a nudge', () => {
  async function createNudgeScenario() {
    const shared = await createSharedTask(server);
    const countNudges = () =>
      Promise.all(
        [shared.creator, shared.delegate, shared.reader].map(
          async (user) =>
            (await user.getRecords('notification')).filter(({ kind }) => kind === 'nudge').length,
        ),
      );
    const sendNudge = (body?: object) =>
      shared.creator.post(`/tasks/${shared.task.id}/nudges`, body);
    return { ...shared, countNudges, sendNudge };
  }

  test('reaches only the selected members', async () => {
    const { reader, sendNudge, countNudges } = await createNudgeScenario();

    await sendNudge({ recipientIds: [reader.id] });

    expect(await countNudges()).toEqual([0, 0, 1]);
  });

  test('to everyone skips those who were just notified', async () => {
    const { reader, sendNudge, countNudges } = await createNudgeScenario();
    await sendNudge({ recipientIds: [reader.id] });

    await sendNudge();

    expect(await countNudges()).toEqual([0, 1, 1]);
  });

  test.each([
    [9, 'nudged_recently'],
    [10, undefined],
  ])('repeated after %i minutes gets the error %s', async (minuteCount, expectedCode) => {
    const { sendNudge } = await createNudgeScenario();
    await sendNudge();
    server.clock.offsetMs = minuteCount * MINUTE_MS;

    expect((await sendNudge()).code).toBe(expectedCode);
  });

  test('does not reach a removed member', async () => {
    const { creator, reader, task, sendNudge } = await createNudgeScenario();
    await setMembers(creator, task, []);

    expect((await sendNudge({ recipientIds: [reader.id] })).code).toBe('no_recipients');
  });
});
