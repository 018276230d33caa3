import BackgroundFetch from 'react-native-background-fetch';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { createPushServices, registerHeadlessSync } from './pushGateway';

jest.mock('react-native-background-fetch', () => ({
  __esModule: true,
  default: { configure: jest.fn(), finish: jest.fn(), registerHeadlessTask: jest.fn() },
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(BackgroundFetch.configure).mockResolvedValue(2);
});

function openObservedSocket() {
  const connection = new FakeServer();
  const { pushGateway, server } = createPushServices(connection);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const listener = jest.fn();
  pushGateway.onMessage(listener);
  server.openSocket('ws://server.test/events', [], handlers);
  const receiveData = (data: string) =>
    connection.sockets.forEach(({ onMessage }) => onMessage(data));
  return { connection, pushGateway, handlers, listener, receiveData };
}

test('delivers the events of the app’s socket without opening another', async () => {
  const { connection, pushGateway, listener, receiveData } = openObservedSocket();
  await pushGateway.register();

  receiveData('{"type":"sync.required"}');

  expect(listener.mock.calls).toEqual([[{ type: 'sync.required' }]]);
  expect(connection.sockets.size).toBe(1);
});

test('passes data that is not an event to the socket’s handler only', () => {
  const { handlers, listener, receiveData } = openObservedSocket();

  receiveData('not JSON');

  expect(handlers.onMessage.mock.calls).toEqual([['not JSON']]);
  expect(listener).not.toHaveBeenCalled();
});

test('finishes a background fetch after its listener, even if that fails', async () => {
  const { pushGateway, listener } = openObservedSocket();
  const finishCounts: number[] = [];
  listener.mockImplementation(async () => {
    await new Promise(setImmediate);
    finishCounts.push(jest.mocked(BackgroundFetch.finish).mock.calls.length);
    throw new Error('Sync failed');
  });
  await pushGateway.register();

  await jest.mocked(BackgroundFetch.configure).mock.lastCall?.[1]('fetch');

  expect(finishCounts).toEqual([0]);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a background fetch that times out', async () => {
  await openObservedSocket().pushGateway.register();

  jest.mocked(BackgroundFetch.configure).mock.lastCall?.[2]?.('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('registers even if Background App Refresh is off', async () => {
  jest.mocked(BackgroundFetch.configure).mockRejectedValue(1);

  await expect(openObservedSocket().pushGateway.register()).resolves.toBeUndefined();
});

test.each([
  [false, 1],
  [true, 0],
])('a headless event with timeout %p syncs %i times and finishes', async (timeout, syncCount) => {
  const runSync = jest.fn();
  registerHeadlessSync(runSync);

  await jest
    .mocked(BackgroundFetch.registerHeadlessTask)
    .mock.lastCall?.[0]({ taskId: 'fetch', timeout });

  expect(runSync).toHaveBeenCalledTimes(syncCount);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
