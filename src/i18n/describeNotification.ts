import { getNotificationEvent } from '../domain/notifications/getNotificationEvent';
import type { Notification } from '../domain/records';
import { i18n } from './i18n';

/** Returns a sentence that names the author and what they did. */
export function describeEvent(notification: Notification): string {
  const name = getAuthorName(notification);
  return i18n.t(`notifications:events.${getNotificationEvent(notification)}`, { name });
}

/** Returns the author, the event and the snippet as one line. */
export function describeNotification(notification: Notification): string {
  const { kind, snippet } = notification;
  if (snippet === '') {
    return describeEvent(notification);
  }
  const lead = kind === 'comment' ? getAuthorName(notification) : describeEvent(notification);
  return i18n.t('notifications:withSnippet', { lead, snippet });
}

/** `authorName` is empty once the author has deleted their account. */
export function getAuthorName({ authorName }: { authorName: string }): string {
  return authorName || i18n.t('conversation:comment.deletedAuthor');
}
