import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import type { FakeResponse } from '../../../test/fakes/FakeServer';
import { enterText, pressControl } from '../../../test/interactions';
import { createTestContext, createTestGoal, createTestTask } from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';
import {
  createPendingSuggestion,
  createSharedTestTask,
  renderConversation,
} from '../../../test/renderConversation';
import { selectRecord } from '../../redux/selectors/records';

async function renameTask(currentTitle: string, title: string) {
  await pressControl(currentTitle);
  await enterText('Title', title);
  await pressControl('Save');
}

describe('the header', () => {
  test('names the goal and the members for the creator', async () => {
    const goal = createTestGoal();
    await renderConversation(createSharedTestTask('creator', { goalId: goal.id }), {
      goal: [goal],
    });

    expect(screen.getByText('Launch · Noa is on it · Kenji can read')).toBeOnTheScreen();
  });

  test('truncates a long goal title before the members', async () => {
    const goal = createTestGoal({ title: 'Organise the summer street party' });
    await renderConversation(createSharedTestTask('creator', { goalId: goal.id }), {
      goal: [goal],
    });

    expect(
      screen.getByText('Organise the summer street… · Noa is on it · Kenji can read'),
    ).toBeOnTheScreen();
  });

  test('has no search button while the task has no comments', async () => {
    await renderConversation(createTestTask());

    expect(screen.queryByRole('button', { name: 'Search comments' })).toBeNull();
  });

  test('names the creator for a member', async () => {
    await renderConversation(createSharedTestTask('delegate'));

    expect(screen.getByText('From Maya · You’re on it · Kenji can read')).toBeOnTheScreen();
  });

  test('shortens a long list of readers', async () => {
    const { members } = createSharedTestTask('creator');
    const readers = ['Ana', 'Bo', 'Cy', 'Di', 'Ed'].map((name) => ({
      ...members[1]!,
      userId: name,
      displayName: name,
    }));
    await renderConversation(createTestTask({ members: readers }));

    expect(screen.getByText('No goal · Ana, Bo and 3 others can read')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  test.each([
    ['creator', ['Urgency: Normal', 'Due: No date', 'Book venue', 'Update']],
    ['delegate', ['Urgency: Normal', 'Update', 'Suggest completion']],
    ['reader', []],
  ] as const)('the %s can press %j', async (role, expectedNames) => {
    await renderConversation(createSharedTestTask(role));
    const names = ['Urgency: Normal', 'Due: No date', 'Book venue', 'Update', 'Suggest completion'];

    expect(names.filter((name) => screen.queryByRole('button', { name, disabled: false }))).toEqual(
      expectedNames,
    );
  });

  test('a reader’s menu changes nothing that others see', async () => {
    await renderConversation(createSharedTestTask('reader'));
    await pressControl('More options');

    expect(await screen.findByRole('button', { name: 'Contexts' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Rename|Move|Archive|Next update/ })).toBeNull();
  });

  test('Undo withdraws the delegate’s suggestion', async () => {
    const { store } = await renderConversation(createSharedTestTask('delegate'));
    await pressControl('Suggest completion');
    expect(screen.getByText('Waiting for Maya to confirm')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByLabelText('Status: Open')).toBeOnTheScreen();
    expect(getOutboxRequests(store)).toMatchObject([
      { operation: 'createSuggestion' },
      { operation: 'updateSuggestion', body: { state: 'withdrawn' } },
    ]);
  });

  test('rejecting needs no comment', async () => {
    const task = createSharedTestTask('creator', { status: 'suggested' });
    const { store } = await renderConversation(task, {
      suggestion: [createPendingSuggestion(task)],
    });

    await pressControl('Reject');
    await pressControl('Reject and reopen');

    expect(getOutboxRequests(store).map(({ body }) => body)).toEqual([{ state: 'rejected' }]);
  });

  test('completing a suggested task accepts the suggestion', async () => {
    const task = createSharedTestTask('creator', { status: 'suggested' });
    const { store } = await renderConversation(task, {
      suggestion: [createPendingSuggestion(task)],
    });

    await pressControl('Complete task', 'checkbox');

    expect(screen.getByLabelText('Status: Done')).toBeOnTheScreen();
    expect(getOutboxRequests(store).map(({ body }) => body)).toEqual([{ state: 'accepted' }]);
  });
});

describe('renaming', () => {
  test('F4: Return saves the text of the submit event, once', async () => {
    const { store } = await renderConversation(createTestTask());
    await pressControl('Book venue');
    await enterText('Title', 'Water the fer');
    const field = screen.getByLabelText('Title');

    fireEvent(field, 'submitEditing', { nativeEvent: { text: 'Water the ferns' } });
    fireEvent(field, 'submitEditing', { nativeEvent: { text: 'Water the ferns' } });
    await flushPromises();

    expect(getOutboxRequests(store)).toMatchObject([{ body: { title: 'Water the ferns' } }]);
  });

  test('pasted line breaks and outer spaces are removed from the title', async () => {
    const { store } = await renderConversation(createTestTask());

    await renameTask('Book venue', ' Book hall \r\nand band\n');

    expect(getOutboxRequests(store)).toMatchObject([{ body: { title: 'Book hall and band' } }]);
  });

  test('a title past 200 code points is refused with a counter and kept whole', async () => {
    const { store } = await renderConversation(createTestTask());

    await renameTask('Book venue', '🌱'.repeat(201));

    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🌱'.repeat(201));
    expect(getOutboxRequests(store)).toEqual([]);
  });

  test('closing over a changed title asks first', async () => {
    await renderConversation(createTestTask());
    await pressControl('Book venue');
    await enterText('Title', 'Book hall');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Book hall');
  });

  test('F18: a second rename before the first response never shows the first title again', async () => {
    const task = createTestTask();
    const { store, services, publishRecords } = await renderConversation(task);
    const responders: ((response: FakeResponse) => void)[] = [];
    const route = `PATCH /tasks/${task.id}`;
    services.server.handleRoute(route, () => new Promise((resolve) => responders.push(resolve)));
    await renameTask('Book venue', 'Book hall');
    await renameTask('Book hall', 'Book hall and band');
    const displayedTitles = new Set<string | undefined>();
    store.subscribe(() =>
      displayedTitles.add(selectRecord(store.getState(), 'task', task.id)?.title),
    );

    for (const [index, title] of ['Book hall', 'Book hall and band'].entries()) {
      const data = { ...task, title, version: index + 2 };
      publishRecords({ task: [data] });
      act(() => responders[index]!({ status: 200, data }));
      await flushPromises();
    }

    expect([...displayedTitles]).toEqual(['Book hall and band']);
    expect(getOutboxRequests(store)).toEqual([]);
    expect(services.server.getRequests(route).map(({ body }) => body)).toEqual([
      { title: 'Book hall', version: 1 },
      { title: 'Book hall and band', version: 2 },
    ]);
  });
});

describe('the menu', () => {
  test('Undo returns an archived task to its earlier status', async () => {
    await renderConversation(createTestTask({ status: 'done' }));
    await pressControl('More options');
    await pressControl('Archive');
    expect(screen.getByLabelText('Status: Archived')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByLabelText('Status: Done')).toBeOnTheScreen();
  });

  test('a moved task goes after the goal’s other tasks', async () => {
    const goal = createTestGoal();
    const task = createTestTask();
    const otherTask = createTestTask({ title: 'Hire band', goalId: goal.id, sortIndex: 'a4' });
    const { store } = await renderConversation(task, { goal: [goal], task: [task, otherTask] });

    await pressControl('More options');
    await pressControl('Move to a goal');
    await pressControl(/Launch/);

    expect(getOutboxRequests(store)).toMatchObject([
      { body: { goalId: goal.id, sortIndex: 'a5' } },
    ]);
  });

  test('a reader sets their own contexts', async () => {
    const context = createTestContext();
    const { store } = await renderConversation(createSharedTestTask('reader'), {
      context: [context],
    });

    await pressControl('More options');
    await pressControl('Contexts');
    await pressControl('Office', 'checkbox');

    expect(getOutboxRequests(store)).toMatchObject([
      { operation: 'setTaskContexts', body: { contextIds: [context.id] } },
    ]);
  });
});

test('a task that is not on the device offers the way back', async () => {
  await renderApp({}, { url: 'tendril://tasks/unknown' });
  expect(screen.getByText('This task isn’t here')).toBeOnTheScreen();

  await pressControl('Go back');

  expect(screen.queryByText('This task isn’t here')).toBeNull();
});
