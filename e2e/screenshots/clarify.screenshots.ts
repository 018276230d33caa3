import { randomUUID } from 'node:crypto';
import { closeSheet, createAccount, expect, getButton, saveScreenshot, test } from '../harness';
import { seedItem } from '../data/inbox';
import { createBusyAccount } from '../data/inboxAccounts';

const INITIAL_URL = { initialUrl: 'tendril://inbox' };

test('clarify', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createBusyAccount(), INITIAL_URL);
  const titleField = page.getByRole('textbox', {
    name: t('inbox:clarify.titleLabel'),
    exact: true,
  });
  await getButton(page, t('inbox:clarify.title')).tap();
  await expect(titleField).toHaveValue('Renew passport');
  await saveScreenshot(page, 'task');

  await getButton(page, t('urgency.label', { urgency: t('urgency.high') })).tap();
  await saveScreenshot(page, 'urgencySheet');
  await page.getByRole('radio', { name: t('urgency.critical') }).tap();

  await page.getByRole('radio', { name: t('inbox:clarify.modes.comment') }).tap();
  await saveScreenshot(page, 'note');
  await page.getByRole('radio', { name: t('inbox:clarify.modes.goal') }).tap();
  await saveScreenshot(page, 'goal');
  await getButton(page, t('inbox:clarify.doneAlready')).tap();
  for (const goalTitle of ['Family', 'Taxes', 'Japan trip']) {
    await getButton(page, goalTitle).tap();
    await expect(page.getByRole('status')).toContainText(goalTitle);
  }
  await expect(titleField).toHaveValue('Book venue');
  await saveScreenshot(page, 'toast');
  await page.getByRole('button', { name: 'Room for 80' }).tap();
  await expect(page.getByRole('textbox', { name: t('inbox:clarify.detailsLabel') })).toBeFocused();
  await saveScreenshot(page, 'editingDetails');

  await getButton(page, t('inbox:clarify.noGoal')).tap();
  await expect(page.getByText(t('inbox:zero.title'))).toBeVisible();
  await saveScreenshot(page, 'inboxZero');
});

test('a new account', async ({ openDevice, t }) => {
  const account = await createAccount();
  const id = await seedItem(account, 'Book venue');
  const { page } = await openDevice(account, INITIAL_URL);
  await page.getByText('Book venue').tap();
  await expect(page.getByText(t('inbox:clarify.noGoal'))).toBeVisible();
  await saveScreenshot(page, 'noGoals');

  await page.getByRole('button', { name: t('inbox:clarify.context') }).tap();
  await expect(page.getByText(t('capture:contextSheet.empty'))).toBeVisible();
  await saveScreenshot(page, 'noContexts');
  await closeSheet(page);

  await page.getByRole('radio', { name: t('inbox:clarify.modes.comment') }).tap();
  await expect(page.getByText(t('inbox:clarify.noTasks'))).toBeVisible();
  await saveScreenshot(page, 'noTasks');

  await account.api.call('createClarification', {
    path: { id },
    body: { id: randomUUID(), outcome: 'deleted' },
  });
  await expect(page.getByText(t('inbox:clarify.gone'))).toBeVisible();
  await saveScreenshot(page, 'clarifiedElsewhere');
});
