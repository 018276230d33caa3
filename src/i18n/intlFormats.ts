const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const FORMAT_OPTIONS = { ...DATE_STYLES, time: { hour: 'numeric', minute: '2-digit' } } as const;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter costs far more than formatting with it.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

/**
 * Returns a Gregorian formatter fixed to UTC. Callers pass local wall-clock values as UTC, so a
 * cached formatter stays correct after the device changes time zone.
 */
export function getDateTimeFormat(locale: string, style: DateStyle | 'time'): Intl.DateTimeFormat {
  const key = `${locale} ${style}`;
  const format =
    dateTimeFormats.get(key) ??
    new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
      ...FORMAT_OPTIONS[style],
      timeZone: 'UTC',
    });
  dateTimeFormats.set(key, format);
  return format;
}

export function getNumberFormat(locale: string, style: 'decimal' | 'percent'): Intl.NumberFormat {
  const key = `${locale} ${style}`;
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, { style });
  numberFormats.set(key, format);
  return format;
}
