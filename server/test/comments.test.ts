import { describe, expect, test } from 'vitest';
import { createComment, createSharedTask, getTask } from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('a shared comment', () => {
  test("notifies the others and dates the task's latest comment, at the same version", async () => {
    const { creator, delegate, task } = await createSharedTask(server);

    const comment = await createComment(delegate, task);

    expect((await creator.get('/notifications')).body).toMatchObject([
      {
        kind: 'comment',
        commentId: comment.id,
        taskTitle: 'Book venue',
        authorName: 'Noa',
        snippet: 'The hall is free.',
        read: false,
      },
    ]);
    expect(await delegate.getRecords('notification')).toMatchObject([{ kind: 'delegated' }]);
    expect(await creator.getRecord('task', task.id)).toMatchObject({
      latestCommentAt: comment.createdAt,
      version: 2,
    });
  });

  test('has a one-line snippet of at most 140 code points', async () => {
    const { creator, delegate, task } = await createSharedTask(server);

    await createComment(delegate, task, { body: `A\n\n${'🌱'.repeat(4000)}` });

    expect(await creator.getRecords('notification')).toMatchObject([
      { snippet: `A ${'🌱'.repeat(137)}…` },
    ]);
  });

  test('updates its snippets when edited', async () => {
    const { creator, reader, task } = await createSharedTask(server);
    const comment = await createComment(reader, task);
    await creator.pullChanges();

    await reader.patch(`/comments/${comment.id}`, { version: 1, body: 'The hall is taken.' });

    expect(await creator.getRecords('notification')).toMatchObject([
      { snippet: 'The hall is taken.' },
    ]);
    expect(await creator.getRecords('comment')).toMatchObject([
      { editedAt: expect.any(String), version: 2 },
    ]);
  });

  test('withdraws its notifications and its date when deleted', async () => {
    const { creator, reader, task } = await createSharedTask(server);
    const comment = await createComment(reader, task);
    await creator.pullChanges();

    await reader.delete(`/comments/${comment.id}`);

    expect(await creator.getRecords('comment')).toEqual([]);
    expect(await creator.getRecords('notification')).toEqual([]);
    expect(await creator.getRecords('task')).toMatchObject([{ latestCommentAt: null }]);
  });

  test('is not deleted at a stale version', async () => {
    const { reader, task } = await createSharedTask(server);
    const comment = await createComment(reader, task);
    await reader.patch(`/comments/${comment.id}`, { version: 1, body: 'Edited' });

    expect((await reader.delete(`/comments/${comment.id}`, { version: 1 })).status).toBe(409);
  });

  test('is not marked as edited by a tick', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    const comment = await createComment(creator, task, { actionable: true });

    const { body } = await delegate.patch(`/comments/${comment.id}`, { version: 1, checked: true });

    expect(body).toMatchObject({ checked: true, editedAt: null, version: 2 });
  });

  test('cannot be ticked unless it is actionable', async () => {
    const { creator, task } = await createSharedTask(server);
    const comment = await createComment(creator, task);

    expect(
      (await creator.patch(`/comments/${comment.id}`, { version: 1, checked: true })).code,
    ).toBe('comment_not_actionable');
  });
});

test('a private comment leaves no trace for others when posted, edited or deleted', async () => {
  const { creator, reader, task } = await createSharedTask(server);
  await reader.pullChanges();
  const before = await getTask(reader, task);

  const comment = await createComment(creator, task, { visibility: 'private' });
  await creator.patch(`/comments/${comment.id}`, { version: 1, body: 'Edited' });
  expect(await getTask(reader, task)).toEqual(before);
  expect((await reader.get(`/tasks/${task.id}/comments`)).body).toEqual([]);
  await creator.delete(`/comments/${comment.id}`);

  expect(await reader.pullChanges()).toEqual([]);
});
