import { TEST_USER, createTestTask } from '../../../test/records';
import type { Task } from '../records';
import {
  DEFAULT_NEXT_FILTER,
  countTasksByView,
  filterTasks,
  getTaskView,
  type NextFilter,
  type TaskWindow,
} from './nextFilter';
import { buildNextUrl, parseNextParameters } from './nextLink';

const TODAY = '2027-03-10';
const USER_ID = TEST_USER.id;
const KNOWN_IDS = { currentContextId: 'home', contextIds: ['home', 'office'], goalIds: ['launch'] };

function filterIds(tasks: Partial<Task>[], filter: Partial<NextFilter>) {
  const completeFilter = { ...DEFAULT_NEXT_FILTER, ...filter };
  return filterTasks(tasks.map(createTestTask), completeFilter, USER_ID, TODAY).map(({ id }) => id);
}

test.each<[Partial<Task>, string]>([
  [{}, 'mine'],
  [{ creatorId: 'kenji', delegateId: USER_ID }, 'mine'],
  [{ creatorId: 'kenji', delegateId: USER_ID, status: 'suggested' }, 'mine'],
  [{ delegateId: 'noa' }, 'waiting'],
  [{ delegateId: 'noa', status: 'suggested' }, 'waiting'],
  [{ creatorId: 'kenji' }, 'shared'],
  [{ creatorId: 'kenji', delegateId: 'noa' }, 'shared'],
  [{ creatorId: 'kenji', status: 'done' }, 'done'],
  [{ delegateId: 'noa', status: 'archived' }, 'archived'],
])('a task with %j is in view %s', (fields, expectedView) => {
  expect(getTaskView(createTestTask(fields), USER_ID)).toBe(expectedView);
});

test.each<[TaskWindow, string, string]>([
  ['today', '2027-03-10', '2027-03-11'],
  ['7', '2027-03-17', '2027-03-18'],
  ['30', '2027-04-09', '2027-04-10'],
])('window %s includes overdue and undated tasks and ends on %s', (window, lastDate, laterDate) => {
  const tasks = [
    { id: 'overdue', dueAt: '2027-03-09' },
    { id: 'undated' },
    { id: 'last', dueAt: lastDate },
    { id: 'later', dueAt: laterDate },
  ];

  expect(filterIds(tasks, { window })).toEqual(['overdue', 'undated', 'last']);
});

test('goal "none" matches the tasks without a goal', () => {
  expect(filterIds([{ id: 'a', goalId: 'launch' }, { id: 'b' }], { goalId: 'none' })).toEqual([
    'b',
  ]);
});

test('view counts apply the other criteria', () => {
  const tasks = [
    createTestTask({ urgency: 'high' }),
    createTestTask(),
    createTestTask({ urgency: 'high', delegateId: 'noa' }),
  ];

  expect(
    countTasksByView(tasks, { ...DEFAULT_NEXT_FILTER, urgency: 'high' }, USER_ID, TODAY),
  ).toEqual({ mine: 1, waiting: 1, shared: 0, done: 0, archived: 0 });
});

test('a URL without a context clears the current context', () => {
  expect(buildNextUrl({ urgency: 'high', window: '7' })).toBe(
    'tendril://next?view=mine&urgency=high&window=7&context=none',
  );
  expect(parseNextParameters({ context: 'none' }, KNOWN_IDS).contextId).toBeNull();
});

test('valid parameters become the filter', () => {
  const parameters = {
    view: 'done',
    context: 'office',
    goal: 'launch',
    urgency: 'low',
    window: '30',
  };

  expect(parseNextParameters(parameters, KNOWN_IDS)).toEqual({
    view: 'done',
    contextId: 'office',
    goalId: 'launch',
    urgency: 'low',
    window: '30',
  });
});

test('invalid parameters are ignored', () => {
  const parameters = { view: 'all', context: 'gone', goal: 'gone', urgency: '', window: '8' };

  expect(parseNextParameters(parameters, KNOWN_IDS)).toEqual({
    view: 'mine',
    contextId: 'home',
    goalId: null,
    urgency: null,
    window: null,
  });
});
