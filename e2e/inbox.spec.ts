import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { seedGoals, seedItem } from './data/inbox';
import { listServerRecords } from './data/listServerRecords';
import { createAccount, drag, expect, getButton, swipe, swipeFromEdge, test } from './harness';

const OPEN_INBOX = { initialUrl: 'tendril://inbox' };
const FULL_SWIPE_DISTANCE = 280;

const getRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

test('Acceptance check 1: Empty Inbox to goal', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  const { page } = device;

  await page.keyboard.press('Meta+n');
  await expect(page.getByRole('textbox', { name: 'What’s on your mind?' })).toBeFocused();
  await page.keyboard.type('Book venue');
  await page.keyboard.press('Enter');
  await swipe(getRow(page, 'Book venue'), 'end');
  await getButton(page, 'New goal').tap();
  await page.getByRole('textbox', { name: 'Goal name' }).fill('Launch');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
  await page.getByRole('tab', { name: 'Garden' }).tap();
  await expect(page.getByRole('button', { name: /^Launch/ })).toBeVisible();
  await device.waitUntilSynced();
  const [goal] = await listServerRecords(account, 'goal');
  expect(await listServerRecords(account, 'task')).toMatchObject([
    { title: 'Book venue', goalId: goal?.id },
  ]);
});

test('Clarify files 20 items into seven goals with 20 taps on a grid that never moves', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const goalTitles = ['Launch', 'Kitchen', 'Spanish', 'Running', 'Taxes', 'Travel', 'Family'];
  const goalIds = await seedGoals(account, goalTitles);
  const indexes = Array.from({ length: 20 }, (_, index) => index);
  for (const index of indexes) {
    await seedItem(account, `Item ${index}${'\nA line of details'.repeat(index % 4)}`, 20 - index);
  }
  const device = await openDevice(account, OPEN_INBOX);
  const { page } = device;
  const getPlant = (index: number) =>
    page.getByRole('button', { name: new RegExp(`^${goalTitles[index % 7]}`) });

  await getButton(page, 'Clarify').tap();
  await getPlant(0).tap({ trial: true });
  const firstBounds = await getPlant(0).boundingBox();
  for (const index of indexes) {
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(`Item ${index}`);
    await getPlant(index).tap({ trial: true });
    expect(await getPlant(0).boundingBox()).toEqual(firstBounds);
    await getPlant(index).tap();
  }

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
  await device.waitUntilSynced();
  const tasks = await listServerRecords(account, 'task');
  expect(Object.fromEntries(tasks.map(({ title, goalId }) => [title, goalId]))).toEqual(
    Object.fromEntries(indexes.map((index) => [`Item ${index}`, goalIds[index % 7]])),
  );
});

test('two offline devices give one result, which the other’s Undo does not remove', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedItem(account, 'Book venue');
  const first = await openDevice(account, OPEN_INBOX);
  const second = await openDevice(account, OPEN_INBOX);
  await Promise.all([first.goOffline(), second.goOffline()]);
  await swipe(getRow(first.page, 'Book venue'), 'start', FULL_SWIPE_DISTANCE);
  await expect(first.page.getByText('Inbox zero')).toBeVisible();
  await swipe(getRow(second.page, 'Book venue'), 'end');
  await getButton(second.page, 'Make it a goal').tap();
  await getButton(second.page, 'Undo').tap();
  await expect(second.page.getByRole('status')).toHaveText('Put back');

  await first.goOnline();
  await first.waitUntilSynced();
  await second.goOnline();
  await second.waitUntilSynced();

  await expect(second.page.getByText('Inbox zero')).toBeVisible();
  await getButton(second.page, 'View').first().tap();
  await expect(second.page.getByText('You already clarified this on another device')).toBeVisible();
  expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Book venue' }]);
  expect(await listServerRecords(account, 'goal')).toEqual([]);
});

test('a new goal for an item that another device clarified is not left behind', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const id = await seedItem(account, 'Book venue');
  const device = await openDevice(account, OPEN_INBOX);
  const { page } = device;
  await device.goOffline();
  await account.api.call('createClarification', {
    path: { id },
    body: { id: randomUUID(), outcome: 'deleted' },
  });
  await swipe(getRow(page, 'Book venue'), 'end');
  await getButton(page, 'New goal').tap();
  await page.getByRole('textbox', { name: 'Goal name' }).fill('Launch');
  await getButton(page, 'Create goal').tap();
  await expect(page.getByText('Inbox zero')).toBeVisible();

  await device.goOnline();
  await device.waitUntilSynced();

  expect(await listServerRecords(account, 'goal')).toEqual([]);
});

