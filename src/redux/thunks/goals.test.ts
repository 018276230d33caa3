import { createSignedInServices, getOutboxRequests, launchStore } from '../../../test/launchStore';
import { createTestGoal, createTestTask } from '../../../test/records';
import { scriptChanges } from '../../../test/scriptChanges';
import { selectGoalTaskGroups } from '../selectors/goals';
import { selectRecord } from '../selectors/records';
import { reorderTask, setGoalArchived } from './goals';
import { updateTask } from './tasks';

const COMPLETED_AT = '2020-01-01T00:00:00.000Z';
const goal = createTestGoal();
const openTask = createTestTask({ goalId: goal.id, title: 'First', sortIndex: 'a0' });
const lastTask = createTestTask({ goalId: goal.id, title: 'Second', sortIndex: 'a1' });
const doneTask = createTestTask({ goalId: goal.id, status: 'done', completedAt: COMPLETED_AT });
const archivedTask = createTestTask({ goalId: goal.id, status: 'archived' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchDevice() {
  const task = [openTask, lastTask, doneTask, archivedTask];
  const services = await createSignedInServices({ goal: [goal], task });
  const store = await launchStore(services);
  const getStatusesAndVersions = () =>
    [openTask, doneTask, archivedTask].map(({ id }) => {
      const record = selectRecord(store.getState(), 'task', id);
      return [record?.status, record?.version];
    });
  return { store, server: services.server, getStatusesAndVersions };
}

test('archiving a goal archives its open tasks and raises only their versions', async () => {
  const { store, getStatusesAndVersions } = await launchDevice();

  await store.dispatch(setGoalArchived(goal.id, true));

  expect(getStatusesAndVersions()).toEqual([
    ['archived', 2],
    ['done', 1],
    ['archived', 1],
  ]);
});

test('restoring a goal reopens only the tasks that were archived with it', async () => {
  const { store, getStatusesAndVersions } = await launchDevice();
  await store.dispatch(setGoalArchived(goal.id, true));

  await store.dispatch(setGoalArchived(goal.id, false));

  expect(getStatusesAndVersions()).toEqual([
    ['open', 3],
    ['done', 1],
    ['archived', 1],
  ]);
});

test('restoring a goal reopens its tasks after later activity on the goal', async () => {
  const { store } = await launchDevice();
  await store.dispatch(setGoalArchived(goal.id, true));
  jest.advanceTimersByTime(1);
  await store.dispatch(updateTask(openTask.id, { title: 'Renamed' }));

  await store.dispatch(setGoalArchived(goal.id, false));

  expect(selectGoalTaskGroups(store.getState(), goal.id).open.map(({ title }) => title)).toEqual([
    'Renamed',
    'Second',
  ]);
});

test('a task that was restored and archived again by itself stays archived', async () => {
  const { store } = await launchDevice();
  await store.dispatch(setGoalArchived(goal.id, true));
  await store.dispatch(updateTask(openTask.id, { status: 'open' }));
  await store.dispatch(updateTask(openTask.id, { status: 'archived' }));

  await store.dispatch(setGoalArchived(goal.id, false));

  expect(selectRecord(store.getState(), 'task', openTask.id)?.status).toBe('archived');
});

test('a done task keeps completedAt through archiving and its Undo', async () => {
  const { store } = await launchDevice();

  await store.dispatch(updateTask(doneTask.id, { status: 'archived' }));
  await store.dispatch(updateTask(doneTask.id, { status: 'done' }));

  expect(selectRecord(store.getState(), 'task', doneTask.id)?.completedAt).toBe(COMPLETED_AT);
});

test('an edit queued after a rename, an archive and a restore is based on version 4', async () => {
  const { store } = await launchDevice();
  await store.dispatch(updateTask(openTask.id, { title: 'Renamed' }));
  await store.dispatch(setGoalArchived(goal.id, true));
  await store.dispatch(setGoalArchived(goal.id, false));

  await store.dispatch(updateTask(openTask.id, { urgency: 'high' }));

  expect(store.getState().outbox.items.at(-1)?.base?.version).toBe(4);
});

test('dropping the last open task among the done tasks writes nothing', async () => {
  const { store } = await launchDevice();

  await store.dispatch(reorderTask(lastTask.id, 3));

  expect(getOutboxRequests(store)).toEqual([]);
});

test('F10: a reorder whose response was lost is repeated unchanged and applied once', async () => {
  const { store, server } = await launchDevice();
  const publishRecords = scriptChanges(server);
  await jest.advanceTimersByTimeAsync(0);
  const route = `PATCH /tasks/${openTask.id}`;
  const movedTask = { ...openTask, sortIndex: 'a2', version: 2 };
  const responses = [null, { status: 200, data: movedTask }];
  server.handleRoute(route, () => {
    publishRecords({ task: [movedTask] });
    return responses.shift() ?? null;
  });

  await store.dispatch(reorderTask(openTask.id, 1));
  await jest.advanceTimersByTimeAsync(1000);

  const requests = server.getRequests(route);
  expect(requests[0]?.body).toEqual({ version: 1, sortIndex: 'a2' });
  expect(requests).toEqual([requests[0], requests[0]]);
  expect(getOutboxRequests(store)).toEqual([]);
  expect(selectGoalTaskGroups(store.getState(), goal.id).open.map(({ title }) => title)).toEqual([
    'Second',
    'First',
  ]);
});
