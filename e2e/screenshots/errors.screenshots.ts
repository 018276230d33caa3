import type { Page } from '@playwright/test';
import { FORMAT_VERSION, OWNER_KEY } from '../../src/sync/storageFormat';
import { createTask, getDate } from '../data/tasks';
import { createAccount, expect, getButton, saveScreenshot, test } from '../harness';

/** Makes each component that mounts from now on, and formats a date, throw while it renders. */
function breakLocalization(page: Page) {
  return page.evaluate(() => {
    window.tendrilPreview.localization.getRegionCode = () => 'invalid region';
  });
}

test('stored data of a newer version', async ({ openDevice, t }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  const { page } = device;
  await page.evaluate((entries) => window.tendrilPreview.storage.setMany(entries), {
    [OWNER_KEY]: JSON.stringify({ formatVersion: FORMAT_VERSION + 1, userId: account.userId }),
  });

  await device.launchApp();
  await expect(page.getByText(t('errors:loadFailed.title'))).toBeVisible();
  await saveScreenshot(page, 'loadFailed');
});

test('a crash in a screen', async ({ openDevice, t }) => {
  const account = await createAccount();
  const { id } = await createTask(account, 'Book venue', { dueAt: getDate(30) });
  const device = await openDevice(account);
  await breakLocalization(device.page);

  await device.openUrl(`tendril://tasks/${id}`);
  await expect(getButton(device.page, t('actions.back'))).toBeVisible();
  await saveScreenshot(device.page, 'screenCrash');
});

test('a crash in a sheet', async ({ openDevice, t }) => {
  const account = await createAccount();
  const { id } = await createTask(account, 'Book venue');
  const { page } = await openDevice(account, { initialUrl: `tendril://tasks/${id}` });
  const dueDateChip = getButton(page, t('dates.dueLabel', { date: t('datePicker.noDate') }));
  await expect(dueDateChip).toBeVisible();
  await breakLocalization(page);

  await dueDateChip.tap();
  await expect(page.getByRole('dialog').getByText(t('errors:crashed.title'))).toBeVisible();
  await saveScreenshot(page, 'sheetCrash');
});
