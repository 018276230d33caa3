import { defineRules } from '../defineRules';
import { isAtClauseStart } from '../phraseContext';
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
import { endsPhrase, isDayAndMonth, isDuration, isNotConstruct, isWeekday } from './disambiguation';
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

export const HEBREW_RULES = defineRules(HEBREW_TERMS, BOUNDARIES, [
  {
    template: `(${WEEKDAY}|${WEEKEND}) (שעברה?|האחרו(ן|נה)|הקודמ?[םת])|ראשון לציון|(יום )?שישי השחור|שבת שלום`,
    resolve: resolveNoDate,
  },
  { template: '(עוד |סוף )?{relativeDay}', resolve: resolveRelativeDay, accept: isNotConstruct },

  { template: WEEKDAY, resolve: resolveWeekday, accept: isWeekday },
  { template: `${WEEKDAY} (הבאה?|הקרובה?)`, resolve: resolveWeekday },
  { template: `${WEEKDAY} (הזה|הזאת|הזו)`, resolve: resolveWeekday, defaults: { dayOffset: 0 } },
  { template: '(?<=ב)ערב שבת', resolve: resolveWeekday, defaults: { weekday: 5, dayOffset: 0 } },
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
    accept: isDayAndMonth,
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
  { template: `{part} ${ANY_MONTH}`, resolve: resolveMonthPart, accept: isNotConstruct },
  {
    template: `(במהלך )?${MONTH}`,
    resolve: resolveMonthPart,
    defaults: { monthOffset: 0 },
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
