import { createTestComment } from '../../../test/records';
import { buildTimeline } from './timeline';

function createComment(id: string, authorId: string, localTime: string) {
  const createdAt = new Date(localTime).toISOString();
  return createTestComment({ id, taskId: 'task', authorId, createdAt });
}

test('comments are ordered oldest first, split at local midnight and grouped by author', () => {
  const comments = [
    createComment('fourth', 'noa', '2027-03-11T00:00'),
    createComment('first', 'maya', '2027-03-10T09:00'),
    createComment('third', 'noa', '2027-03-10T23:59'),
    createComment('second', 'noa', '2027-03-10T10:00'),
  ];

  expect(buildTimeline(comments, [])).toEqual([
    { type: 'day', id: '2027-03-10' },
    { type: 'comment', id: 'first', isGroupStart: true },
    { type: 'comment', id: 'second', isGroupStart: true },
    { type: 'comment', id: 'third', isGroupStart: false },
    { type: 'day', id: '2027-03-11' },
    { type: 'comment', id: 'fourth', isGroupStart: true },
  ]);
});

test('follow-ups that are done come before open ones, each by time', () => {
  const followUps = [
    { id: 'later', taskId: 'task', remindAt: '2027-03-12T09:00:00.000Z', done: false },
    { id: 'sooner', taskId: 'task', remindAt: '2027-03-11T09:00:00.000Z', done: false },
    { id: 'done', taskId: 'task', remindAt: '2027-03-13T09:00:00.000Z', done: true },
  ];

  expect(buildTimeline([], followUps).map(({ id }) => id)).toEqual(['done', 'sooner', 'later']);
});
