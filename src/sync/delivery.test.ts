import { getOutboxRequests, launchStore } from '../../test/launchStore';
import { buildErrorResponse, type FakeResponse } from '../../test/fakes/FakeServer';
import { launchTestDevice, waitUntilIdle } from '../../test/launchTestDevice';
import { TEST_USER, createTestInboxItem, createTestTask } from '../../test/records';
import { buildCreateInboxItemMutation } from '../redux/mutations/inboxItems';
import { buildUpdateTaskMutation } from '../redux/mutations/tasks';
import { selectRecord, selectRecords } from '../redux/selectors/records';
import { selectNotices, selectSentShare, selectSyncBlocker } from '../redux/selectors/sync';
import { enqueueMutations } from '../redux/thunks/outbox';
import { openSession } from '../redux/thunks/session';

const task = createTestTask({ title: 'Book venue' });
const item = createTestInboxItem({ text: 'Buy stamps' });
const secondItem = createTestInboxItem({ text: 'Call the plumber' });
const renameRoute = `PATCH /tasks/${task.id}`;
const capture = (capturedItem = item) => buildCreateInboxItemMutation(capturedItem);
const rename = () => buildUpdateTaskMutation(task, { title: 'Book hall' });

const launchDevice = (options?: { isOnline: boolean }) =>
  launchTestDevice({ task: [task] }, options);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a capture made offline is visible and sends no request', async () => {
  const { store, server } = await launchDevice({ isOnline: false });

  await store.dispatch(enqueueMutations([capture()]));
  await waitUntilIdle();

  expect(selectRecord(store.getState(), 'inboxItem', item.id)?.text).toBe('Buy stamps');
  expect(server.requests).toEqual([]);
});

test('reconnecting sends the outbox in order', async () => {
  const { store, server, services } = await launchDevice({ isOnline: false });
  server.handleRoute('POST /inbox-items', () => ({ status: 201, data: item }));
  await store.dispatch(enqueueMutations([capture(), capture(secondItem)]));

  services.network.setOnline(true);
  await waitUntilIdle();

  expect(server.getRequests('POST /inbox-items').map(({ body }) => body)).toMatchObject([
    { text: 'Buy stamps' },
    { text: 'Call the plumber' },
  ]);
  expect(getOutboxRequests(store)).toEqual([]);
});

test('F10: a repeated request whose record has since gone leaves no notice', async () => {
  const { store, server } = await launchDevice();
  server.handleRoute(renameRoute, () => buildErrorResponse(404, 'result_gone'));

  await store.dispatch(enqueueMutations([rename()]));
  await waitUntilIdle();

  expect(getOutboxRequests(store)).toEqual([]);
  expect(selectNotices(store.getState())).toEqual([]);
});

