import { createSignedInServices } from '../../test/launchStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildErrorResponse, type FakeResponse } from '../../test/fakes/FakeServer';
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

test('writes a widget snapshot that counts the pulled tasks', async () => {
  const { services, publishRecords } = await createClosedDevice();
  publishRecords({ task: [createTestTask()] });

  await runHeadlessSync(services);

  expect(services.widgets.writtenSnapshots.at(-1)?.entries[0]?.summary.totalCount).toBe(2);
});

test('removes the data and the notifications of a deleted account', async () => {
  const { services, publishRecords } = await createClosedDevice();
  publishRecords({ notification: [createTestNotification(task)] });
  await runHeadlessSync(services);
  services.server.handleRoute('GET /sync', () => buildErrorResponse(401, 'account_deleted'));

  await runHeadlessSync(services);

  expect(JSON.stringify(await services.storage.getAll())).not.toContain('Book venue');
  expect(services.notifications.displayed).toEqual([]);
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
