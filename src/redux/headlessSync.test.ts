import { createSignedInServices } from '../../test/createTestStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { FakeResponse } from '../../test/fakes/FakeServer';
import { createTestNotification } from '../../test/notifications';
import { createTestTask, toChanges } from '../../test/records';
import { scriptChanges } from '../../test/scriptChanges';
import { acquireStorage, releaseStorage, runHeadlessSync } from './headlessSync';

const task = createTestTask();

afterEach(releaseStorage);

async function createClosedDevice() {
  const services = await createSignedInServices({ task: [task] });
  const publishRecords = scriptChanges(services.server);
  await runHeadlessSync(services);
  return { services, publishRecords };
}

test('displays a new notification in the language of the device', async () => {
  const { services, publishRecords } = await createClosedDevice();
  services.localization.getLanguageCodes = () => ['es'];
  publishRecords({ notification: [createTestNotification(task, { kind: 'shared', snippet: '' })] });

  await runHeadlessSync(services);

  expect(services.notifications.displayed).toMatchObject([
    { title: 'Book venue', body: 'Noa compartió esta tarea contigo' },
  ]);
});

test('leaves no socket open', async () => {
  const { services } = await createClosedDevice();

  expect(services.server.sockets.size).toBe(0);
});

test('sends no request while signed out', async () => {
  const services = createFakeServices();

  await runHeadlessSync(services);

  expect(services.server.requests).toEqual([]);
});

test('does not start while the app is running', async () => {
  const services = await createSignedInServices();
  await acquireStorage();

  await runHeadlessSync(services);

  expect(services.server.requests).toEqual([]);
});

test('an app launch interrupts it, and its late response is not stored', async () => {
  const { services } = await createClosedDevice();
  const storedValues = await services.storage.getAll();
  const pendingPull = new Promise<(response: FakeResponse) => void>((resolveRequest) =>
    services.server.handleRoute('GET /sync', () => new Promise(resolveRequest)),
  );
  const run = runHeadlessSync(services);
  const sendResponse = await pendingPull;

  await acquireStorage();
  const changes = toChanges({ task: [{ ...task, title: 'Renamed' }] });
  sendResponse({ status: 200, data: { changes, cursor: 'late', hasMore: false } });
  await run;
  await new Promise(setImmediate);

  expect(await services.storage.getAll()).toEqual(storedValues);
});
