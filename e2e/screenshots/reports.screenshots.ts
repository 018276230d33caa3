import type { Page, Route } from '@playwright/test';
import type { PurchaseScenario } from '../../dev/fakeBilling';
import { createAccount, expect, saveScreenshot, test } from '../harness';
import { createTask } from '../data/tasks';
import { createReportAccount, subscribeAccount } from '../data/reports';

const LONG_TITLE =
  'Ask the caterer whether the vegetarian menu can be served in the garden if it does not rain';

const setScenario = (page: Page, scenario: PurchaseScenario) =>
  page.evaluate((value) => window.tendrilPreview.billing.setScenario(value), scenario);

test('the paywall', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createAccount(), { initialUrl: 'tendril://reports' });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await expect(page.getByText(t('reports:list.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'empty');

  await setScenario(page, 'unavailable');
  await getButton(t('reports:list.generate')).tap();
  await expect(page.getByText(t('paywall:plansUnavailable'))).toBeVisible();
  await saveScreenshot(page, 'paywallUnavailable');

  await setScenario(page, 'success');
  await getButton(t('common:actions.retry')).tap();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await saveScreenshot(page, 'paywall');

  for (const [scenario, message] of [
    ['cancel', t('paywall:outcomes.cancelled')],
    ['failure', t('paywall:failed')],
    ['pending', t('paywall:outcomes.pending')],
  ] as const) {
    await setScenario(page, scenario);
    await getButton(t('paywall:subscribe')).tap();
    await expect(page.getByText(message)).toBeVisible();
    await saveScreenshot(page, `paywall-${scenario}`);
  }

  await page.evaluate(() => window.tendrilPreview.billing.approvePendingPurchase());
  await expect(page.getByText(t('paywall:subscribed.title'))).toBeVisible();
  await saveScreenshot(page, 'subscribed');

  await getButton(t('paywall:privacy.title')).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'privacy');
});

test('the paywall without a connection', async ({ openDevice, t }) => {
  const device = await openDevice(await createAccount(), { initialUrl: 'tendril://reports' });
  const { page } = device;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await setScenario(page, 'unresponsive');
  await getButton(t('reports:list.generate')).tap();
  await page.getByLabel(t('common:loading')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'paywall-loading');

  await getButton(t('common:actions.close')).tap();
  await setScenario(page, 'success');
  await getButton(t('reports:list.generate')).tap();
  await device.goOffline();
  await expect(page.getByText(t('paywall:offline'))).toBeInViewport();
  await saveScreenshot(page, 'paywall-offline');

  await device.goOnline();
  await page.route('**/purchases', (route) => route.abort());
  await getButton(t('paywall:subscribe')).tap();
  await expect(page.getByText(t('paywall:outcomes.unconfirmed'))).toBeInViewport();
  await saveScreenshot(page, 'paywall-unconfirmed');
});

test('a report', async ({ openDevice, t }) => {
  const account = await createReportAccount();
  await subscribeAccount(account);
  await createTask(account, LONG_TITLE, { urgency: 'high' });
  const device = await openDevice(account, { initialUrl: 'tendril://reports' });
  const { page } = device;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const selectGroup = (name: string) =>
    page.getByLabel(t('reports:picker.selectAllIn', { name })).tap();

  await getButton(t('reports:list.generate')).tap();
  await selectGroup('Launch');
  await page.getByLabel(t('reports:picker.commentsOf', { title: 'Book venue' })).tap();
  await saveScreenshot(page, 'picker');
  for (const name of ['Kitchen', t('reports:picker.noGoal'), t('reports:picker.shared')]) {
    await selectGroup(name);
  }

  await page.getByLabel(t('reports:picker.search')).fill('the d');
  await device.goOffline();
  await getButton(t('reports:picker.generate')).tap();
  await expect(page.getByText(t('errors:codes.summary_unavailable'))).toBeVisible();
  await saveScreenshot(page, 'searchOffline');

  await device.goOnline();
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/reports', resolve));
  await getButton(t('reports:picker.generate')).tap();
  await expect(page.getByText(t('reports:picker.generatingTitle'))).toBeVisible();
  await saveScreenshot(page, 'generating');
  await (await heldRoute).continue();

  await expect(getButton(t('reports:report.save'))).toBeVisible();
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
  await getButton(t('common:actions.back')).tap();
  await getButton(t('reports:report.save')).tap();
  await expect(page.getByText(t('reports:report.saved'))).toBeVisible();
  await saveScreenshot(page, 'saved');
});
