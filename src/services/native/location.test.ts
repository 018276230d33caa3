import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { createLocationService } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

test('converts a position to a fix', async () => {
  const position = { coords: { latitude: 51.5, longitude: -0.1, accuracy: 12 }, timestamp: 1000 };
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((onSuccess) => onSuccess(position as GeolocationResponse));

  expect(await createLocationService().getPosition()).toEqual({
    lat: 51.5,
    lng: -0.1,
    accuracyM: 12,
    timestamp: 1000,
  });
});

test.each([1, 2, 3])('rejects on the error code %i', async (code) => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) =>
      onError?.({ code, message: 'Failed' } as GeolocationError),
    );

  await expect(createLocationService().getPosition()).rejects.toThrow(`code=${code}`);
});

test('neither prompts by itself nor enables background updates', () => {
  createLocationService();

  expect(jest.mocked(Geolocation.setRNConfiguration).mock.lastCall?.[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});
