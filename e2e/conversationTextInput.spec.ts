import { createSharedTask } from './data/sharedTask';
import { createPrivateTask } from './data/tasks';
import { commitComposition, expect, getButton, setComposition, test } from './harness';
import { getComposer } from './harness/conversation';

test('F15: going offline and back keeps the composer’s text, cursor, focus and privacy', async ({
  openDevice,
}) => {
  const { creator, initialUrl } = await createSharedTask();
  const device = await openDevice(creator, { initialUrl });
  const { page } = device;
  const offlineBanner = page.getByText('You’re offline.').filter({ visible: true });
  await page.getByRole('button', { name: 'Switch to private' }).tap();
  await getComposer(page).pressSequentially('Ask price');
  await page.keyboard.press('Control+ArrowLeft');

  await device.goOffline();
  await expect(offlineBanner).toBeVisible();
  await device.goOnline();
  await expect(offlineBanner).toBeHidden();
  await page.keyboard.type('the ');

  await expect(getComposer(page)).toHaveValue('Ask the price');
  await expect(page.getByRole('button', { name: 'Only you will see this' })).toBeVisible();
});

test('F4: sending while the last word is still composed leaves nothing behind', async ({
  openDevice,
}) => {
  const { account, initialUrl } = await createPrivateTask();
  const { page } = await openDevice(account, { initialUrl });
  const session = await page.context().newCDPSession(page);
  await getComposer(page).pressSequentially('Water the ');
  await session.send('Input.imeSetComposition', {
    text: 'ferns',
    selectionStart: 5,
    selectionEnd: 5,
  });

  await getButton(page, 'Send').tap();

  await expect(getComposer(page)).toHaveValue('');
  await expect(page.getByText('Water the ferns', { exact: true })).toBeVisible();
});

test('F27: the Return that confirms a conversion does not save a rename', async ({
  openDevice,
}) => {
  const { account, taskId, initialUrl } = await createPrivateTask();
  const device = await openDevice(account, { initialUrl });
  const { page } = device;
  const session = await page.context().newCDPSession(page);
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await getButton(page, 'Book venue').tap();
  await titleField.clear();
  for (const text of ['かいぎ', '会議']) {
    await setComposition(session, text);
  }

  await commitComposition(session, '会議');
  await expect(titleField).toHaveValue('会議');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: '会議' })).toBeVisible();
  await device.waitUntilSynced();
  expect(await account.api.call('getTask', { path: { id: taskId } })).toMatchObject({
    title: '会議',
    version: 2,
  });
});
