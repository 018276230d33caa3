import { getStartOfDay, type CalendarDate } from './calendarDate';

/** Minutes after local midnight, from 0 to 1439. */
export type TimeOfDay = number;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function getTimeOfDay(instant: Date | string): TimeOfDay {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function createInstant(date: CalendarDate, time: TimeOfDay): Date {
  const instant = getStartOfDay(date);
  instant.setHours(Math.floor(time / MINUTES_PER_HOUR), time % MINUTES_PER_HOUR);
  return instant;
}
