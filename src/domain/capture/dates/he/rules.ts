import { defineRules } from '../defineRules';
import { isAtClauseEnd, isAtClauseStart, isBeforeTime, isComplete } from '../phraseContext';
import {
  resolveDay,
  resolveMonthPart,
  resolveNthWeekday,
  resolveQuarterEnd,
} from '../resolveCalendarDates';
import {
  resolveDuration,
  resolveDurationAndHalf,
  resolveNoDate,
  resolveRelativeDay,
  resolveWeek,
  resolveWeekday,
  resolveWeekdayInWeeks,
  resolveWeekend,
  resolveWorkingDays,
} from '../resolveRelativeDates';
import type { PhraseContext } from '../types';
import { HEBREW_TERMS } from './terms';

// A phrase starts a word or follows the one-letter words that are written as prefixes.
const BOUNDARIES = [
  '(?<=(^|[^א-ת\\d])ו?[בלמה]?)(?<!\\d[/.:])',
  '(?![א-ת\\d]|[/:.]\\d|"[א-ת])',
] as const;

const WEEKDAY = "((יום )?{weekday}|יום {letterWeekday}'?|{letterWeekday}')";
const UNIT = '({dayUnit}|{monthUnit})';
const WEEK = '(ה?שבוע {weekOffset}|השבוע)';
const MONTH = '(ה?חודש {monthOffset}|החודש)';
const YEAR = '(,? {year}| ב?שנה {yearOffset})?';
const ANY_MONTH = `((חודש )?{month}${YEAR}|${MONTH}|חודש)`;
const IN = '(בעוד|עוד|תוך|בתוך)( כ-?)?';
const WEEKEND = '(סוף[ -]ה?שבוע|ה?סופ"?ש)';

/** Nouns that "היום", "הערב" or "השבוע" completes: "agenda", "dish of the day", a newspaper. */
const CONSTRUCT_NOUN =
  /(?:^| )[ובלהמ]{0,2}(?:סדר|מנת|ישראל|במשך|אמצע|ארוחת|שמלת|פרשת|סיכום|עובד|מנורת|שאר|המשך|תחילת|לאורך|את) $/;

/** Verbs and nouns after which a bare ordinal counts: "chapter three", "second round". */
const COUNTED_NOUN =
  /(?:^| )[ובלהמ]{0,2}(?:פרק|סבב|חלק|שלב|תואר|ילד|מקום|צד|מפתח|סט|עותק|דור|גלגל|רבעון|סמסטר|מועד|חיסון|תשלום|ניסיון|נסיון|ראיון|מסך|רכב|כרך|שיעור|מפגש|טיפול|עמוד|חוש|עולם|גיל|סיבוב|זוג|דבר|רושם|כיתה|סוג|ארוחת|קבלת|חדר|עם|אצל|את) $/;

const FUNCTION_WORD = /^ (?:עם|אצל|את|אחרי|לפני|[בל][א-ת]{2,})/;

function endsPhrase(context: PhraseContext): boolean {
  return isComplete(context) || FUNCTION_WORD.test(context.after);
}

function isNotConstruct({ text, before }: PhraseContext): boolean {
  return !text.startsWith('ה') || !CONSTRUCT_NOUN.test(before);
}

/** Without "יום", a weekday is also an ordinal, and שני is a name and the number two. */
function isWeekday(context: PhraseContext): boolean {
  const { text, before, after, isDeadline } = context;
  if (text.startsWith('יום')) return !/^ (?:של|ללימודים|בעבודה|בגן)/.test(after);
  if (text.endsWith("'")) return isDeadline && !/[א-ת]' עד $/.test(before);
  if (isDeadline) return text !== 'שני' || endsPhrase(context);
  if (/(?:^| )ו?ב$/.test(before)) return text !== 'שני' || endsPhrase(context);
  if (/(?:^| )ו?ל$/.test(before)) return !/^(?:ראשון|שני|שבת)$/.test(text) && isComplete(context);
  if (COUNTED_NOUN.test(before)) return false;
  if (isBeforeTime(context)) return true;
  if (isAtClauseStart(context))
    return !/^(?:ראשון|שני)$/.test(text) || after.startsWith(' ל') || isAtClauseEnd(context);
  return /^(?:רביעי|חמישי)$/.test(text) && isAtClauseEnd(context);
}

/** "עוד שבוע" is also "one more week", as in "ask for one more week of leave". */
function isDuration(context: PhraseContext): boolean {
  if (!context.text.startsWith('עוד')) return true;
  const isRequest = /(?:לבקש|להוסיף|להאריך|לקחת|צריך|נשאר|נשארו) $/.test(context.before);
  return !isRequest && !/^ (?:של|חופש)/.test(context.after);
}

