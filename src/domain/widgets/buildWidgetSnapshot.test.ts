import {
  createTestContext,
  createTestGoal,
  createTestTask,
  TEST_USER,
} from '../../../test/records';
import { filterTasks } from '../next/nextFilter';
import { parseNextParameters } from '../next/nextLink';
import type { Goal } from '../records';
import { buildWidgetSnapshot, type WidgetInput, type WidgetTexts } from './buildWidgetSnapshot';
import { buildWidgetGoal } from './widgetGoal';

const TODAY = '2027-03-10';
const NOON = `${TODAY}T12:00:00`;

const TEXTS: WidgetTexts = {
  language: 'en',
  gardenTitle: 'Your garden',
  captureLabel: 'Capture',
  totalLabel: 'to do',
  emptyMessage: 'Nothing to do',
  signedOutMessage: 'Sign in',
  seedlingLabel: 'A seedling',
  formatUrgency: (urgency) => urgency,
  formatContext: ({ name }) => `At ${name}`,
  formatWiltedGoal: (title) => `${title} wilts`,
};

type TestInput = Partial<Omit<WidgetInput, 'goals'>> & { goals?: Goal[] };

function buildSnapshot({ goals = [], tasks = [], ...input }: TestInput) {
  const widgetGoals = goals.map((goal) =>
    buildWidgetGoal(
      goal,
      tasks.filter(({ goalId }) => goalId === goal.id),
    ),
  );
  const defaults = { userId: TEST_USER.id, context: undefined, today: TODAY, regionCode: 'GB' };
  return buildWidgetSnapshot(
    { ...defaults, window: 'today', goals: widgetGoals, tasks, ...input },
    TEXTS,
  );
}

const buildFirstEntry = (input: TestInput) => buildSnapshot(input).entries[0]!;

test.each([
  ['today', '2027-03-10', 1],
  ['today', '2027-03-11', 0],
  ['7', '2027-03-17', 1],
  ['7', '2027-03-18', 0],
  ['30', '2027-04-09', 1],
  ['30', '2027-04-10', 0],
  ['today', '2026-12-31', 1],
  ['today', null, 1],
] as const)('the window %s counts a task due %s %i times', (window, dueAt, expectedCount) => {
  const { summary } = buildFirstEntry({ window, tasks: [createTestTask({ dueAt })] });

  expect(summary.totalCount).toBe(expectedCount);
});

test('closed tasks and tasks that someone else works on are not counted', () => {
  const tasks = [
    createTestTask({ status: 'done' }),
    createTestTask({ status: 'archived' }),
    createTestTask({ delegateId: 'teammate' }),
    createTestTask({ creatorId: 'teammate' }),
  ];

  expect(buildFirstEntry({ tasks }).summary).toMatchObject({
    state: 'empty',
    message: 'Nothing to do',
    totalCount: 0,
  });
});

test('F22: after midnight the next task is counted and the overdue task’s plant wilts', () => {
  const goal = createTestGoal({ lastActivityAt: NOON });
  const tasks = [
    createTestTask({ goalId: goal.id, dueAt: '2027-03-01', status: 'done' }),
    createTestTask({ goalId: goal.id, dueAt: '2027-04-01' }),
    createTestTask({ goalId: goal.id, dueAt: '2027-03-10' }),
    createTestTask({ dueAt: '2027-03-11' }),
  ];

  expect(buildSnapshot({ goals: [goal], tasks }).entries.slice(0, 2)).toMatchObject([
    { date: '2027-03-10', summary: { totalCount: 1 }, plants: [{ isWilted: false }] },
    { date: '2027-03-11', summary: { totalCount: 2 }, plants: [{ label: 'Launch wilts' }] },
  ]);
});

test('each link opens exactly the tasks that its number counts', () => {
  const context = createTestContext();
  const contextIds = [context.id];
  const tasks = [
    createTestTask({ contextIds, urgency: 'critical' }),
    createTestTask({ contextIds, urgency: 'high' }),
    createTestTask({ contextIds, urgency: 'high', dueAt: '2027-03-17' }),
    createTestTask({ contextIds, urgency: 'high', dueAt: '2027-03-18' }),
    createTestTask({ urgency: 'high' }),
  ];
  const countLinkedTasks = ({ url }: { url: string }) => {
    const parameters = Object.fromEntries(new URL(url).searchParams);
    const filter = parseNextParameters(parameters, {
      currentContextId: null,
      contextIds,
      goalIds: [],
    });
    return filterTasks(tasks, filter, TEST_USER.id, TODAY).length;
  };

  const { summary } = buildFirstEntry({ tasks, context, window: '7' });

  expect(summary.urgencyCounts.map(({ count }) => count)).toEqual([1, 2, 0, 0]);
  expect([summary, ...summary.urgencyCounts].map(countLinkedTasks)).toEqual([3, 1, 2, 0, 0]);
});

test('the three highest-ranked tasks are listed', () => {
  const tasks = (['low', 'normal', 'high', 'critical'] as const).map((urgency) =>
    createTestTask({ urgency, title: urgency }),
  );

  expect(buildFirstEntry({ tasks }).tasks.map(({ title }) => title)).toEqual([
    'critical',
    'high',
    'normal',
  ]);
});

test('each entry counts and ranks the tasks for its own date', () => {
  const tasks = [
    createTestTask({ title: 'Undated', urgency: 'critical' }),
    ...['A', 'B', 'C', 'D'].map((title, index) =>
      createTestTask({ title, dueAt: TODAY, urgency: 'low', sortIndex: `a${index}` }),
    ),
    createTestTask({ title: 'Tomorrow', dueAt: '2027-03-11', urgency: 'high' }),
  ];

  const entries = buildSnapshot({ tasks }).entries.slice(0, 3);

  expect(
    entries.map(({ summary, tasks: topTasks }) => [
      summary.urgencyCounts.map(({ count }) => count),
      topTasks.map(({ title }) => title),
    ]),
  ).toEqual([
    [
      [1, 0, 0, 4],
      ['A', 'B', 'C'],
    ],
    [
      [1, 1, 0, 4],
      ['A', 'B', 'C'],
    ],
    [
      [1, 1, 0, 4],
      ['Tomorrow', 'A', 'B'],
    ],
  ]);
});

test('a wilted plant displaces the last healthy one', () => {
  const goals = ['A', 'B', 'C', 'D'].map((title) =>
    createTestGoal({ title, lastActivityAt: NOON }),
  );
  const idleGoal = createTestGoal({ title: 'E', lastActivityAt: '2027-02-01T12:00:00' });

  const { plants } = buildFirstEntry({ goals: [...goals, idleGoal] });

  expect(plants.map(({ label }) => label)).toEqual(['A', 'B', 'C', 'E wilts']);
});

test('a signed-out snapshot holds none of the records', () => {
  const snapshot = buildSnapshot({
    userId: null,
    tasks: [createTestTask({ title: 'Secret' })],
    goals: [createTestGoal({ title: 'Secret' })],
    context: createTestContext({ name: 'Secret' }),
  });

  expect(snapshot.entries).toMatchObject([
    { summary: { state: 'signedOut', message: 'Sign in' }, plants: [{ label: 'A seedling' }] },
  ]);
  expect(JSON.stringify(snapshot)).not.toContain('Secret');
});
