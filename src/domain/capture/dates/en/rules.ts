import { defineRules } from '../defineRules';
import {
  resolveDay,
  resolveMonthPart,
  resolveNextDayOnWeekday,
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
import { PERIOD_PART } from '../types';
import {
  endsPhrase,
  isDayAlone,
  isDayAndMonth,
  isMonthAndDay,
  isAdverbial,
  isNotTitle,
  isWeekday,
} from './disambiguation';
import { RELATIVE_DAY_PREFIX } from './prefixes';
import { ENGLISH_TERMS } from './terms';

const BOUNDARIES = ['\\b(?<!\\d[/.:])', '(?![a-z\\d]|[/:.]\\d)'] as const;

const UNIT = '({dayUnit}|{monthUnit})';
const WEEK = '(the )?{weekOffset} (week|wk)';
const YEAR = '(,? (of )?{year}| (of )?{yearOffset} year)?';
const ANY_MONTH = `({month}${YEAR}|(the )?{monthOffset} month|(the )?month)`;
const IN = '(in|within|after)( about| around| exactly| the next)?';
const TIME_SUFFIX = "('s? time|' time| time| from now)?";

/** Holidays, titles and kinds of thing that contain a weekday or a relative day. */
const NAMES = [
  '(black|good|casual|freaky) friday|friday the 13th|(cyber|blue|manic|meatless|easter) monday',
  '(palm|easter|bloody|mothering) sunday|(shrove|super|giving|taco|ruby|patch|fat) tuesday',
  '(ash|sheffield) wednesday|wednesday addams|(maundy|holy|throwback) thursday|monday (motivation|blues)',
  'sunday (school|(news)?papers?|times|roast|league|crossword|best|scaries|funday|edition)',
  '{weekday} night (live|lights|fever|football)|(?<!to |the )(usa|psychology|india) today',
  'the (today|tonight) show|tomorrow never',
].join('|');

export const ENGLISH_RULES = defineRules(ENGLISH_TERMS, BOUNDARIES, [
  {
    template: '(the )?(last|past|previous) {weekday}|(the )?day before yesterday',
    resolve: resolveNoDate,
  },
  {
    template: NAMES,
    resolve: resolveNoDate,
    accept: ({ before }) => !/\b(?:on|by) $/.test(before),
  },
  {
    template: '(?<!day after )(later )?{relativeDay}',
    resolve: resolveRelativeDay,
    prefix: RELATIVE_DAY_PREFIX,
    accept: isAdverbial,
  },
  {
    template:
      'this (morning|afternoon|evening|arvo)|(the )?end of (the )?day|eod|cob|close of business',
    resolve: resolveRelativeDay,
  },
  {
    template: '(eod|cob|end of (the )?day|close of business) (on )?{relativeDay}',
    resolve: resolveRelativeDay,
  },
  {
    template: '(eod|cob|end of (the )?day|close of business) (on )?{weekday}',
    resolve: resolveWeekday,
  },
  {
    template: '(the )?day after (tomorrow|tmrw|tmr)|overmorrow',
    resolve: resolveRelativeDay,
    defaults: { dayOffset: 2 },
    accept: isNotTitle,
  },

  { template: '{weekday}((?<!day)\\.(?= ))?', resolve: resolveWeekday, accept: isWeekday },
  { template: '(the )?(this )?(next|nxt|coming|upcoming) {weekday}', resolve: resolveWeekday },
  { template: 'this {weekday}', resolve: resolveWeekday, defaults: { dayOffset: 0 } },
  { template: '(the )?{weekday} after next', resolve: resolveWeekday, defaults: { dayOffset: 8 } },
  { template: `{weekday},? (of )?${WEEK}|${WEEK},? (on |by )?{weekday}`, resolve: resolveWeekday },
  {
    template: '{weekday} week',
    resolve: resolveWeekday,
    defaults: { dayOffset: 8 },
    accept: endsPhrase,
  },
  { template: '{weekday},? in {count} weeks?', resolve: resolveWeekdayInWeeks },
  {
    template: '{weekday},? (the )?{ordinalDay}(?! (of )?{month}\\b)',
    resolve: resolveDay,
    accept: endsPhrase,
  },
  {
    template: '{weekday} {digitDay}(?! (of )?{month}\\b)',
    resolve: resolveNextDayOnWeekday,
    accept: (context) => context.date !== null && endsPhrase(context),
  },
  { template: '{weekday} the {day}(?! (of )?{month}\\b)', resolve: resolveDay, accept: endsPhrase },

  {
    template: `(later |(the )?{part} )?${WEEK}|(the )?{part}[ -]?(the )?week`,
    resolve: resolveWeek,
    accept: isAdverbial,
  },
  { template: 'eow', resolve: resolveWeek },
  { template: '(the )?week after next', resolve: resolveWeek, defaults: { weekOffset: 2 } },
  { template: '(this coming|the coming|{weekOffset}) (weekend|wknd)', resolve: resolveWeekend },
  {
    template: '((over|at|during) the |the )?(weekend|wknd)',
    resolve: resolveWeekend,
    accept: (context) =>
      (context.hasAffix || /^(?:over|at|during)/.test(context.text)) && endsPhrase(context),
  },

  {
    template: `${IN} {count} ?${UNIT}${TIME_SUFFIX}`,
    resolve: resolveDuration,
    accept: isNotTitle,
  },
  {
    template: `${IN} {count} (and a half ${UNIT}|${UNIT} and a half)`,
    resolve: resolveDurationAndHalf,
  },
  {
    template: `(in )?{count} ${UNIT} ((from|after) (now|{relativeDay}|(next |this )?{weekday})|later)`,
    resolve: resolveDuration,
    accept: isNotTitle,
  },
  {
    template: 'a {dayUnit} (on )?(today|{relativeDay}|{weekday})',
    resolve: resolveDuration,
    accept: ({ text }) => !text.startsWith('a d'),
  },
  {
    template: `${IN} {count} (business|working|work) days?|(the )?next (business|working) day`,
    resolve: resolveWorkingDays,
  },
  {
    template: '(in|within) 24 ?(hours|hrs|h)',
    resolve: resolveRelativeDay,
    defaults: { dayOffset: 1 },
  },
  {
    template: '(in|within) 48 ?(hours|hrs|h)',
    resolve: resolveRelativeDay,
    defaults: { dayOffset: 2 },
  },

  {
    template: `{month}(\\.? ?|[-/])(the )?(\\d\\d?-)?{day}${YEAR}`,
    resolve: resolveDay,
    accept: isMonthAndDay,
  },
  {
    template: `(the )?((\\d\\d?-)?{digitDay}(\\. ?|[ /-])?|{ordinalDay} |{day} (day )?of ){month}([-/]{year}|\\. {year}|${YEAR})`,
    resolve: resolveDay,
    accept: isDayAndMonth,
  },
  { template: '{year}(,? |[-/]){month}[ /-]{digitDay}', resolve: resolveDay },
  {
    template:
      '(the )?{day} (day )?of (the )?({monthOffset} )?month|(the )?{ordinalDay} {monthOffset} month|{monthOffset} month,? on the {day}',
    resolve: resolveDay,
  },
  { template: '(the )?{ordinalDay}', resolve: resolveDay, accept: isDayAlone },
  { template: `(the )?{ordinal} {weekday} (of |in )?${ANY_MONTH}`, resolve: resolveNthWeekday },
  {
    template: `(the )?{part}[ -]${ANY_MONTH}|(later )?{monthOffset} month`,
    resolve: resolveMonthPart,
  },
  {
    template: 'eom|month[ -]end',
    resolve: resolveMonthPart,
    defaults: { part: PERIOD_PART.end },
    accept: endsPhrase,
  },
  { template: '(the )?end of ((the |this )?quarter|{quarter})|eoq', resolve: resolveQuarterEnd },
  {
    template: "(the )?end of (the |{yearOffset} )?year|year[ -]end|eoy|new year'?s eve",
    resolve: resolveDay,
    defaults: { month: 12, day: 31 },
    accept: endsPhrase,
  },
  {
    template: '(christmas|xmas)( day)?',
    resolve: resolveDay,
    defaults: { month: 12, day: 25 },
    accept: (context) => context.isDeadline && endsPhrase(context),
  },
]);
