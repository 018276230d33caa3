import { getOutboxRequests } from '../../test/launchStore';
import { buildErrorResponse } from '../../test/fakes/FakeServer';
import { launchTestDevice } from '../../test/launchTestDevice';
import { createTestInboxItem, createTestTask, toChanges } from '../../test/records';
import { buildCreateInboxItemMutation } from '../redux/mutations/inboxItems';
import { buildUpdateTaskMutation } from '../redux/mutations/tasks';
import { selectRecord, selectRecords } from '../redux/selectors/records';
import { enqueueMutations } from '../redux/thunks/outbox';
import { syncNow } from '../redux/thunks/sync';

const task = createTestTask({ title: 'Book venue' });
const item = createTestInboxItem({ text: 'Buy stamps' });
const secondItem = createTestInboxItem({ text: 'Call the plumber' });
const launchOfflineDevice = () => launchTestDevice({ task: [task] }, { isOnline: false });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('F13: a full resync keeps unsent changes on screen and in the outbox', async () => {
  const { store, server } = await launchOfflineDevice();
  await store.dispatch(
    enqueueMutations([
      buildCreateInboxItemMutation(item),
      buildCreateInboxItemMutation(secondItem),
      buildUpdateTaskMutation(task, { title: 'Book hall' }),
    ]),
  );
  const seenStates = new Set<string>();
  store.subscribe(() => {
    const itemCount = selectRecords(store.getState(), 'inboxItem').length;
    seenStates.add(`${itemCount} ${selectRecord(store.getState(), 'task', task.id)?.title}`);
  });
  server.handleRoute('POST /inbox-items', () => null);
  server.handleRoute('GET /sync', ({ query }) =>
    query.has('cursor')
      ? buildErrorResponse(410, 'cursor_expired')
      : {
          status: 200,
          data: { changes: toChanges({ task: [task] }), cursor: 'new', hasMore: false },
        },
  );

  await store.dispatch(syncNow());

  expect(store.getState().sync.cursor).toBe('new');
  expect([...seenStates]).toEqual(['2 Book hall']);
  expect(getOutboxRequests(store)).toHaveLength(3);
});

test('a full resync removes records that the server no longer has', async () => {
  const { store, server } = await launchOfflineDevice();
  server.handleRoute('GET /sync', ({ query }) =>
    query.has('cursor')
      ? buildErrorResponse(410, 'cursor_expired')
      : { status: 200, data: { changes: [], cursor: 'new', hasMore: false } },
  );

  await store.dispatch(syncNow());

  expect(selectRecords(store.getState(), 'task')).toEqual([]);
});

test('a pull follows every page', async () => {
  const { store, server } = await launchOfflineDevice();
  server.handleRoute('GET /sync', ({ query }) => {
    const isFirstPage = query.get('cursor') === 'initial';
    const changes = toChanges({ inboxItem: [isFirstPage ? item : secondItem] });
    return { status: 200, data: { changes, cursor: 'later', hasMore: isFirstPage } };
  });

  await store.dispatch(syncNow());

  expect(selectRecords(store.getState(), 'inboxItem')).toHaveLength(2);
});

test.each([
  ['record type', { type: 'habit', id: 'habit-1', record: { id: 'habit-1' } }],
  ['enum value', { type: 'task', id: task.id, record: { ...task, status: 'paused' } }],
])('a change with an unknown %s is skipped, and the others are stored', async (_name, change) => {
  const { store, server } = await launchOfflineDevice();
  const changes = [change, ...toChanges({ inboxItem: [item] })];
  server.handleRoute('GET /sync', () => ({
    status: 200,
    data: { changes, cursor: 'later', hasMore: false },
  }));

  await store.dispatch(syncNow());

  expect(Object.keys(store.getState().records)).toEqual(['user', 'task', 'inboxItem']);
  expect(selectRecords(store.getState(), 'task')).toEqual([task]);
});