test('F2: a dismissed date stays dismissed when a second device clarifies the item', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const { page } = await openDevice(account, OPEN_INBOX);
  const second = await openDevice(account, OPEN_INBOX);
  const field = page.getByRole('textbox', { name: 'What’s on your mind?' });
  await field.fill('Print the Friday menu');
  await page.getByRole('button', { name: /^Remove / }).tap();
  await field.press('End');
  await field.pressSequentially(' twice');
  await field.press('Enter');

  await getRow(second.page, 'Print the Friday menu twice').tap();
  await getButton(second.page, 'No goal').tap();

  await expect
    .poll(() => listServerRecords(account, 'task'))
    .toMatchObject([{ title: 'Print the Friday menu twice', dueAt: null }]);
});

test('F7: a diagonal scroll and a swipe from the screen’s edge change no row', async ({
  openDevice,
}) => {
  const account = await createAccount();
  for (let index = 0; index < 15; index += 1) await seedItem(account, `Item ${index}.`, index);
  const { page } = await openDevice(account, OPEN_INBOX);

  await drag(getRow(page, 'Item 4.'), { x: -180, y: -150 });
  await drag(getRow(page, 'Item 5.'), { x: 180, y: 150 });
  await swipeFromEdge(getRow(page, 'Item 5.'));

  await expect(page.getByText('15 to clarify')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  expect(await page.evaluate(() => window.tendrilPreview.haptics.getPlayedEffects())).toEqual([]);
});

test('F8: Recently clarified puts back a full swipe and a deletion, offline', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedItem(account, 'Book venue\nRoom for 80');
  await seedItem(account, 'Renew passport\nPhotos first');
  const device = await openDevice(account, OPEN_INBOX);
  const { page } = device;
  await device.goOffline();

  await swipe(getRow(page, 'Book venue'), 'start', FULL_SWIPE_DISTANCE);
  await expect(page.getByRole('status')).toHaveText('Added to Next as a taskUndo');
  await swipe(getRow(page, 'Renew passport'), 'start');
  await getButton(page, 'Delete').tap();
  await expect(page.getByRole('status')).toHaveText('DeletedUndo');
  // A restart ends the toast as its timeout would.
  await device.launchApp(OPEN_INBOX.initialUrl);
  await getButton(page, 'Later and recently clarified').tap();
  await getRow(page, 'Recently clarified').tap();
  await getButton(page, 'Put back Book venue').tap();
  await getButton(page, 'Put back Renew passport').tap();
  await getButton(page, 'Back to Inbox').tap();

  await expect(getRow(page, 'Book venue')).toContainText('Room for 80');
  await expect(getRow(page, 'Renew passport')).toContainText('Photos first');
  await device.goOnline();
  await device.waitUntilSynced();
  expect(await listServerRecords(account, 'task')).toEqual([]);
  await expect(page.getByText('2 to clarify')).toBeVisible();
});

test('F10: a clarify outcome whose response is lost is saved once', async ({ openDevice }) => {
  const account = await createAccount();
  await seedItem(account, 'Book venue\nRoom for 80');
  const device = await openDevice(account, OPEN_INBOX);
  const { page } = device;
  await page.route(
    '**/clarifications',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = page.waitForResponse('**/clarifications');

  await swipe(getRow(page, 'Book venue'), 'start', FULL_SWIPE_DISTANCE);
  expect((await retryResponse).status()).toBe(201);
  await device.waitUntilSynced();

  expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Book venue' }]);
  expect(await listServerRecords(account, 'comment')).toMatchObject([{ body: 'Room for 80' }]);
  await expect(getButton(page, 'View')).toHaveCount(0);
});

test('F15: going offline and back leaves the clarify form’s text, cursor and focus', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedItem(account, 'Book venue');
  const device = await openDevice(account, OPEN_INBOX);
  const { page } = device;
  await getButton(page, 'Clarify').tap();
  const field = page.getByRole('textbox', { name: 'Details' });
  await field.fill('Room for 80');
  await field.press('ArrowLeft');

  await device.goOffline();
  await seedItem(account, 'An older item from another device', 60);
  await device.goOnline();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await page.keyboard.type('5');

  await expect(field).toHaveValue('Room for 850');
});

test('F29: in Hebrew a swipe left opens the goal picker and a swipe right the actions', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedItem(account, 'Buy 2 cables!');
  const { page } = await openDevice(account, { ...OPEN_INBOX, language: 'he' });

  await drag(getRow(page, 'Buy 2 cables'), { x: 150, y: 0 });
  await expect(getButton(page, 'משימה')).toBeInViewport();
  await expect(getButton(page, 'אחר כך')).toBeInViewport();
  await getButton(page, 'מחיקה').tap();
  await getButton(page, 'ביטול').tap();
  await drag(getRow(page, 'Buy 2 cables'), { x: -150, y: 0 });

  await expect(getButton(page, 'מטרה חדשה')).toBeVisible();
});
