import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { API_URL, createAccount, expect, test } from './harness';
import { createSharedTask, postComment } from './data/sharedTask';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Write a comment' });
}

async function renameTask(page: Page, currentTitle: string, title: string) {
  await getButton(page, currentTitle).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

async function chooseUrgency(page: Page, urgency: string) {
  await page.getByRole('button', { name: /^Urgency/ }).tap();
  await page.getByRole('radio', { name: urgency }).tap();
  await expect(getButton(page, `Urgency: ${urgency}`)).toBeVisible();
}

async function createPrivateTask(dueAt?: string) {
  const account = await createAccount();
  const { id } = await account.api.call('createTask', {
    body: { id: randomUUID(), title: 'Book venue', dueAt },
  });
  return { account, taskId: id, initialUrl: `tendril://tasks/${id}` };
}

test('Acceptance check 3: Reader view only', async ({ openDevice }) => {
  const { reader, taskId, initialUrl } = await createSharedTask();
  const { page } = await openDevice(reader, { initialUrl });

  await expect(getButton(page, 'Urgency: Normal')).toBeDisabled();
  const response = await fetch(`${API_URL}/tasks/${taskId}`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${reader.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ version: 2, urgency: 'high' }),
  });
  expect(response.status).toBe(403);
});

test('Acceptance check 5: Accept suggestion', async ({ openDevice }) => {
  const { creator, delegate, reader, initialUrl } = await createSharedTask();
  const { page: creatorPage } = await openDevice(creator, { initialUrl });
  const { page: delegatePage } = await openDevice(delegate, { initialUrl });
  const { page: readerPage } = await openDevice(reader, { initialUrl });

  await getButton(delegatePage, 'Suggest completion').tap();
  await expect(creatorPage.getByText('Noa says this is done')).toBeVisible();
  await expect(readerPage.getByLabel('Status: To confirm')).toBeVisible();
  await getButton(creatorPage, 'Accept').tap();

  for (const page of [creatorPage, delegatePage, readerPage]) {
    await expect(page.getByLabel('Status: Done')).toBeVisible();
  }
});

test('Acceptance check 6: Reject suggestion', async ({ openDevice }) => {
  const { creator, delegate, initialUrl } = await createSharedTask();
  const { page: creatorPage } = await openDevice(creator, { initialUrl });
  const { page: delegatePage } = await openDevice(delegate, { initialUrl });

  await getButton(delegatePage, 'Suggest completion').tap();
  await getButton(creatorPage, 'Reject').tap();
  await creatorPage.getByRole('textbox', { name: 'What’s missing?' }).fill('We need 50 more');
  await getButton(creatorPage, 'Reject and reopen').tap();

  await expect(creatorPage.getByLabel('Status: Open')).toBeVisible();
  await expect(delegatePage.getByLabel('Status: Open')).toBeVisible();
  await expect(delegatePage.getByText('We need 50 more', { exact: true })).toBeVisible();
  expect(await delegate.api.call('listNotifications', {})).toContainEqual(
    expect.objectContaining({ suggestionState: 'rejected', authorName: 'Maya' }),
  );
});

test('F17: an offline rename and a teammate’s urgency change both stand', async ({
  openDevice,
}) => {
  const { creator, delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  const device = await openDevice(creator, { initialUrl });
  await device.goOffline();
  await renameTask(device.page, 'Print the posters', 'Print the flyers');
  await delegate.api.call('updateTask', { path, body: { version: 2, urgency: 'high' } });

  await device.goOnline();

  await expect(device.page.getByText('Changes combined')).toBeVisible();
  await device.waitUntilSynced();
  await expect(getButton(device.page, 'Urgency: High')).toBeVisible();
  expect(await creator.api.call('getTask', { path })).toMatchObject({
    title: 'Print the flyers',
    urgency: 'high',
  });
});

test('F17: when both change the urgency, the server’s stands until "Use mine"', async ({
  openDevice,
}) => {
  const { creator, delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  const device = await openDevice(creator, { initialUrl });
  const { page } = device;
  await device.goOffline();
  await chooseUrgency(page, 'Low');
  await delegate.api.call('updateTask', { path, body: { version: 2, urgency: 'critical' } });

  await device.goOnline();
  await expect(getButton(page, 'Urgency: Critical')).toBeVisible();
  await page.getByRole('status').getByRole('button', { name: 'View' }).tap();
  await getButton(page, 'Use mine').tap();

  await expect.poll(async () => (await creator.api.call('getTask', { path })).urgency).toBe('low');
});

test('a guided update’s message and next update survive a conflict on its urgency', async ({
  openDevice,
}) => {
  const { creator, delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  const device = await openDevice(delegate, { initialUrl });
  const { page } = device;
  await device.goOffline();
  await getButton(page, 'Update').tap();
  await page.getByRole('textbox', { name: 'Message' }).fill('The printer is late');
  await page.getByRole('dialog').getByRole('button', { name: 'Urgency' }).tap();
  await page.getByRole('radio', { name: 'High' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Next update' }).tap();
  await page.getByRole('button', { name: 'Tomorrow' }).tap();
  await getButton(page, 'Confirm update').tap();
  await expect(getButton(page, 'Urgency: High')).toBeVisible();
  await creator.api.call('updateTask', { path, body: { version: 2, urgency: 'low' } });

  await device.goOnline();

  await expect(getButton(page, 'Urgency: Low')).toBeVisible();
  await device.waitUntilSynced();
  await expect(getButton(page, 'Next update: Tomorrow')).toBeVisible();
  expect(await creator.api.call('listComments', { path })).toMatchObject([
    { body: 'The printer is late' },
  ]);
});

test('F10: a comment whose response is lost is posted and notified once', async ({
  openDevice,
}) => {
  const { creator, reader, taskId, initialUrl } = await createSharedTask();
  const device = await openDevice(creator, { initialUrl });
  const { page } = device;
  await page.route(
    '**/comments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getComposer(page).fill('Matte paper, please');
  await getButton(page, 'Send').tap();
  await expect(page.getByText('Matte paper, please')).toBeVisible();
  await device.waitUntilSynced();

  await expect(page.getByText('Matte paper, please')).toHaveCount(1);
  expect(await reader.api.call('listComments', { path: { id: taskId } })).toHaveLength(1);
  const notifications = await reader.api.call('listNotifications', {});
  expect(notifications.filter(({ kind }) => kind === 'comment')).toHaveLength(1);
});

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
    const cursor = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...cursor });
  }

  // An input method reports the keys that it consumes with the key code 229.
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '会議' });
  await expect(titleField).toHaveValue('会議');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: '会議' })).toBeVisible();
  await device.waitUntilSynced();
  expect(await account.api.call('getTask', { path: { id: taskId } })).toMatchObject({
    title: '会議',
    version: 2,
  });
});

