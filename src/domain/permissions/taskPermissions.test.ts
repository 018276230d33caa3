import { canCheckComment, getTaskRole, hasPermission, type TaskAction } from './taskPermissions';

const task = { creatorId: 'creator', delegateId: 'delegate' };
const USER_IDS = ['creator', 'delegate', 'reader'];

test('a user who is neither the creator nor the delegate is a reader', () => {
  expect(USER_IDS.map((userId) => getTaskRole(task, userId))).toEqual([
    'creator',
    'delegate',
    'reader',
  ]);
});

test.each<[TaskAction, string[]]>([
  ['editDetails', ['creator']],
  ['reportProgress', ['creator', 'delegate']],
  ['manageMembers', ['creator']],
  ['nudge', ['creator', 'delegate']],
  ['suggestCompletion', ['delegate']],
  ['decideSuggestion', ['creator']],
])('%s is permitted to %j', (action, expectedUserIds) => {
  expect(USER_IDS.filter((userId) => hasPermission(task, userId, action))).toEqual(expectedUserIds);
});

test.each([
  ['reader', ['creator', 'delegate', 'reader']],
  ['delegate', ['creator', 'delegate']],
  [null, ['creator', 'delegate']],
])('a comment with authorId %s can be checked by %j', (authorId, expectedUserIds) => {
  expect(USER_IDS.filter((userId) => canCheckComment(task, { authorId }, userId))).toEqual(
    expectedUserIds,
  );
});
