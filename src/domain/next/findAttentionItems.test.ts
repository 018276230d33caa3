import { TEST_USER, createTestInboxItem, createTestTask } from '../../../test/records';
import type { Task } from '../records';
import { findAttentionItems } from './findAttentionItems';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';
const NO_SOURCES = { tasks: [], unclarifiedItems: [], dueFollowUps: [] };

test.each<[Partial<Task>, string[]]>([
  [{ dueAt: YESTERDAY }, []],
  [{ delegateId: 'noa', dueAt: TODAY }, []],
  [{ delegateId: 'noa', dueAt: YESTERDAY }, ['overdueDelegated']],
  [{ delegateId: 'noa', dueAt: YESTERDAY, nextUpdateAt: YESTERDAY }, ['overdueDelegated']],
  [{ delegateId: 'noa', dueAt: YESTERDAY, status: 'suggested' }, ['suggestion']],
  [{ delegateId: 'noa', nextUpdateAt: TODAY }, []],
  [{ delegateId: 'noa', nextUpdateAt: YESTERDAY }, ['missedUpdate']],
  [{ delegateId: 'noa', nextUpdateAt: YESTERDAY, status: 'done' }, []],
  [{ creatorId: 'kenji', delegateId: TEST_USER.id, nextUpdateAt: YESTERDAY }, ['missedUpdate']],
  [{ creatorId: 'kenji', delegateId: TEST_USER.id, status: 'suggested' }, []],
  [{ creatorId: 'kenji', delegateId: 'noa', dueAt: YESTERDAY, nextUpdateAt: YESTERDAY }, []],
])('a task with %j needs attention as %j', (fields, expectedKinds) => {
  const sources = { ...NO_SOURCES, tasks: [createTestTask(fields)] };

  expect(findAttentionItems(sources, TEST_USER.id, TODAY).map(({ kind }) => kind)).toEqual(
    expectedKinds,
  );
});

test('inbox items need attention from their due date, oldest first', () => {
  const unclarifiedItems = [TODAY, '2027-03-11', YESTERDAY].map((value) =>
    createTestInboxItem({ id: value, tokens: [{ kind: 'date', start: 5, end: 10, value }] }),
  );

  const items = findAttentionItems({ ...NO_SOURCES, unclarifiedItems }, TEST_USER.id, TODAY);

  expect(items.map(({ id }) => id)).toEqual([YESTERDAY, TODAY]);
});
