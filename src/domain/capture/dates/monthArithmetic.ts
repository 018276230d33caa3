import type { CalendarDate } from '../../dates/calendarDate';

/** A month as one number, `year * 12 + month - 1`, so that adding months is plain addition. */
export type MonthIndex = number;

export function toMonthIndex(year: number, month: number): MonthIndex {
  return year * 12 + month - 1;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthIndex(date: CalendarDate): MonthIndex {
  return toMonthIndex(getYear(date), Number(date.slice(5, 7)));
}

export function countDaysInMonth(monthIndex: MonthIndex): number {
  return new Date(Date.UTC(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, 0)).getUTCDate();
}

/** Returns null if the month has no such `day`. */
export function createDate(monthIndex: MonthIndex, day: number): CalendarDate | null {
  if (day < 1 || day > countDaysInMonth(monthIndex)) return null;
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${Math.floor(monthIndex / 12)}-${padNumber((monthIndex % 12) + 1)}-${padNumber(day)}`;
}

/** Uses the last day of the resulting month if that month is too short. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate | null {
  const monthIndex = getMonthIndex(date) + monthCount;
  return createDate(monthIndex, Math.min(Number(date.slice(8)), countDaysInMonth(monthIndex)));
}
