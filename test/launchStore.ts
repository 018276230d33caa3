import { createAppStore, type AppStore } from '../src/redux/store';
import { restoreSession } from '../src/redux/thunks/session';
import { setConnectivity } from '../src/redux/thunks/sync';
import { DeviceStorage } from '../src/sync/DeviceStorage';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { launchedStores } from './launchedStores';
import { TEST_USER, toChanges, type TestRecords } from './records';

/** Returns the services of a device on which `TEST_USER` is signed in and has pulled `records`. */
export async function createSignedInServices(records: TestRecords = {}): Promise<FakeServices> {
  const services = createFakeServices();
  const storage = new DeviceStorage(services.storage);
  const change = { records: toChanges({ user: [TEST_USER], ...records }), cursor: 'initial' };
  await services.keychain.setCredentials({ userId: TEST_USER.id, token: 'test-token' });
  await storage.writeOwner(TEST_USER.id);
  await storage.writeChange(
    () => change,
    () => {},
  );
  return services;
}

/** Starts the store, without screens, as an app launch does. Call it again to model a restart. */
export async function launchStore(services: FakeServices): Promise<AppStore> {
  const store = createAppStore(services);
  launchedStores.push(store);
  services.network.onConnectivityChange((isOnline) => store.dispatch(setConnectivity(isOnline)));
  await store.dispatch(restoreSession());
  return store;
}

/** Returns the requests in the outbox, oldest first. */
export function getOutboxRequests(store: AppStore) {
  return store.getState().outbox.items.map(({ mutation }) => mutation.request);
}
