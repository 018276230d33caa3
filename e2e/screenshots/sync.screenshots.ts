import { randomUUID } from 'node:crypto';
import { getItemKey } from '../../src/sync/storageFormat';
import { seedItem } from '../data/inbox';
import { createTask } from '../data/tasks';
import { closeSheet, createAccount, expect, getButton, saveScreenshot, test } from '../harness';

test('waiting and refused changes', async ({ openDevice, t }) => {
  const account = await createAccount();
  const id = await seedItem(account, 'Book venue');
  const device = await openDevice(account);
  const { page } = device;

  await getButton(page, t('sync:ringLabel', { status: t('sync:synced') })).tap();
  await expect(getButton(page, t('sync:syncNow'))).toBeVisible();
  await saveScreenshot(page, 'synced');
  await closeSheet(page);

  await device.goOffline();
  await account.api.call('createClarification', {
    path: { id },
    body: { id: randomUUID(), outcome: 'deleted' },
  });
  await device.openUrl('tendril://inbox');
  await page.getByText('Book venue').tap();
  await getButton(page, t('inbox:picker.newGoal')).tap();
  await page.getByRole('textbox', { name: t('inbox:picker.goalName') }).fill('Launch');
  await getButton(page, t('inbox:picker.create')).tap();
  await expect(page.getByText(t('inbox:zero.title'))).toBeVisible();
  await page.getByRole('tab', { name: t('tabs.garden') }).tap();
  await saveScreenshot(page, 'offline');

  await getButton(page, t('sync:ringLabel', { status: t('sync:waiting', { count: 2 }) })).tap();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await saveScreenshot(page, 'pendingChanges');

  await page.getByRole('listitem').first().getByRole('button').tap();
  await expect(page.getByText(t('sync:discardMessage'))).toBeVisible();
  await saveScreenshot(page, 'discardQuestion');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('actions.cancel') })
    .tap();

  await device.goOnline();
  await expect(getButton(page, t('sync:sendToInbox'))).toBeVisible();
  await device.waitUntilSynced();
  await saveScreenshot(page, 'refusedNotice');

  await getButton(page, t('actions.copy')).tap();
  await expect(page.getByText(t('sync:copied'))).toBeVisible();
  await saveScreenshot(page, 'toastOverSheet');
});

test('a conflict', async ({ openDevice, t }) => {
  const account = await createAccount();
  const { id, version } = await createTask(account, 'Book venue');
  const device = await openDevice(account, { initialUrl: `tendril://tasks/${id}` });
  const { page } = device;

  await device.goOffline();
  await account.api.call('updateTask', {
    path: { id },
    body: { version, title: 'Book the town hall for the launch party' },
  });
  await getButton(page, 'Book venue').tap();
  const titleField = page.getByRole('textbox', { name: t('conversation:rename.label') });
  await titleField.fill('Book a venue near the station');
  await titleField.press('Enter');
  await expect(titleField).toBeHidden();
  await device.goOnline();
  await expect(page.getByText(t('sync:notices.conflict.title'))).toBeVisible();
  await saveScreenshot(page, 'conflictToast');

  await device.launchApp();
  await expect(page.getByText(t('sync:noticeCount', { count: 1 }))).toBeVisible();
  await saveScreenshot(page, 'noticeBanner');

  await getButton(page, t('sync:view')).tap();
  await expect(getButton(page, t('sync:useMine'))).toBeVisible();
  await saveScreenshot(page, 'conflictNotice');
});

test('damaged outbox items', async ({ openDevice, t }) => {
  const device = await openDevice(await createAccount());
  const { page } = device;
  await page.evaluate((entries) => window.tendrilPreview.storage.setMany(entries), {
    [getItemKey(randomUUID())]: '{"mutation":{"typedText":"Ask the plumber about the kitchen t',
    [getItemKey(randomUUID())]: '{"id":',
  });

  await device.launchApp();
  await getButton(page, t('sync:view')).tap();
  await expect(getButton(page, t('sync:sendToInbox'))).toBeVisible();
  await saveScreenshot(page, 'damagedNotices');
});

test('an ended session', async ({ openDevice, t }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  const { page } = device;
  await account.api.call('deleteSession', {});

  await device.launchApp();
  await expect(getButton(page, t('sync:signIn'))).toBeVisible();
  await saveScreenshot(page, 'sessionEnded');

  await getButton(page, t('sync:signIn')).tap();
  await expect(page.getByText(t('signIn:expired'))).toBeVisible();
  await saveScreenshot(page, 'signInAgain');
});