test('F20: a due date is the same day in every time zone and ends at local midnight', async ({
  openDevice,
}) => {
  const { account, taskId, initialUrl } = await createPrivateTask();
  const tokyo = await openDevice(account, { timezoneId: 'Asia/Tokyo' });
  await tokyo.page.clock.setSystemTime('2027-06-10T00:30:00+09:00');
  await tokyo.launchApp(initialUrl);
  await getButton(tokyo.page, 'Due: No date').tap();
  await getButton(tokyo.page, 'Today').tap();
  await expect(getButton(tokyo.page, 'Due: Today')).toBeVisible();
  await tokyo.waitUntilSynced();

  for (const [timezoneId, offset, currentTitle, title] of [
    ['America/Los_Angeles', '-07:00', 'Book venue', 'Book hall'],
    ['Pacific/Auckland', '+12:00', 'Book hall', 'Book band'],
  ] as const) {
    const device = await openDevice(account, { timezoneId });
    await device.page.clock.install({ time: `2027-06-10T23:50:00${offset}` });
    await device.launchApp(initialUrl);
    await renameTask(device.page, currentTitle, title);
    await device.waitUntilSynced();
    await expect(getButton(device.page, 'Due: Today')).toBeVisible();

    await device.page.clock.fastForward('10:00');

    await expect(getButton(device.page, 'Overdue: Yesterday')).toBeVisible();
    expect(await account.api.call('getTask', { path: { id: taskId } })).toMatchObject({
      title,
      dueAt: '2027-06-10',
    });
  }
});

test('a long timeline opens at its newest comment, or at the linked one', async ({
  openDevice,
}) => {
  const { account, taskId, initialUrl } = await createPrivateTask();
  const commentIds: string[] = [];
  for (let index = 0; index < 80; index += 1) {
    const body = `Note ${index}.${' More words.'.repeat(index % 9)}`;
    commentIds.push((await postComment(account, taskId, body)).id);
  }
  const device = await openDevice(account, { initialUrl });
  const { page } = device;
  await expect(page.getByText('Note 79.')).toBeInViewport({ ratio: 1 });

  await device.openUrl(`${initialUrl}?commentId=${commentIds[30]}`);
  await expect(page.getByText('Note 30.')).toBeInViewport({ ratio: 1 });

  await getComposer(page).fill('The newest note');
  await getButton(page, 'Send').tap();
  await expect(getComposer(page)).toHaveValue('');
  await expect(page.getByText('The newest note')).toBeInViewport({ ratio: 1 });
});

test('a timeline that fits on the screen shows its first comment too', async ({ openDevice }) => {
  const { account, taskId, initialUrl } = await createPrivateTask();
  for (let index = 0; index < 12; index += 1) {
    await postComment(account, taskId, `Note ${index}.`);
  }

  const { page } = await openDevice(account, {
    initialUrl,
    viewport: { width: 430, height: 1200 },
  });

  await expect(page.getByText('Note 11.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Note 0.')).toBeInViewport({ ratio: 1 });
});

test('offline changes to comments, follow-ups and the status all reach the server', async ({
  openDevice,
}) => {
  const { delegate, taskId, initialUrl } = await createSharedTask();
  const path = { id: taskId };
  await postComment(delegate, taskId, 'Wrong task, sorry');
  const device = await openDevice(delegate, { initialUrl });
  const { page } = device;
  await device.goOffline();

  await page.getByText('Wrong task, sorry').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete comment').tap();
  await getComposer(page).fill('Order paper');
  await page.getByRole('switch', { name: 'Add a checkbox' }).tap();
  await getButton(page, 'Send').tap();
  await page.getByRole('checkbox', { name: 'Order paper' }).tap();
  await page.getByText('Order paper').tap();
  await getButton(page, 'Edit').tap();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Order matte paper');
  await getButton(page, 'Save').tap();
  await getButton(page, 'More options').tap();
  await page.getByRole('button', { name: 'Set a follow-up' }).tap();
  await page.getByRole('button', { name: 'Save · Tomorrow' }).tap();
  await getButton(page, 'Suggest completion').tap();
  await getButton(page, 'Undo').tap();
  await expect(page.getByLabel('Status: Open')).toBeVisible();
  await device.goOnline();
  await device.waitUntilSynced();

  await expect(page.getByRole('button', { name: 'Follow up · Tomorrow' })).toBeVisible();
  expect(await delegate.api.call('getTask', { path })).toMatchObject({
    status: 'open',
    version: 4,
  });
  expect(await delegate.api.call('listComments', { path })).toMatchObject([
    { body: 'Order matte paper', checked: true },
  ]);
});
