import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { listServerRecords } from './data/listServerRecords';
import {
  commitComposition,
  createAccount,
  expect,
  getButton,
  setComposition,
  test,
  type Account,
} from './harness';

const TITLE_LABEL = 'What’s on your mind?';

async function openCaptureSheet(page: Page) {
  await getButton(page, 'Capture').tap();
  const field = page.getByRole('dialog').getByRole('textbox', { name: TITLE_LABEL });
  await expect(field).toBeFocused();
  return field;
}

async function getServerItems(account: Account) {
  const items = await listServerRecords(account, 'inboxItem');
  return items.sort((first, second) => first.capturedAt.localeCompare(second.capturedAt));
}

async function expectServerTexts(account: Account, texts: string[]) {
  await expect
    .poll(async () => (await getServerItems(account)).map(({ text }) => text))
    .toEqual(texts);
}

test('items typed without a pause while offline all reach the server', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await device.goOffline();
  const field = await openCaptureSheet(device.page);

  await device.page.keyboard.type('Buy stamps\nCall Noa\nPay rent\n');

  await expect(device.page.getByText('3 added')).toBeVisible();
  await expect(field).toBeFocused();
  await device.goOnline();
  await expectServerTexts(account, ['Buy stamps', 'Call Noa', 'Pay rent']);
});

test('a completed #goal files the capture on the server', async ({ openDevice }) => {
  const account = await createAccount();
  const goalId = randomUUID();
  await account.api.call('createGoal', { body: { id: goalId, title: 'Japan trip' } });
  const device = await openDevice(account);
  await openCaptureSheet(device.page);

  await device.page.keyboard.type('Book flights #ja');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Japan trip' }).tap();
  await device.page.keyboard.type('!high\n');

  await expect(device.page.getByText('Added to Japan trip')).toBeVisible();
  await device.waitUntilSynced();
  expect(await listServerRecords(account, 'task')).toMatchObject([
    { title: 'Book flights', goalId, urgency: 'high' },
  ]);
});

test('F5: typing resumes at the end of a draft after a restart', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await (await openCaptureSheet(device.page)).fill('Call the');
  await device.waitUntilSynced();

  await device.launchApp();
  await openCaptureSheet(device.page);
  await device.page.keyboard.type(' plumber\n');

  await expectServerTexts(account, ['Call the plumber']);
});

test('F21: "tomorrow" is the next calendar day before each clock change', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const { page } = await openDevice(account, { timezoneId: 'America/New_York' });
  await openCaptureSheet(page);

  for (const instant of ['2027-03-13T23:30:00-05:00', '2027-11-07T00:30:00-04:00']) {
    await page.clock.setSystemTime(instant);
    await page.keyboard.type('Pay rent tomorrow\n');
  }

  await expect
    .poll(async () => (await getServerItems(account)).map(({ tokens }) => tokens[0]?.value))
    .toEqual(['2027-03-14', '2027-11-08']);
});

test('F27, F28: a composition survives recognition, and its Return only confirms it', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const { page } = await openDevice(account);
  const field = await openCaptureSheet(page);
  const session = await page.context().newCDPSession(page);

  for (const text of ['あした', '明日', '明日しりょうをおくる', '明日資料を送る']) {
    await setComposition(session, text);
    await expect(field).toHaveValue(text);
  }
  await expect(page.getByRole('button', { name: 'Remove Tomorrow' })).toBeVisible();
  await commitComposition(session, '明日資料を送る');
  await expect(field).toHaveValue('明日資料を送る');
  await page.keyboard.press('Enter');

  await expectServerTexts(account, ['明日資料を送る']);
});

test('a shared page reaches the server with its title', async ({ openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice(account);

  await page.evaluate(() =>
    window.tendrilPreview.sharedText.shareText({
      title: 'Ferns',
      url: 'https://example.com/ferns',
    }),
  );

  await expectServerTexts(account, ['Ferns\nhttps://example.com/ferns']);
});

test('Command-N opens the Inbox from a goal and loses no key typed after it', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const goalId = randomUUID();
  await account.api.call('createGoal', { body: { id: goalId, title: 'Launch' } });
  const device = await openDevice(account, { reducedMotion: 'no-preference' });
  const { page } = device;
  await device.openUrl(`tendril://goals/${goalId}`);
  await page.getByRole('textbox', { name: 'Add a task' }).tap();

  await page.keyboard.press('Meta+n');
  await page.keyboard.type('Buy stamps\nCall the');
  await expect(page.getByRole('textbox', { name: TITLE_LABEL })).toBeFocused();
  await page.keyboard.type(' plumber\n');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectServerTexts(account, ['Buy stamps', 'Call the plumber']);
});
