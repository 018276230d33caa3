import type { Page } from '@playwright/test';
import { createSharedTask, postComment } from './data/sharedTask';
import { expect, getButton, test } from './harness';
import { getComposer, renameTask, sendComment } from './harness/conversation';

async function chooseUrgency(page: Page, urgency: string) {
  await page.getByRole('button', { name: /^Urgency/ }).tap();
  await page.getByRole('radio', { name: urgency }).tap();
  await expect(getButton(page, `Urgency: ${urgency}`)).toBeVisible();
}

test('F17: an offline rename and a teammate’s urgency change are both kept', async ({
  openDevice,
}) => {
  const { creator, delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  const device = await openDevice(creator, { initialUrl });
  await device.goOffline();
  await renameTask(device.page, 'Print the posters', 'Print the flyers');
  await delegate.api.call('updateTask', { path, body: { version: 2, urgency: 'high' } });

  await device.goOnline();

  await expect(device.page.getByText('Changes combined')).toBeVisible();
  await device.waitUntilSynced();
  await expect(getButton(device.page, 'Urgency: High')).toBeVisible();
  expect(await creator.api.call('getTask', { path })).toMatchObject({
    title: 'Print the flyers',
    urgency: 'high',
  });
});

test('F17: when both change the urgency, the server’s value is kept until "Use mine"', async ({
  openDevice,
}) => {
  const { creator, delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  const device = await openDevice(creator, { initialUrl });
  const { page } = device;
  await device.goOffline();
  await chooseUrgency(page, 'Low');
  await delegate.api.call('updateTask', { path, body: { version: 2, urgency: 'critical' } });

  await device.goOnline();
  await expect(getButton(page, 'Urgency: Critical')).toBeVisible();
  await page.getByRole('status').getByRole('button', { name: 'View' }).tap();
  await getButton(page, 'Use mine').tap();

  await expect.poll(async () => (await creator.api.call('getTask', { path })).urgency).toBe('low');
});

test('a guided update’s message and next update survive a conflict on its urgency', async ({
  openDevice,
}) => {
  const { creator, delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  const device = await openDevice(delegate, { initialUrl });
  const { page } = device;
  await device.goOffline();
  await getButton(page, 'Update').tap();
  await page.getByRole('textbox', { name: 'Message' }).fill('The printer is late');
  await page.getByRole('dialog').getByRole('button', { name: 'Urgency' }).tap();
  await page.getByRole('radio', { name: 'High' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Next update' }).tap();
  await page.getByRole('button', { name: 'Tomorrow' }).tap();
  await getButton(page, 'Confirm update').tap();
  await expect(getButton(page, 'Urgency: High')).toBeVisible();
  await creator.api.call('updateTask', { path, body: { version: 2, urgency: 'low' } });

  await device.goOnline();

  await expect(getButton(page, 'Urgency: Low')).toBeVisible();
  await device.waitUntilSynced();
  await expect(getButton(page, 'Next update: Tomorrow')).toBeVisible();
  expect(await creator.api.call('listComments', { path })).toMatchObject([
    { body: 'The printer is late' },
  ]);
});

test('F10: a comment whose response is lost is posted and notified once', async ({
  openDevice,
}) => {
  const { creator, reader, taskId, initialUrl } = await createSharedTask();
  const device = await openDevice(creator, { initialUrl });
  const { page } = device;
  await page.route(
    '**/comments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await sendComment(page, 'Matte paper, please');
  await expect(page.getByText('Matte paper, please')).toBeVisible();
  await device.waitUntilSynced();

  await expect(page.getByText('Matte paper, please')).toHaveCount(1);
  expect(await reader.api.call('listComments', { path: { id: taskId } })).toHaveLength(1);
  const notifications = await reader.api.call('listNotifications', {});
  expect(notifications.filter(({ kind }) => kind === 'comment')).toHaveLength(1);
});

test('offline changes to comments, follow-ups and the status all reach the server', async ({
  openDevice,
}) => {
  const { delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  await postComment(delegate, taskId, 'Wrong task, sorry');
  const device = await openDevice(delegate, { initialUrl });
  const { page } = device;
  await device.goOffline();

  await page.getByText('Wrong task, sorry').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete comment').tap();
  await getComposer(page).fill('Order paper');
  await page.getByRole('switch', { name: 'Add a checkbox' }).tap();
  await getButton(page, 'Send').tap();
  await page.getByRole('checkbox', { name: 'Order paper' }).tap();
  await page.getByText('Order paper').tap();
  await getButton(page, 'Edit').tap();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Order matte paper');
  await getButton(page, 'Save').tap();
  await getButton(page, 'More options').tap();
  await page.getByRole('button', { name: 'Set a follow-up' }).tap();
  await page.getByRole('button', { name: 'Save · Tomorrow' }).tap();
  await getButton(page, 'Suggest completion').tap();
  await getButton(page, 'Undo').tap();
  await expect(page.getByLabel('Status: Open')).toBeVisible();
  await device.goOnline();
  await device.waitUntilSynced();

  await expect(page.getByRole('button', { name: 'Follow up · Tomorrow' })).toBeVisible();
  expect(await delegate.api.call('getTask', { path })).toMatchObject({
    status: 'open',
    version: 4,
  });
  expect(await delegate.api.call('listComments', { path })).toMatchObject([
    { body: 'Order matte paper', checked: true },
  ]);
});
