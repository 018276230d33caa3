import { compareCreation } from '../compareCreation';
import type { Notification } from '../records';

/** Android shows at most 50 notifications per app, and each group's summary counts as one. */
const MAX_NEW_NOTIFICATION_COUNT = 20;

/** The snippet that each notification had when the device last handled it, by notification id. */
export type HandledSnippets = Record<string, string>;

interface SystemNotificationState {
  /** The unread notifications that the user should see now. */
  unread: readonly Notification[];
  /** Null until the first sync, whose backlog is never displayed. */
  handledSnippets: HandledSnippets | null;
  /** The ids in the system's notification center. */
  displayedIds: readonly string[];
}

/** Returns the changes that bring the system's notification center up to date. */
export function planSystemNotifications(state: SystemNotificationState) {
  const { unread, handledSnippets, displayedIds } = state;
  const unreadIds = new Set(unread.map(({ id }) => id));
  const added = unread.filter(({ id }) => handledSnippets !== null && !(id in handledSnippets));
  const edited = unread.filter(
    ({ id, snippet }) =>
      displayedIds.includes(id) && (handledSnippets?.[id] ?? snippet) !== snippet,
  );
  return {
    /** Oldest first, so that the newest ends on top. */
    toDisplay: [...edited, ...added.sort(compareCreation).slice(-MAX_NEW_NOTIFICATION_COUNT)],
    withdrawnIds: displayedIds.filter((id) => !unreadIds.has(id)),
  };
}
