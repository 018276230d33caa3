import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
])('reports the state %j as online: %p', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkService().onConnectivityChange(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('unsubscribes from NetInfo', () => {
  const unsubscribe = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValue(unsubscribe);

  createNetworkService().onConnectivityChange(jest.fn())();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('disables the reachability requests to a third-party host', () => {
  createNetworkService();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
