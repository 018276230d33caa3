import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createSharedTask, postComment } from './data/sharedTask';
import { createTask } from './data/tasks';
import { createAccount, expect, getButton, test, type Account } from './harness';
import { sendComment } from './harness/conversation';

function getSystemNotifications(page: Page) {
  return page.evaluate(() => window.tendrilPreview.notifications.getState().displayed);
}

/** Creates a task that `reader` can read, and returns its id. */
async function createReadableTask(creator: Account, title: string, reader: Account) {
  const { id, version } = await createTask(creator, title);
  const members = [{ email: reader.email, role: 'reader' as const }];
  await creator.api.call('setTaskMembers', { path: { id }, body: { version, members } });
  return id;
}

async function addPeople(page: Page, text: string) {
  await getButton(page, 'Share').tap();
  await page.getByRole('searchbox', { name: 'Name or e-mail' }).fill(text);
  await page.keyboard.press('Enter');
}

test('Acceptance check 2: Delegation notice', async ({ openDevice }) => {
  const maya = await createAccount({ displayName: 'Maya' });
  const noa = await createAccount({ displayName: 'Noa' });
  const kenji = await createAccount({ displayName: 'Kenji' });
  const { id: taskId } = await createTask(maya, 'Print the posters');
  const { page: mayaPage } = await openDevice(maya, { initialUrl: `tendril://tasks/${taskId}` });
  const { page: noaPage } = await openDevice(noa);
  const { page: kenjiPage } = await openDevice(kenji);

  await addPeople(mayaPage, `${noa.email}, ${kenji.email}`);
  await getButton(mayaPage, `${noa.email}: Reader`).tap();
  await mayaPage.getByRole('radio', { name: 'Delegate' }).tap();
  await getButton(mayaPage, 'Confirm').tap();

  await expect(mayaPage.getByText('Sharing updated for “Print the posters”')).toBeVisible();
  await expect
    .poll(() => getSystemNotifications(noaPage))
    .toMatchObject([{ title: 'Print the posters', body: 'Maya delegated this to you' }]);
  await expect
    .poll(() => getSystemNotifications(kenjiPage))
    .toMatchObject([{ title: 'Print the posters', body: 'Maya shared this with you' }]);
  await getButton(noaPage, 'Notifications').tap();
  await expect(noaPage.getByRole('heading', { name: 'Print the posters' })).toBeVisible();
  await expect(noaPage.getByText('Maya delegated this to you')).toBeVisible();
});

test('Acceptance check 4: Private comment', async ({ openDevice }) => {
  const { creator, reader, taskId, initialUrl } = await createSharedTask();
  const creatorDevice = await openDevice(creator, { initialUrl });
  const readerDevice = await openDevice(reader, { initialUrl: 'tendril://feed' });
  const { page } = readerDevice;

  await creatorDevice.page.getByRole('button', { name: /Switch to private/ }).tap();
  await sendComment(creatorDevice.page, 'The budget is secret');
  await creatorDevice.waitUntilSynced();
  // Once this later comment has arrived, the private one would have too.
  await postComment(creator, taskId, 'A2, matte');

  await expect(page.getByText('Maya: A2, matte')).toBeVisible();
  await expect
    .poll(() => getSystemNotifications(page))
    .toMatchObject([{ body: 'Maya: A2, matte' }]);
  await getButton(page, 'Notifications').last().tap();
  await page.getByRole('button', { name: /^Unread, Maya: A2, matte/ }).tap();
  await expect(page.getByText('A2, matte', { exact: true }).last()).toBeVisible();
  // The Feed and the Notifications screen are still mounted under the timeline.
  expect(await page.content()).not.toContain('The budget is secret');
});

test('Acceptance check 7: Feed order', async ({ openDevice }) => {
  const maya = await createAccount({ displayName: 'Maya' });
  const noa = await createAccount({ displayName: 'Noa' });
  const venueId = await createReadableTask(noa, 'Book venue', maya);
  const budgetId = await createReadableTask(noa, 'Review the budget', maya);
  const postersId = await createReadableTask(noa, 'Print the posters', maya);
  await postComment(noa, venueId, 'The hall is free');
  await postComment(noa, budgetId, 'See row 14');
  const postNotes = async (prefix: string) => {
    for (let index = 0; index < 15; index += 1) {
      await postComment(maya, postersId, `${prefix} ${index}`, { visibility: 'private' });
    }
  };
  await postNotes('Earlier note');
  await postComment(noa, postersId, '200 copies are ready');
  await postNotes('Later note');
  const { page } = await openDevice(maya);

  await page.getByRole('tab', { name: 'Feed' }).tap();
  const rows = page.getByRole('button', { name: /Noa: / });
  await expect(rows).toHaveText([/200 copies are ready/, /See row 14/, /The hall is free/]);
  await rows.first().tap();

  await expect(page.getByRole('heading', { name: 'Print the posters' })).toBeVisible();
  await expect(page.getByText('200 copies are ready', { exact: true })).toBeInViewport();
  await expect(page.getByText('Later note 14')).not.toBeInViewport();
});

