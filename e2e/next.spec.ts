import { randomUUID } from 'node:crypto';
import { buildNextUrl } from '../src/domain/next/nextLink';
import { createAccount, expect, test } from './harness';
import { createTask, delegateTask, getDate } from './data/tasks';

test('a delegated task moves through Mine, Waiting for and Done', async ({ openDevice }) => {
  const maya = await createAccount();
  const noa = await createAccount({ displayName: 'Noa' });
  await delegateTask(maya, await createTask(maya, 'Print the posters'), noa);
  const creator = await openDevice(maya, { initialUrl: 'tendril://next?view=waiting' });
  const delegate = await openDevice(noa, { initialUrl: 'tendril://next' });
  await expect(creator.page.getByText('1 with teammates')).toBeVisible();

  await delegate.page.getByRole('checkbox', { name: /Print the posters/ }).tap();
  await creator.openUrl('tendril://next');
  await creator.page.getByRole('button', { name: 'Accept: Print the posters' }).tap();

  await expect(delegate.page.getByText('Nothing to do right now')).toBeVisible();
  await delegate.page.getByRole('button', { name: 'Show: Mine' }).tap();
  await delegate.page.getByRole('radio', { name: /Done/ }).tap();
  await expect(delegate.page.getByText('1 done')).toBeVisible();
});

test('a widget link opens exactly the tasks of its filter', async ({ openDevice }) => {
  const account = await createAccount();
  await createTask(account, 'Order the tiles', { urgency: 'high', dueAt: getDate(-1) });
  await createTask(account, 'Renew passport', { urgency: 'high', dueAt: getDate(8) });
  await createTask(account, 'Water the lemon');
  const device = await openDevice(account);

  await device.launchApp(buildNextUrl({ urgency: 'high', window: '7' }));

  await expect(device.page.getByRole('checkbox')).toHaveCount(1);
  await expect(device.page.getByText('Order the tiles')).toBeVisible();
});

test('tapping a follow-up notification opens its task', async ({ openDevice }) => {
  const account = await createAccount();
  const task = await createTask(account, 'Book venue');
  const followUp = { id: randomUUID(), remindAt: `${getDate(2)}T09:00:00.000Z` };
  await account.api.call('createFollowUp', { path: { id: task.id }, body: followUp });
  const { page } = await openDevice(account);
  const getScheduledTitles = () =>
    page.evaluate(() =>
      window.tendrilPreview.notifications.getState().scheduled.map(({ title }) => title),
    );
  await expect.poll(getScheduledTitles).toEqual(['Book venue']);

  await page.evaluate((id) => {
    window.tendrilPreview.notifications.fireNotification(id);
    window.tendrilPreview.notifications.pressNotification(id);
  }, `followUp/${followUp.id}`);

  await expect(page.getByRole('heading', { name: 'Book venue' })).toBeVisible();
});
