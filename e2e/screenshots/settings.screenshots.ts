import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';
import { buildNextUrl } from '../../src/domain/next/nextLink';
import { createContext } from '../data/contexts';
import {
  addVirtualAuthenticator,
  closeSheet,
  createAccount,
  createEmailAddress,
  expect,
  getButton,
  saveScreenshot,
  test,
} from '../harness';
import { createTask } from '../data/tasks';
import { subscribeAccount } from '../data/reports';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Fuente';

test('settings and its sheets', async ({ openDevice, t }) => {
  const account = await createAccount();
  await createContext(account, { name: 'Errands' });
  const device = await openDevice(account);
  const { page } = device;
  await getButton(page, t('settings:title')).tap();
  await expect(page.getByText(account.email)).toBeVisible();
  await saveScreenshot(page, 'settings');
  await device.goOffline();

  const sheet = page.getByRole('dialog');
  const sheets = {
    name: account.email,
    language: t('settings:language.title'),
    appearance: t('settings:appearance.title'),
    morningReminder: t('reminders:morning.title'),
  };
  for (const [name, label] of Object.entries(sheets)) {
    await page.getByRole('button', { name: label }).tap();
    await expect(sheet).toBeVisible();
    await saveScreenshot(page, name);
    await closeSheet(page);
  }

  await page.getByRole('button', { name: t('settings:feedback.title') }).tap();
  const field = page.getByRole('textbox', { name: t('settings:feedback.label') });
  await field.fill('More plants, please. '.repeat(250));
  await getButton(page, t('common:actions.send')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'feedbackTooLong');
  await field.fill('I would love a plant that flowers in winter.');
  await saveScreenshot(page, 'feedback');
  await getButton(page, t('common:actions.send')).tap();

  await page.getByRole('button', { name: t('settings:export.title') }).tap();
  await sheet.getByRole('button', { name: t('settings:export.action') }).tap();
  await expect(sheet.getByText(t('errors:kinds.network'))).toBeVisible();
  await saveScreenshot(page, 'exportOffline');
  await closeSheet(page);
  await getButton(page, t('settings:deletion.title')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settingsEnd');

  await page.getByRole('button', { name: t('settings:signOut.action') }).tap();
  await expect(sheet.getByRole('button', { name: t('settings:signOut.anyway') })).toBeVisible();
  await saveScreenshot(page, 'signOutUnsent');
});

test('widgets', async ({ openDevice, t }) => {
  const account = await createAccount();
  await subscribeAccount(account);
  const device = await openDevice(account);
  const { page } = device;
  const tapButton = (name: string) => page.getByRole('button', { name }).tap();
  await tapButton(t('settings:title'));
  await expect(page.getByText(t('paywall:plans.yearly')).first()).toBeVisible();
  await saveScreenshot(page, 'subscriber');
  await tapButton(t('widgets:title'));
  await expect(page.getByText(t('widgets:empty')).first()).toBeVisible();
  await saveScreenshot(page, 'widgetsEmpty');

  const office = await account.api.call('createContext', {
    body: { id: randomUUID(), name: 'Office' },
  });
  for (const [goalTitle, species, title, urgency] of [
    ['Launch', 'sunflower', 'Book venue', 'critical'],
    ['Kitchen', 'lemon', 'Order the tiles', 'high'],
    [
      'Spanish',
      'pilea',
      'Ask the language school whether the evening class has a free seat',
      'normal',
    ],
    ['Half marathon', 'tulip', 'Buy shoes', 'normal'],
  ] as const) {
    const goal = await account.api.call('createGoal', {
      body: { id: randomUUID(), title: goalTitle, species },
    });
    await createTask(account, title, { goalId: goal.id, urgency, contextIds: [office.id] });
  }
  await expect(page.getByText(t('widgets:totalLabel'), { exact: true })).toBeVisible();
  await device.waitUntilSynced();
  await device.launchApp(buildNextUrl({ contextId: office.id }));
  await page.getByRole('tab', { name: t('common:tabs.garden') }).tap();
  await tapButton(t('settings:title'));
  await tapButton(t('widgets:title'));
  await expect(page.getByRole('img', { name: t('widgets:sizes.liveActivity') })).toBeVisible();
  await saveScreenshot(page, 'widgets');
  await page.getByText(t('widgets:howToAdd')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'widgetsLarge');
});

test('passkeys, deletion and licences', async ({ openDevice, t }) => {
  const email = `maximiliana.featherstonehaugh.${createEmailAddress()}`;
  const device = await openDevice(await createAccount({ displayName: LONG_NAME, email }));
  const { page } = device;
  const tapButton = (name: string) => page.getByRole('button', { name }).tap();
  const goBack = () => tapButton(t('common:actions.back'));
  await addVirtualAuthenticator(page);
  await tapButton(t('settings:title'));
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await saveScreenshot(page, 'settingsLongText');

  await device.goOffline();
  await tapButton(t('passkeys:title'));
  await expect(page.getByText(t('errors:kinds.network'))).toBeVisible();
  await saveScreenshot(page, 'passkeysOffline');
  await device.goOnline();
  const pendingRoute = new Promise<Route>(
    (resolve) => void page.route('**/passkeys', resolve, { times: 1 }),
  );
  await tapButton(t('common:actions.retry'));
  await expect(page.getByLabel(t('common:loading'))).toBeVisible();
  await saveScreenshot(page, 'passkeysLoading');
  await (await pendingRoute).continue();
  await expect(page.getByText(t('passkeys:explanation'))).toBeVisible();
  await saveScreenshot(page, 'passkeysEmpty');
  await tapButton(t('passkeys:add'));
  await expect(page.getByText(t('passkeys:neverUsed'))).toBeVisible();
  await saveScreenshot(page, 'passkeys');
  await device.goOffline();
  await tapButton(t('passkeys:addedOn', { date: '' }).trim());
  await expect(page.getByText(t('passkeys:removeTitle'))).toBeVisible();
  await saveScreenshot(page, 'passkeyRemoval');
  await getButton(page, t('passkeys:remove')).tap();
  await expect(page.getByText(t('errors:kinds.network'))).toBeVisible();
  await saveScreenshot(page, 'passkeyError');
  await goBack();

  await tapButton(t('settings:deletion.title'));
  await expect(page.getByText(t('settings:deletion.heading'))).toBeVisible();
  await saveScreenshot(page, 'deletion');
  await page.getByRole('textbox').fill('other@example.com');
  await tapButton(t('settings:deletion.action'));
  await expect(page.getByText(t('settings:deletion.mismatch'))).toBeVisible();
  await saveScreenshot(page, 'deletionError');
  await goBack();

  await tapButton(t('settings:licences.title'));
  await expect(page.getByText('GeoNames')).toBeVisible();
  await saveScreenshot(page, 'licences');
  await tapButton('Rubik');
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'licenceText');
});
