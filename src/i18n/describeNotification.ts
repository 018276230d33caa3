import type { Language } from '../domain/languages';
import { getNotificationEvent } from '../domain/notifications/getNotificationEvent';
import type { Notification } from '../domain/records';
import { i18n } from './i18n';

// `language` is a parameter because React Compiler caches a call until its arguments change.

/** Returns a sentence that names the author and what they did. */
export function describeEvent(notification: Notification, language: Language): string {
  const name = getAuthorName(notification, language);
  return i18n.t(`notifications:events.${getNotificationEvent(notification)}`, {
    name,
    lng: language,
  });
}

/** Returns the author, the event and the snippet as one line. */
export function describeNotification(notification: Notification, language: Language): string {
  const { kind, snippet } = notification;
  if (snippet === '') {
    return describeEvent(notification, language);
  }
  const lead =
    kind === 'comment'
      ? getAuthorName(notification, language)
      : describeEvent(notification, language);
  return i18n.t('notifications:withSnippet', { lead, snippet, lng: language });
}

/** `authorName` is empty once the author has deleted their account. */
export function getAuthorName({ authorName }: { authorName: string }, language: Language): string {
  return authorName || i18n.t('conversation:comment.deletedAuthor', { lng: language });
}
