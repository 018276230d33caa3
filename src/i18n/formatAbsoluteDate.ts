import type { CalendarDate } from '../domain/dates/calendarDate';
import { getCurrentLanguage } from './i18n';
import { getDateTimeFormat } from './intlFormats';

/** Formats `date` with its year, for stored text, in which a relative date would become wrong. */
export function formatAbsoluteDate(date: CalendarDate): string {
  return getDateTimeFormat(getCurrentLanguage(), 'shortWithYear').format(new Date(date));
}
