import { fireEvent, screen } from '@testing-library/react-native';
import { generateNKeysBetween } from 'fractional-indexing';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressControl } from '../../../test/interactions';
import {
  createTestComment,
  createTestGoal,
  createTestTask,
  type TestRecords,
} from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';
import type { Task } from '../../domain/records';
import { selectRecord } from '../../redux/selectors/records';

const goal = createTestGoal({ note: 'Fill the room' });
const buildTask = (fields: Partial<Task>) => createTestTask({ goalId: goal.id, ...fields });
const venueTask = buildTask({ title: 'Book venue', sortIndex: 'a0' });
const postersTask = buildTask({ title: 'Print posters', sortIndex: 'a1' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderGoal(records: TestRecords = {}) {
  return renderApp(
    { goal: [goal], task: [venueTask, postersTask], ...records },
    { url: `tendril://goals/${goal.id}` },
  );
}

const listTaskLabels = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel as string);

test('a task shows the details captured with it', async () => {
  await renderGoal({ comment: [createTestComment({ taskId: venueTask.id, body: 'Step-free' })] });

  expect(screen.getByText('Step-free')).toBeOnTheScreen();
});

test('checking an actionable comment removes it from under its task', async () => {
  const comment = createTestComment({ taskId: venueTask.id, body: 'Pay', actionable: true });
  const { store } = await renderGoal({ comment: [comment] });

  await pressControl('Pay', 'checkbox');

  expect(screen.queryByText('Pay')).toBeNull();
  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateComment', path: { id: comment.id }, body: { checked: true } },
  ]);
});

test('completing a task raises the progress and moves it under Done', async () => {
  await renderGoal();

  await pressControl('Complete Book venue', 'checkbox');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(listTaskLabels()).toEqual(['Complete Print posters']);
  expect(screen.getByRole('button', { name: 'Done · 1' })).toBeOnTheScreen();
});

test('the accessibility action Move down writes one task', async () => {
  const { store } = await renderGoal();

  fireEvent(screen.getByText('Book venue'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await flushPromises();

  expect(listTaskLabels()).toEqual(['Complete Print posters', 'Complete Book venue']);
  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateTask', path: { id: venueTask.id }, body: { sortIndex: 'a2' } },
  ]);
});

test('a task moves to another goal, and Undo restores its goal and order', async () => {
  const { store } = await renderGoal({ goal: [goal, createTestGoal({ title: 'Kitchen' })] });

  await pressControl('Options for Book venue');
  await pressControl('Move to another goal');
  await pressControl('Kitchen');
  expect(screen.getByText('Moved to “Kitchen”')).toBeOnTheScreen();
  await pressControl('Undo');

  expect(selectRecord(store.getState(), 'task', venueTask.id)).toMatchObject({
    goalId: goal.id,
    sortIndex: 'a0',
  });
});

test('an archived task can be found and restored', async () => {
  await renderGoal();
  await pressControl('Options for Book venue');
  await pressControl('Archive task');

  await pressControl('Archived · 1');
  await pressControl('Restore Book venue');

  expect(listTaskLabels()).toEqual(['Complete Book venue', 'Complete Print posters']);
});

describe.each([
  ['archived with it', { status: 'archived', archivedWithGoal: true }, 'Restore', 'button'],
  ['archived earlier', { status: 'archived' }, 'Restore', 'button'],
  ['done', { status: 'done' }, 'Complete', 'checkbox'],
] as const)('in an archived goal, opening a task that was %s', (_, fields, action, role) => {
  async function openTask() {
    const { store } = await renderGoal({
      goal: [{ ...goal, archived: true }],
      task: [{ ...venueTask, ...fields }],
    });
    if (fields.status === 'done') {
      await pressControl('Done · 1');
    }
    await pressControl(`${action} Book venue`, role);
    return () => ({
      isGoalArchived: selectRecord(store.getState(), 'goal', goal.id)?.archived,
      status: selectRecord(store.getState(), 'task', venueTask.id)?.status,
    });
  }

  test('restores the goal', async () => {
    const getResult = await openTask();

    expect(getResult()).toEqual({ isGoalArchived: false, status: 'open' });
  });

  test('can be undone together with the goal', async () => {
    const getResult = await openTask();

    await pressControl('Undo');

    expect(getResult()).toEqual({ isGoalArchived: true, status: fields.status });
  });
});

