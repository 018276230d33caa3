import { getFirstWorkingWeekday } from '../capture/dates/regions';
import { addDays, getWeekday, type CalendarDate } from './calendarDate';

/** Returns the date that "next week" means: the first working day of the week after `today`. */
export function getNextWeekStart(today: CalendarDate, regionCode: string): CalendarDate {
  const indexInWeek = (getWeekday(today) - getFirstWorkingWeekday(regionCode) + 7) % 7;
  return addDays(today, 7 - indexInWeek);
}
