import { DeviceEventEmitter, Linking } from 'react-native';
import { createDeepLinkService } from './deepLinks';

beforeEach(() => {
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, handler) => DeviceEventEmitter.addListener(type, handler));
});

test.each(['tendril://capture?text=Buy%20stamps', null])(
  'returns the launch URL %p',
  async (url) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

    await expect(createDeepLinkService().getInitialUrl()).resolves.toBe(url);
  },
);

test('delivers URLs until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createDeepLinkService().onUrl(listener);

  DeviceEventEmitter.emit('url', { url: 'tendril://capture' });
  unsubscribe();
  DeviceEventEmitter.emit('url', { url: 'tendril://next' });

  expect(listener.mock.calls).toEqual([['tendril://capture']]);
});
