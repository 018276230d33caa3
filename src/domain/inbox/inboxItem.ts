import { readCapture } from '../capture/readCapture';
import type { Capture } from '../capture/types';
import type { CalendarDate } from '../dates/calendarDate';
import type { InboxItem } from '../records';

export type CapturedText = Pick<InboxItem, 'text' | 'tokens'>;

const capturesByItem = new WeakMap<CapturedText, Capture>();

/** Returns the title, details and recognised parts of `item`, cached by object identity. */
export function getItemCapture(item: CapturedText): Capture {
  let capture = capturesByItem.get(item);
  if (!capture) {
    capture = readCapture(item.text, item.tokens);
    capturesByItem.set(item, capture);
  }
  return capture;
}

/** Orders items oldest first. The id breaks ties, so that every device shows the same order. */
export function compareCaptureTime(first: InboxItem, second: InboxItem): number {
  if (first.capturedAt !== second.capturedAt) {
    return first.capturedAt < second.capturedAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}

/** Returns the earlier of `snoozedUntil` and the due date of `item`. Null means indefinitely. */
export function getReturnDate(
  item: CapturedText,
  snoozedUntil: CalendarDate | null,
): CalendarDate | null {
  const { dueAt } = getItemCapture(item);
  return dueAt !== null && (snoozedUntil === null || dueAt < snoozedUntil) ? dueAt : snoozedUntil;
}

export function isItemDue(item: CapturedText, today: CalendarDate): boolean {
  const { dueAt } = getItemCapture(item);
  return dueAt !== null && dueAt <= today;
}

/** True while a snooze keeps `item` out of the Inbox. */
export function isItemHidden(item: InboxItem, today: CalendarDate): boolean {
  if (!item.snoozed) {
    return false;
  }
  const returnDate = getReturnDate(item, item.snoozedUntil);
  return returnDate === null || returnDate > today;
}
