import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getOutboxRequests } from '../../../../test/launchStore';
import { enterText, pressControl } from '../../../../test/interactions';
import { createTestComment, createTestTask } from '../../../../test/records';
import {
  createSharedTestTask,
  createTeammateComment,
  renderConversation,
} from '../../../../test/renderConversation';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('comments', () => {
  const task = createSharedTestTask('reader');
  const ownComment = createTestComment({ taskId: task.id, visibility: 'shared' });

  test('a reader edits their own comment', async () => {
    const { store } = await renderConversation(task, { comment: [ownComment] });

    await pressControl(/Comment options/);
    await pressControl('Edit');
    await enterText('Your comment', 'Room for 120');
    await pressControl('Save');

    expect(screen.getByText('Room for 120')).toBeOnTheScreen();
    expect(getOutboxRequests(store)).toEqual([
      { operation: 'updateComment', path: { id: ownComment.id }, body: { body: 'Room for 120' } },
    ]);
  });

  test('a reader deletes their own comment after confirming', async () => {
    const { store } = await renderConversation(task, { comment: [ownComment] });

    await pressControl(/Comment options/);
    await pressControl('Delete');
    await pressControl('Delete comment');

    expect(screen.queryByText('Room for 80')).toBeNull();
    expect(getOutboxRequests(store)).toEqual([
      { operation: 'deleteComment', path: { id: ownComment.id } },
    ]);
  });

  test('a teammate’s comment can only be copied', async () => {
    await renderConversation(task, { comment: [createTeammateComment(task)] });

    await pressControl(/Comment options/);

    expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete|checkbox/ })).toBeNull();
  });

  test('a comment of a deleted account has a neutral author', async () => {
    const comment = createTeammateComment(task, { authorId: null, authorName: '' });
    await renderConversation(task, { comment: [comment] });

    expect(screen.getByText('Former teammate')).toBeOnTheScreen();
  });

  test.each([
    ['delegate', [{ checked: true }]],
    ['reader', []],
  ] as const)('a %s’s tap on a teammate’s checkbox sends %j', async (role, expectedBodies) => {
    const sharedTask = createSharedTestTask(role);
    const comment = createTeammateComment(sharedTask, { actionable: true });
    const { store } = await renderConversation(sharedTask, { comment: [comment] });

    await pressControl('Room for 80', 'checkbox');

    expect(getOutboxRequests(store).map(({ body }) => body)).toEqual(expectedBodies);
  });

  test('only an http or https address is a link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const body = 'See https://example.com/plan, not tel:555';
    await renderConversation(task, { comment: [createTeammateComment(task, { body })] });

    fireEvent.press(screen.getByRole('link'));

    expect(openUrl.mock.calls).toEqual([['https://example.com/plan']]);
  });
});

describe('a timeline of 2,000 comments', () => {
  const task = createTestTask();
  const comments = Array.from({ length: 2000 }, (_, index) =>
    createTestComment({ taskId: task.id, body: `Note ${index}.` }),
  );

  test('mounts only the rows near the newest', async () => {
    await renderConversation(task, { comment: comments });

    expect(screen.getByText('Note 1999.')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Note/).length).toBeLessThan(30);
  });

  test('opens at the route’s comment, highlighted', async () => {
    await renderConversation(task, { comment: comments }, comments[700]!.id);

    expect(screen.getByText('Note 700.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /Comment options/, selected: true })).toHaveLength(
      1,
    );
    expect(screen.queryByText('Note 1999.')).toBeNull();
  });

  test('a search result opens between its adjacent comments', async () => {
    await renderConversation(task, { comment: comments });
    await pressControl('Search comments');
    await enterText('Search comments', '1234');
    expect(screen.getByText('1 comment')).toBeOnTheScreen();

    await pressControl(/Show in the conversation/);

    expect(screen.getByText('Note 1235.')).toBeOnTheScreen();
  });
});

describe('follow-ups', () => {
  const task = createSharedTestTask('reader');
  const remindAt = '2099-03-11T09:00:00.000Z';
  const followUp = { id: 'follow-up', taskId: task.id, remindAt, done: false };

  test('a new one is previewed in the timeline', async () => {
    const { store } = await renderConversation(task);

    await pressControl('More options');
    await pressControl(/Set a follow-up/);
    await pressControl(/^Save/);

    expect(screen.getByText(/^Follow up · Tomorrow, 0?9:00/)).toBeOnTheScreen();
    expect(getOutboxRequests(store)).toMatchObject([{ operation: 'createFollowUp' }]);
  });

  test('marking one as done changes its preview', async () => {
    await renderConversation(task, { followUp: [followUp] });

    await pressControl(/^Follow up/);
    await pressControl('Mark as done');

    expect(screen.getByText(/^Follow-up done ·/)).toBeOnTheScreen();
  });

  test('a new time reopens one that was done', async () => {
    const { store } = await renderConversation(task, { followUp: [{ ...followUp, done: true }] });

    await pressControl(/^Follow-up done/);
    await pressControl('Change the time');
    await pressControl(/^Save/);

    expect(getOutboxRequests(store)).toMatchObject([{ body: { remindAt, done: false } }]);
  });

  test('Undo recreates a deleted one with its remindAt', async () => {
    const { store } = await renderConversation(task, { followUp: [followUp] });

    await pressControl(/^Follow up/);
    await pressControl('Delete');
    await pressControl('Undo');

    expect(getOutboxRequests(store)).toMatchObject([
      { operation: 'deleteFollowUp' },
      { operation: 'createFollowUp', body: { remindAt } },
    ]);
  });
});
