import { addDays, getWeekday } from '../../dates/calendarDate';
import type { CalendarDate } from '../../dates/calendarDate';
import {
  countDaysInMonth,
  createDate,
  getMonthIndex,
  getYear,
  toMonthIndex,
} from './monthArithmetic';
import type { MonthIndex } from './monthArithmetic';
import { isMonthBeforeDayRegion } from './regions';
import { LAST_ORDINAL, PERIOD_PART } from './types';
import type { DateFields, DateResolver } from './types';

/** Far enough to reach the next 29 February. */
const YEAR_OFFSETS = [0, 1, 2, 3, 4];
/** Far enough to reach the next 31st, and near enough for "Friday the 19th" to be no typo. */
const MONTH_OFFSETS = [0, 1, 2];

const MAX_OVERDUE_DAYS = 7;

/** A date typed with its year may have just passed: it is then overdue, not a past reference. */
export function getEarliestDueDate(
  { year }: DateFields,
  referenceDate: CalendarDate,
): CalendarDate {
  return year === undefined ? referenceDate : addDays(referenceDate, -MAX_OVERDUE_DAYS);
}

/** Lists the months that `fields` can mean, nearest first. */
function listMonths(fields: DateFields, referenceDate: CalendarDate): MonthIndex[] {
  const { year, yearOffset, month, monthOffset } = fields;
  if (month === undefined) {
    const offsets = monthOffset === undefined ? MONTH_OFFSETS : [monthOffset];
    return offsets.map((offset) => getMonthIndex(referenceDate) + offset);
  }
  if (month < 1 || month > 12) return [];
  if (year !== undefined) return [toMonthIndex(year < 100 ? 2000 + year : year, month)];
  const offsets = yearOffset === undefined ? YEAR_OFFSETS : [yearOffset];
  return offsets.map((offset) => toMonthIndex(getYear(referenceDate) + offset, month));
}

function findNextOccurrence(
  fields: DateFields,
  referenceDate: CalendarDate,
  getDate: (monthIndex: MonthIndex) => CalendarDate | null,
): CalendarDate | null {
  for (const monthIndex of listMonths(fields, referenceDate)) {
    const date = getDate(monthIndex);
    if (date && date >= getEarliestDueDate(fields, referenceDate)) return date;
  }
  return null;
}

/** The next occurrence of `day`. A `weekday` selects among months only if none is stated. */
export const resolveDay: DateResolver = (fields, { referenceDate }) => {
  const { day = 1, month, weekday } = fields;
  return findNextOccurrence(fields, referenceDate, (monthIndex) => {
    const date = createDate(monthIndex, day);
    const checksWeekday = month === undefined && weekday !== undefined;
    return date && checksWeekday && getWeekday(date) !== weekday ? null : date;
  });
};

/** The next occurrence of `day`, but only if it is a `weekday`: "Friday 7" may be an hour. */
export const resolveNextDayOnWeekday: DateResolver = ({ day, weekday }, options) => {
  const date = resolveDay({ day }, options);
  return date && getWeekday(date) === weekday ? date : null;
};

/** Day and month in the region's order, unless only the other order is valid. */
export const resolveNumericDate: DateResolver = (fields, options) => {
  const { firstNumber = 0, secondNumber = 0, year } = fields;
  const isMonthFirst =
    secondNumber > 12 || (firstNumber <= 12 && isMonthBeforeDayRegion(options.regionCode));
  const [month, day] = isMonthFirst ? [firstNumber, secondNumber] : [secondNumber, firstNumber];
  return resolveDay({ year, month, day }, options);
};

/** By default the last day of the current month, or the first of any other. */
export const resolveMonthPart: DateResolver = (fields, { referenceDate }) => {
  const { part = fields.monthOffset === 0 ? PERIOD_PART.end : PERIOD_PART.start } = fields;
  return findNextOccurrence(fields, referenceDate, (monthIndex) => {
    if (part === PERIOD_PART.end) return createDate(monthIndex, countDaysInMonth(monthIndex));
    return createDate(monthIndex, part === PERIOD_PART.middle ? 15 : 1);
  });
};

/** The last day of quarter number `ordinal`, by default of the current quarter. */
export const resolveQuarterEnd: DateResolver = ({ ordinal }, options) => {
  const quarter = ordinal ?? Math.floor((getMonthIndex(options.referenceDate) % 12) / 3) + 1;
  return resolveMonthPart({ month: quarter * 3, part: PERIOD_PART.end }, options);
};

/** "The first Friday of next month", "the last Monday in May". */
export const resolveNthWeekday: DateResolver = (fields, { referenceDate }) => {
  const { ordinal = 1, weekday = 0 } = fields;
  return findNextOccurrence(fields, referenceDate, (monthIndex) => {
    const firstDate = createDate(monthIndex, 1);
    if (!firstDate) return null;
    const firstDay = 1 + ((weekday - getWeekday(firstDate) + 7) % 7);
    const lastWeekIndex = Math.floor((countDaysInMonth(monthIndex) - firstDay) / 7);
    const weekIndex = ordinal === LAST_ORDINAL ? lastWeekIndex : ordinal - 1;
    return createDate(monthIndex, firstDay + weekIndex * 7);
  });
};
