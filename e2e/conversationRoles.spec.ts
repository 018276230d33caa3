import { createSharedTask } from './data/sharedTask';
import { API_URL, expect, getButton, test } from './harness';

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
