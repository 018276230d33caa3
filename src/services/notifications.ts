import type { Unsubscribe } from './unsubscribe';

/** An Android notification channel, which the user can silence in the system's settings. */
export interface NotificationChannel {
  id: 'reminders' | 'teammates';
  /** Translated; shown in the system's settings. */
  name: string;
}

export interface LocalNotification {
  /** Displaying or scheduling an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  /** Plain text, like `body`. */
  title: string;
  body: string;
  /** The `tendril://` URL that a tap opens. */
  url: string;
  /** Notifications of the same task are grouped. */
  taskId: string | null;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch. */
  timestamp: number;
}

/** The system's notifications. Without the notification permission, the system displays none. */
export interface NotificationService {
  displayNotification(notification: LocalNotification): Promise<void>;
  getDisplayedNotifications(): Promise<LocalNotification[]>;
  /** Removes displayed notifications. Unknown ids are ignored. */
  withdrawNotifications(ids: string[]): Promise<void>;
  /** Rejects if `timestamp` is not in the future. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Unknown ids are ignored. */
  cancelScheduledNotifications(ids: string[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  removeAllNotifications(): Promise<void>;
  /** Delivers the `url` of each tapped notification, including the one that launched the app. */
  onPress(listener: (url: string) => void): Unsubscribe;
}
