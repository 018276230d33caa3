import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationChannel } from '../notifications';

/** Creates the Android channel, or renames it. It has no effect on iOS. */
export async function createChannel({ id, name }: NotificationChannel): Promise<void> {
  await notifee.createChannel({ id, name, importance: AndroidImportance.HIGH, sound: 'default' });
}

export function toNotifeeNotification(notification: LocalNotification): Notification {
  const { id, url, taskId } = notification;
  const body = escapeText(notification.body);
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { url, payload: JSON.stringify(notification) },
    android: {
      ...getAndroidOptions(notification),
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default', ...(taskId !== null && { threadId: taskId }) },
  };
}

export function getSummaryId(taskId: string): string {
  return `summary/${taskId}`;
}

/** Returns the Android summary of `notification`'s group. It has no payload, so it is never listed. */
export function toGroupSummary(notification: LocalNotification, taskId: string): Notification {
  return {
    id: getSummaryId(taskId),
    title: escapeText(notification.title),
    data: { url: notification.url },
    android: { ...getAndroidOptions(notification), groupSummary: true },
  };
}

/** Returns the values that were passed to `toNotifeeNotification`. */
export function readPayloads<Payload extends LocalNotification = LocalNotification>(
  entries: { notification: Notification }[],
): Payload[] {
  return entries.flatMap(({ notification }) => {
    const payload = notification.data?.payload;
    return typeof payload === 'string' ? [JSON.parse(payload) as Payload] : [];
  });
}

function getAndroidOptions({ channel, taskId }: LocalNotification): Notification['android'] {
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
    ...(taskId !== null && {
      groupId: taskId,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    }),
  };
}

/** On Android, notifee parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\r?\n/g, '<br>')
    : text;
}
