import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createSharedTask, postComment } from '../data/sharedTask';
import { createPrivateTask, getDate } from '../data/tasks';
import { closeSheet, createAccount, expect, getButton, saveScreenshot, test } from '../harness';

async function saveSheetScreenshot(page: Page, title: string, name: string) {
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  await saveScreenshot(page, name);
}

async function createConversation() {
  const owner = await createAccount();
  const goal = await owner.api.call('createGoal', { body: { id: randomUUID(), title: 'Launch' } });
  const fields = { goalId: goal.id, urgency: 'high' as const, dueAt: getDate(8) };
  const sharedTask = await createSharedTask(fields, owner);
  const { creator, delegate, taskId } = sharedTask;
  await postComment(delegate, taskId, '200 copies are at the front desk.');
  await postComment(creator, taskId, 'Thank you! I’ll check the colours.');
  await postComment(creator, taskId, 'Ask about the invoice', {
    visibility: 'private',
    actionable: true,
  });
  await creator.api.call('createFollowUp', {
    path: { id: taskId },
    body: { id: randomUUID(), remindAt: `${getDate(3)}T09:00:00.000Z` },
  });
  return sharedTask;
}

test('roles', async ({ openDevice, t }) => {
  const { creator, delegate, reader, initialUrl } = await createConversation();
  const { page: readerPage } = await openDevice(reader, { initialUrl });
  await expect(readerPage.getByText('Thank you!')).toBeVisible();
  await saveScreenshot(readerPage, 'reader');

  const { page: delegatePage } = await openDevice(delegate, { initialUrl });
  await expect(delegatePage.getByText('Thank you!')).toBeVisible();
  await saveScreenshot(delegatePage, 'delegate');
  await getButton(delegatePage, t('conversation:update.open')).tap();
  await saveSheetScreenshot(delegatePage, t('conversation:update.title'), 'guidedUpdate');
  await closeSheet(delegatePage);
  await getButton(delegatePage, t('conversation:suggestion.suggest')).tap();
  await expect(getButton(delegatePage, t('conversation:suggestion.withdraw'))).toBeVisible();
  await saveScreenshot(delegatePage, 'suggested');

  const { page } = await openDevice(creator, { initialUrl });
  await expect(getButton(page, t('conversation:suggestion.accept'))).toBeVisible();
  await saveScreenshot(page, 'creator');
  await getButton(page, t('conversation:suggestion.reject')).tap();
  await saveSheetScreenshot(page, t('conversation:suggestion.rejectTitle'), 'rejection');
  await closeSheet(page);
  await getButton(page, t('conversation:suggestion.accept')).tap();
  await expect(getButton(page, t('actions.undo'))).toBeVisible();
  await saveScreenshot(page, 'done');
});

test('sheets, search and offline', async ({ openDevice, t }) => {
  const { creator, initialUrl } = await createConversation();
  const device = await openDevice(creator, { initialUrl });
  const { page } = device;
  await getButton(page, t('actions.more')).tap();
  await saveSheetScreenshot(page, 'Print the posters', 'menu');
  await getButton(page, t('conversation:menu.move')).tap();
  await expect(getButton(page, t('garden:detail.noGoal'))).toBeVisible();
  await saveScreenshot(page, 'move');
  await closeSheet(page);
  await getButton(page, 'Print the posters').tap();
  await saveSheetScreenshot(page, t('conversation:rename.title'), 'rename');
  await closeSheet(page);
  await page.getByText('Thank you!').tap();
  await saveSheetScreenshot(page, t('conversation:comment.options'), 'commentMenu');
  await closeSheet(page);

  await getButton(page, t('conversation:search.label')).tap();
  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText(t('conversation:search.empty'))).toBeVisible();
  await saveScreenshot(page, 'searchEmpty');
  await page.getByRole('searchbox').fill('co');
  await expect(page.getByText('200 copies')).toBeVisible();
  await saveScreenshot(page, 'search');
  await page.getByText('200 copies').tap();

  await device.goOffline();
  const composer = page.getByRole('textbox', { name: t('conversation:composer.label') });
  await composer.fill('לקנות 2 כבלי USB!');
  await getButton(page, t('actions.send')).tap();
  await composer.fill('The second batch can wait until the venue confirms the wall space.');
  await expect(page.getByText(t('conversation:comment.pending'))).toBeVisible();
  await saveScreenshot(page, 'offline');
  await composer.fill('A long comment. '.repeat(313));
  await saveScreenshot(page, 'tooLong');
});

test('empty, archived and missing', async ({ openDevice, t }) => {
  const { account, initialUrl } = await createPrivateTask();
  const device = await openDevice(account, { initialUrl });
  const { page } = device;
  await expect(page.getByText(t('conversation:empty.private'))).toBeVisible();
  await saveScreenshot(page, 'empty');
  await getButton(page, t('actions.more')).tap();
  await getButton(page, t('actions.archive')).tap();
  await expect(page.getByText(t('conversation:status.archivedMessage'))).toBeVisible();
  await saveScreenshot(page, 'archived');
  await device.launchApp(`tendril://tasks/${randomUUID()}`);
  await expect(page.getByText(t('conversation:missing.title'))).toBeVisible();
  await saveScreenshot(page, 'missing');
});

test('long text', async ({ openDevice }) => {
  const { creator, delegate, reader, taskId, initialUrl } = await createSharedTask({
    title:
      'Print the posters, the flyers and the name badges, and have them delivered to the venue before the volunteers arrive',
    urgency: 'critical',
    dueAt: getDate(-2),
  });
  await creator.api.call('updateTask', {
    path: { id: taskId },
    body: { version: 2, nextUpdateAt: getDate(2) },
  });
  await postComment(reader, taskId, 'Is the paper recycled?');
  await postComment(reader, taskId, 'Bring tape for the glass walls', { actionable: true });
  await postComment(
    delegate,
    taskId,
    'It is. The printer’s data sheet is at https://example.com/paper/recycled-matte-a2-170gsm, and they can deliver on the morning itself.',
  );
  const { page } = await openDevice(creator, { initialUrl });
  await expect(page.getByRole('link')).toBeVisible();
  await saveScreenshot(page, 'longText');
});
