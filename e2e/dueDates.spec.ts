import { createPrivateTask } from './data/tasks';
import { expect, getButton, test } from './harness';
import { renameTask } from './harness/conversation';

test('F20: a due date is the same day in every time zone and ends at local midnight', async ({
  openDevice,
}) => {
  const { account, taskId, initialUrl } = await createPrivateTask();
  const tokyo = await openDevice(account, { timezoneId: 'Asia/Tokyo' });
  await tokyo.page.clock.setSystemTime('2027-06-10T00:30:00+09:00');
  await tokyo.launchApp(initialUrl);
  await getButton(tokyo.page, 'Due: No date').tap();
  await getButton(tokyo.page, 'Today').tap();
  await expect(getButton(tokyo.page, 'Due: Today')).toBeVisible();
  await tokyo.waitUntilSynced();

  for (const [timezoneId, offset, currentTitle, title] of [
    ['America/Los_Angeles', '-07:00', 'Book venue', 'Book hall'],
    ['Pacific/Auckland', '+12:00', 'Book hall', 'Book band'],
  ] as const) {
    const device = await openDevice(account, { timezoneId });
    await device.page.clock.install({ time: `2027-06-10T23:50:00${offset}` });
    await device.launchApp(initialUrl);
    await renameTask(device.page, currentTitle, title);
    await device.waitUntilSynced();
    await expect(getButton(device.page, 'Due: Today')).toBeVisible();

    await device.page.clock.fastForward('10:00');

    await expect(getButton(device.page, 'Overdue: Yesterday')).toBeVisible();
    expect(await account.api.call('getTask', { path: { id: taskId } })).toMatchObject({
      title,
      dueAt: '2027-06-10',
    });
  }
});
