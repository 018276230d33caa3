import { createSignedInServices, getOutboxRequests, launchStore } from '../../test/launchStore';
import { buildErrorResponse } from '../../test/fakes/FakeServer';
import { createTestGoal, createTestInboxItem, createTestTask } from '../../test/records';
import { scriptChanges } from '../../test/scriptChanges';
import type { Task } from '../domain/records';
import { buildCreateGoalMutation } from '../redux/mutations/goals';
import { buildCreateInboxItemMutation } from '../redux/mutations/inboxItems';
import { buildCreateTaskMutation, buildUpdateTaskMutation } from '../redux/mutations/tasks';
import { selectRecord, selectRecords } from '../redux/selectors/records';
import { selectNotices } from '../redux/selectors/sync';
import { applyOwnChange } from '../redux/thunks/notices';
import { discardOutboxItem, enqueueMutations } from '../redux/thunks/outbox';
import { syncNow } from '../redux/thunks/sync';
import type { Mutation } from './mutation';
import { getNoticeTexts } from './notice';

const task = createTestTask({ title: 'Book venue', urgency: 'normal' });
const updateRoute = `PATCH /tasks/${task.id}`;

/** Launches an offline device whose server checks versions. `syncNow` runs one cycle. */
async function launchDevice() {
  const services = await createSignedInServices({ task: [task] });
  const { server } = services;
  const publishRecords = scriptChanges(server);
  let serverTask = task;
  const changeOnServer = (fields: Partial<Task>) => {
    serverTask = { ...serverTask, ...fields, version: serverTask.version + 1 };
    publishRecords({ task: [serverTask] });
  };
  server.handleRoute(updateRoute, ({ body }) => {
    if ((body as Task).version !== serverTask.version) {
      return buildErrorResponse(409, 'version_conflict');
    }
    changeOnServer(body as Partial<Task>);
    return { status: 200, data: serverTask };
  });
  services.network.setOnline(false);
  const store = await launchStore(services);
  return {
    store,
    server,
    changeOnServer,
    enqueue: (...mutations: Mutation[]) => store.dispatch(enqueueMutations(mutations)),
    getTask: () => selectRecord(store.getState(), 'task', task.id),
    getNoticeKinds: () => selectNotices(store.getState()).map(({ kind }) => kind),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('edits queued behind an accepted edit move up one version', async () => {
  const { store, server, enqueue } = await launchDevice();
  await enqueue(buildUpdateTaskMutation(task, { title: 'Book hall' }));
  await enqueue(buildUpdateTaskMutation(task, { urgency: 'high' }));

  await store.dispatch(syncNow());

  expect(server.getRequests(updateRoute).map(({ body }) => body)).toEqual([
    { title: 'Book hall', version: 1 },
    { urgency: 'high', version: 2 },
  ]);
});

test('an edit made between an acceptance and the pull is based on the new version', async () => {
  const { store, server, enqueue, getNoticeKinds } = await launchDevice();
  server.handleRoute('GET /sync', () => null);
  await enqueue(buildUpdateTaskMutation(task, { title: 'Book hall' }));
  await store.dispatch(syncNow());

  await enqueue(buildUpdateTaskMutation(task, { urgency: 'high' }));
  await store.dispatch(syncNow());

  expect(server.getRequests(updateRoute)[1]?.body).toEqual({ urgency: 'high', version: 2 });
  expect(getNoticeKinds()).toEqual([]);
});

test('F18: a second rename during the first never flips the title back', async () => {
  const { store, enqueue, getTask } = await launchDevice();
  await enqueue(buildUpdateTaskMutation(task, { title: 'Book hall' }));
  const firstSync = store.dispatch(syncNow());
  await enqueue(buildUpdateTaskMutation(task, { title: 'Book hall and band' }));
  const seenTitles = new Set<string | undefined>();
  store.subscribe(() => seenTitles.add(getTask()?.title));

  await firstSync;
  await store.dispatch(syncNow());

  expect([...seenTitles]).toEqual(['Book hall and band']);
  expect(getOutboxRequests(store)).toEqual([]);
});

test('F17: edits of different fields both stand, with a notice', async () => {
  const { store, enqueue, changeOnServer, getTask, getNoticeKinds } = await launchDevice();
  await enqueue(buildUpdateTaskMutation(task, { title: 'Book hall' }));
  changeOnServer({ urgency: 'high' });

  await store.dispatch(syncNow());

  expect(getTask()).toMatchObject({ title: 'Book hall', urgency: 'high', version: 3 });
  expect(getNoticeKinds()).toEqual(['merged']);
});

test('F17: after edits of the same field, the server value stands', async () => {
  const { store, enqueue, changeOnServer, getTask, getNoticeKinds } = await launchDevice();
  await enqueue(buildUpdateTaskMutation(task, { urgency: 'low' }));
  changeOnServer({ urgency: 'high' });

  await store.dispatch(syncNow());

  expect(getTask()?.urgency).toBe('high');
  expect(getNoticeKinds()).toEqual(['conflict']);
});

test('F17: "Use mine" sends the edit again on the server version', async () => {
  const { store, enqueue, changeOnServer, getTask, getNoticeKinds } = await launchDevice();
  await enqueue(buildUpdateTaskMutation(task, { urgency: 'low' }));
  changeOnServer({ urgency: 'high' });
  await store.dispatch(syncNow());

  for (const notice of selectNotices(store.getState())) {
    await store.dispatch(applyOwnChange(notice));
  }
  await store.dispatch(syncNow());

  expect(getTask()).toMatchObject({ urgency: 'low', version: 3 });
  expect(getNoticeKinds()).toEqual([]);
});

test('a mutation that requires review is not sent again after a 409', async () => {
  const { store, server, enqueue, changeOnServer, getNoticeKinds } = await launchDevice();
  const mutation = buildUpdateTaskMutation(task, { title: 'Book hall' });
  await enqueue({ ...mutation, requiresReviewOnConflict: true });
  changeOnServer({ urgency: 'high' });

  await store.dispatch(syncNow());

  expect(server.getRequests(updateRoute)).toHaveLength(1);
  expect(getNoticeKinds()).toEqual(['review']);
});

test('after a 409, each fallback of a mutation succeeds or fails alone', async () => {
  const { store, enqueue, changeOnServer, getTask } = await launchDevice();
  await enqueue({
    ...buildUpdateTaskMutation(task, { urgency: 'low', title: 'Book hall' }),
    conflictFallbacks: [
      buildUpdateTaskMutation(task, { urgency: 'low' }),
      buildUpdateTaskMutation(task, { title: 'Book hall' }),
    ],
  });
  changeOnServer({ urgency: 'high' });

  await store.dispatch(syncNow());

  expect(getTask()).toMatchObject({ title: 'Book hall', urgency: 'high' });
});

describe('with a goal, a task in it and an unrelated capture in the outbox', () => {
  const goal = createTestGoal({ title: 'Launch' });
  const goalTask = createTestTask({ title: 'Print posters', goalId: goal.id });
  const item = createTestInboxItem({ text: 'Buy stamps' });

  async function launchDeviceWithOutbox() {
    const device = await launchDevice();
    await device.enqueue(
      buildCreateGoalMutation(goal),
      buildCreateTaskMutation(goalTask),
      buildUpdateTaskMutation(goalTask, { title: 'Print A2 posters' }),
      buildCreateInboxItemMutation(item),
    );
    device.server.handleRoute('POST /goals', () => buildErrorResponse(422, 'id_in_use'));
    device.server.handleRoute('POST /inbox-items', () => null);
    return device;
  }

  test('a refusal drops the dependent items and keeps the unrelated one', async () => {
    const { store } = await launchDeviceWithOutbox();

    await store.dispatch(syncNow());

    expect(getOutboxRequests(store)).toMatchObject([{ operation: 'createInboxItem' }]);
    expect(selectRecords(store.getState(), 'goal')).toEqual([]);
  });

  test('one notice keeps every text of the dropped items', async () => {
    const { store } = await launchDeviceWithOutbox();

    await store.dispatch(syncNow());

    expect(selectNotices(store.getState()).map(getNoticeTexts)).toEqual([
      ['Launch', 'Print posters', 'Print A2 posters'],
    ]);
  });

  test('discarding the goal drops its dependent items into a notice', async () => {
    const { store, getNoticeKinds } = await launchDeviceWithOutbox();

    await store.dispatch(discardOutboxItem(store.getState().outbox.items[0]!.id));

    expect(getOutboxRequests(store)).toMatchObject([{ operation: 'createInboxItem' }]);
    expect(getNoticeKinds()).toEqual(['discarded']);
  });
});
