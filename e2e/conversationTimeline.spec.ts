import { buildTaskUrl } from '../src/domain/tasks/taskLink';
import { createSharedTask, postComment } from './data/sharedTask';
import { createPrivateTask } from './data/tasks';
import { expect, test } from './harness';
import { getComposer, sendComment } from './harness/conversation';

async function createLongConversation() {
  const { account, taskId, initialUrl } = await createPrivateTask();
  const commentUrls: string[] = [];
  for (let index = 0; index < 80; index += 1) {
    const body = `Note ${index}.${' More words.'.repeat(index % 9)}`;
    commentUrls.push(buildTaskUrl(taskId, (await postComment(account, taskId, body)).id));
  }
  return { account, initialUrl, thirtiethCommentUrl: commentUrls[29]! };
}

test('a long timeline opens at its newest comment, and a link moves it to another', async ({
  openDevice,
}) => {
  const { account, initialUrl, thirtiethCommentUrl } = await createLongConversation();
  const device = await openDevice(account, { initialUrl });
  await expect(device.page.getByText('Note 79.')).toBeInViewport({ ratio: 1 });

  await device.openUrl(thirtiethCommentUrl);

  await expect(device.page.getByText('Note 29.')).toBeInViewport({ ratio: 1 });
});

test('sending from the middle of a long timeline scrolls to the new comment', async ({
  openDevice,
}) => {
  const { account, thirtiethCommentUrl } = await createLongConversation();
  const { page } = await openDevice(account, { initialUrl: thirtiethCommentUrl });
  await expect(page.getByText('Note 29.')).toBeInViewport({ ratio: 1 });

  await sendComment(page, 'The newest note');

  await expect(page.getByText('The newest note')).toBeInViewport({ ratio: 1 });
});

test('the newest comment stays visible while the composer grows', async ({ openDevice }) => {
  const { account, initialUrl } = await createLongConversation();
  const { page } = await openDevice(account, { initialUrl });
  await expect(page.getByText('Note 79.')).toBeInViewport({ ratio: 1 });

  await getComposer(page).pressSequentially('One\nTwo\nThree\nFour');

  await expect(page.getByText('Note 79.')).toBeInViewport({ ratio: 1 });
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

test.describe('at 200% text', () => {
  test.use({ fontScale: 2 });

  test('a long title and two banners leave a whole comment visible', async ({ openDevice }) => {
    const title = 'Print the posters, the flyers and the name badges before the volunteers arrive';
    const { creator, delegate, taskId, initialUrl } = await createSharedTask({ title });
    await postComment(delegate, taskId, 'On it');
    const device = await openDevice(creator, { initialUrl });

    await device.goOffline();

    await expect(device.page.getByText('You’re offline.').last()).toBeVisible();
    await expect(device.page.getByText('On it', { exact: true })).toBeInViewport({ ratio: 1 });
  });
});
