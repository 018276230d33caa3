import { addDays, getWeekday } from '../../dates/calendarDate';
import type { CalendarDate } from '../../dates/calendarDate';
import { getIndexInWeek } from '../../dates/workingWeek';
import type { DateOptions } from '../types';
import { addMonths } from './monthArithmetic';
import { PERIOD_PART } from './types';
import type { DateResolver } from './types';

const WORKING_DAY_COUNT = 5;

function getDayOfWeek(weekOffset: number, index: number, options: DateOptions): CalendarDate {
  const referenceIndex = getIndexInWeek(getWeekday(options.referenceDate), options.regionCode);
  return addDays(options.referenceDate, weekOffset * 7 + index - referenceIndex);
}

/** For a part of the current week that has begun, returns the reference date. */
function getRemainingDayOfWeek(weekOffset: number, index: number, options: DateOptions) {
  const date = getDayOfWeek(weekOffset, index, options);
  return weekOffset === 0 && date < options.referenceDate ? options.referenceDate : date;
}

/** For a phrase that only looks like a date. As the longer match it hides the date inside it. */
export const resolveNoDate: DateResolver = () => null;

export const resolveRelativeDay: DateResolver = ({ dayOffset = 0 }, { referenceDate }) =>
  addDays(referenceDate, dayOffset);

/**
 * Without `weekOffset`, the next occurrence of `weekday` that is at least `dayOffset` days away,
 * by default one.
 */
export const resolveWeekday: DateResolver = ({ weekday, weekOffset, dayOffset = 1 }, options) => {
  if (weekday === undefined) return null;
  if (weekOffset !== undefined) {
    return getDayOfWeek(weekOffset, getIndexInWeek(weekday, options.regionCode), options);
  }
  const earliestDate = addDays(options.referenceDate, dayOffset);
  return addDays(earliestDate, (weekday - getWeekday(earliestDate) + 7) % 7);
};

/** A working day: by default the last of the current week, or the first of a later one. */
export const resolveWeek: DateResolver = ({ weekOffset = 0, part }, options) => {
  const weekPart = part ?? (weekOffset === 0 ? PERIOD_PART.end : PERIOD_PART.start);
  if (weekPart === PERIOD_PART.end) {
    return getRemainingDayOfWeek(weekOffset, WORKING_DAY_COUNT - 1, options);
  }
  const index = weekPart === PERIOD_PART.start ? 0 : 2;
  const date = getDayOfWeek(weekOffset, index, options);
  return weekOffset === 0 && date < options.referenceDate ? addDays(date, 7) : date;
};

export const resolveWeekend: DateResolver = ({ weekOffset = 0 }, options) =>
  getRemainingDayOfWeek(weekOffset, WORKING_DAY_COUNT, options);

/** A duration that starts on `weekday`, or `dayOffset` days after the reference date. */
export const resolveDuration: DateResolver = (fields, options) => {
  const { count = 1, daysPerUnit = 0, monthsPerUnit, weekday } = fields;
  const resolveStart = weekday === undefined ? resolveRelativeDay : resolveWeekday;
  const startDate = resolveStart(fields, options);
  if (!startDate) return null;
  if (monthsPerUnit === undefined) return addDays(startDate, Math.ceil(count * daysPerUnit));
  const monthCount = count * monthsPerUnit;
  const date = addMonths(startDate, Math.floor(monthCount));
  return date && addDays(date, Math.round((monthCount % 1) * 30));
};

/** Adds half a unit to the duration, as in "a month and a half". */
export const resolveDurationAndHalf: DateResolver = (fields, options) =>
  resolveDuration({ ...fields, count: (fields.count ?? 1) + 0.5 }, options);

/** `weekday` in the week that lies `count` weeks ahead. */
export const resolveWeekdayInWeeks: DateResolver = ({ weekday, count = 1 }, options) =>
  resolveWeekday({ weekday, weekOffset: count }, options);

export const resolveWorkingDays: DateResolver = ({ count = 1 }, options) => {
  const referenceIndex = getIndexInWeek(getWeekday(options.referenceDate), options.regionCode);
  const index = Math.min(referenceIndex, WORKING_DAY_COUNT - 1) + count;
  return getDayOfWeek(Math.floor(index / WORKING_DAY_COUNT), index % WORKING_DAY_COUNT, options);
};
