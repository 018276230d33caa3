import { addReaders, areChoicesEqual, setMemberRole, type MemberChoice } from './shareChoices';

const NOA: MemberChoice = { email: 'noa@example.com', role: 'delegate' };
const KENJI: MemberChoice = { email: 'kenji@example.com', role: 'reader' };

test('a replaced delegate becomes a reader', () => {
  expect(setMemberRole([NOA, KENJI], KENJI.email, 'delegate')).toEqual([
    { email: 'noa@example.com', role: 'reader' },
    { email: 'kenji@example.com', role: 'delegate' },
  ]);
});

test('removing a reader keeps the delegate', () => {
  expect(setMemberRole([NOA, KENJI], KENJI.email, null)).toEqual([NOA]);
});

test('adding an existing member keeps their role', () => {
  expect(addReaders([NOA], [NOA.email, KENJI.email])).toEqual([NOA, KENJI]);
});

test('the order of members is not a change', () => {
  expect(
    areChoicesEqual(
      { members: [NOA, KENJI], sharedCommentIds: [] },
      { members: [KENJI, NOA], sharedCommentIds: [] },
    ),
  ).toBe(true);
});
