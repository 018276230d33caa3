import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationService, ScheduledNotification } from '../notifications';
import {
  createChannel,
  getSummaryId,
  readPayloads,
  toGroupSummary,
  toNotifeeNotification,
} from './notifeeFormat';

/** Registers notifee's background handler, so an entry point must call this at module scope. */
export function createNotificationService(): NotificationService {
  return {
    async displayNotification(notification) {
      await createChannel(notification.channel);
      // Android groups notifications only under a summary notification.
      if (Platform.OS === 'android' && notification.taskId !== null) {
        await notifee.displayNotification(toGroupSummary(notification, notification.taskId));
      }
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    getDisplayedNotifications: async () => readPayloads(await notifee.getDisplayedNotifications()),

    async withdrawNotifications(ids) {
      if (ids.length === 0) {
        return;
      }
      const displayed = readPayloads(await notifee.getDisplayedNotifications());
      const remaining = displayed.filter(({ id }) => !ids.includes(id));
      const emptySummaryIds = displayed.flatMap(({ taskId }) =>
        taskId === null || remaining.some((other) => other.taskId === taskId)
          ? []
          : getSummaryId(taskId),
      );
      await notifee.cancelDisplayedNotifications([...ids, ...new Set(emptySummaryIds)]);
    },

    async scheduleNotification(notification) {
      await createChannel(notification.channel);
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        // Fires in Doze mode too. An exact alarm would need a further permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    getScheduledNotifications: async () =>
      readPayloads<ScheduledNotification>(await notifee.getTriggerNotifications()),

    async cancelScheduledNotifications(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },

    removeAllNotifications: () => notifee.cancelAllNotifications(),

    onPress: listenForPresses(),
  };
}

/** A press can arrive before the app has mounted, so its URL waits for the next listener. */
function listenForPresses(): NotificationService['onPress'] {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  function deliverPress(notification: Notification | undefined) {
    const url = notification?.data?.url;
    if (typeof url === 'string') {
      pendingUrl = listeners.size === 0 ? url : null;
      listeners.forEach((listener) => listener(url));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    if (pendingUrl !== null) {
      listener(pendingUrl);
      pendingUrl = null;
    } else if (Platform.OS === 'android') {
      // iOS reports the press that launched the app as an event.
      void notifee.getInitialNotification().then((initial) => deliverPress(initial?.notification));
    }
    return () => void listeners.delete(listener);
  };
}
