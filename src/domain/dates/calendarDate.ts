/** A date without time or time zone, formatted `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  const date = new Date(instant);
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDay(date: CalendarDate): Date {
  const utcDate = new Date(date);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the weekday index of `date`: 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

function formatUtcDate(timestamp: number): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}
