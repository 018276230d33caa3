import { fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { createTestGoal, createTestTask, type TestRecords } from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

async function openReview(records: TestRecords) {
  const app = await renderApp(records);
  await pressButton('Review');
  return app;
}

test('rescheduling all overdue tasks resolves the goal', async () => {
  const goal = createTestGoal();
  const task = ['2027-03-01', '2027-03-09', '2027-03-10'].map((dueAt) =>
    createTestTask({ goalId: goal.id, dueAt }),
  );
  const { store } = await openReview({ goal: [goal], task });

  await pressButton('Reschedule all');
  await pressButton('Tomorrow');

  expect(await screen.findByText('Growing again')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toMatchObject([
    { body: { dueAt: '2027-03-11' } },
    { body: { dueAt: '2027-03-11' } },
  ]);
});

test('Undo after rescheduling all restores each task’s own due date', async () => {
  const goal = createTestGoal();
  const task = ['2027-03-01', '2027-03-09'].map((dueAt, index) =>
    createTestTask({ goalId: goal.id, dueAt, sortIndex: `a${index}` }),
  );
  const { store } = await openReview({ goal: [goal], task });
  await pressButton('Reschedule all');
  await pressButton('Tomorrow');

  await pressButton('Undo');

  expect(getOutboxRequests(store).slice(2)).toMatchObject([
    { body: { dueAt: '2027-03-01' } },
    { body: { dueAt: '2027-03-09' } },
  ]);
});

test('"Still on it" checks in and resolves an idle goal', async () => {
  const goal = createTestGoal({ lastActivityAt: new Date(2027, 2, 1).toISOString() });
  const { store } = await openReview({ goal: [goal], task: [createTestTask({ goalId: goal.id })] });

  await pressButton('Still on it');

  expect(screen.getByText('Growing again')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toEqual([
    { operation: 'createGoalCheckIn', path: { id: goal.id } },
  ]);
});

test('adding a task resolves a goal without a next action', async () => {
  await openReview({ goal: [createTestGoal()] });
  const field = screen.getByLabelText('Add a task');

  fireEvent.changeText(field, 'Call the hall');
  fireEvent(field, 'submitEditing', { nativeEvent: { text: 'Call the hall' } });
  await flushPromises();

  expect(screen.getByText('Growing again')).toBeOnTheScreen();
});

test('archiving advances to the next goal, and Undo returns', async () => {
  await openReview({ goal: [createTestGoal(), createTestGoal({ title: 'Kitchen' })] });

  await pressButton('Archive');
  await pressButton('Archive goal');
  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('skipping the last goal ends the review without a write', async () => {
  const { store } = await openReview({ goal: [createTestGoal()] });

  await pressButton('Skip');

  expect(screen.getByText('Review done')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toEqual([]);
});
