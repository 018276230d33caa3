import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createAccount, expect, getButton, saveScreenshot, test } from '../harness';
import { createSharedTask, postComment } from '../data/sharedTask';

const LONG_TITLE =
  'Confirm the final attendee list with the venue, the caterer and the two sponsors who have not replied';

async function saveWhenVisible(page: Page, text: string, state: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await saveScreenshot(page, state);
}

test('Share review', async ({ openDevice, t }) => {
  const { creator, delegate, reader, initialUrl: sharedTaskUrl } = await createSharedTask();
  const { id } = await creator.api.call('createTask', {
    body: { id: randomUUID(), title: 'Book venue' },
  });
  for (const body of ['Ask about the invoice', 'Room for 80, step-free']) {
    await postComment(creator, id, body, { visibility: 'private' });
  }
  await postComment(creator, id, 'The hall is free on the 27th and the 28th.');
  const device = await openDevice(creator, { initialUrl: `tendril://tasks/${id}` });
  const { page } = device;
  const field = page.getByRole('searchbox', { name: t('sharing:people.field') });

  await getButton(page, t('actions.share')).tap();
  await saveWhenVisible(page, delegate.email, 'reviewEmpty');

  await page.getByRole('button', { name: t('sharing:contacts.title') }).tap();
  await getButton(page, t('actions.continue')).tap();
  await saveWhenVisible(page, 'lucia@example.com', 'contacts');
  await page.getByText('lucia@example.com').tap();
  await page.getByRole('button', { name: /Lucía/ }).first().tap();
  await saveWhenVisible(page, t('sharing:roleDescriptions.reader'), 'role');
  await getButton(page, t('actions.remove')).tap();

  await field.fill(`${delegate.email}, ${reader.email}, ada@example`);
  await saveWhenVisible(page, t('sharing:people.addCount', { count: 2 }), 'pastedList');
  await field.press('Enter');
  await saveWhenVisible(page, t('sharing:people.invalidAddress'), 'invalidAddress');
  await field.fill('');
  await page.getByRole('button', { name: /Noa/ }).tap();
  await page.getByRole('radio').first().tap();
  await page.getByRole('checkbox', { name: 'Room for 80' }).tap();
  await saveScreenshot(page, 'review');

  await field.fill('maximiliana.featherstonehaugh-cholmondeley@conferences.example.com');
  await field.press('Enter');
  await device.goOffline();
  await saveWhenVisible(page, t('sync:blockers.offline'), 'reviewOfflineLongText');
  await getButton(page, t('actions.confirm')).tap();
  await saveWhenVisible(page, t('sharing:pending.share'), 'pending');

  await creator.api.call('updateTask', { path: { id }, body: { version: 1, urgency: 'high' } });
  await device.goOnline();
  await getButton(page, t('sync:view')).first().tap();
  await saveWhenVisible(page, t('sharing:reviewAgain'), 'conflict');

  await getButton(page, t('actions.dismiss')).last().tap();
  await device.launchApp(sharedTaskUrl);
  await saveWhenVisible(page, t('notifications:prompt.message'), 'conversation');
  await getButton(page, t('sharing:nudge.title')).tap();
  await saveWhenVisible(page, t('sharing:nudge.everyone'), 'nudge');
});

test('Feed, notifications and leaving', async ({ openDevice, t }) => {
  const [account, teammate] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Lucía' }),
  ]);
  const device = await openDevice(account, { initialUrl: 'tendril://feed' });
  const { page } = device;
  await saveWhenVisible(page, t('notifications:feed.emptyTitle'), 'feedEmpty');
  await getButton(page, t('notifications:title')).last().tap();
  await saveWhenVisible(page, t('notifications:emptyTitle'), 'notificationsEmpty');

  const { delegate, reader, taskId } = await createSharedTask({}, account);
  const path = { id: randomUUID() };
  await teammate.api.call('createTask', { body: { ...path, title: LONG_TITLE } });
  await teammate.api.call('setTaskMembers', {
    path,
    body: { version: 1, members: [{ email: account.email, role: 'delegate' }] },
  });
  await postComment(delegate, taskId, 'Proof approved, sending it now.');
  await postComment(teammate, path.id, `${LONG_TITLE}. `.repeat(3));
  await postComment(reader, taskId, 'אפשר להוסיף את הלוגו של Acme?');
  await teammate.api.call('createNudge', { path, body: {} });
  await postComment(delegate, taskId, '200 copies are at the front desk.');
  const notifications = await account.api.call('listNotifications', {});
  const ids = notifications.slice(2).map(({ id }) => id);
  await account.api.call('markNotificationsRead', { body: { ids } });
  await delegate.api.call('createSuggestion', {
    path: { id: taskId },
    body: { id: randomUUID(), version: 2 },
  });
  await page.evaluate(() =>
    window.tendrilPreview.permissions.setStatus('notifications', 'granted'),
  );
  await saveWhenVisible(page, t('notifications:events.pending', { name: 'Noa' }), 'notifications');

  await getButton(page, t('actions.back')).tap();
  await saveWhenVisible(page, 'Proof approved', 'feed');
  await device.goOffline();
  await saveWhenVisible(page, t('sync:blockers.offline'), 'feedOffline');
  await device.goOnline();

  await device.openUrl(`tendril://tasks/${path.id}`);
  await getButton(page, t('sharing:members.title')).tap();
  await saveWhenVisible(page, t('sharing:leave.action'), 'members');
  await getButton(page, t('sharing:leave.action')).tap();
  await page.getByRole('switch').tap();
  await saveWhenVisible(page, t('sharing:leave.confirmWithBlock'), 'leave');
  await getButton(page, t('sharing:leave.confirmWithBlock')).tap();

  await page.getByRole('tab', { name: t('tabs.garden') }).tap();
  await getButton(page, t('settings:title')).tap();
  await getButton(page, t('sharing:blocked.title')).tap();
  await saveWhenVisible(page, teammate.email, 'blocked');
  await getButton(page, t('sharing:blocked.unblockNamed', { name: 'Lucía' })).tap();
  await saveWhenVisible(page, t('sharing:blocked.emptyTitle'), 'blockedEmpty');
  await device.waitUntilSynced();
});
