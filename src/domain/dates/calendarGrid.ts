import { addDays, getWeekday, type CalendarDate } from './calendarDate';

const DAYS_PER_WEEK = 7;
const WEEKS_PER_GRID = 6;
// From the week data of Unicode CLDR. The week starts on Monday in every other region.
const SUNDAY_FIRST_REGIONS = new Set(
  'BR BZ CA CO DO GT HK HN ID IL IN JM JP KE KR MX NI PA PE PH PK PR PT PY SA SG SV TH TW US VE ZA'.split(
    ' ',
  ),
);
const SATURDAY_FIRST_REGIONS = new Set('AF BH DZ EG IQ IR JO KW LY OM QA SD SY'.split(' '));

function getFirstWeekday(regionCode: string): number {
  if (SUNDAY_FIRST_REGIONS.has(regionCode)) {
    return 0;
  }
  return SATURDAY_FIRST_REGIONS.has(regionCode) ? 6 : 1;
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}

/** Returns six whole weeks that cover the month of `date`, so every month has the same height. */
export function getCalendarWeeks(date: CalendarDate, regionCode: string): CalendarDate[][] {
  const monthStart = getMonthStart(date);
  const leadingDayCount =
    (getWeekday(monthStart) - getFirstWeekday(regionCode) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