test('editing a goal sends only the changed fields', async () => {
  const { store } = await renderGoal();
  await pressControl('More options');
  await pressControl('Edit goal');

  fireEvent.changeText(await screen.findByLabelText('Note'), '');
  await pressControl('Save');

  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateGoal', path: { id: goal.id }, body: { note: null } },
  ]);
});

test('archiving a goal first names its open tasks and teammates', async () => {
  const member = {
    userId: 'noa',
    email: 'noa@example.com',
    displayName: 'Noa',
    role: 'reader' as const,
    addedAt: goal.createdAt,
  };
  const { store } = await renderGoal({ task: [venueTask, { ...postersTask, members: [member] }] });

  await pressControl('More options');
  await pressControl('Archive goal');

  expect(await screen.findByText(/^Its 2 open tasks are archived too/)).toBeOnTheScreen();
  expect(screen.getByText('Shared tasks are also archived for Noa.')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toEqual([]);
});

test('a finished goal offers to be archived, with Undo', async () => {
  const { store } = await renderGoal({ task: [{ ...venueTask, status: 'done' }] });

  await pressControl('Archive goal');
  await pressControl('Undo');

  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateGoal', path: { id: goal.id }, body: { archived: true } },
    { operation: 'updateGoal', path: { id: goal.id }, body: { archived: false } },
  ]);
});

test('a toast truncates a long title, and keeps the rest of its sentence', async () => {
  const title = 'Organise the summer street party without losing any friends';
  await renderGoal({ goal: [{ ...goal, title, archived: true }], task: [] });

  await pressControl('Restore goal');

  expect(
    screen.getByText('“Organise the summer street…” is back in your garden'),
  ).toBeOnTheScreen();
});

test('a goal that is not on the device shows the way back', async () => {
  await renderGoal({ goal: [] });

  expect(screen.getByRole('button', { name: 'Back to the garden' })).toBeOnTheScreen();
});

test('a goal with 5,000 tasks mounts its first 10 rows', async () => {
  const task = generateNKeysBetween(null, null, 5000).map((sortIndex) => buildTask({ sortIndex }));
  await renderGoal({ task });

  expect(listTaskLabels()).toHaveLength(10);
});

test('counts are formatted for the locale', async () => {
  await renderGoal({ task: Array.from({ length: 1200 }, () => buildTask({ status: 'done' })) });

  expect(screen.getByText('1,200 of 1,200 done')).toBeOnTheScreen();
  expect(screen.getByText('Done · 1,200')).toBeOnTheScreen();
});

describe('holding a drag handle', () => {
  async function holdHandle({ isScrolling }: { isScrolling: boolean }) {
    const { services } = await renderGoal();
    const playEffect = jest.spyOn(services.haptics, 'playEffect');
    const handle = screen.getByRole('button', { name: 'Options for Book venue' });
    if (isScrolling) {
      fireEvent.scroll(screen.getByTestId('goal-task-list'), {
        nativeEvent: {
          contentOffset: { x: 0, y: 40 },
          contentSize: { width: 390, height: 2000 },
          layoutMeasurement: { width: 390, height: 800 },
        },
      });
    }
    fireEvent(handle, 'pressIn');
    jest.setSystemTime(Date.now() + 1000);
    fireEvent(handle, 'longPress');
    await flushPromises();
    return { dragStartCount: playEffect.mock.calls.length };
  }

  test('starts a drag when the list is at rest', async () => {
    expect(await holdHandle({ isScrolling: false })).toEqual({ dragStartCount: 1 });
  });

  test('F7: starts no drag when the touch stopped a scroll', async () => {
    expect(await holdHandle({ isScrolling: true })).toEqual({ dragStartCount: 0 });
  });
});
