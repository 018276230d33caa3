import { getNotificationEvent } from '../domain/notifications/getNotificationEvent';
import type { Notification } from '../domain/records';
import { i18n } from './i18n';

/** Returns a sentence that names the author and what they did, followed by the snippet. */
export function describeNotification(notification: Notification): string {
  const { authorName, snippet } = notification;
  const event = getNotificationEvent(notification);
  const name = authorName || i18n.t('notifications:formerTeammate');
  const sentence = i18n.t(`notifications:events.${event}`, { name });
  return snippet === ''
    ? sentence
    : i18n.t('notifications:withSnippet', { lead: event === 'comment' ? name : sentence, snippet });
}
