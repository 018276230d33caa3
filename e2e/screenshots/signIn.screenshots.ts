import { createEmailAddress, expect, receiveCode, saveScreenshot, test } from '../harness';

test('sign-in', async ({ openDevice, t }) => {
  const email = createEmailAddress();
  const device = await openDevice(null);
  const { page } = device;
  const emailField = page.getByRole('textbox', { name: t('signIn:email') });
  const codeField = page.getByRole('textbox', { name: t('signIn:code') });
  const sendButton = page.getByRole('button', { name: t('signIn:sendCode') });

  await expect(emailField).toBeVisible();
  await saveScreenshot(page, 'email');

  await emailField.fill('ada@example');
  await sendButton.tap();
  await expect(page.getByText(t('signIn:invalidEmail'))).toBeVisible();
  await saveScreenshot(page, 'invalidEmail');

  await device.goOffline();
  await emailField.fill(email);
  await sendButton.tap();
  await expect(page.getByText(t('errors:kinds.network'))).toBeVisible();
  await saveScreenshot(page, 'offline');

  await device.goOnline();
  const code = await receiveCode(email, () => sendButton.tap());
  await expect(codeField).toBeVisible();
  await saveScreenshot(page, 'code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('errors:codes.code_invalid'))).toBeVisible();
  await saveScreenshot(page, 'wrongCode');

  await codeField.fill(code);
  await expect(page.getByRole('textbox', { name: t('signIn:name') })).toBeVisible();
  await saveScreenshot(page, 'displayName');

  await page.getByRole('textbox', { name: t('signIn:name') }).fill('Ada');
  await page.getByRole('button', { name: t('common:actions.continue') }).tap();
  await expect(page.getByRole('button', { name: t('passkeys:notNow') })).toBeVisible();
  await saveScreenshot(page, 'passkeyOffer');
});
