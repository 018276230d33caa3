import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { createTestGoal, createTestInboxItem, createTestTask } from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 59) }));
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countAnimatedPlants = () =>
  screen.queryAllByTestId('animated-foliage', { includeHiddenElements: true }).length;

test('the first run offers to capture the first item', async () => {
  const { store } = await renderApp();

  await pressButton('Capture your first item');

  expect(store.getState().shell.openSheet).toBe('capture');
});

test('with items but no goals, the garden leads to the Inbox', async () => {
  await renderApp({ inboxItem: [createTestInboxItem()] });

  expect(screen.getByRole('button', { name: 'Open the Inbox' })).toBeOnTheScreen();
});

test('F22: a plant wilts at local midnight when its task becomes overdue, with no sync', async () => {
  const goal = createTestGoal();
  const task = ['2027-03-10', '2027-03-11'].map((dueAt) =>
    createTestTask({ goalId: goal.id, dueAt }),
  );
  await renderApp({ goal: [goal], task });
  expect(screen.getByText('Everything is growing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Launch, 0 of 2 done' })).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('1 task overdue')).toBeOnTheScreen();
  expect(screen.getByText('1 goal needs you')).toBeOnTheScreen();
  expect(
    screen.getByTestId('plant-sunflower-1-wilted', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a plant wilts at the midnight that starts its eighth idle day', async () => {
  const lastActivityAt = new Date(2027, 2, 3, 12).toISOString();
  await renderApp({ goal: [createTestGoal({ lastActivityAt })] });
  expect(screen.queryByText(/^Quiet for/)).toBeNull();

  await advanceTime(60_000);

  expect(screen.getByText('Quiet for 8 days')).toBeOnTheScreen();
});

test('the hero card truncates long titles before the count of other goals', async () => {
  const goal = ['Organise the summer street party', 'Kitchen', 'Taxes', 'Spanish'].map((title) =>
    createTestGoal({ title }),
  );

  await renderApp({ goal });

  expect(screen.getByText('Organise the…, Kitchen and 2 more')).toBeOnTheScreen();
});

test('of 100 goals, only cards near the viewport mount and only visible plants animate', async () => {
  const goal = Array.from({ length: 100 }, (_, index) =>
    createTestGoal({ title: `Goal ${index}` }),
  );
  await renderApp({ goal });
  await advanceTime(500);

  const mountedCount = screen.getAllByText('No active tasks').length;

  expect(mountedCount).toBeLessThan(40);
  expect(countAnimatedPlants()).toBeGreaterThan(0);
  expect(countAnimatedPlants()).toBeLessThan(mountedCount);
});

test('plants stop animating while another screen covers the garden', async () => {
  await renderApp({ goal: [createTestGoal(), createTestGoal({ archived: true })] });
  await advanceTime(500);
  expect(countAnimatedPlants()).toBe(1);

  await pressButton('Archived goals · 1');

  expect(countAnimatedPlants()).toBe(0);
});

test('an archived goal can be found and restored', async () => {
  await renderApp({ goal: [createTestGoal({ archived: true })] });

  await pressButton('Archived goals · 1');
  await pressButton('Restore Launch');
  await pressButton('Back to the garden');

  expect(screen.getByRole('button', { name: 'Launch, No active tasks' })).toBeOnTheScreen();
});

describe('the goal form', () => {
  async function openForm() {
    const app = await renderApp();
    await pressButton('New goal');
    return { ...app, titleField: await screen.findByLabelText('Title') };
  }

  test('creates a goal with its trimmed title, note and plant', async () => {
    const { store, titleField } = await openForm();

    fireEvent.changeText(screen.getByLabelText('Note'), 'By June\n');
    fireEvent.press(screen.getByRole('radio', { name: 'Tulip' }));
    fireEvent(titleField, 'submitEditing', { nativeEvent: { text: ' Kitchen ' } });
    await flushPromises();

    expect(getOutboxRequests(store)).toEqual([
      {
        operation: 'createGoal',
        body: { id: expect.any(String), title: 'Kitchen', note: 'By June', species: 'tulip' },
      },
    ]);
  });

  test('two submit events in one render create one goal', async () => {
    const { store, titleField } = await openForm();

    act(() => {
      fireEvent(titleField, 'submitEditing', { nativeEvent: { text: 'Kitchen' } });
      fireEvent(titleField, 'submitEditing', { nativeEvent: { text: 'Kitchen' } });
    });
    await flushPromises();

    expect(getOutboxRequests(store)).toHaveLength(1);
  });

  test('refuses a blank title', async () => {
    const { store, titleField } = await openForm();

    fireEvent.changeText(titleField, '  ');
    await pressButton('Plant goal');

    expect(screen.getByText('Give your goal a title.')).toBeOnTheScreen();
    expect(getOutboxRequests(store)).toEqual([]);
  });

  test.each([
    [120, 1],
    [121, 0],
  ])('a title of %i code points enqueues %i requests', async (length, expectedCount) => {
    const { store, titleField } = await openForm();

    fireEvent(titleField, 'submitEditing', { nativeEvent: { text: '🌻'.repeat(length) } });
    await flushPromises();

    expect(getOutboxRequests(store)).toHaveLength(expectedCount);
  });

  test('asks before discarding typed text', async () => {
    const { titleField } = await openForm();
    fireEvent.changeText(titleField, 'Kitchen');
    await advanceTime(100);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Kitchen')).toBeOnTheScreen();
  });
});