test('F10: a request whose response was lost is repeated under the same idempotency key', async () => {
  const { store, server, publishRecords } = await launchDevice();
  const responses = [null, { status: 201, data: item }];
  server.handleRoute('POST /inbox-items', () => {
    publishRecords({ inboxItem: [item] });
    return responses.shift() ?? null;
  });

  await store.dispatch(enqueueMutations([capture()]));
  await jest.advanceTimersByTimeAsync(1000);

  const keys = server.getRequests('POST /inbox-items').map((request) => request.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(selectRecords(store.getState(), 'inboxItem')).toHaveLength(1);
});

test('F11: a request in flight when the app is killed is sent after the restart', async () => {
  const { store, server, services } = await launchDevice();
  await store.dispatch(enqueueMutations([capture()]));
  await waitUntilIdle();

  server.handleRoute('POST /inbox-items', () => ({ status: 201, data: item }));
  const restartedStore = await launchStore(services);
  await waitUntilIdle();

  expect(server.getRequests('POST /inbox-items')).toHaveLength(2);
  expect(getOutboxRequests(restartedStore)).toEqual([]);
});

test('F12: an edit survives 100 failures and is accepted once', async () => {
  const { store, server } = await launchDevice();
  const failures: (FakeResponse | null)[] = [
    buildErrorResponse(408, 'request_timeout'),
    buildErrorResponse(429, 'rate_limited'),
    buildErrorResponse(503, 'database_unavailable'),
    null,
  ];
  server.handleRoute(renameRoute, () => {
    const attemptCount = server.getRequests(renameRoute).length;
    return attemptCount > 100 ? { status: 200, data: task } : (failures[attemptCount % 4] ?? null);
  });

  await store.dispatch(enqueueMutations([rename()]));
  await jest.advanceTimersByTimeAsync(120 * 60_000);

  expect(server.getRequests(renameRoute)).toHaveLength(101);
  expect(getOutboxRequests(store)).toEqual([]);
});

describe('during a Retry-After delay', () => {
  async function launchLimitedDevice(retryAfterSeconds: string) {
    const device = await launchDevice();
    await waitUntilIdle();
    device.server.handleRoute(renameRoute, () => ({
      ...buildErrorResponse(429, 'rate_limited'),
      headers: { 'retry-after': retryAfterSeconds },
    }));
    await device.store.dispatch(enqueueMutations([rename()]));
    await waitUntilIdle();
    return device;
  }

  test('a new item starts no cycle', async () => {
    const { store, server } = await launchLimitedDevice('30');

    await store.dispatch(enqueueMutations([capture()]));
    await jest.advanceTimersByTimeAsync(29_000);

    expect(server.getRequests(renameRoute)).toHaveLength(1);
  });

  test('setting the clock back does not postpone the retry', async () => {
    const { server } = await launchLimitedDevice('30');

    jest.setSystemTime(Date.now() - 86_400_000);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(server.getRequests(renameRoute)).toHaveLength(2);
  });

  test('a delay of a year is limited to an hour', async () => {
    const { server } = await launchLimitedDevice('31536000');

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(server.getRequests(renameRoute)).toHaveLength(2);
  });
});

test('a 200 page from a proxy is not an acceptance', async () => {
  const { store, server } = await launchDevice();
  server.handleRoute(renameRoute, () => ({ status: 200, data: '<html>Maintenance</html>' }));

  await store.dispatch(enqueueMutations([rename()]));
  await waitUntilIdle();

  expect(getOutboxRequests(store)).toHaveLength(1);
});

test('a 404 page from a proxy is not a refusal', async () => {
  const { store, server } = await launchDevice();
  server.handleRoute(renameRoute, () => ({ status: 404, data: '<html>Not found</html>' }));

  await store.dispatch(enqueueMutations([rename()]));
  await waitUntilIdle();

  expect(getOutboxRequests(store)).toHaveLength(1);
  expect(selectSyncBlocker(store.getState())).toBe('server');
});

test('an acceptance with an enum value of a newer server completes the item', async () => {
  const { store, server } = await launchDevice();
  server.handleRoute(renameRoute, () => ({ status: 200, data: { ...task, status: 'paused' } }));

  await store.dispatch(enqueueMutations([rename()]));
  await waitUntilIdle();

  expect(getOutboxRequests(store)).toEqual([]);
});

test('changes are pulled even when sending fails', async () => {
  const { store, server, publishRecords } = await launchDevice();
  await waitUntilIdle();
  server.handleRoute(renameRoute, () => null);
  publishRecords({ inboxItem: [item] });

  await store.dispatch(enqueueMutations([rename()]));
  await waitUntilIdle();

  expect(selectRecord(store.getState(), 'inboxItem', item.id)?.text).toBe('Buy stamps');
});

test('the sent share counts accepted items until the outbox is empty', async () => {
  const { store, server } = await launchDevice();
  server.handleRoute('POST /inbox-items', () => ({ status: 201, data: item }));
  server.handleRoute(renameRoute, () => null);

  await store.dispatch(enqueueMutations([capture(), rename(), capture(secondItem), rename()]));
  await waitUntilIdle();

  expect(selectSentShare(store.getState())).toBe(0.25);
});

describe('after a 401', () => {
  async function launchExpiredDevice() {
    const device = await launchDevice();
    device.server.handleRoute(renameRoute, () => buildErrorResponse(401, 'unauthorized'));
    await waitUntilIdle();
    await device.store.dispatch(enqueueMutations([rename()]));
    await jest.advanceTimersByTimeAsync(600_000);
    device.server.handleRoute(renameRoute, () => ({ status: 200, data: task }));
    return device;
  }

  test('the outbox pauses', async () => {
    const { store, server } = await launchExpiredDevice();

    expect(server.getRequests(renameRoute)).toHaveLength(1);
    expect(selectSyncBlocker(store.getState())).toBe('unauthorized');
  });

  test('the same user signing in resumes the outbox', async () => {
    const { store, server } = await launchExpiredDevice();

    await store.dispatch(openSession({ token: 'new-token', user: TEST_USER }));
    await waitUntilIdle();

    expect(server.getRequests(renameRoute)).toHaveLength(2);
    expect(getOutboxRequests(store)).toEqual([]);
  });

  test('another user signing in gets none of the records or the outbox', async () => {
    const { store, server } = await launchExpiredDevice();
    const otherUser = { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' };

    await store.dispatch(openSession({ token: 'new-token', user: otherUser }));
    await waitUntilIdle();

    expect(server.getRequests(renameRoute)).toHaveLength(1);
    expect(selectRecords(store.getState(), 'task')).toEqual([]);
  });
});
