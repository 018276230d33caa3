import { compareCreation } from '../compareCreation';
import type { Notification } from '../records';

export interface NotificationGroup {
  taskId: string;
  /** Newest first. */
  notifications: Notification[];
  unreadCount: number;
}

/** Returns one group per task, ordered by each group's newest notification. */
export function groupNotifications(notifications: readonly Notification[]): NotificationGroup[] {
  const groups = new Map<string, NotificationGroup>();
  for (const notification of [...notifications].sort(compareCreation).reverse()) {
    const { taskId, read } = notification;
    const group = groups.get(taskId) ?? { taskId, notifications: [], unreadCount: 0 };
    group.notifications.push(notification);
    group.unreadCount += read ? 0 : 1;
    groups.set(taskId, group);
  }
  return [...groups.values()];
}
