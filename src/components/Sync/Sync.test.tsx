import { act, screen } from '@testing-library/react-native';
import { createSignedInServices, getOutboxRequests } from '../../../test/launchStore';
import { buildErrorResponse, type FakeResponse } from '../../../test/fakes/FakeServer';
import { pressButton } from '../../../test/interactions';
import { createTestGoal, createTestTask, toChanges } from '../../../test/records';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { scriptChanges } from '../../../test/scriptChanges';
import type { Task } from '../../domain/records';
import { replicaChanged } from '../../redux/actions';
import { buildCreateGoalMutation } from '../../redux/mutations/goals';
import type { TaskChanges } from '../../redux/mutations/tasks';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { updateTask } from '../../redux/thunks/tasks';

const createGoal = () =>
  enqueueMutations([buildCreateGoalMutation(createTestGoal({ title: 'Launch' }))]);

/** Creates a goal that the server answers with `response`, or offline without one. */
async function launchWithGoal(response?: FakeResponse) {
  const services = await createSignedInServices();
  services.network.setOnline(response !== undefined);
  services.server.handleRoute('POST /goals', () => response ?? null);
  scriptChanges(services.server);
  const app = await launchApp(services);
  await act(() => app.store.dispatch(createGoal()));
  await flushPromises();
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the offline bar counts the saved changes', async () => {
  await launchWithGoal();

  expect(screen.getByText('You’re offline. 1 change is saved here.')).toBeOnTheScreen();
});

test('the sheet says why a change is waiting', async () => {
  await launchWithGoal(buildErrorResponse(503, 'database_unavailable'));

  await pressButton(/^Sync: .*1 change waiting/);

  expect(
    await screen.findByText('The server is having trouble. Tendril keeps trying by itself.'),
  ).toBeOnTheScreen();
});

test('a waiting change can be discarded', async () => {
  const { store } = await launchWithGoal();

  await pressButton(/^Sync:/);
  await pressButton(/^Discard change: .*Launch/);
  await pressButton('Discard');

  expect(getOutboxRequests(store)).toEqual([]);
});

test('the text of a refused change can be copied', async () => {
  const { services } = await launchWithGoal(buildErrorResponse(403, 'forbidden'));

  await pressButton(/^Sync:/);
  await pressButton('Copy');

  expect(services.clipboard.copiedTexts).toEqual(['Launch']);
});

test('the text of a refused change can be sent to the Inbox', async () => {
  const { store } = await launchWithGoal(buildErrorResponse(403, 'forbidden'));

  await pressButton(/^Sync:/);
  await pressButton('Send to Inbox');

  expect(getOutboxRequests(store)).toMatchObject([
    { operation: 'createInboxItem', body: { text: 'Launch' } },
  ]);
});

test('an ended session offers to sign in again as the same user', async () => {
  await launchWithGoal(buildErrorResponse(401, 'unauthorized'));

  await pressButton('Sign in');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('owner@example.com');
});

test('a storage failure is reported', async () => {
  const { store, services } = await launchWithGoal();
  services.storage.isFull = true;

  await act(() => store.dispatch(createGoal()));

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});

describe('a conflict notice', () => {
  async function openConflictNotice(ownChanges: TaskChanges, serverChanges: Partial<Task>) {
    const task = createTestTask({ title: 'Book venue' });
    const services = await createSignedInServices({ task: [task] });
    const publishRecords = scriptChanges(services.server);
    services.server.handleRoute(`PATCH /tasks/${task.id}`, () => {
      publishRecords({ task: [{ ...task, ...serverChanges, version: 2 }] });
      return buildErrorResponse(409, 'version_conflict');
    });
    const { store } = await launchApp(services);
    await act(() => store.dispatch(updateTask(task.id, ownChanges)));
    await flushPromises();
    await pressButton(/^Sync:/);
    return store;
  }

  test('names the field, the user’s value and the current value', async () => {
    await openConflictNotice({ urgency: 'low' }, { urgency: 'critical' });

    expect(await screen.findByText('Urgency')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yours: Low')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now: Critical')).toBeOnTheScreen();
  });

  test('names a goal that is pulled while the notice is open', async () => {
    const goal = createTestGoal({ title: 'Launch' });
    const store = await openConflictNotice({ goalId: goal.id }, { goalId: createTestGoal().id });
    await screen.findByLabelText(/^Yours:/);

    act(() => void store.dispatch(replicaChanged({ records: toChanges({ goal: [goal] }) })));

    expect(screen.getByLabelText('Yours: Launch')).toBeOnTheScreen();
  });

  test('shows typed text once', async () => {
    await openConflictNotice({ title: 'Book hall' }, { title: 'Book park' });

    expect(await screen.findAllByText('Book hall')).toHaveLength(1);
  });
});

test('a damaged outbox item shows its readable text', async () => {
  const services = await createSignedInServices();
  services.storage.entries.set('outbox/damaged', '{"mutation":{"typedText":"Call the plum');
  await launchApp(services);

  await pressButton(/^Sync:/);

  expect(await screen.findByLabelText('What you typed: Call the plum')).toBeOnTheScreen();
});
