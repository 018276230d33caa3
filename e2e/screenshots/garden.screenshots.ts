import { randomUUID } from 'node:crypto';
import { createAccount, expect, getButton, saveScreenshot, signIn, test } from '../harness';

const LONG_TITLE = 'Learn the ukulele before the summer camping trip';

test('garden and goal detail', async ({ openDevice, t }) => {
  const device = await openDevice(await signIn('maya@example.com'));
  const { page } = device;
  await expect(getButton(page, t('garden:review.title'))).toBeVisible();
  await saveScreenshot(page, 'garden');

  await page.getByRole('button', { name: /^Launch,/ }).tap();
  await expect(page.getByRole('heading', { name: t('garden:detail.tasks') })).toBeVisible();
  await saveScreenshot(page, 'goal');

  await getButton(page, t('actions.more')).tap();
  await getButton(page, t('garden:archive.action')).tap();
  await expect(getButton(page, t('actions.cancel'))).toBeVisible();
  await saveScreenshot(page, 'archiveGoal');
  await getButton(page, t('actions.cancel')).tap();

  await getButton(page, t('garden:detail.taskOptions', { title: 'Print the posters' })).tap();
  await expect(getButton(page, t('garden:detail.moveToGoal'))).toBeVisible();
  await saveScreenshot(page, 'taskMenu');
  await getButton(page, t('garden:detail.moveToGoal')).tap();
  await expect(getButton(page, t('garden:detail.noGoal'))).toBeVisible();
  await saveScreenshot(page, 'moveTask');

  await device.launchApp();
  await page.getByRole('button', { name: /^Spanish,/ }).tap();
  await expect(getButton(page, t('garden:archive.action'))).toBeVisible();
  await saveScreenshot(page, 'finishedGoal');
});

test('review', async ({ openDevice, t }) => {
  const device = await openDevice(await signIn('maya@example.com'));
  const { page } = device;
  // Test logins are shared by the run, so these writes must not reach the server.
  await device.goOffline();
  await expect(page.getByText(t('sync:blockers.offline'))).toBeVisible();
  await saveScreenshot(page, 'offline');

  await getButton(page, t('garden:review.title')).tap();
  await expect(page.getByText(t('garden:review.prompts.overdue.title'))).toBeVisible();
  await saveScreenshot(page, 'reviewOverdue');
  await getButton(page, t('garden:review.skip')).tap();
  await expect(page.getByText(t('garden:review.prompts.idle.title'))).toBeVisible();
  await saveScreenshot(page, 'reviewIdle');
  await getButton(page, t('garden:review.stillOnIt')).tap();
  await expect(getButton(page, t('actions.continue'))).toBeVisible();
  await saveScreenshot(page, 'reviewResolved');

  await getButton(page, t('actions.continue')).tap();
  await expect(page.getByText(t('garden:review.prompts.finished.title'))).toBeVisible();
  await saveScreenshot(page, 'reviewFinished');
  await getButton(page, t('garden:review.skip')).tap();
  await expect(page.getByText(t('garden:review.doneTitle'))).toBeVisible();
  await saveScreenshot(page, 'reviewDone');
});

test('first run and long text', async ({ openDevice, t }) => {
  const device = await openDevice(await createAccount());
  const { page } = device;
  await expect(getButton(page, t('garden:empty.firstRun.action'))).toBeVisible();
  await saveScreenshot(page, 'firstRun');

  await getButton(page, t('garden:form.newTitle')).tap();
  await getButton(page, t('garden:form.create')).tap();
  await expect(page.getByText(t('garden:form.titleRequired'))).toBeVisible();
  await saveScreenshot(page, 'goalForm');

  await page
    .getByRole('textbox', { name: t('garden:form.title') })
    .fill('Organise the neighbourhood’s summer street party without losing any friends');
  await page
    .getByRole('textbox', { name: t('garden:form.note') })
    .fill('The permit takes six weeks: https://example.com/permits. '.repeat(4));
  await getButton(page, t('garden:form.create')).tap();
  await expect(page.getByText(t('garden:detail.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'emptyGoal');

  await getButton(page, t('actions.back')).tap();
  await saveScreenshot(page, 'longTitle');

  await device.openUrl(`tendril://goals/${randomUUID()}`);
  await expect(page.getByText(t('garden:detail.missing'))).toBeVisible();
  await saveScreenshot(page, 'missingGoal');
});

test('archived goals', async ({ openDevice, t }) => {
  const account = await createAccount();
  for (const title of ['Move house', LONG_TITLE]) {
    const id = randomUUID();
    await account.api.call('createGoal', { body: { id, title } });
    await account.api.call('createTask', {
      body: { id: randomUUID(), goalId: id, title: 'Return the keys' },
    });
    await account.api.call('updateGoal', { path: { id }, body: { version: 1, archived: true } });
  }
  const { page } = await openDevice(account);

  await getButton(page, t('garden:archived.link', { number: 2 })).tap();
  await expect(page.getByText('Move house')).toBeVisible();
  await saveScreenshot(page, 'archivedGoals');

  await page.getByText('Move house').tap();
  await expect(getButton(page, t('garden:detail.restore'))).toBeVisible();
  await saveScreenshot(page, 'archivedGoal');

  await getButton(page, t('garden:detail.restore')).tap();
  await getButton(page, t('actions.back')).tap();
  await getButton(page, t('garden:archived.restoreNamed', { title: LONG_TITLE })).tap();
  await expect(page.getByText(t('garden:archived.empty'))).toBeVisible();
  await saveScreenshot(page, 'archivedGoalsEmpty');
});

test('first sync, pending and then blocked', async ({ openDevice, t }) => {
  const { userId, token } = await createAccount();
  const device = await openDevice(null);
  const { page } = device;
  // The handler never answers, so the first pull stays pending.
  await page.route(
    (url) => url.pathname.endsWith('/sync'),
    () => {},
  );
  await page.evaluate((credentials) => window.tendrilPreview.keychain.setCredentials(credentials), {
    userId,
    token,
  });
  await device.launchApp();

  const id = randomUUID();
  const paths = ['garden', 'next', 'feed', `goals/${id}`, `tasks/${id}`];
  for (const path of paths) {
    await device.openUrl(`tendril://${path}`);
    await expect(page.getByRole('progressbar', { name: t('loading') }).last()).toBeVisible();
    await saveScreenshot(page, `firstSync.${path.split('/')[0]}`);
  }

  await device.goOffline();
  for (const path of paths) {
    await device.launchApp(`tendril://${path}`);
    await expect(page.getByRole('heading', { name: t('sync:notLoaded.title') })).toBeVisible();
    await saveScreenshot(page, `notLoaded.${path.split('/')[0]}`);
  }
});
