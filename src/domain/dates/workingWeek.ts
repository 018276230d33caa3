import { addDays, getWeekday, type CalendarDate } from './calendarDate';

const SUNDAY_TO_THURSDAY_REGIONS = new Set('IL BH DZ EG IQ JO KW LY OM QA SA SD SY YE'.split(' '));

/** Returns how many days `weekday` lies after the first working day of its week. */
export function getIndexInWeek(weekday: number, regionCode: string): number {
  const firstWorkingWeekday = SUNDAY_TO_THURSDAY_REGIONS.has(regionCode) ? 0 : 1;
  return (weekday - firstWorkingWeekday + 7) % 7;
}

/** Returns the date that "next week" means: the first working day of the week after `today`. */
export function getNextWeekStart(today: CalendarDate, regionCode: string): CalendarDate {
  return addDays(today, 7 - getIndexInWeek(getWeekday(today), regionCode));
}
