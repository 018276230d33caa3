import { randomUUID } from 'node:crypto';
import { createAccount, drag, expect, getButton, swipe, test } from './harness';

/** Creates an account with the goal "Launch" and one task per title, all with one `sortIndex`. */
async function createAccountWithGoal(titles: string[]) {
  const account = await createAccount();
  const goalId = randomUUID();
  const taskIds = titles.map(() => randomUUID()).sort();
  await account.api.call('createGoal', { body: { id: goalId, title: 'Launch' } });
  for (const [index, id] of taskIds.entries()) {
    const body = { id, goalId, title: titles[index] ?? '', sortIndex: 'a0' };
    await account.api.call('createTask', { body });
  }
  const getVersions = () =>
    Promise.all(
      taskIds.map(async (id) => (await account.api.call('getTask', { path: { id } })).version),
    );
  return { account, getVersions, initialUrl: `tendril://goals/${goalId}` };
}

test('dragging a task between two tasks with equal sortIndex writes one row and survives a restart', async ({
  openDevice,
}) => {
  const titles = ['Task A', 'Task B', 'Task C'];
  const { account, getVersions, initialUrl } = await createAccountWithGoal(titles);
  const device = await openDevice(account, { initialUrl });
  const taskTitles = device.page.getByText(/^Task [ABC]$/);

  await drag(
    getButton(device.page, 'Options for Task C'),
    { x: 0, y: -70 },
    { afterLongPress: true },
  );

  await expect(taskTitles).toHaveText(['Task A', 'Task C', 'Task B']);
  await device.waitUntilSynced();
  expect(await getVersions()).toEqual([1, 1, 2]);
  await device.launchApp(initialUrl);
  await expect(taskTitles).toHaveText(['Task A', 'Task C', 'Task B']);
});

test('F7: a diagonal scroll from a drag handle and a swipe over a row reorder nothing', async ({
  openDevice,
}) => {
  const titles = Array.from({ length: 14 }, (_, index) => `Task ${index + 10}`);
  const { account, getVersions, initialUrl } = await createAccountWithGoal(titles);
  const device = await openDevice(account, { initialUrl });
  const { page } = device;

  await swipe(page.getByText('Task 12'), 'end');
  await drag(getButton(page, 'Options for Task 14'), { x: -120, y: -320 });

  await expect(page.getByRole('heading', { name: 'Launch' })).not.toBeInViewport();
  await device.waitUntilSynced();
  expect(new Set(await getVersions())).toEqual(new Set([1]));
});

test('a task added to a long list scrolls into view', async ({ openDevice }) => {
  const titles = Array.from({ length: 40 }, (_, index) => `Task ${index + 10}`);
  const { account, initialUrl } = await createAccountWithGoal(titles);
  const { page } = await openDevice(account, { initialUrl });
  const field = page.getByRole('textbox', { name: 'Add a task' });

  await field.fill('Hire the band');
  await field.press('Enter');

  await expect(page.getByRole('checkbox', { name: 'Complete Hire the band' })).toBeInViewport();
  await expect(field).toBeFocused();
});

test('offline, a task is completed after its goal was archived and restored, with no conflict', async ({
  openDevice,
}) => {
  const { account, getVersions, initialUrl } = await createAccountWithGoal(['Book venue']);
  const device = await openDevice(account, { initialUrl });
  const { page } = device;
  await device.goOffline();

  await getButton(page, 'More options').tap();
  await getButton(page, 'Archive goal').tap();
  await page.getByRole('dialog', { name: 'Archive “Launch”?' }).getByText('Archive goal').tap();
  await getButton(page, 'Undo').tap();
  await getButton(page, 'Launch, 0 of 1 done').tap();
  await page.getByRole('checkbox', { name: 'Complete Book venue' }).tap();
  const responseStatuses: number[] = [];
  page.on('response', (response) => {
    if (response.request().method() === 'PATCH') {
      responseStatuses.push(response.status());
    }
  });
  await device.goOnline();
  await device.waitUntilSynced();

  expect(responseStatuses).toEqual([200, 200, 200]);
  expect(await getVersions()).toEqual([4]);
  await expect(page.getByText('Fully grown!')).toBeVisible();
});
