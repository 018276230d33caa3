import { launchTestDevice, waitUntilIdle } from '../../test/launchTestDevice';
import { createTestInboxItem } from '../../test/records';
import { selectRecords } from '../redux/selectors/records';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchConnectedDevice() {
  const device = await launchTestDevice();
  const socket = [...device.server.sockets][0]!;
  socket.onOpen();
  await waitUntilIdle();
  return { ...device, socket, openSocket: jest.spyOn(device.server, 'openSocket') };
}

test('a socket event triggers a pull', async () => {
  const { store, socket, publishRecords } = await launchConnectedDevice();
  publishRecords({ inboxItem: [createTestInboxItem()] });

  socket.onMessage('{"type":"sync.required"}');
  await waitUntilIdle();

  expect(selectRecords(store.getState(), 'inboxItem')).toHaveLength(1);
});

test('a closed socket is opened again after the backoff delay', async () => {
  const { socket, openSocket } = await launchConnectedDevice();

  socket.onClose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('a socket without a message for two minutes is replaced', async () => {
  const { server, socket } = await launchConnectedDevice();

  await jest.advanceTimersByTimeAsync(120_000);

  expect([...server.sockets].map((handlers) => handlers === socket)).toEqual([false]);
});

test('a message restarts the idle timeout', async () => {
  const { socket, openSocket } = await launchConnectedDevice();

  await jest.advanceTimersByTimeAsync(100_000);
  socket.onMessage('{"type":"sync.required"}');
  await jest.advanceTimersByTimeAsync(100_000);

  expect(openSocket).not.toHaveBeenCalled();
});

test('the late close event of a replaced socket opens no other', async () => {
  const { socket, openSocket } = await launchConnectedDevice();
  await jest.advanceTimersByTimeAsync(120_000);

  socket.onClose();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
