import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { listMails } from '../dev/mailCatcher';
import { buildTaskUrl } from '../src/domain/tasks/taskLink';
import {
  addVirtualAuthenticator,
  createAccount,
  createEmailAddress,
  expect,
  getButton,
  MAIL_URL,
  receiveCode,
  signIn,
  test,
} from './harness';
import { createSharedTask } from './data/sharedTask';
import { createTask, getDate } from './data/tasks';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getWidgetSnapshot = (page: Page) =>
  page.evaluate(() => window.tendrilPreview.widgets.getState().snapshot);

async function getCenter(locator: Locator) {
  await expect(locator).toBeInViewport({ ratio: 1 });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('Acceptance check 10: Offline edit', async ({ openDevice }) => {
  const account = await createAccount();
  const task = await createTask(account, 'Book venue');
  const feedbackText = `More plants, please. ${randomUUID()}`;
  const device = await openDevice(account, { initialUrl: buildTaskUrl(task.id) });
  const { page } = device;
  await device.goOffline();

  await getButton(page, 'Book venue').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Book the hall');
  await getButton(page, 'Save').tap();
  await expect(getHeading(page, 'Book the hall')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Send feedback').tap();
  await page.getByRole('textbox', { name: 'Your feedback' }).fill(feedbackText);
  await getButton(page, 'Send').tap();
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('button', { name: /^Sync: .*2 changes/ })).toBeVisible();

  await device.goOnline();

  await expect(page.getByRole('button', { name: /^Sync: .*up to date/ })).toBeVisible();
  expect(await account.api.call('getTask', { path: { id: task.id } })).toMatchObject({
    title: 'Book the hall',
  });
  await expect
    .poll(() => listMails(MAIL_URL, 'feedback@example.com'))
    .toContainEqual(expect.objectContaining({ text: expect.stringContaining(feedbackText) }));
});

test('Acceptance check 11: Hebrew', async ({ openDevice }) => {
  const account = await createAccount();
  await createTask(account, 'Book venue');
  const device = await openDevice(account);
  const { page } = device;
  await getButton(page, 'Settings').tap();

  await page.getByRole('button', { name: 'Language' }).tap();
  await page.getByRole('radio', { name: 'עברית' }).tap();

  const heading = await getCenter(getHeading(page, 'הגדרות'));
  expect((await getCenter(getButton(page, 'חזרה'))).x).toBeGreaterThan(heading.x);
  await expect
    .poll(() => getWidgetSnapshot(page))
    .toMatchObject({ language: 'he', direction: 'rtl', header: { title: 'הגינה שלך' } });
  await page.getByRole('button', { name: 'טווח המשימות' }).tap();
  const widget = page.getByRole('img', { name: 'וידג׳ט בינוני' });
  const criticalTile = await getCenter(widget.getByText('קריטית'));
  expect(criticalTile.x).toBeGreaterThan((await getCenter(widget.getByText('נמוכה'))).x);
  await device.waitUntilSynced();
  expect(await account.api.call('getUser', {})).toMatchObject({ locale: 'he' });
});

test('a new user adds a passkey, signs in with it and removes it', async ({ openDevice }) => {
  const email = createEmailAddress();
  const { page } = await openDevice(null);
  await addVirtualAuthenticator(page);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  const code = await receiveCode(email, () => getButton(page, 'E-mail me a code').tap());
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ada');
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Add a passkey').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Sign out').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await getButton(page, 'Use a passkey').tap();

  await getButton(page, 'Settings').tap();
  await expect(page.getByText(email)).toBeVisible();
  await getButton(page, 'Passkeys').tap();
  await page.getByRole('button', { name: /^Remove .*Added/ }).tap();
  await getButton(page, 'Remove').tap();
  await expect(page.getByText('Skip the code next time')).toBeVisible();
});

test('a user exports their data, then deletes their account', async ({ openDevice }) => {
  const account = await createAccount();
  await createTask(account, 'Book venue');
  const { page } = await openDevice(account);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Export my data').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Create the file').tap(),
  ]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject({
    records: { task: [{ title: 'Book venue' }] },
  });

  await getButton(page, 'Delete account').tap();
  await page.getByRole('textbox').fill(account.email);
  await getButton(page, 'Delete my account').tap();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(account.api.call('getUser', {})).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(
    JSON.stringify(await page.evaluate(() => window.tendrilPreview.storage.getAll())),
  ).not.toContain(account.userId);
  expect(await getWidgetSnapshot(page)).toMatchObject({
    entries: [{ summary: { state: 'signedOut' } }],
  });
});

