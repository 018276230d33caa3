import * as v from 'valibot';
import { createSignedInServices, getOutboxRequests, launchStore } from '../../test/launchStore';
import { interruptRemoval } from '../../test/interruptRemoval';
import { createTestInboxItem } from '../../test/records';
import { defineLocalValue } from '../redux/localValues/localValue';
import { buildCreateInboxItemMutation } from '../redux/mutations/inboxItems';
import type { AppThunk } from '../redux/store';
import { sendNoticeToInbox } from '../redux/thunks/notices';
import { discardOutboxItem, enqueueMutations, submitDraft } from '../redux/thunks/outbox';

const capture = buildCreateInboxItemMutation(createTestInboxItem({ text: 'Buy stamps' }));
const draft = defineLocalValue({
  name: 'testDraft',
  schema: v.object({ text: v.string() }),
  defaultValue: { text: '' },
});

async function launchOfflineDevice() {
  const services = await createSignedInServices();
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

test('a submitted draft leaves no storage key', async () => {
  const { store, storage } = await launchOfflineDevice();
  await store.dispatch(draft.saveValue({ text: 'Buy stamps' }));

  await store.dispatch(submitDraft(draft, [capture]));

  expect(storage.entries.has('user/testDraft')).toBe(false);
});

test('an emptied draft leaves no storage key', async () => {
  const { store, storage } = await launchOfflineDevice();
  await store.dispatch(draft.saveValue({ text: 'B' }));

  await store.dispatch(draft.saveValue({ text: '' }));

  expect(storage.entries.has('user/testDraft')).toBe(false);
});

describe('when the app is killed after the first write of a change', () => {
  async function launchDeviceWithItem() {
    const device = await launchOfflineDevice();
    await device.store.dispatch(enqueueMutations([capture]));
    const discardItem = discardOutboxItem(device.store.getState().outbox.items[0]!.id);
    const restartAtFirstRemoval = async (thunk: AppThunk<unknown>) => {
      await interruptRemoval(device.storage, () => device.store.dispatch(thunk));
      return launchStore(device.services);
    };
    return { ...device, discardItem, restartAtFirstRemoval };
  }

  test('a discarded item is in its notice and not in the outbox', async () => {
    const { discardItem, restartAtFirstRemoval } = await launchDeviceWithItem();

    const store = await restartAtFirstRemoval(discardItem);

    expect(store.getState().outbox).toMatchObject({ items: [], notices: [{ kind: 'discarded' }] });
  });

  test('the next launch removes the cleared key', async () => {
    const { storage, discardItem, restartAtFirstRemoval } = await launchDeviceWithItem();

    await restartAtFirstRemoval(discardItem);

    expect([...storage.entries.keys()].filter((key) => key.startsWith('outbox/'))).toEqual([]);
  });

  test('text sent to the Inbox is in the outbox and not in its notice', async () => {
    const { store, discardItem, restartAtFirstRemoval } = await launchDeviceWithItem();
    await store.dispatch(discardItem);

    const restartedStore = await restartAtFirstRemoval(
      sendNoticeToInbox(store.getState().outbox.notices[0]!),
    );

    expect(restartedStore.getState().outbox).toMatchObject({
      items: [{ mutation: { typedText: 'Buy stamps' } }],
      notices: [],
    });
  });
});
