import { act, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressControl } from '../../../test/interactions';
import {
  createTestContext,
  createTestGoal,
  createTestTask,
  type TestRecords,
} from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';
import * as taskTags from '../../components/TaskRow/TaskTags';
import { buildNextUrl } from '../../domain/next/nextLink';
import type { Task } from '../../domain/records';
import { selectCurrentContext } from '../../redux/localValues/currentContext';
import * as nextSelectors from '../../redux/selectors/next';
import { updateTask } from '../../redux/thunks/tasks';

const DELEGATED_TO_NOA: Partial<Task> = {
  delegateId: 'noa',
  members: [
    { userId: 'noa', email: 'noa@example.com', displayName: 'Noa', role: 'delegate', addedAt: '' },
  ],
};

const renderNext = (records: TestRecords, url = 'tendril://next') => renderApp(records, { url });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 58) }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('F22: at midnight a task due today becomes overdue without a sync', async () => {
  await renderNext({
    task: [createTestTask({ dueAt: '2027-03-10' }), createTestTask({ dueAt: '2027-03-11' })],
  });
  const getSectionTitles = () =>
    screen
      .getAllByRole('heading', { name: /^(Overdue|Today|This week)$/ })
      .map(({ children }) => children[0])
      .sort();
  expect(getSectionTitles()).toEqual(['This week', 'Today']);

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(getSectionTitles()).toEqual(['Overdue', 'Today']);
});

test('F9: 10,000 tasks mount only the visible rows, and completing one renders no other', async () => {
  const task = Array.from({ length: 10_000 }, (_, index) =>
    createTestTask({ title: `Task ${index}`, sortIndex: `a${10_000 + index}` }),
  );
  await renderNext({ task });
  const mountedTitles = screen.getAllByText(/^Task \d+$/).map(({ children }) => children[0]);
  const renderTags = jest.spyOn(taskTags, 'TaskTags');

  await pressControl(/Task 0/, 'checkbox');

  const renderedTitles = renderTags.mock.calls.map(([props]) => props.task.title);
  expect(mountedTitles.length).toBeLessThan(25);
  expect(screen.getByText('9,999 you can do now')).toBeOnTheScreen();
  expect(renderedTitles.filter((title) => mountedTitles.includes(title))).toEqual([]);
});

test('the view filter shows counts and switches to Waiting for', async () => {
  const posters = createTestTask({ ...DELEGATED_TO_NOA, title: 'Print the posters' });
  await renderNext({ task: [createTestTask(), posters] });
  expect(screen.queryByText('Print the posters')).toBeNull();

  await pressControl('Show: Mine');
  expect(await screen.findByRole('radio', { name: /Waiting for/ })).toHaveTextContent(/1$/);
  await pressControl(/Waiting for/, 'radio');

  expect(screen.getByText('Print the posters')).toBeOnTheScreen();
  expect(screen.queryByText('Book venue')).toBeNull();
});

test('a filter without matches can be cleared', async () => {
  const goal = createTestGoal();
  await renderNext({ goal: [goal], task: [createTestTask({ goalId: goal.id })] });

  await pressControl('Goal');
  await pressControl('No goal', 'radio');
  await pressControl('Clear filters');

  expect(screen.getByText('Book venue')).toBeOnTheScreen();
});

test('a link applies its context as the current context, and Next leads with an action', async () => {
  const office = createTestContext();
  const task = [createTestTask({ contextIds: [office.id] }), createTestTask({ title: 'Mow' })];

  const { store } = await renderNext(
    { context: [office], task },
    buildNextUrl({ contextId: office.id }),
  );

  expect(screen.getByText('Start here · Office')).toBeOnTheScreen();
  expect(screen.queryByText('Mow')).toBeNull();
  expect(selectCurrentContext(store.getState())?.name).toBe('Office');
});

test('a second link replaces every filter of the first', async () => {
  const office = createTestContext();
  const { services } = await renderNext(
    { context: [office], task: [createTestTask()] },
    buildNextUrl({ view: 'done', contextId: office.id, urgency: 'high' }),
  );

  act(() => services.deepLinks.openUrl(buildNextUrl({ window: 'today' })));
  await flushPromises();

  expect(screen.getByText('Book venue')).toBeOnTheScreen();
});

test('invalid link values are ignored', async () => {
  await renderNext(
    { task: [createTestTask()] },
    'tendril://next?view=x&goal=1&goal=2&context=%&urgency=max&window=-1',
  );

  expect(screen.getByText('Book venue')).toBeOnTheScreen();
});

test('a follow-up needs attention from its time until it is done', async () => {
  const task = createTestTask();
  const remindAt = new Date(2027, 2, 10, 23, 59).toISOString();
  const { store } = await renderNext({
    task: [task],
    followUp: [{ id: 'followUp', taskId: task.id, remindAt, done: false }],
  });
  expect(screen.queryByText('Needs attention')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await pressControl('Done: Book venue');

  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateFollowUp', path: { id: 'followUp' }, body: { done: true } },
  ]);
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test.each(['dueAt', 'nextUpdateAt'])('a missed %s is handled with a new date', async (field) => {
  const task = createTestTask({ ...DELEGATED_TO_NOA, [field]: '2027-03-09' });
  const { store } = await renderNext({ task: [task] });

  await pressControl('New date: Book venue');
  await pressControl(/^Tomorrow/);

  expect(getOutboxRequests(store)).toMatchObject([{ body: { [field]: '2027-03-11' } }]);
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('a change made in another tab is computed only on returning to Next', async () => {
  const task = createTestTask();
  const { store } = await renderNext({ task: [task] });
  await pressControl('Garden', 'tab');
  const selectList = jest.spyOn(nextSelectors, 'selectNextList');

  await act(() => store.dispatch(updateTask(task.id, { status: 'done' })));
  expect(selectList).not.toHaveBeenCalled();
  await pressControl('Next', 'tab');

  expect(screen.getByText('Nothing to do right now')).toBeOnTheScreen();
});
