import { act, render } from '@testing-library/react-native';
import { App } from '../src/App';
import { createAppStore } from '../src/redux/store';
import { createSignedInServices } from './launchStore';
import type { FakeServices } from './fakes/createFakeServices';
import type { TestRecords } from './records';

/** Launches the whole app on `services`. Unmount it and call this again to model a restart. */
export async function launchApp(services: FakeServices) {
  const store = createAppStore(services);
  const view = render(<App services={services} store={store} />);
  await flushPromises();
  return { store, services, unmount: view.unmount };
}

/**
 * Launches the app with `TEST_USER` signed in and `records` pulled. No request completes unless
 * the test scripts `services.server`, so writes stay in the outbox: see `getOutboxRequests`.
 */
export async function renderApp(records: TestRecords = {}, { url }: { url?: string } = {}) {
  const services = await createSignedInServices(records);
  services.deepLinks.getInitialUrl = async () => url ?? null;
  return launchApp(services);
}

/** Lets storage writes and the renders that follow them finish. Works with fake timers too. */
export function flushPromises(): Promise<void> {
  return act(() => new Promise<void>(jest.requireActual('timers').setImmediate));
}
