import { randomUUID } from 'node:crypto';
import { buildNextUrl } from '../../src/domain/next/nextLink';
import {
  addVirtualAuthenticator,
  createAccount,
  expect,
  saveScreenshot,
  signIn,
  test,
} from '../harness';
import { createTask } from '../data/tasks';
import { subscribeAccount } from '../data/reports';

test('settings and its sheets', async ({ openDevice, t }) => {
  const device = await openDevice(await signIn('maya@example.com'));
  const { page } = device;
  await page.getByRole('button', { name: t('settings:title') }).tap();
  await expect(page.getByText('maya@example.com')).toBeVisible();
  await saveScreenshot(page, 'settings');
  await device.goOffline();

  const sheet = page.getByRole('dialog');
  const sheets = {
    name: 'maya@example.com',
    language: t('settings:language.title'),
    appearance: t('settings:appearance.title'),
  };
  for (const [name, label] of Object.entries(sheets)) {
    await page.getByRole('button', { name: label }).tap();
    await expect(sheet).toBeVisible();
    await saveScreenshot(page, name);
    await page.touchscreen.tap(10, 100);
    await expect(sheet).toBeHidden();
  }

  await page.getByRole('button', { name: t('settings:feedback.title') }).tap();
  const field = page.getByRole('textbox', { name: t('settings:feedback.label') });
  await field.fill('I would love a plant that flowers in winter.');
  await saveScreenshot(page, 'feedback');
  await page.getByRole('button', { name: t('common:actions.send'), exact: true }).tap();

  await page.getByRole('button', { name: t('settings:export.title') }).tap();
  await sheet.getByRole('button', { name: t('settings:export.action') }).tap();
  await expect(sheet.getByText(t('errors:kinds.network'))).toBeVisible();
  await saveScreenshot(page, 'exportOffline');
  await page.touchscreen.tap(10, 200);
  await expect(sheet).toBeHidden();

  await page.getByRole('button', { name: t('settings:signOut.action') }).tap();
  await expect(sheet.getByRole('button', { name: t('settings:signOut.anyway') })).toBeVisible();
  await saveScreenshot(page, 'signOutUnsent');
});

test('widgets, passkeys, licences and deletion', async ({ openDevice, t }) => {
  const account = await createAccount();
  await subscribeAccount(account);
  const device = await openDevice(account);
  const { page } = device;
  const tapButton = (name: string) => page.getByRole('button', { name }).tap();
  const goBack = () => tapButton(t('common:actions.back'));
  await addVirtualAuthenticator(page);
  await tapButton(t('settings:title'));
  await page.getByText(t('paywall:plans.yearly')).scrollIntoViewIfNeeded();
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
  await goBack();

  await device.goOffline();
  await tapButton(t('passkeys:title'));
  await expect(page.getByText(t('errors:kinds.network'))).toBeVisible();
  await saveScreenshot(page, 'passkeysOffline');
  await device.goOnline();
  await tapButton(t('common:actions.retry'));
  await expect(page.getByText(t('passkeys:explanation'))).toBeVisible();
  await saveScreenshot(page, 'passkeysEmpty');
  await tapButton(t('passkeys:add'));
  await expect(page.getByText(t('passkeys:neverUsed'))).toBeVisible();
  await saveScreenshot(page, 'passkeys');
  await goBack();

  await tapButton(t('settings:deletion.title'));
  await page.getByRole('textbox').fill('other@example.com');
  await tapButton(t('settings:deletion.action'));
  await expect(page.getByText(t('settings:deletion.mismatch'))).toBeVisible();
  await saveScreenshot(page, 'deletion');
  await goBack();

  await tapButton(t('settings:licences.title'));
  await expect(page.getByText('GeoNames')).toBeVisible();
  await saveScreenshot(page, 'licences');
  await tapButton('Rubik');
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'licenceText');
});
