import { AppState, Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createPermissionService } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['ios', 'granted', 'granted'],
  ['ios', 'limited', 'granted'],
  ['ios', 'denied', 'undetermined'],
  ['ios', 'blocked', 'denied'],
  ['ios', 'unavailable', 'denied'],
  ['android', 'denied', 'notGranted'],
] as const)('on %s, reports %s as %s', async (platform, libraryStatus, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(checkMultiple).mockResolvedValueOnce({ contacts: libraryStatus } as never);

  expect(await createPermissionService().getStatus('contacts')).toBe(expectedStatus);
});

test('on Android, requests both accuracies and accepts the approximate one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce({ fine: 'denied', coarse: 'granted' } as never);

  expect(await createPermissionService().requestPermission('location')).toBe(true);
  expect(requestMultiple).toHaveBeenLastCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('reports refused notifications', async () => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await createPermissionService().requestPermission('notifications')).toBe(false);
});

test('signals a change on foregrounding and after a request', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  const service = createPermissionService();
  service.onChange(listener);

  addEventListener.mock.lastCall?.[1]('background');
  addEventListener.mock.lastCall?.[1]('active');
  jest.mocked(requestMultiple).mockResolvedValueOnce({ calendar: 'granted' } as never);
  await service.requestPermission('calendar');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('opens the notification page of Settings for notifications', async () => {
  await createPermissionService().openSettings('notifications');

  expect(openSettings).toHaveBeenLastCalledWith('notifications');
});
