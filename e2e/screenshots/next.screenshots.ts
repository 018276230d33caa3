import { randomUUID } from 'node:crypto';
import { buildNextUrl } from '../../src/domain/next/nextLink';
import { buildTaskUrl } from '../../src/domain/tasks/taskLink';
import { createAccount, expect, saveScreenshot, test } from '../harness';
import { setPermission } from '../data/contexts';
import { createTask, delegateTask, getDate } from '../data/tasks';

const LONG_TITLE =
  'Ask the caterer whether the vegetarian menu can be served in the garden if it does not rain';

test('lists, filters and search', async ({ openDevice, t }) => {
  const maya = await createAccount();
  const kenji = await createAccount({ displayName: 'Kenji' });
  const { api } = maya;
  const launch = await api.call('createGoal', { body: { id: randomUUID(), title: 'Launch' } });
  const kitchen = await api.call('createGoal', { body: { id: randomUUID(), title: 'Kitchen' } });
  const office = await api.call('createContext', { body: { id: randomUUID(), name: 'Office' } });
  const atOffice = { goalId: launch.id, contextIds: [office.id] };
  await createTask(maya, 'Order the tiles', { goalId: kitchen.id, dueAt: getDate(-1) });
  const venue = await createTask(maya, 'Book venue', {
    ...atOffice,
    urgency: 'critical',
    dueAt: getDate(2),
  });
  await createTask(maya, 'Send press kit to the paper', { ...atOffice, urgency: 'high' });
  await createTask(maya, LONG_TITLE, atOffice);
  await delegateTask(
    kenji,
    await createTask(kenji, 'Review the budget', { dueAt: getDate(3) }),
    maya,
  );
  await delegateTask(
    maya,
    await createTask(maya, 'Print the posters', { dueAt: getDate(9) }),
    kenji,
  );
  const body =
    'The town hall is free on the 12th, and the second venue has a garden for 80 guests.';
  await api.call('createComment', {
    path: { id: venue.id },
    body: { id: randomUUID(), body, visibility: 'private' },
  });
  const device = await openDevice(maya, { initialUrl: 'tendril://next' });
  const { page } = device;

  await page.getByRole('button', { name: t('common:actions.dismiss') }).waitFor();
  await saveScreenshot(page, 'reminderPrompt');
  await page.getByRole('button', { name: t('common:actions.dismiss') }).tap();
  await saveScreenshot(page, 'mine');

  await page.getByRole('button', { name: t('next:filters.view') }).tap();
  await expect(page.getByRole('radio')).toHaveCount(5);
  await saveScreenshot(page, 'viewSheet');
  await page.getByRole('radio', { name: t('next:views.waiting') }).tap();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await saveScreenshot(page, 'waiting');

  await page.getByRole('button', { name: t('next:filters.goalId'), exact: true }).tap();
  await expect(page.getByRole('radio')).toHaveCount(4);
  await saveScreenshot(page, 'goalSheet');
  await page.getByRole('radio', { name: 'Kitchen' }).tap();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await saveScreenshot(page, 'noMatch');

  await device.openUrl(buildNextUrl({ contextId: office.id, window: '7' }));
  await device.goOffline();
  await expect(page.getByText(LONG_TITLE)).toBeAttached();
  await saveScreenshot(page, 'contextOffline');

  await page.getByRole('button', { name: t('common:actions.search') }).tap();
  await expect(page.getByText(t('next:search.prompt'))).toBeVisible();
  await saveScreenshot(page, 'searchEmpty');
  await page.getByRole('searchbox').fill('venue');
  await expect(page.getByText('80 guests')).toBeVisible();
  await saveScreenshot(page, 'search');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(t('next:search.noResults'))).toBeVisible();
  await saveScreenshot(page, 'searchNoResults');
});

test('empty, then needing attention', async ({ openDevice, t }) => {
  const maya = await createAccount();
  const noa = await createAccount({ displayName: 'Noa' });
  const { page } = await openDevice(maya, { initialUrl: 'tendril://next' });
  await expect(page.getByText(t('next:empty.mine.title'))).toBeVisible();
  await saveScreenshot(page, 'empty');

  await maya.api.call('createInboxItem', {
    body: {
      id: randomUUID(),
      text: 'Pay the plumber yesterday',
      tokens: [{ kind: 'date', start: 16, end: 25, value: getDate(-1) }],
    },
  });
  const venue = await createTask(maya, LONG_TITLE);
  await maya.api.call('createFollowUp', {
    path: { id: venue.id },
    body: { id: randomUUID(), remindAt: `${getDate(-1)}T09:00:00.000Z` },
  });
  const quotes = await delegateTask(maya, await createTask(maya, 'Collect three quotes'), noa);
  await maya.api.call('updateTask', {
    path: { id: quotes.id },
    body: { version: quotes.version, nextUpdateAt: getDate(-2) },
  });
  await delegateTask(
    maya,
    await createTask(maya, 'Print the posters', { dueAt: getDate(-1) }),
    noa,
  );
  const badges = await delegateTask(maya, await createTask(maya, 'Order badges'), noa);
  await noa.api.call('createSuggestion', {
    path: { id: badges.id },
    body: { id: randomUUID(), version: badges.version },
  });

  const showMoreButton = page.getByRole('button', {
    name: t('next:attention.showMore', { count: 2 }),
  });
  await expect(showMoreButton).toBeAttached();
  await saveScreenshot(page, 'attention');
  await showMoreButton.tap();
  await expect(page.getByText('Order badges')).toBeAttached();
  await saveScreenshot(page, 'attentionExpanded');
});

test('a new follow-up without the permission', async ({ openDevice, t }) => {
  const maya = await createAccount();
  const task = await createTask(maya, 'Book venue');
  const { page } = await openDevice(maya, { initialUrl: buildTaskUrl(task.id) });
  await expect(page.getByRole('heading', { name: 'Book venue' })).toBeVisible();

  await maya.api.call('createFollowUp', {
    path: { id: task.id },
    body: { id: randomUUID(), remindAt: `${getDate(2)}T09:00:00.000Z` },
  });

  await expect(page.getByText(t('reminders:prompt.followUp'))).toBeVisible();
  await saveScreenshot(page, 'followUpPrompt');
});

test('reminders that the system refuses', async ({ openDevice, t }) => {
  const maya = await createAccount();
  const { page } = await openDevice(maya, { initialUrl: 'tendril://next' });
  await setPermission(page, 'notifications', 'granted');
  await page.evaluate(() => {
    window.tendrilPreview.notifications.scheduleNotification = () =>
      Promise.reject(new Error('The alarm limit is reached'));
  });

  await createTask(maya, 'Book venue', { dueAt: getDate(2) });

  await expect(page.getByText(t('reminders:scheduleFailed'))).toBeVisible();
  await saveScreenshot(page, 'reminderFailure');
});
