import { CURSOR_KEY } from '../../src/sync/storageFormat';
import {
  closeSheet,
  createAccount,
  expect,
  getButton,
  longPress,
  saveScreenshot,
  swipe,
  test,
} from '../harness';
import { seedGoals, seedItem } from '../data/inbox';
import { createBacklogAccount, createBusyAccount } from '../data/inboxAccounts';

const INITIAL_URL = { initialUrl: 'tendril://inbox' };

test('inbox', async ({ openDevice, t }) => {
  const device = await openDevice(await createBusyAccount(), INITIAL_URL);
  const { page } = device;
  const getRow = (name: string) => page.getByRole('button', { name });
  await expect(getRow('Book venue')).toBeVisible();
  await saveScreenshot(page, 'list');

  await swipe(getRow('Ask the plumber'), 'start');
  await expect(getButton(page, t('inbox:actions.later'))).toBeVisible();
  await saveScreenshot(page, 'swipeActions');
  await getButton(page, t('inbox:actions.later')).tap();
  await expect(getButton(page, t('inbox:later.someday'))).toBeVisible();
  await saveScreenshot(page, 'snooze');
  await getButton(page, t('inbox:later.someday')).tap();

  await swipe(getRow('Send press kit'), 'end');
  await expect(getButton(page, t('inbox:makeGoal'))).toBeVisible();
  await saveScreenshot(page, 'goalPicker');
  await getButton(page, t('inbox:picker.newGoal')).tap();
  await page.getByRole('textbox', { name: t('inbox:picker.goalName') }).fill('Press');
  await saveScreenshot(page, 'newGoal');
  await getButton(page, t('inbox:picker.create')).tap();
  await expect(getRow('Send press kit')).toBeHidden();

  await swipe(getRow('Book venue'), 'end');
  await getButton(page, t('inbox:actionLabels.edit')).tap();
  await expect(getButton(page, t('actions.save'))).toBeVisible();
  await saveScreenshot(page, 'edit');
  await getButton(page, t('actions.save')).tap();

  await longPress(getRow('Book venue'));
  await page.getByRole('checkbox', { name: 'Learn to bake' }).tap();
  await saveScreenshot(page, 'selection');
  await getButton(page, t('inbox:actions.delete')).tap();
  await device.goOffline();
  await expect(page.getByText('Learn to bake')).toBeHidden();
  await saveScreenshot(page, 'offline');

  await getButton(page, t('inbox:search.label')).tap();
  await page.getByRole('searchbox').fill('the');
  await saveScreenshot(page, 'search');
  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'searchEmpty');

  await getButton(page, t('inbox:history')).tap();
  await getRow(t('inbox:later.count', { count: 1 })).tap();
  await expect(getButton(page, t('inbox:later.bringBack'))).toBeVisible();
  await saveScreenshot(page, 'later');
  await getButton(page, t('inbox:later.bringBack')).tap();
  await expect(getButton(page, t('inbox:backToInbox'))).toBeVisible();
  await saveScreenshot(page, 'laterEmpty');
  await getButton(page, t('actions.back')).tap();
  await getButton(page, t('inbox:history')).tap();
  await getRow(t('inbox:recent.description')).tap();
  await expect(page.getByText('Learn to bake')).toBeVisible();
  await saveScreenshot(page, 'recentlyClarified');
});

test('welcome and long text', async ({ openDevice, t }) => {
  const account = await createAccount();
  const { page } = await openDevice(account, INITIAL_URL);
  await expect(page.getByText(t('inbox:zero.welcome'))).toBeVisible();
  await saveScreenshot(page, 'welcome');
  await page.getByRole('button', { name: t('inbox:history') }).tap();
  await saveScreenshot(page, 'historyMenu');
  await page.getByRole('button', { name: t('inbox:recent.description') }).tap();
  await expect(page.getByText(t('inbox:recent.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'recentlyClarifiedEmpty');
  await page.getByRole('button', { name: t('inbox:backToInbox') }).tap();

  await seedGoals(account, [
    'Renovate the kitchen and the hallway',
    'ללמוד ספרדית',
    '引っ越しの準備',
  ]);
  await seedItem(account, 'לקנות 2 כבלי USB!\nבחנות ליד התחנה', 5);
  await seedItem(account, 'Buy 2 cables!', 4);
  await seedItem(account, '明日資料を送る\n会議の前に確認する', 3);
  const sentence = 'Renovate the kitchen and the hallway before the relatives arrive, ';
  await seedItem(account, `${sentence.repeat(4)}!critical\n${sentence.repeat(6)}`, 2);
  await expect(page.getByText('relatives').first()).toBeVisible();
  await saveScreenshot(page, 'longText');
  await page.getByText('relatives').first().tap();
  await expect(page.getByText(t('inbox:clarify.noGoal'))).toBeVisible();
  await saveScreenshot(page, 'clarifyLongText');
});

test('a year of items and goals', async ({ openDevice, t }) => {
  const device = await openDevice(await createBacklogAccount(), INITIAL_URL);
  const { page } = device;
  const getRow = (name: string) => page.getByRole('button', { name });
  await expect(getRow('Hallway paint')).toBeVisible();
  await saveScreenshot(page, 'backlog');

  await swipe(getRow('Hallway paint'), 'start');
  await getButton(page, t('inbox:actions.later')).tap();
  await getButton(page, t('inbox:later.pickDate')).tap();
  await saveScreenshot(page, 'snoozeCalendar');
  await closeSheet(page);

  await swipe(getRow('Hallway paint'), 'end');
  await expect(getButton(page, t('inbox:makeGoal'))).toBeVisible();
  await saveScreenshot(page, 'backlogGoalPicker');
  await getButton(page, t('inbox:picker.search')).tap();
  await saveScreenshot(page, 'goalSearch');
  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'goalSearchEmpty');
  await page.getByRole('searchbox').fill('birthday');
  await getRow('ninetieth').tap();
  await expect(page.getByRole('status')).toContainText('ninetieth');

  await longPress(page.getByText('news.example/2027'));
  await getButton(page, t('inbox:selection.selectAll')).tap();
  await saveScreenshot(page, 'backlogSelection');
  await getButton(page, t('inbox:actions.later')).tap();
  await expect(page.getByText(t('inbox:later.alreadyDue', { count: 1 }))).toBeVisible();
  await saveScreenshot(page, 'snoozeDue');
  await closeSheet(page);
  await getButton(page, t('inbox:selection.clear')).tap();

  await getButton(page, t('inbox:clarify.title')).tap();
  await expect(page.getByText(t('inbox:clarify.noGoal'))).toBeVisible();
  await saveScreenshot(page, 'backlogClarify');
});

test('first sync and a server error', async ({ openDevice, t }) => {
  const device = await openDevice(await createAccount());
  const { page } = device;
  await page.route('**/sync*', () => {});
  await page.evaluate((key) => window.tendrilPreview.storage.removeMany([key]), CURSOR_KEY);
  await device.launchApp(INITIAL_URL.initialUrl);
  await expect(page.getByLabel(t('loading')).last()).toBeVisible();
  await saveScreenshot(page, 'firstSync');

  await page.route('**/sync*', (route) => route.fulfill({ status: 503 }));
  await device.launchApp(INITIAL_URL.initialUrl);
  await expect(page.getByRole('heading', { name: t('sync:notLoaded.title') })).toBeVisible();
  await saveScreenshot(page, 'serverError');
});
