import type { Comment } from '../records';
import { createTestComment } from '../../../test/records';
import { getTaskNotes } from './taskNotes';

const task = { createdAt: '2027-03-10T09:00:00.000Z' };
const BEFORE_TASK = '2027-03-09T09:00:00.000Z';
const AFTER_TASK = '2027-03-11T09:00:00.000Z';

const buildComment = (fields: Partial<Comment>) => createTestComment({ taskId: 'task', ...fields });

test.each<[Comment['visibility'], string, string | undefined]>([
  ['private', BEFORE_TASK, 'Room for 80'],
  ['private', AFTER_TASK, 'Room for 80'],
  ['shared', BEFORE_TASK, 'Room for 80'],
  ['shared', AFTER_TASK, undefined],
])('a %s first comment created at %s gives the details %s', (visibility, createdAt, expected) => {
  const comment = buildComment({ body: 'Room for 80', visibility, createdAt });

  expect(getTaskNotes(task, [comment]).details?.body).toBe(expected);
});

test('open actions are the unchecked actionable comments, oldest first', () => {
  const comments = [
    buildComment({ body: 'Second', actionable: true, createdAt: AFTER_TASK }),
    buildComment({ body: 'Checked', actionable: true, checked: true, createdAt: AFTER_TASK }),
    buildComment({ body: 'Plain', createdAt: AFTER_TASK }),
    buildComment({ body: 'First', actionable: true, createdAt: BEFORE_TASK }),
  ];

  const { details, openActions } = getTaskNotes(task, comments);

  expect(openActions.map(({ body }) => body)).toEqual(['First', 'Second']);
  expect(details).toBeUndefined();
});
