import { addDays, getStartOfDay, type CalendarDate } from '../dates/calendarDate';
import type { Clarification, InboxItem } from '../records';

const WEEK_DAY_COUNT = 7;
const RECENT_DAY_COUNT = 30;

/** Timestamps in milliseconds. `end` is exclusive and may be infinite. */
interface Interval {
  start: number;
  end: number;
}

export interface HistoryDay {
  date: CalendarDate;
  hasReachedZero: boolean;
}

function getStartTime(date: CalendarDate): number {
  return getStartOfDay(date).getTime();
}

function compareClarifyTime(first: Clarification, second: Clarification): number {
  return Date.parse(first.clarifiedAt) - Date.parse(second.clarifiedAt);
}

/** Returns when each item was visible in the Inbox, ordered by `start`. */
function listVisibleIntervals(
  items: readonly InboxItem[],
  clarifications: readonly Clarification[],
): Interval[] {
  const startsByItemId = new Map(items.map(({ id, capturedAt }) => [id, Date.parse(capturedAt)]));
  const intervals: Interval[] = [];
  for (const { inboxItemId, snoozedUntil, clarifiedAt } of [...clarifications].sort(
    compareClarifyTime,
  )) {
    const start = startsByItemId.get(inboxItemId);
    const end = Date.parse(clarifiedAt);
    if (start !== undefined && start <= end) intervals.push({ start, end });
    if (snoozedUntil === null) startsByItemId.delete(inboxItemId);
    else startsByItemId.set(inboxItemId, Math.max(end, getStartTime(snoozedUntil)));
  }
  startsByItemId.forEach((start) => intervals.push({ start, end: Infinity }));
  return intervals.sort((first, second) => first.start - second.start);
}

/** Returns the gaps between `intervals`, and the time after the last one. */
function listGaps(intervals: readonly Interval[]): Interval[] {
  const gaps: Interval[] = [];
  let coveredUntil = intervals[0]?.end ?? Infinity;
  for (const { start, end } of intervals) {
    if (start > coveredUntil) gaps.push({ start: coveredUntil, end: start });
    coveredUntil = Math.max(coveredUntil, end);
  }
  return [...gaps, { start: coveredUntil, end: Infinity }];
}

/**
 * Returns the seven days that end with `today`. A day reached zero if the Inbox became empty during
 * it or was empty throughout. Days before the first capture did not.
 */
export function listWeekHistory(
  items: readonly InboxItem[],
  clarifications: readonly Clarification[],
  today: CalendarDate,
): HistoryDay[] {
  const gaps = listGaps(listVisibleIntervals(items, clarifications));
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const date = addDays(today, index + 1 - WEEK_DAY_COUNT);
    const dayStart = getStartTime(date);
    const dayEnd = getStartTime(addDays(date, 1));
    const hasReachedZero = gaps.some(
      ({ start, end }) => start < dayEnd && (start >= dayStart || end >= dayEnd),
    );
    return { date, hasReachedZero };
  });
}

/** Counts each item once. A snooze until `today` ends an earlier snooze and is not counted. */
export function countClarifiedItems(
  clarifications: readonly Clarification[],
  today: CalendarDate,
): number {
  const dayStart = getStartTime(today);
  const itemIds = clarifications
    .filter(
      ({ clarifiedAt, snoozedUntil }) =>
        Date.parse(clarifiedAt) >= dayStart && snoozedUntil !== today,
    )
    .map(({ inboxItemId }) => inboxItemId);
  return new Set(itemIds).size;
}

/** Returns the final outcomes of the last 30 days, newest first. Snoozed items are in Later. */
export function listRecentClarifications(
  clarifications: readonly Clarification[],
  today: CalendarDate,
): Clarification[] {
  const earliestTime = getStartTime(addDays(today, -RECENT_DAY_COUNT));
  return clarifications
    .filter(
      ({ outcome, clarifiedAt }) =>
        outcome !== 'snoozed' && Date.parse(clarifiedAt) >= earliestTime,
    )
    .sort((first, second) => compareClarifyTime(second, first));
}
