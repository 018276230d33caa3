import type { Page } from '@playwright/test';
import { createAccount, createEmailAddress, expect, receiveCode, signIn, test } from './harness';

/** Types `typedEmail` and returns the code that is mailed to `email`. */
async function requestCode(page: Page, email: string, typedEmail = email): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail address' }).pressSequentially(typedEmail);
  return receiveCode(email, () => page.getByRole('button', { name: 'E-mail me a code' }).tap());
}

const getCodeField = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });
const getGardenHeading = (page: Page) => page.getByRole('heading', { name: 'Garden', exact: true });
const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

test('a new user signs in with a mailed code and chooses a name', async ({ openDevice }) => {
  const email = createEmailAddress();
  const device = await openDevice(null);
  const { page } = device;

  await getCodeField(page).pressSequentially(await requestCode(page, email));
  await page.getByRole('textbox', { name: 'Your name' }).pressSequentially('Ada');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Not now' }).tap();

  await expect(getGardenHeading(page)).toBeVisible();
  await device.waitUntilSynced();
  const { api } = await signIn(email);
  expect(await api.call('getUser', {})).toMatchObject({ displayName: 'Ada' });
});

test('a user stays signed in after an offline restart', async ({ openDevice }) => {
  const { email } = await createAccount();
  const device = await openDevice(null);
  const { page } = device;
  await getCodeField(page).pressSequentially(await requestCode(page, email));
  await expect(getGardenHeading(page)).toBeVisible();

  await device.goOffline();
  await device.launchApp();

  await expect(getGardenHeading(page)).toBeVisible();
});

test('a wrong code gets an error, and the right one still works', async ({ openDevice }) => {
  const { email } = await createAccount();
  const { page } = await openDevice(null);
  const code = await requestCode(page, email);

  await getCodeField(page).pressSequentially(getWrongCode(code));
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await getCodeField(page).fill(code);
  await expect(getGardenHeading(page)).toBeVisible();
});

test('an address with capitals and spaces opens the existing account', async ({ openDevice }) => {
  const { email } = await createAccount();
  const { page } = await openDevice(null);

  const code = await requestCode(page, email, `  ${email.toUpperCase()} `);
  await getCodeField(page).pressSequentially(code);

  await expect(getGardenHeading(page)).toBeVisible();
});

test('requesting a code offline gets an error and keeps the address', async ({ openDevice }) => {
  const device = await openDevice(null);
  const emailField = device.page.getByRole('textbox', { name: 'E-mail address' });
  await device.goOffline();

  await emailField.fill('ada@example.com');
  await emailField.press('Enter');

  await expect(device.page.getByText('Can’t reach Tendril.')).toBeVisible();
  await expect(emailField).toHaveValue('ada@example.com');
});
