import { randomUUID } from 'node:crypto';
import { createAccount, expect, saveScreenshot, test } from '../harness';
import { seedItem } from '../data/inbox';

test('sync', async ({ openDevice, t }) => {
  const account = await createAccount();
  const id = await seedItem(account, 'Book venue');
  const device = await openDevice(account, { initialUrl: 'tendril://inbox' });
  const { page } = device;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await device.goOffline();
  await account.api.call('createClarification', {
    path: { id },
    body: { id: randomUUID(), outcome: 'deleted' },
  });
  await page.getByText('Book venue').tap();
  await getButton(t('inbox:picker.newGoal')).tap();
  await page.getByRole('textbox', { name: t('inbox:picker.goalName') }).fill('Launch');
  await getButton(t('inbox:picker.create')).tap();
  await expect(page.getByText(t('inbox:zero.title'))).toBeVisible();
  await page.getByRole('tab', { name: t('tabs.garden') }).tap();
  await saveScreenshot(page, 'offline');

  await getButton(t('sync:ringLabel', { status: t('sync:waiting', { count: 2 }) })).tap();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await saveScreenshot(page, 'pendingChanges');

  await device.goOnline();
  await device.waitUntilSynced();
  await expect(getButton(t('sync:sendToInbox'))).toBeVisible();
  await saveScreenshot(page, 'notice');
});
