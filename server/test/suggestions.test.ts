import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createSharedTask,
  createSuggestion,
  getTask,
  setMembers,
  updateTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function createSuggestedTask() {
  const shared = await createSharedTask(server);
  const suggestion = await createSuggestion(shared.delegate, shared.task);
  return { ...shared, path: `/suggestions/${suggestion.id}` };
}

test('a suggestion notifies the creator and does not complete the task', async () => {
  const { creator, reader, task } = await createSuggestedTask();

  expect(await getTask(reader, task)).toMatchObject({
    status: 'suggested',
    completedAt: null,
    version: 3,
  });
  expect(await creator.getRecords('notification')).toMatchObject([
    { kind: 'suggestion', suggestionState: 'pending', authorName: 'Noa' },
  ]);
});

test('accepting completes the task for everyone and tells the delegate', async () => {
  const { creator, delegate, reader, path } = await createSuggestedTask();

  await creator.patch(path, { version: 3, state: 'accepted' });

  expect(await reader.getRecords('task')).toMatchObject([{ status: 'done', version: 4 }]);
  expect(await delegate.getRecords('notification')).toMatchObject([
    { suggestionState: 'accepted' },
  ]);
});

test('rejecting with a comment reopens the task and notifies each member once', async () => {
  const { creator, delegate, reader, path } = await createSuggestedTask();

  await creator.patch(path, {
    version: 3,
    state: 'rejected',
    comment: { id: randomUUID(), body: 'Wrong date' },
  });

  expect(await delegate.getRecords('task')).toMatchObject([{ status: 'open', version: 4 }]);
  expect(await delegate.getRecords('notification')).toMatchObject([
    { kind: 'delegated' },
    { suggestionState: 'rejected', snippet: 'Wrong date' },
  ]);
  expect(await reader.getRecords('notification')).toMatchObject([
    { kind: 'shared' },
    { kind: 'comment', snippet: 'Wrong date' },
  ]);
});

test("withdrawing reopens the task and withdraws the creator's notification", async () => {
  const { creator, delegate, path } = await createSuggestedTask();

  await delegate.patch(path, { version: 3, state: 'withdrawn' });

  expect(await creator.getRecords('task')).toMatchObject([{ status: 'open', version: 4 }]);
  expect(await creator.getRecords('notification')).toEqual([]);
});

test('a second suggestion is refused while one is pending', async () => {
  const { delegate, task } = await createSuggestedTask();

  expect(
    (await delegate.post(`/tasks/${task.id}/suggestions`, { id: randomUUID(), version: 3 })).code,
  ).toBe('task_not_open');
});

test('a settled suggestion cannot be settled again', async () => {
  const { creator, path } = await createSuggestedTask();
  await creator.patch(path, { version: 3, state: 'rejected' });

  expect((await creator.patch(path, { version: 4, state: 'accepted' })).code).toBe(
    'suggestion_not_pending',
  );
});

test.each([
  ['done', 'accepted'],
  ['open', 'rejected'],
  ['archived', 'rejected'],
])('setting the status to %s leaves the suggestion %s', async (status, expectedState) => {
  const { creator, delegate, task } = await createSuggestedTask();

  await updateTask(creator, task, { status });

  expect(await delegate.getRecords('suggestion')).toMatchObject([
    { state: expectedState, decidedAt: expect.any(String) },
  ]);
});

test('swapping the delegate rejects the suggestion in the same edit', async () => {
  const { creator, delegate, reader, task } = await createSuggestedTask();

  const swapped = await setMembers(creator, task, [
    [delegate, 'reader'],
    [reader, 'delegate'],
  ]);

  expect(swapped).toMatchObject({ status: 'open', delegateId: reader.id, version: 4 });
  expect(await delegate.getRecords('suggestion')).toMatchObject([{ state: 'rejected' }]);
});

test('the delegate leaving rejects the suggestion', async () => {
  const { creator, delegate, task } = await createSuggestedTask();

  await delegate.post(`/tasks/${task.id}/departures`);

  expect(await creator.getRecords('suggestion')).toMatchObject([{ state: 'rejected' }]);
});

test('removing a reader leaves the suggestion pending', async () => {
  const { creator, delegate, task } = await createSuggestedTask();

  expect((await setMembers(creator, task, [[delegate, 'delegate']])).status).toBe('suggested');
});