test('F14: offline, sharing stays pending until the server confirms it', async ({ openDevice }) => {
  const maya = await createAccount({ displayName: 'Maya' });
  const noa = await createAccount({ displayName: 'Noa' });
  const { id: taskId } = await createTask(maya, 'Book venue');
  const device = await openDevice(maya, { initialUrl: `tendril://tasks/${taskId}` });
  const { page } = device;

  await device.goOffline();
  await addPeople(page, noa.email);
  await getButton(page, 'Confirm').tap();
  await expect(page.getByText('Sharing is waiting to be sent.')).toBeVisible();
  await device.goOnline();

  await expect(page.getByText('Noa can read')).toBeVisible();
  await expect(page.getByText('Sharing is waiting to be sent.')).toBeHidden();
});

test('F16: comments posted while a socket is closed arrive once', async ({ openDevice }) => {
  const { creator, delegate, initialUrl } = await createSharedTask();
  const creatorDevice = await openDevice(creator, { initialUrl });
  const delegateDevice = await openDevice(delegate, { initialUrl });

  await creatorDevice.goOffline();
  await sendComment(creatorDevice.page, 'Matte, please');
  await sendComment(delegateDevice.page, 'Proof approved');
  await delegateDevice.waitUntilSynced();
  await creatorDevice.goOnline();

  for (const [device, expectedRow] of [
    [creatorDevice, /Noa: Proof approved/],
    [delegateDevice, /Maya: Matte, please/],
  ] as const) {
    await expect(device.page.getByText('Matte, please')).toHaveCount(1);
    await expect(device.page.getByText('Proof approved')).toHaveCount(1);
    await device.openUrl('tendril://feed');
    await expect(device.page.getByRole('button', { name: /(Noa|Maya): / })).toHaveText([
      expectedRow,
    ]);
  }
});

test('F23: a delegate removed while offline loses the task', async ({ openDevice }) => {
  const { creator, delegate, taskId } = await createSharedTask();
  const device = await openDevice(delegate, { initialUrl: 'tendril://feed' });
  const { page } = device;
  await postComment(creator, taskId, 'Matte, please');
  await expect.poll(() => getSystemNotifications(page)).toHaveLength(1);
  await page.getByRole('tab', { name: 'Next' }).tap();
  const taskCheckboxes = page.getByRole('checkbox', { name: /Print the/ });
  await expect(taskCheckboxes).toHaveCount(1);

  await device.goOffline();
  const path = { id: taskId };
  await creator.api.call('setTaskMembers', { path, body: { version: 2, members: [] } });
  await postComment(creator, taskId, 'Someone else will do it');
  await creator.api.call('updateTask', { path, body: { version: 3, title: 'Print the flyers' } });
  await device.goOnline();

  await expect(taskCheckboxes).toHaveCount(0);
  await expect.poll(() => getSystemNotifications(page)).toEqual([]);
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Next' }).tap();
  await getButton(page, 'Search').tap();
  // The text is part of both titles and of both comments.
  await page.getByRole('searchbox').fill('e');
  await expect(page.getByText('Nothing found')).toBeVisible();
  // The widgets' counts are derived from the stored records.
  const copies = [
    await page.evaluate(() => window.tendrilPreview.storage.getAll()),
    await delegate.api.call('getAccountExport', {}),
  ];
  expect(JSON.stringify(copies)).not.toMatch(/Print the|Matte|Someone else/);
});

test('F24: a member sees nothing of the goal, context or other tasks', async ({ openDevice }) => {
  const maya = await createAccount();
  const [goalId, contextId, otherTaskId] = [randomUUID(), randomUUID(), randomUUID()];
  await maya.api.call('createGoal', { body: { id: goalId, title: 'Job search' } });
  await maya.api.call('createContext', { body: { id: contextId, name: 'Home' } });
  await maya.api.call('createTask', { body: { id: otherTaskId, title: 'Resign', goalId } });
  const { delegate, taskId } = await createSharedTask({ goalId, contextIds: [contextId] }, maya);
  const { page } = await openDevice(delegate, { initialUrl: 'tendril://next' });
  await postComment(maya, taskId, 'Matte, please');

  await page.getByRole('tab', { name: 'Feed' }).tap();
  await expect.poll(() => getSystemNotifications(page)).toHaveLength(1);
  const notifications = await getSystemNotifications(page);
  await getButton(page, 'Notifications').last().tap();
  await page.getByRole('button', { name: /^Unread, Maya: Matte/ }).tap();
  await getButton(page, 'People on this task').tap();
  await expect(getButton(page, 'Leave task')).toBeVisible();

  const received = JSON.stringify([
    await page.locator('body').innerHTML(),
    await page.evaluate(() => window.tendrilPreview.storage.getAll()),
    notifications,
  ]);
  for (const secret of ['Job search', 'Home', 'Resign', goalId, contextId, otherTaskId]) {
    expect(received).not.toContain(secret);
  }
});
