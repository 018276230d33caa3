import { getOutboxRequests, launchStore } from '../../../test/launchStore';
import type { FakeResponse } from '../../../test/fakes/FakeServer';
import { interruptRemoval } from '../../../test/interruptRemoval';
import { launchTestDevice } from '../../../test/launchTestDevice';
import { TEST_USER, createTestInboxItem, createTestTask } from '../../../test/records';
import { contextNameDraft } from '../localValues/captureDrafts';
import { buildCreateInboxItemMutation } from '../mutations/inboxItems';
import { appearancePreference } from '../localValues/preferences';
import { selectRecords } from '../selectors/records';
import { enqueueMutations } from './outbox';
import { openSession, restoreSession, resumeSession, signOut } from './session';
import { callApi } from './sync';

const otherSession = {
  token: 'other-token',
  user: { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' },
};

async function launchDeviceWithData() {
  const device = await launchTestDevice({ task: [createTestTask()] }, { isOnline: false });
  const { dispatch } = device.store;
  await dispatch(enqueueMutations([buildCreateInboxItemMutation(createTestInboxItem())]));
  await dispatch(contextNameDraft.saveValue({ text: 'Errands' }));
  await dispatch(appearancePreference.saveValue('dark'));
  return device;
}

test('signing out leaves only the preferences of the device', async () => {
  const { store, services, storage } = await launchDeviceWithData();

  await store.dispatch(signOut());

  expect([...storage.entries]).toEqual([['device/appearance', '"dark"']]);
  expect(await services.keychain.getCredentials()).toBeNull();
});

test('signing out removes the last export', async () => {
  const { store, services } = await launchDeviceWithData();
  await services.fileSharing.shareFile({ name: 'tendril.json', json: '{}' });

  await store.dispatch(signOut());

  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('the next launch completes an interrupted sign-out', async () => {
  const { store, services, storage } = await launchDeviceWithData();
  await interruptRemoval(storage, () => store.dispatch(signOut()), { completedRemovalCount: 1 });

  await launchStore(services);

  expect([...storage.entries.keys()]).toEqual(['device/appearance']);
});

test('a sign-out that the keychain refuses leaves the session working', async () => {
  const { store, services, server } = await launchDeviceWithData();
  jest.spyOn(services.keychain, 'removeCredentials').mockRejectedValue(new Error('Locked'));
  server.handleRoute('GET /me', () => ({ status: 200, data: TEST_USER }));

  await expect(store.dispatch(signOut())).rejects.toThrow('Locked');
  await store.dispatch(callApi('getUser', {}));

  expect(server.requests.map(({ route }) => route)).toEqual(['GET /me']);
});

test('a sign-out that the storage refuses still clears the memory', async () => {
  const { store, storage } = await launchDeviceWithData();
  jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('I/O error'));

  await expect(store.dispatch(signOut())).rejects.toThrow('I/O error');

  expect(selectRecords(store.getState(), 'task')).toEqual([]);
});

test('a response that arrives after a change of user is rejected', async () => {
  const { store, server } = await launchDeviceWithData();
  const pendingRequest = new Promise<(response: FakeResponse) => void>((resolveRequest) =>
    server.handleRoute('GET /me', () => new Promise(resolveRequest)),
  );
  const result = store.dispatch(callApi('getUser', {}));
  const sendResponse = await pendingRequest;

  await store.dispatch(openSession(otherSession));
  sendResponse({ status: 200, data: TEST_USER });

  await expect(result).rejects.toMatchObject({ kind: 'unauthorized' });
});

test('a failed change of user leaves nobody signed in', async () => {
  const { store, storage } = await launchDeviceWithData();
  storage.isFull = true;

  await expect(store.dispatch(openSession(otherSession))).rejects.toThrow('full');

  expect(store.getState().session.status).toBe('signedOut');
});

test('after the keychain lost its token, the same user signs in to their outbox', async () => {
  const { services } = await launchDeviceWithData();
  await services.keychain.removeCredentials();
  const store = await launchStore(services);

  await store.dispatch(openSession({ token: 'new-token', user: TEST_USER }));

  expect(getOutboxRequests(store)).toHaveLength(1);
});

test('a token that outlives a reinstall resumes the session with a full pull', async () => {
  const { services, storage } = await launchDeviceWithData();
  storage.entries.clear();

  const { session, sync } = (await launchStore(services)).getState();

  expect([session.status, sync.cursor]).toEqual(['signedIn', null]);
});

test('foregrounding resumes a session whose keychain was locked at launch', async () => {
  const { services } = await launchDeviceWithData();
  jest.spyOn(services.keychain, 'getCredentials').mockRejectedValueOnce(new Error('Locked'));
  const store = await launchStore(services);

  await store.dispatch(resumeSession());

  expect(getOutboxRequests(store)).toHaveLength(1);
});

test('a keychain that stays unreadable leads to sign-in, and the outbox is kept', async () => {
  const { services } = await launchDeviceWithData();
  jest.spyOn(services.keychain, 'getCredentials').mockRejectedValue(new Error('Decryption failed'));
  const store = await launchStore(services);

  await store.dispatch(restoreSession());
  expect(store.getState().session.status).toBe('signedOut');

  await store.dispatch(openSession({ token: 'new-token', user: TEST_USER }));
  expect(getOutboxRequests(store)).toHaveLength(1);
});
