import { createTestComment } from '../../../test/records';
import { buildFeed, isFeedComment, type FeedComment } from './buildFeed';

function createComment(id: string, createdAt: string, sharedAt: string): FeedComment {
  const toInstant = (localTime: string) => new Date(localTime).toISOString();
  const comment = createTestComment({ id, taskId: 'task', createdAt: toInstant(createdAt) });
  return { ...comment, sharedAt: toInstant(sharedAt) };
}

const listKeys = (comments: FeedComment[]) => buildFeed(comments).map(({ key }) => key);

test('an old comment that was shared last comes first', () => {
  expect(
    listKeys([
      createComment('recent', '2027-03-10T08:00', '2027-03-10T08:00'),
      createComment('old', '2027-01-01T08:00', '2027-03-10T09:00'),
    ]),
  ).toEqual(['2027-03-10', 'old', 'recent']);
});

test('comments shared together are ordered by creation', () => {
  expect(
    listKeys([
      createComment('first', '2027-03-01T08:00', '2027-03-10T09:00'),
      createComment('second', '2027-03-02T08:00', '2027-03-10T09:00'),
    ]),
  ).toEqual(['2027-03-10', 'second', 'first']);
});

test('a day starts at local midnight', () => {
  expect(
    listKeys([
      createComment('before', '2027-03-09T23:59', '2027-03-09T23:59'),
      createComment('after', '2027-03-10T00:00', '2027-03-10T00:00'),
    ]),
  ).toEqual(['2027-03-10', 'after', '2027-03-09', 'before']);
});

test.each([
  ['noa', 'shared', true],
  [null, 'shared', true],
  ['viewer', 'shared', false],
  ['viewer', 'private', false],
] as const)('a comment by %s that is %s is in the Feed: %p', (authorId, visibility, expected) => {
  const comment = createTestComment({ taskId: 'task', authorId, visibility });

  expect(isFeedComment(comment, 'viewer')).toBe(expected);
});
