import { createSignedInServices, launchStore } from './launchStore';
import type { TestRecords } from './records';
import { scriptChanges } from './scriptChanges';

/** Launches a signed-in store that holds `records`, on a server that answers `GET /sync`. */
export async function launchTestDevice(records: TestRecords = {}, { isOnline = true } = {}) {
  const services = await createSignedInServices(records);
  const { server, storage, network } = services;
  network.setOnline(isOnline);
  const publishRecords = scriptChanges(server);
  return { services, server, storage, publishRecords, store: await launchStore(services) };
}

/** Runs everything that waits for no delay. Requires fake timers. */
export const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0);
