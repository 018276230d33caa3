import { getStartOfDay, type CalendarDate } from '../dates/calendarDate';
import type { InboxItem } from '../records';
import { createTextMatcher } from './createTextMatcher';
import { getReturnDate, isItemHidden } from './inboxItem';
import { buildListEntries, type ListEntry } from './listEntries';

export type InboxSection = 'today' | 'earlier' | 'later';

/** The section of items that are snoozed indefinitely. It sorts after every date. */
export const SOMEDAY_SECTION = 'someday';

/**
 * Returns the Inbox's list, newest first. `unclarifiedItems` are ordered oldest first. Snoozed items
 * appear only in the results of a `query`, in a section of their own.
 */
export function buildInboxEntries(
  unclarifiedItems: readonly InboxItem[],
  query: string,
  today: CalendarDate,
): ListEntry<InboxSection>[] {
  const matchesQuery = createTextMatcher(query);
  const dayStart = getStartOfDay(today).toISOString();
  const matches = unclarifiedItems.filter((item) => matchesQuery(item, item.text)).reverse();
  const visibleItems = matches.filter((item) => !isItemHidden(item, today));
  const hiddenItems = query.trim() ? matches.filter((item) => isItemHidden(item, today)) : [];
  return [
    ...buildListEntries(visibleItems, ({ capturedAt }) =>
      capturedAt >= dayStart ? 'today' : 'earlier',
    ),
    ...buildListEntries(hiddenItems, () => 'later' as const),
  ];
}

/** Groups snoozed items by their return date, earliest first. */
export function buildLaterEntries(laterItems: readonly InboxItem[]): ListEntry<string>[] {
  const rows = laterItems.map((item) => ({
    id: item.id,
    section: getReturnDate(item, item.snoozedUntil) ?? SOMEDAY_SECTION,
  }));
  rows.sort(
    (first, second) =>
      Number(first.section > second.section) - Number(first.section < second.section),
  );
  return buildListEntries(rows, ({ section }) => section);
}
