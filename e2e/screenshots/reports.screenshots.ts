import type { Page, Route } from '@playwright/test';
import type { PurchaseScenario } from '../../dev/fakeBilling';
import { createAccount, expect, getButton, saveScreenshot, test } from '../harness';
import { createTask } from '../data/tasks';
import { createReportAccount, subscribeAccount } from '../data/reports';

const LONG_TITLE =
  'Ask the caterer whether the vegetarian menu can be served in the garden if it does not rain';

const setScenario = (page: Page, scenario: PurchaseScenario) =>
  page.evaluate((value) => window.tendrilPreview.billing.setScenario(value), scenario);

test('the paywall', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createAccount(), { initialUrl: 'tendril://reports' });

  await expect(page.getByText(t('reports:list.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'empty');

  await setScenario(page, 'unavailable');
  await getButton(page, t('reports:list.generate')).tap();
  await expect(page.getByText(t('paywall:plansUnavailable'))).toBeVisible();
  await saveScreenshot(page, 'paywallUnavailable');

  await setScenario(page, 'success');
  await getButton(page, t('common:actions.retry')).tap();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await saveScreenshot(page, 'paywall');

  for (const [scenario, message, state] of [
    ['cancel', t('paywall:outcomes.cancelled'), 'paywallCancelled'],
    ['failure', t('paywall:failed'), 'paywallFailed'],
    ['pending', t('paywall:outcomes.pending'), 'paywallPending'],
  ] as const) {
    await setScenario(page, scenario);
    await getButton(page, t('paywall:subscribe')).tap();
    await expect(page.getByText(message)).toBeVisible();
    await saveScreenshot(page, state);
  }

  await page.evaluate(() => window.tendrilPreview.billing.approvePendingPurchase());
  await expect(page.getByText(t('paywall:subscribed.title'))).toBeVisible();
  await saveScreenshot(page, 'subscribed');

  await getButton(page, t('paywall:privacy.title')).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'privacy');
});

test('the paywall without a connection', async ({ openDevice, t }) => {
  const device = await openDevice(await createAccount(), { initialUrl: 'tendril://reports' });
  const { page } = device;

  await setScenario(page, 'unresponsive');
  await getButton(page, t('reports:list.generate')).tap();
  await page.getByLabel(t('common:loading')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'paywallLoading');

  await getButton(page, t('common:actions.close')).tap();
  await setScenario(page, 'success');
  await getButton(page, t('reports:list.generate')).tap();
  await device.goOffline();
  await expect(page.getByText(t('paywall:offline'))).toBeInViewport();
  await saveScreenshot(page, 'paywallOffline');

  await device.goOnline();
  await page.route('**/purchases', (route) => route.abort());
  await getButton(page, t('paywall:subscribe')).tap();
  await expect(page.getByText(t('paywall:outcomes.unconfirmed'))).toBeInViewport();
  await saveScreenshot(page, 'paywallUnconfirmed');
});

test('a report', async ({ openDevice, t }) => {
  const account = await createReportAccount();
  await subscribeAccount(account);
  await createTask(account, LONG_TITLE, { urgency: 'high' });
  const device = await openDevice(account, { initialUrl: 'tendril://reports' });
  const { page } = device;
  const selectGroup = (name: string) =>
    page.getByLabel(t('reports:picker.selectAllIn', { name })).tap();

  await getButton(page, t('reports:list.generate')).tap();
  await selectGroup('Launch');
  await page.getByLabel(t('reports:picker.commentsOf', { title: 'Book venue' })).tap();
  await saveScreenshot(page, 'picker');
  for (const name of ['Kitchen', t('reports:picker.noGoal'), t('reports:picker.shared')]) {
    await selectGroup(name);
  }

  await page.getByLabel(t('reports:picker.search')).fill('qzxwvk');
  await expect(page.getByText(t('reports:picker.noResults'))).toBeVisible();
  await saveScreenshot(page, 'noResults');

  await page.getByLabel(t('reports:picker.search')).fill('the d');
  await device.goOffline();
  await getButton(page, t('reports:picker.generate')).tap();
  await expect(page.getByText(t('errors:codes.summary_unavailable'))).toBeVisible();
  await saveScreenshot(page, 'searchOffline');

  await device.goOnline();
  const pendingRoute = new Promise<Route>((resolve) => void page.route('**/reports', resolve));
  await getButton(page, t('reports:picker.generate')).tap();
  await expect(page.getByText(t('reports:picker.generatingTitle'))).toBeVisible();
  await saveScreenshot(page, 'generating');
  await (await pendingRoute).continue();

  await expect(getButton(page, t('reports:report.save'))).toBeVisible();
  await saveScreenshot(page, 'report');

  await page
    .getByRole('button', { name: /^Print the posters.*200 copies/ })
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'delegated');

  await page.getByRole('button', { name: /^Launch/ }).tap();
  await page.getByText(t('reports:report.summarizer.builtIn')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'sources');

  await page.getByRole('button', { name: /Print the posters.*Noa.*Noa/ }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'lineSources');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Print the posters/ })
    .tap();
  await getButton(page, t('common:actions.back')).tap();
  await getButton(page, t('reports:report.save')).tap();
  await expect(page.getByText(t('reports:report.saved'))).toBeVisible();
  await saveScreenshot(page, 'saved');
});

test('no open tasks, and a report without actions', async ({ openDevice, t }) => {
  const account = await createAccount();
  await subscribeAccount(account);
  const { id, version } = await createTask(account, LONG_TITLE);
  await account.api.call('updateTask', { path: { id }, body: { version, status: 'done' } });
  const { page } = await openDevice(account, { initialUrl: 'tendril://reports' });

  await getButton(page, t('reports:list.generate')).tap();
  await expect(page.getByText(t('reports:picker.noTasks'))).toBeVisible();
  await saveScreenshot(page, 'noTasks');

  await page.getByLabel(t('reports:picker.search')).fill('caterer');
  await page.getByRole('checkbox').tap();
  await getButton(page, t('reports:picker.generate')).tap();
  await expect(page.getByText(t('reports:report.noActions'))).toBeVisible();
  await saveScreenshot(page, 'noActions');

  await getButton(page, t('reports:report.delete')).tap();
  await expect(page.getByText(t('reports:report.deleted'))).toBeVisible();
  await saveScreenshot(page, 'deleted');
});
