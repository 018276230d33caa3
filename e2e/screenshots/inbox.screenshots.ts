import { randomUUID } from 'node:crypto';
import { createAccount, expect, longPress, saveScreenshot, swipe, test } from '../harness';
import { seedGoals, seedItem } from '../data/inbox';

const MINUTES_PER_DAY = 1440;
const GOAL_TITLES = ['Launch', 'Kitchen', 'Spanish', 'Run 10K', 'Taxes', 'Japan trip', 'Family'];
const INITIAL_URL = { initialUrl: 'tendril://inbox' };

async function createBusyAccount() {
  const account = await createAccount();
  const home = { id: randomUUID(), name: 'Home' };
  await account.api.call('createContext', { body: home });
  const goalIds = await seedGoals(account, GOAL_TITLES);
  const taskTitles = ['Write the press kit', 'Choose tiles', 'Lesson 12', 'Buy shoes', 'Receipts'];
  for (const [index, title] of taskTitles.entries()) {
    await account.api.call('createTask', {
      body: { id: randomUUID(), title, goalId: goalIds[index] },
    });
  }
  for (const goalId of goalIds.filter((_id, index) => index !== 3 && index !== 5)) {
    const id = randomUUID();
    await account.api.call('createTask', { body: { id, title: 'Make a plan', goalId } });
    await account.api.call('updateTask', { path: { id }, body: { version: 1, status: 'done' } });
  }
  await seedItem(
    account,
    'Renew passport !high\nPhotos first, the form is in the desk drawer',
    9 * MINUTES_PER_DAY,
  );
  await seedItem(account, 'Learn to bake sourdough', 2 * MINUTES_PER_DAY);
  await seedItem(account, 'Ask the plumber about the tap @Home', 30, [home]);
  await seedItem(account, 'Send press kit to the paper', 12);
  await seedItem(
    account,
    'Book venue by Friday\nRoom for 80, step-free, near the station https://thehall.example/rooms',
    2,
  );
  return account;
}

test('inbox', async ({ openDevice, t }) => {
  const device = await openDevice(await createBusyAccount(), INITIAL_URL);
  const { page } = device;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getRow = (name: string) => page.getByRole('button', { name });
  await expect(getRow('Book venue')).toBeVisible();
  await saveScreenshot(page, 'list');

  await swipe(getRow('Ask the plumber'), 'start');
  await expect(getButton(t('inbox:actions.later'))).toBeVisible();
  await saveScreenshot(page, 'swipeActions');
  await getButton(t('inbox:actions.later')).tap();
  await expect(getButton(t('inbox:later.someday'))).toBeVisible();
  await saveScreenshot(page, 'snooze');
  await getButton(t('inbox:later.someday')).tap();

  await swipe(getRow('Send press kit'), 'end');
  await expect(getButton(t('inbox:makeGoal'))).toBeVisible();
  await saveScreenshot(page, 'goalPicker');
  await getButton(t('inbox:picker.newGoal')).tap();
  await page.getByRole('textbox', { name: t('inbox:picker.goalName') }).fill('Press');
  await saveScreenshot(page, 'newGoal');
  await getButton(t('inbox:picker.create')).tap();
  await expect(getRow('Send press kit')).toBeHidden();

  await swipe(getRow('Book venue'), 'end');
  await getButton(t('inbox:picker.search')).tap();
  await saveScreenshot(page, 'goalSearch');
  await device.launchApp(INITIAL_URL.initialUrl);
  await swipe(getRow('Book venue'), 'end');
  await getButton(t('inbox:actionLabels.edit')).tap();
  await expect(getButton(t('actions.save'))).toBeVisible();
  await saveScreenshot(page, 'edit');
  await getButton(t('actions.save')).tap();

  await longPress(getRow('Book venue'));
  await page.getByRole('checkbox', { name: 'Learn to bake' }).tap();
  await saveScreenshot(page, 'selection');
  await getButton(t('inbox:actions.delete')).tap();
  await device.goOffline();
  await expect(page.getByText('Learn to bake')).toBeHidden();
  await saveScreenshot(page, 'offline');

  await getButton(t('inbox:search.label')).tap();
  await page.getByRole('searchbox').fill('the');
  await saveScreenshot(page, 'search');
  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'searchEmpty');

  await getButton(t('inbox:history')).tap();
  await getRow(t('inbox:later.count', { count: 1 })).tap();
  await expect(getButton(t('inbox:later.bringBack'))).toBeVisible();
  await saveScreenshot(page, 'later');
  await getButton(t('inbox:later.bringBack')).tap();
  await expect(getButton(t('inbox:backToInbox'))).toBeVisible();
  await saveScreenshot(page, 'laterEmpty');
  await getButton(t('actions.back')).tap();
  await getButton(t('inbox:history')).tap();
  await getRow(t('inbox:recent.description')).tap();
  await expect(page.getByText('Learn to bake')).toBeVisible();
  await saveScreenshot(page, 'recentlyClarified');
});

test('clarify', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createBusyAccount(), INITIAL_URL);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const titleField = page.getByRole('textbox', {
    name: t('inbox:clarify.titleLabel'),
    exact: true,
  });
  await getButton(t('inbox:clarify.title')).tap();
  await expect(titleField).toHaveValue('Renew passport');
  await saveScreenshot(page, 'clarifyTask');

  await page.getByRole('radio', { name: t('inbox:clarify.modes.comment') }).tap();
  await saveScreenshot(page, 'clarifyNote');
  await page.getByRole('radio', { name: t('inbox:clarify.modes.goal') }).tap();
  await saveScreenshot(page, 'clarifyGoal');
  await getButton(t('inbox:clarify.doneAlready')).tap();
  for (const goalTitle of ['Family', 'Taxes', 'Japan trip']) {
    await getButton(goalTitle).tap();
    await expect(page.getByRole('status')).toContainText(goalTitle);
  }
  await expect(titleField).toHaveValue('Book venue');
  await saveScreenshot(page, 'clarifyToast');

  await getButton(t('inbox:clarify.noGoal')).tap();
  await expect(page.getByText(t('inbox:zero.title'))).toBeVisible();
  await saveScreenshot(page, 'inboxZero');
});

test('welcome and long text', async ({ openDevice, t }) => {
  const account = await createAccount();
  const { page } = await openDevice(account, INITIAL_URL);
  await expect(page.getByText(t('inbox:zero.welcome'))).toBeVisible();
  await saveScreenshot(page, 'welcome');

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