test('deleting the account signs the user’s other phone out and removes its copy', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await createTask(account, 'Book venue');
  const device = await openDevice(await signIn(account.email));
  const { page } = device;
  await device.waitUntilSynced();

  await account.api.call('deleteAccount', {});

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeEmpty();
  expect(
    JSON.stringify(await page.evaluate(() => window.tendrilPreview.storage.getAll())),
  ).not.toContain('Book venue');
});

test('F24: a delegate’s widgets hold nothing of the goal, context or other tasks', async ({
  openDevice,
}) => {
  const creator = await createAccount();
  const [goalId, contextId] = [randomUUID(), randomUUID()];
  await creator.api.call('createGoal', { body: { id: goalId, title: 'Job search' } });
  await creator.api.call('createContext', { body: { id: contextId, name: 'Home' } });
  const otherTask = await createTask(creator, 'Resign', { goalId });
  const { delegate } = await createSharedTask({ goalId, contextIds: [contextId] }, creator);

  const { page } = await openDevice(delegate);

  const getSnapshotJson = async () => JSON.stringify(await getWidgetSnapshot(page));
  await expect.poll(getSnapshotJson).toContain('Print the posters');
  expect(await getSnapshotJson()).not.toMatch(
    new RegExp(`Job search|Home|Resign|${goalId}|${contextId}|${otherTask.id}`),
  );
});

test('a widget’s count opens exactly its tasks in Next', async ({ openDevice }) => {
  const account = await createAccount();
  await createTask(account, 'Counted', { urgency: 'high', dueAt: getDate(7) });
  await createTask(account, 'Too late', { urgency: 'high', dueAt: getDate(8) });
  await createTask(account, 'Other urgency');
  const device = await openDevice(account);
  const getSummary = async () => (await getWidgetSnapshot(device.page))?.entries[0]?.summary;
  await expect.poll(getSummary).toMatchObject({ totalCount: 2 });

  await device.openUrl((await getSummary())!.urgencyCounts[1]!.url);

  await expect(device.page.getByText(/^(Counted|Too late|Other urgency)$/)).toHaveText(['Counted']);
});

test.describe('in Hebrew', () => {
  test.use({ language: 'he' });

  test('F29: every tab and header button is mirrored and responds where it is drawn', async ({
    openDevice,
    t,
  }) => {
    test.slow();
    const account = await createAccount();
    await account.api.call('createInboxItem', { body: { id: randomUUID(), text: 'Book venue' } });
    const device = await openDevice(account);
    const { page } = device;
    const sheet = page.getByRole('dialog');
    const notifications = getHeading(page, t('notifications:title'));
    const controls = [
      ['garden', t('sync:ringLabel', { status: t('sync:synced') }), sheet],
      ['garden', t('notifications:title'), notifications],
      ['garden', t('settings:title'), getHeading(page, t('settings:title'))],
      ['inbox', t('inbox:history'), sheet],
      ['inbox', t('inbox:search.label'), page.getByRole('searchbox')],
      ['inbox', t('inbox:clarify.title'), getButton(page, t('common:actions.close'))],
      ['next', t('common:actions.search'), page.getByRole('searchbox')],
      ['next', t('reports:list.title'), getHeading(page, t('reports:list.title'))],
      ['feed', t('notifications:title'), notifications],
    ] as const;
    const tabOffsets = new Map<string, number>();

    for (const [tabName, label, expectedElement] of controls) {
      const title = t(`common:tabs.${tabName}`);
      const tab = await getCenter(page.getByRole('tab', { name: title }));
      tabOffsets.set(tabName, tab.x);
      await page.touchscreen.tap(tab.x, tab.y);
      const heading = await getCenter(getHeading(page, title));
      const button = await getCenter(page.getByRole('button', { name: label }).first());
      expect(button.x, label).toBeLessThan(heading.x);
      await page.touchscreen.tap(button.x, button.y);
      await expect(expectedElement, label).toBeVisible();
      await device.launchApp();
    }

    const tabsFromLeft = [...tabOffsets].sort(([, first], [, second]) => first - second);
    expect(tabsFromLeft.map(([name]) => name)).toEqual(['feed', 'next', 'inbox', 'garden']);
  });
});
