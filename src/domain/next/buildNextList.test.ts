import { TEST_USER, createTestTask } from '../../../test/records';
import type { Task } from '../records';
import { buildNextList, getViewComparator } from './buildNextList';
import { DEFAULT_NEXT_FILTER, getTaskView, type NextFilter } from './nextFilter';
import { findNextAction, getDueSection } from './rankTasks';

const DATES = { today: '2027-03-10', nextWeekStart: '2027-03-15' };

function buildList(tasks: Partial<Task>[], filter: Partial<NextFilter> = {}) {
  const completeFilter = { ...DEFAULT_NEXT_FILTER, ...filter };
  const allTasks = tasks.map(createTestTask);
  const viewTasks = allTasks
    .filter((task) => getTaskView(task, TEST_USER.id) === completeFilter.view)
    .sort(getViewComparator(completeFilter.view, DATES));
  const nextAction = findNextAction(allTasks.filter(({ goalId }) => goalId === 'goal'));
  return buildNextList(
    viewTasks,
    nextAction ? [nextAction] : [],
    completeFilter,
    TEST_USER.id,
    DATES,
  );
}

function listIds(tasks: Partial<Task>[], filter?: Partial<NextFilter>) {
  return buildList(tasks, filter).sections.flatMap(({ taskIds }) => taskIds);
}

test.each([
  ['2027-03-09', 'overdue'],
  ['2027-03-10', 'today'],
  ['2027-03-11', 'thisWeek'],
  ['2027-03-14', 'thisWeek'],
  ['2027-03-15', 'upcoming'],
  [null, 'anyTime'],
])('a task due %s is in section %s', (dueAt, expectedSection) => {
  expect(getDueSection(dueAt, DATES)).toBe(expectedSection);
});

test('the section outranks urgency, and empty sections are omitted', () => {
  const list = buildList([
    { id: 'undated', urgency: 'critical' },
    { id: 'late', urgency: 'low', dueAt: '2027-03-09' },
  ]);

  expect(list.sections).toEqual([
    { name: 'overdue', taskIds: ['late'] },
    { name: 'anyTime', taskIds: ['undated'] },
  ]);
});

test("urgency outranks a goal's next action", () => {
  expect(
    listIds([
      { id: 'low', urgency: 'low' },
      { id: 'nextAction', goalId: 'goal' },
      { id: 'high', urgency: 'high' },
      { id: 'critical', urgency: 'critical' },
    ]),
  ).toEqual(['critical', 'high', 'nextAction', 'low']);
});

test("a goal's next action outranks an earlier due date in its section", () => {
  expect(
    listIds([
      { id: 'friday', dueAt: '2027-03-12' },
      { id: 'thursday', dueAt: '2027-03-11' },
      { id: 'nextAction', dueAt: '2027-03-13', goalId: 'goal' },
    ]),
  ).toEqual(['nextAction', 'thursday', 'friday']);
});

test("done and delegated tasks are not a goal's next action", () => {
  expect(
    listIds([
      { id: 'noGoal', sortIndex: 'a0' },
      { id: 'done', goalId: 'goal', sortIndex: 'a0', status: 'done' },
      { id: 'delegated', goalId: 'goal', sortIndex: 'a1', delegateId: 'noa' },
      { id: 'later', goalId: 'goal', sortIndex: 'a3' },
      { id: 'nextAction', goalId: 'goal', sortIndex: 'a2' },
    ]),
  ).toEqual(['nextAction', 'noGoal', 'later']);
});

test("a filter that hides a goal's next action does not promote another task", () => {
  const tasks: Partial<Task>[] = [
    { id: 'hidden', goalId: 'goal', sortIndex: 'a0', urgency: 'low' },
    { id: 'second', goalId: 'goal', sortIndex: 'a1' },
    { id: 'noGoal', sortIndex: 'a0' },
  ];

  expect(listIds(tasks, { urgency: 'normal' })).toEqual(['noGoal', 'second']);
});

test('with a context, the first actionable task leads and is not repeated', () => {
  const delegated = { creatorId: 'kenji', delegateId: TEST_USER.id, contextIds: ['office'] };

  const list = buildList(
    [
      { ...delegated, id: 'suggested', urgency: 'critical', status: 'suggested' },
      { id: 'best', urgency: 'high', contextIds: ['office'] },
      { id: 'elsewhere', urgency: 'critical' },
    ],
    { contextId: 'office' },
  );

  expect(list).toMatchObject({
    leadTaskId: 'best',
    sections: [{ name: 'anyTime', taskIds: ['suggested'] }],
    actionableCount: 1,
  });
});

test('done tasks are listed newest first', () => {
  const tasks: Partial<Task>[] = [
    { id: 'older', status: 'done', completedAt: '2027-03-01T09:00:00.000Z' },
    { id: 'newer', status: 'done', completedAt: '2027-03-02T09:00:00.000Z' },
  ];

  expect(listIds(tasks, { view: 'done' })).toEqual(['newer', 'older']);
});
