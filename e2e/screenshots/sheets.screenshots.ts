import { createTask, getDate } from '../data/tasks';
import { closeSheet, createAccount, expect, getButton, saveScreenshot, test } from '../harness';

test('shared sheets', async ({ openDevice, t }) => {
  const account = await createAccount();
  const { id } = await createTask(account, 'Book venue', { dueAt: getDate(1) });
  const { page } = await openDevice(account, { initialUrl: `tendril://tasks/${id}` });

  async function saveSheetScreenshot(title: string, state: string) {
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    await saveScreenshot(page, state);
  }

  await getButton(page, t('urgency.label', { urgency: t('urgency.normal') })).tap();
  await saveSheetScreenshot(t('urgency.title'), 'options');
  await closeSheet(page);

  await getButton(page, t('dates.dueLabel', { date: t('dates.tomorrow') })).tap();
  await saveSheetScreenshot(t('dates.dueDate'), 'date');
  await closeSheet(page);

  await getButton(page, t('actions.more')).tap();
  await saveSheetScreenshot('Book venue', 'actions');
  await page.getByText(t('conversation:menu.addFollowUp')).tap();
  await saveSheetScreenshot(t('conversation:followUp.pickerTitle'), 'dateTime');
  await closeSheet(page);

  await getButton(page, 'Book venue').tap();
  await page
    .getByRole('textbox', { name: t('conversation:rename.label') })
    .fill('A long title. '.repeat(40));
  await saveSheetScreenshot(t('conversation:rename.title'), 'textForm');
  await page.keyboard.press('Escape');
  await saveSheetScreenshot(t('unsavedChanges.title'), 'discard');
});
