import { TEST_USER, createTestTask } from '../../../test/records';
import type { Task } from '../records';
import { buildNextList, type NextList } from './buildNextList';
import { DEFAULT_NEXT_FILTER, type NextFilter } from './nextFilter';
import { findNextActionIds, getDueSection } from './rankTasks';

const DATES = { today: '2027-03-10', nextWeekStart: '2027-03-15' };

function buildList(tasks: Partial<Task>[], filter: Partial<NextFilter> = {}) {
  const completeFilter = { ...DEFAULT_NEXT_FILTER, ...filter };
  const allTasks = tasks.map(createTestTask);
  return buildNextList(allTasks, findNextActionIds(allTasks), completeFilter, TEST_USER.id, DATES);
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

describe('with a previous list', () => {
  function rebuildList(tasks: Task[], previousList?: NextList, dates = DATES) {
    const nextActionIds = findNextActionIds(tasks);
    return buildNextList(
      tasks,
      nextActionIds,
      DEFAULT_NEXT_FILTER,
      TEST_USER.id,
      dates,
      previousList,
    );
  }

  test('added tasks take their rank and removed ones leave', () => {
    const high = createTestTask({ urgency: 'high' });
    const normal = createTestTask();
    const low = createTestTask({ urgency: 'low' });
    const previousList = rebuildList([low, createTestTask(), high]);

    expect(rebuildList([normal, low, high], previousList).tasks).toEqual([high, normal, low]);
  });

  test('an unchanged task that becomes a next action moves up', () => {
    const first = createTestTask({ goalId: 'goal', sortIndex: 'a0' });
    const withoutGoal = createTestTask({ sortIndex: 'a1' });
    const second = createTestTask({ goalId: 'goal', sortIndex: 'a2' });
    const previousList = rebuildList([first, withoutGoal, second]);

    expect(rebuildList([withoutGoal, second], previousList).tasks).toEqual([second, withoutGoal]);
  });

  test('an unchanged task changes its section on the next day', () => {
    const tasks = [createTestTask({ dueAt: '2027-03-10' })];

    const list = rebuildList(tasks, rebuildList(tasks), { ...DATES, today: '2027-03-11' });

    expect(list.sections).toMatchObject([{ name: 'overdue' }]);
  });
});
