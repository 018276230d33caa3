import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification } from '../notifications';
import { toNotifeeNotification } from './notifeeFormat';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelDisplayedNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const mockNotifee = jest.mocked(notifee);

const COMMENT: LocalNotification = {
  id: 'comment',
  channel: { id: 'teammates', name: 'Teammates' },
  title: 'Q&A <b>',
  body: 'Noa: one\ntwo',
  url: 'tendril://tasks/venue',
  taskId: 'venue',
};
const PRESS: Event = {
  type: EventType.PRESS,
  detail: { notification: { data: { url: COMMENT.url } } },
};

function toEntries(notifications: Notification[]) {
  return notifications.map((notification) => ({
    notification,
    trigger: { type: 0, timestamp: 1 },
  }));
}

function getDisplayCalls() {
  return mockNotifee.displayNotification.mock.calls.map(([notification]) => notification);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

test('on iOS, the task is the thread and the text is unchanged', async () => {
  await createNotificationService().displayNotification(COMMENT);

  expect(getDisplayCalls()).toMatchObject([
    { id: 'comment', title: 'Q&A <b>', body: 'Noa: one\ntwo', ios: { threadId: 'venue' } },
  ]);
});

test('on Android, the task has a group summary and markup is escaped', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotificationService().displayNotification(COMMENT);

  expect(getDisplayCalls()).toMatchObject([
    { id: 'summary/venue', android: { groupId: 'venue', groupSummary: true } },
    {
      title: 'Q&amp;A &lt;b>',
      body: 'Noa: one<br>two',
      android: { groupId: 'venue', channelId: 'teammates', smallIcon: 'ic_notification' },
    },
  ]);
});

test('only the summary of an emptied group is withdrawn', async () => {
  const displayed = [
    COMMENT,
    { ...COMMENT, id: 'first', taskId: 'tiles' },
    { ...COMMENT, id: 'second', taskId: 'tiles' },
  ].map(toNotifeeNotification);
  mockNotifee.getDisplayedNotifications.mockResolvedValue(
    toEntries([...displayed, { id: 'summary/venue' }]),
  );

  await createNotificationService().withdrawNotifications(['comment', 'first']);

  expect(mockNotifee.cancelDisplayedNotifications.mock.calls).toEqual([
    [['comment', 'first', 'summary/venue']],
  ]);
});

test('a scheduled notification is read back as it was written', async () => {
  const service = createNotificationService();
  const followUp = { ...COMMENT, timestamp: 1_900_000_000_000 };

  await service.scheduleNotification(followUp);
  const [notification, trigger] = mockNotifee.createTriggerNotification.mock.calls[0]!;
  mockNotifee.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(trigger).toEqual({ type: 0, timestamp: 1_900_000_000_000, alarmManager: { type: 1 } });
  await expect(service.getScheduledNotifications()).resolves.toEqual([followUp]);
});

test('an empty id list does not reach notifee', async () => {
  await createNotificationService().cancelScheduledNotifications([]);

  expect(mockNotifee.cancelTriggerNotifications).not.toHaveBeenCalled();
});

test('a background press before the app mounts reaches the first listener once', async () => {
  const service = createNotificationService();
  const listener = jest.fn();

  await mockNotifee.onBackgroundEvent.mock.calls[0]![0](PRESS);
  service.onPress(listener)();
  service.onPress(listener);

  expect(listener.mock.calls).toEqual([['tendril://tasks/venue']]);
});

test('a foreground press is delivered and a dismissal is not', () => {
  const listener = jest.fn();
  createNotificationService().onPress(listener);
  const [emitEvent] = mockNotifee.onForegroundEvent.mock.calls[0]!;

  emitEvent({ ...PRESS, type: EventType.DISMISSED });
  emitEvent(PRESS);

  expect(listener.mock.calls).toEqual([['tendril://tasks/venue']]);
});

test('on Android, the notification that launched the app is delivered', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockNotifee.getInitialNotification.mockResolvedValue({
    notification: toNotifeeNotification(COMMENT),
    pressAction: { id: 'default' },
  });

  await expect(new Promise(createNotificationService().onPress)).resolves.toBe(
    'tendril://tasks/venue',
  );
});
