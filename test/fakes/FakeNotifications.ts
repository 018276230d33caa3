import { createEmitter } from '../../dev/createEmitter';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/notifications';

export class FakeNotifications implements NotificationService {
  displayed: LocalNotification[] = [];
  scheduled: ScheduledNotification[] = [];
  private readonly presses = createEmitter<string>();

  readonly onPress = this.presses.subscribe;

  async displayNotification(notification: LocalNotification) {
    this.displayed = [...omitIds(this.displayed, [notification.id]), notification];
  }

  async getDisplayedNotifications() {
    return this.displayed;
  }

  async withdrawNotifications(ids: string[]) {
    this.displayed = omitIds(this.displayed, ids);
  }

  async scheduleNotification(notification: ScheduledNotification) {
    if (notification.timestamp <= Date.now()) {
      throw new Error(`timestamp ${notification.timestamp} is not in the future`);
    }
    this.scheduled = [...omitIds(this.scheduled, [notification.id]), notification];
  }

  async getScheduledNotifications() {
    return this.scheduled;
  }

  async cancelScheduledNotifications(ids: string[]) {
    this.scheduled = omitIds(this.scheduled, ids);
  }

  async removeAllNotifications() {
    this.displayed = [];
    this.scheduled = [];
  }

  /** Taps a displayed or scheduled notification, which removes it. */
  pressNotification({ id, url }: LocalNotification) {
    this.displayed = omitIds(this.displayed, [id]);
    this.scheduled = omitIds(this.scheduled, [id]);
    this.presses.emit(url);
  }
}

function omitIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return items.filter(({ id }) => !ids.includes(id));
}