export const HEBREW_RULES = defineRules(HEBREW_TERMS, BOUNDARIES, [
  {
    template: `(${WEEKDAY}|${WEEKEND}) (שעברה?|האחרו(ן|נה)|הקודמ?[םת])|ראשון לציון|שישי השחור|שבת שלום`,
    resolve: resolveNoDate,
  },
  { template: '(עוד |סוף )?{relativeDay}', resolve: resolveRelativeDay, accept: isNotConstruct },

  { template: WEEKDAY, resolve: resolveWeekday, accept: isWeekday },
  { template: `${WEEKDAY} (הבאה?|הקרובה?)`, resolve: resolveWeekday },
  { template: `${WEEKDAY} (הזה|הזאת|הזו)`, resolve: resolveWeekday, defaults: { dayOffset: 0 } },
  {
    template: 'מוצ"?ש( הקרוב| הבא)?|מוצאי שבת',
    resolve: resolveWeekday,
    defaults: { weekday: 6, dayOffset: 0 },
  },
  {
    template: `${WEEKDAY},? (ב|של )?${WEEK}|${WEEK},? ב?${WEEKDAY}`,
    resolve: resolveWeekday,
    defaults: { weekOffset: 0 },
  },
  { template: `${WEEKDAY},? ב?עוד {count} שבועות`, resolve: resolveWeekdayInWeeks },
  {
    template: `${WEEKDAY},? ב?עוד שבועיים`,
    resolve: resolveWeekdayInWeeks,
    defaults: { count: 2 },
  },

  {
    template: `(תחילת|אמצע) שבוע|(?!(?<!עד )סוף){part} (ה?שבוע {weekOffset}|השבוע)|(במהלך )?${WEEK}`,
    resolve: resolveWeek,
    accept: isNotConstruct,
  },
  {
    template: `${WEEKEND}( {weekOffset})?`,
    resolve: resolveWeekend,
    accept: (context) =>
      context.hasAffix ||
      context.fields.weekOffset !== undefined ||
      context.text.startsWith('ה') ||
      isAtClauseStart(context),
  },

  {
    template: `${IN} ?({count} )?${UNIT}( אחד| אחת| ימים)?( מהיום| מעכשיו)?`,
    resolve: resolveDuration,
    accept: isDuration,
  },
  {
    template: `${IN} ?({count} )?${UNIT} וחצי`,
    resolve: resolveDurationAndHalf,
    accept: isDuration,
  },
  {
    template: `(${IN} )?({count} )?${UNIT} מ({relativeDay}|עכשיו|${WEEKDAY})`,
    resolve: resolveDuration,
  },
  { template: `${IN} {count} ימי (עסקים|עבודה)`, resolve: resolveWorkingDays },

  {
    template: `(\\d\\d?-)?{day} ([בל]-?)?(חודש )?{month}${YEAR}`,
    resolve: resolveDay,
    accept: ({ text, before }) =>
      /\d| [בל]/.test(text) && !/(?:רחוב|רח'|שדרות|כיכר) ה?-?$/.test(before),
  },
  {
    template: '{digitDay} [בל](-?{digitMonth}|{ordinalMonth})',
    resolve: resolveDay,
    accept: (context) => context.hasAffix && / ל/.test(context.text) && endsPhrase(context),
  },
  { template: `{day} [בל](חודש( {monthOffset})?)|${MONTH} ב-?{digitDay}`, resolve: resolveDay },
  {
    // "ב-10" is usually a time or a price. The article marks a day of the month.
    template: '(?<=(עד|לפני) ה-?){digitDay}',
    resolve: resolveDay,
    accept: endsPhrase,
  },
  {
    template: `${WEEKDAY},? ה-?{digitDay}(?! [בל]?{month})`,
    resolve: resolveDay,
    accept: endsPhrase,
  },
  { template: `${WEEKDAY} ה{ordinal} (של |[בל])${ANY_MONTH}`, resolve: resolveNthWeekday },
  {
    template: `{part} ${ANY_MONTH}|(במהלך )?${MONTH}`,
    resolve: resolveMonthPart,
    accept: isNotConstruct,
  },
  { template: 'סוף ה?רבעון', resolve: resolveQuarterEnd },
  {
    template: 'סוף השנה',
    resolve: resolveDay,
    defaults: { month: 12, day: 31 },
    accept: ({ isDeadline }) => isDeadline,
  },
]);
