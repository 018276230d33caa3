import * as v from 'valibot';
import { createSignedInServices, getOutboxRequests, launchStore } from '../../test/createTestStore';
import { createTestInboxItem, createTestTask } from '../../test/records';
import { defineLocalValue } from '../redux/localValue';
import { buildCreateInboxItemMutation } from '../redux/mutations/inboxItems';
import { appearancePreference } from '../redux/preferences';
import { selectRecords } from '../redux/selectors/records';
import { enqueueMutations, submitDraft } from '../redux/thunks/outbox';
import { signOut } from '../redux/thunks/session';

const task = createTestTask({ title: 'Book venue' });
const secondTask = createTestTask({ title: 'Print posters' });
const capture = buildCreateInboxItemMutation(createTestInboxItem({ text: 'Buy stamps' }));
const draft = defineLocalValue({
  name: 'testDraft',
  schema: v.object({ text: v.string() }),
  defaultValue: { text: '' },
});

async function launchOfflineDevice() {
  const services = await createSignedInServices({ task: [task, secondTask] });
  services.network.setOnline(false);
  return { services, storage: services.storage, store: await launchStore(services) };
}

test('a capture writes one storage key', async () => {
  const { store, storage } = await launchOfflineDevice();
  const setMany = jest.spyOn(storage, 'setMany');

  await store.dispatch(enqueueMutations([capture]));

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    expect.stringMatching(/^outbox\//),
  ]);
});

test('a draft survives a restart', async () => {
  const { store, services } = await launchOfflineDevice();

  await store.dispatch(draft.saveValue({ text: 'Buy stamps\nFirst class' }));

  const state = (await launchStore(services)).getState();
  expect(draft.selectValue(state)).toEqual({ text: 'Buy stamps\nFirst class' });
});

test('after a restart, a submitted draft is in the outbox and not in the field', async () => {
  const { store, services } = await launchOfflineDevice();
  await store.dispatch(draft.saveValue({ text: 'Buy stamps' }));

  await store.dispatch(submitDraft(draft, [capture]));

  const restartedStore = await launchStore(services);
  expect(draft.selectValue(restartedStore.getState())).toEqual({ text: '' });
  expect(getOutboxRequests(restartedStore)).toMatchObject([{ body: { text: 'Buy stamps' } }]);
});

test('a storage failure keeps the draft and enqueues nothing', async () => {
  const { store, storage } = await launchOfflineDevice();
  await store.dispatch(draft.saveValue({ text: 'Buy stamps' }));
  storage.isFull = true;

  const isStored = await store.dispatch(submitDraft(draft, [capture]));

  expect(isStored).toBe(false);
  expect(draft.selectValue(store.getState())).toEqual({ text: 'Buy stamps' });
  expect(getOutboxRequests(store)).toEqual([]);
});

test('text typed while a submission is being stored is kept', async () => {
  const { store, services } = await launchOfflineDevice();
  await store.dispatch(draft.saveValue({ text: 'Buy stamps' }));

  await Promise.all([
    store.dispatch(submitDraft(draft, [capture])),
    store.dispatch(draft.saveValue({ text: 'Ca' })),
  ]);

  expect(draft.selectValue((await launchStore(services)).getState())).toEqual({ text: 'Ca' });
});

describe.each([
  ['truncated JSON', '{"id":'],
  ['a wrong shape', '{"title":7}'],
])('with a record damaged by %s', (_description, damagedValue) => {
  async function restartDamagedDevice() {
    const { store, services, storage } = await launchOfflineDevice();
    await store.dispatch(enqueueMutations([capture]));
    storage.entries.set(`record/task/${task.id}`, damagedValue);
    return launchStore(services);
  }

  test('the other records and the outbox load', async () => {
    const store = await restartDamagedDevice();

    expect(selectRecords(store.getState(), 'task')).toEqual([secondTask]);
    expect(getOutboxRequests(store)).toHaveLength(1);
  });

  test('the next pull is a full one', async () => {
    const store = await restartDamagedDevice();

    expect(store.getState().sync.cursor).toBeNull();
  });
});

test('data of a newer format is left untouched', async () => {
  const { services, storage } = await launchOfflineDevice();
  storage.entries.set('owner', '{"formatVersion":999,"userId":"other"}');

  const store = await launchStore(services);

  expect(store.getState().session.status).toBe('loadFailed');
  expect(storage.entries.has(`record/task/${task.id}`)).toBe(true);
});

test('signing out leaves only the preferences of the device', async () => {
  const { store, services, storage } = await launchOfflineDevice();
  await store.dispatch(enqueueMutations([capture]));
  await store.dispatch(draft.saveValue({ text: 'Buy stamps' }));
  await store.dispatch(appearancePreference.saveValue('dark'));

  await store.dispatch(signOut());

  expect([...storage.entries]).toEqual([['device/appearance', '"dark"']]);
  expect(await services.keychain.getCredentials()).toBeNull();
});
