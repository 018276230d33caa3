// Field schemas for requests. Responses use plain `v.string()`: a generated client would check a
// `maxLength` in UTF-16 units and reject valid text.
import * as v from 'valibot';
import { defineComponent } from './component.js';
import { LOCALES } from './enums.js';

export const IdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** A list of ids, without duplicates. */
export const IdListSchema = v.pipe(
  v.array(IdSchema),
  v.maxLength(10_000),
  v.transform((ids) => [...new Set(ids)]),
);

export const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const LocaleSchema = defineComponent('Locale', v.picklist(LOCALES));

/** Any string that PostgreSQL stores unchanged. */
export const StorableStringSchema = v.pipe(
  v.string(),
  v.check(
    (text) => text.isWellFormed() && !text.includes('\0'),
    'must not contain NUL or a lone surrogate',
  ),
);

/** Text of at most `maxCodePoints`, possibly empty. */
export const createStringSchema = (maxCodePoints: number) =>
  v.pipe(StorableStringSchema, v.maxCodePoints(maxCodePoints));

/** Non-blank text, stored exactly as typed. */
export const createTextSchema = (maxCodePoints: number) =>
  v.pipe(
    createStringSchema(maxCodePoints),
    v.check((text) => text.trim() !== '', 'must not be blank'),
  );

/** A non-blank title or name, stored trimmed. */
export const createTitleSchema = (maxCodePoints: number) =>
  v.pipe(createTextSchema(maxCodePoints), v.trim());

/** `Date` rolls 2027-02-31 over to March, so a real date is one that survives the round trip. */
function isRealDate(date: string): boolean {
  return date >= '0001' && new Date(date).toJSON()?.slice(0, 10) === date;
}

export const CalendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isRealDate, 'must be a real calendar date'),
);

const MIN_INSTANT_MS = Date.UTC(1900, 0);
const MAX_INSTANT_MS = Date.UTC(9999, 0);

function isRealInstant(instant: string): boolean {
  const timeMs = Date.parse(instant);
  return isRealDate(instant.slice(0, 10)) && timeMs >= MIN_INSTANT_MS && timeMs < MAX_INSTANT_MS;
}

/** An ISO timestamp with any offset, converted to UTC. */
export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(isRealInstant, 'must be a real instant in the years 1900 to 9998'),
  v.transform((instant) => new Date(instant).toISOString()),
);

/** Removes what keyboards and clipboards add: width, case, spaces, bidi marks, a display name. */
function normalizeEmail(input: string): string {
  const text = input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replaceAll('。', '.')
    .toLowerCase();
  return (/^[^<>]*<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '');
}

export const EmailSchema = v.pipe(
  v.string(),
  v.maxLength(500),
  v.transform(normalizeEmail),
  v.maxLength(254),
  v.rfcEmail('must be an e-mail address'),
  v.check((email) => email.lastIndexOf('.') > email.indexOf('@'), 'must have a full domain name'),
);
