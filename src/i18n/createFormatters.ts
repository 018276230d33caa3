import { countDaysBetween, toCalendarDate, type CalendarDate } from '../domain/dates/calendarDate';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  getTimeOfDay,
  type TimeOfDay,
} from '../domain/dates/timeOfDay';
import type { Language } from '../domain/languages';
import { formatList } from './formatList';
import { i18n } from './i18n';
import { getDateTimeFormat, getNumberFormat, type DateStyle } from './intlFormats';

/** A `Date` or an ISO 8601 timestamp. */
type Instant = Date | string;

export interface Formatters {
  /** "Today", "Tomorrow", "Yesterday", "Fri 12 Mar" or, in another year, "12 Mar 2028". */
  formatDate(date: CalendarDate): string;
  /** Like `formatDate` but shorter, for tags: "Fri" within the next six days, else "18 Mar". */
  formatShortDate(date: CalendarDate): string;
  /** "Wednesday 10 March", with the year if it is not the current one. */
  formatLongDate(date: CalendarDate): string;
  /** A fixed style, such as `month` ("March 2027") or `weekdayNarrow` ("W"). */
  formatDateAs(date: CalendarDate, style: DateStyle): string;
  /** "9:39" or "9:39 AM", in the device's time zone. */
  formatTime(instant: Instant): string;
  /** Like `formatTime`, for minutes after midnight. */
  formatTimeOfDay(time: TimeOfDay): string;
  /** "Today, 9:39" or "Thu 11 Mar, 9:00". */
  formatDateTime(instant: Instant): string;
  /** Time elapsed since `instant`: "now", "2m", "3h" or "9d". */
  formatAge(instant: Instant, currentTimestamp: number): string;
  formatNumber(value: number): string;
  /** Formats 0.37 as "37%". */
  formatPercent(ratio: number): string;
  /** "Noa, Kenji and Lucía". */
  formatList(items: readonly string[]): string;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const DAYS_PER_WEEK = 7;
const RELATIVE_DAY_KEYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const;

/** Creates the formatters outside React. Components call `useFormatters`. */
export function createFormatters(
  language: Language,
  regionCode: string,
  today: CalendarDate,
): Formatters {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const t = i18n.getFixedT(language, 'common');
  const isCurrentYear = (date: CalendarDate) => date.slice(0, 4) === today.slice(0, 4);

  function formatDateAs(date: CalendarDate, style: DateStyle) {
    return getDateTimeFormat(locale, style).format(new Date(date));
  }

  function formatRelativeDate(date: CalendarDate, style: DateStyle) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    return key ? t(key) : formatDateAs(date, style);
  }

  function formatDate(date: CalendarDate) {
    return formatRelativeDate(date, isCurrentYear(date) ? 'shortWithWeekday' : 'shortWithYear');
  }

  function formatShortDate(date: CalendarDate) {
    const dayCount = countDaysBetween(today, date);
    if (dayCount > 0 && dayCount < DAYS_PER_WEEK) {
      return formatRelativeDate(date, 'weekdayShort');
    }
    return formatRelativeDate(date, isCurrentYear(date) ? 'short' : 'shortWithYear');
  }

  function formatTimeOfDay(time: TimeOfDay) {
    return getDateTimeFormat(locale, 'time').format(time * MILLISECONDS_PER_MINUTE);
  }

  function formatTime(instant: Instant) {
    return formatTimeOfDay(getTimeOfDay(instant));
  }

  function formatAge(instant: Instant, currentTimestamp: number) {
    const minuteCount = (currentTimestamp - new Date(instant).getTime()) / MILLISECONDS_PER_MINUTE;
    if (minuteCount >= MINUTES_PER_DAY) {
      return t('age.days', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
    }
    if (minuteCount >= MINUTES_PER_HOUR) {
      return t('age.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    return minuteCount >= 1 ? t('age.minutes', { count: Math.floor(minuteCount) }) : t('age.now');
  }

  return {
    formatDate,
    formatShortDate,
    formatLongDate: (date) => formatDateAs(date, isCurrentYear(date) ? 'long' : 'longWithYear'),
    formatDateAs,
    formatTime,
    formatTimeOfDay,
    formatDateTime: (instant) =>
      t('dates.dateTime', { date: formatDate(toCalendarDate(instant)), time: formatTime(instant) }),
    formatAge,
    formatNumber: (value) => getNumberFormat(locale, 'decimal').format(value),
    formatPercent: (ratio) => getNumberFormat(locale, 'percent').format(ratio),
    formatList: (items) => formatList(items, language),
  };
}
