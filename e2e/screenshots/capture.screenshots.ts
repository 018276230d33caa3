import { randomUUID } from 'node:crypto';
import { createAccount, expect, saveScreenshot, test } from '../harness';

const LINE_COUNT = 240;

async function createAccountWithGoals() {
  const account = await createAccount();
  for (const title of ['Launch', 'Kitchen', 'Japan trip', 'השקה']) {
    await account.api.call('createGoal', { body: { id: randomUUID(), title } });
  }
  await account.api.call('createContext', { body: { id: randomUUID(), name: 'Office' } });
  return account;
}

test('capture sheet', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createAccountWithGoals());
  const sheet = page.getByRole('dialog');
  const field = sheet.getByRole('textbox', { name: t('capture:placeholder') });

  await page.getByRole('button', { name: t('tabs.capture'), exact: true }).tap();
  await expect(field).toBeFocused();
  await saveScreenshot(page, 'empty');

  for (const text of ['Buy stamps', 'Call Noa']) {
    await field.fill(text);
    await field.press('Enter');
  }
  await field.fill('Book venue by Friday #');
  await expect(sheet.getByRole('button', { name: 'Kitchen' })).toBeVisible();
  await saveScreenshot(page, 'completion');

  await sheet.getByRole('button', { name: 'Launch' }).tap();
  await expect(sheet.getByText(t('capture:addDetails'))).toBeVisible();
  await saveScreenshot(page, 'recognized');

  await field.press('Enter');
  await field.fill('לשלוח את חוזה האולם החתום לנועה עד יום חמישי הבא #השקה !דחוף');
  await expect(page.getByRole('button', { name: t('actions.undo') })).toBeVisible();
  await saveScreenshot(page, 'filedAndHebrewText');

  await field.fill('Send the signed contract by the end of next week @Office !high');
  await sheet.getByText(t('capture:addDetails')).tap();
  await page.keyboard.insertText('Room for 80, step-free\nhttps://thehall.example/rooms');
  await expect(sheet.getByRole('button', { name: 'thehall.example', exact: true })).toBeVisible();
  await saveScreenshot(page, 'details');

  await field.press('Enter');
  await field.fill('- Buy milk\n- Call the plumber\n- Pay rent');
  await expect(sheet.getByText(t('capture:list.question'))).toBeVisible();
  await saveScreenshot(page, 'pastedList');

  await field.fill(Array.from({ length: LINE_COUNT }, (_, index) => `Guest ${index}`).join('\n'));
  await expect(sheet.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'tooManyLines');

  await field.fill('Water the ferns. '.repeat(120));
  await expect(sheet.getByText(t('field.tooLong', { count: 40 }))).toBeVisible();
  await saveScreenshot(page, 'tooLong');
});

test('inline fields and contexts', async ({ openDevice, t }) => {
  const account = await createAccountWithGoals();
  const [goalId, taskId] = [randomUUID(), randomUUID()];
  await account.api.call('createGoal', { body: { id: goalId, title: 'Garden party' } });
  await account.api.call('createTask', { body: { id: taskId, title: 'Hire chairs', goalId } });
  await account.api.call('createInboxItem', { body: { id: randomUUID(), text: 'Buy stamps' } });
  const device = await openDevice(account);
  const { page } = device;

  await device.openUrl('tendril://inbox');
  await page
    .getByRole('textbox', { name: t('capture:placeholder') })
    .fill('Ask the plumber about the tap tomorrow @Home');
  await expect(page.getByText(t('capture:create.context', { name: 'Home' }))).toBeVisible();
  await saveScreenshot(page, 'quickAdd');

  await device.openUrl(`tendril://goals/${goalId}`);
  await page.getByRole('textbox', { name: t('capture:addTask') }).fill('明日までに招待状を送る');
  await expect(
    page.getByRole('button', { name: t('actions.removeNamed', { name: t('dates.tomorrow') }) }),
  ).toBeVisible();
  await saveScreenshot(page, 'addTask');

  await device.openUrl(`tendril://tasks/${taskId}`);
  await page.getByRole('button', { name: t('actions.more') }).tap();
  await page.getByRole('dialog').getByText(t('conversation:fields.contexts')).tap();
  const nameField = page.getByRole('textbox', { name: t('capture:contextSheet.newContext') });
  await nameField.fill('Errands');
  await nameField.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Errands' })).toBeChecked();
  await nameField.fill('Phone');
  await saveScreenshot(page, 'contextSheet');
});
