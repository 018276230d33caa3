import type { Notification } from '../records';

/** Returns what the author did, which for a suggestion depends on its state. */
export function getNotificationEvent({ kind, suggestionState }: Notification) {
  return kind === 'suggestion' ? (suggestionState ?? 'pending') : kind;
}
