import { getOutboxRequests, launchStore } from '../../test/launchStore';
import { launchTestDevice } from '../../test/launchTestDevice';
import { createTestInboxItem, createTestTask } from '../../test/records';
import { buildCreateInboxItemMutation } from '../redux/mutations/inboxItems';
import { selectRecords } from '../redux/selectors/records';
import { selectNotices } from '../redux/selectors/sync';
import { resolveNotice } from '../redux/thunks/notices';
import { discardOutboxItem, enqueueMutations } from '../redux/thunks/outbox';
import { syncNow } from '../redux/thunks/sync';
import { getNoticeTexts } from './notice';

const task = createTestTask({ title: 'Book venue' });
const secondTask = createTestTask({ title: 'Print posters' });
const capture = buildCreateInboxItemMutation(createTestInboxItem({ text: 'Buy "red" stamps' }));

async function launchDeviceWithItem() {
  const device = await launchTestDevice({ task: [task, secondTask] }, { isOnline: false });
  await device.store.dispatch(enqueueMutations([capture]));
  const { entries } = device.storage;
  return {
    ...device,
    itemId: device.store.getState().outbox.items[0]!.id,
    restartWithDamage(key: string, damageJson: (json: string) => string) {
      entries.set(key, damageJson(entries.get(key) ?? ''));
      return launchStore(device.services);
    },
  };
}

describe.each([
  ['truncated JSON', '{"id":'],
  ['a wrong shape', '{"title":7}'],
])('with a record damaged by %s', (_description, damagedJson) => {
  async function restartDamagedDevice() {
    const device = await launchDeviceWithItem();
    const store = await device.restartWithDamage(`record/task/${task.id}`, () => damagedJson);
    return { ...device, store };
  }

  test('the other records and the outbox load', async () => {
    const { store } = await restartDamagedDevice();

    expect(selectRecords(store.getState(), 'task')).toEqual([secondTask]);
    expect(getOutboxRequests(store)).toHaveLength(1);
  });

  test('the next pull is a full one, after another restart too', async () => {
    const { services } = await restartDamagedDevice();

    expect((await launchStore(services)).getState().sync.cursor).toBeNull();
  });

  test('only one pull is a full one, even if the server has deleted the record', async () => {
    const { store, services, itemId } = await restartDamagedDevice();
    await store.dispatch(discardOutboxItem(itemId));

    await store.dispatch(syncNow());

    expect((await launchStore(services)).getState().sync.cursor).toBe('latest');
  });
});

test.each<[string, (json: string) => string, string[]]>([
  ['is truncated', (json) => json.slice(0, -20), ['Buy "red" stamps']],
  ['is truncated inside its text', (json) => json.slice(0, json.indexOf('" stamps')), ['Buy "red']],
  [
    'names no operation',
    (json) => json.replace('createInbox', 'cr3ateInbox'),
    ['Buy "red" stamps'],
  ],
  ['is empty', () => '', []],
])('an outbox item that %s becomes a notice with its text', async (_name, damageJson, texts) => {
  const { restartWithDamage, itemId } = await launchDeviceWithItem();

  const { items, notices } = (await restartWithDamage(`outbox/${itemId}`, damageJson)).getState()
    .outbox;

  expect(items).toEqual([]);
  expect(notices.map((notice) => [notice.kind, getNoticeTexts(notice)])).toEqual([
    ['damaged', texts],
  ]);
});

test('a damaged notice keeps its text', async () => {
  const { store, restartWithDamage, itemId } = await launchDeviceWithItem();
  await store.dispatch(discardOutboxItem(itemId));

  const restartedStore = await restartWithDamage(`notice/${itemId}`, (json) => json.slice(1));

  expect(selectNotices(restartedStore.getState()).flatMap(getNoticeTexts)).toEqual([
    'Buy "red" stamps',
  ]);
});

test('the dismissed notice of a damaged item does not return', async () => {
  const { services, restartWithDamage, itemId } = await launchDeviceWithItem();
  const store = await restartWithDamage(`outbox/${itemId}`, () => '{');

  await store.dispatch(resolveNotice(selectNotices(store.getState())[0]!));

  expect(selectNotices((await launchStore(services)).getState())).toEqual([]);
});

test('full storage does not stop a launch with a damaged item', async () => {
  const { storage, restartWithDamage, itemId } = await launchDeviceWithItem();
  storage.isFull = true;

  const store = await restartWithDamage(`outbox/${itemId}`, () => '{');

  expect(selectNotices(store.getState())).toMatchObject([{ kind: 'damaged' }]);
});

test('a damaged owner does not cost the outbox', async () => {
  const { restartWithDamage } = await launchDeviceWithItem();

  expect(getOutboxRequests(await restartWithDamage('owner', () => '{'))).toHaveLength(1);
});

test('data of a newer format is left untouched', async () => {
  const { storage, restartWithDamage } = await launchDeviceWithItem();

  const store = await restartWithDamage('owner', () => '{"formatVersion":999,"userId":"other"}');

  expect(store.getState().session.status).toBe('loadFailed');
  expect(storage.entries.has(`record/task/${task.id}`)).toBe(true);
});
