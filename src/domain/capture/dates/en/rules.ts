import { defineRules } from '../defineRules';
import {
  isAtClauseStart,
  isBeforeCapitalizedWord,
  isBeforeTime,
  isComplete,
} from '../phraseContext';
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
import { PERIOD_PART } from '../types';
import type { PhraseContext } from '../types';
import { ENGLISH_TERMS } from './terms';

const BOUNDARIES = ['\\b(?<!\\d[/.:])', '(?![a-z\\d]|[/:.]\\d)'] as const;

const UNIT = '({dayUnit}|{monthUnit})';
const WEEK = '(the )?{weekOffset} (week|wk)';
const YEAR = '(,? (of )?{year}| (of )?{yearOffset} year)?';
const ANY_MONTH = `({month}${YEAR}|(the )?{monthOffset} month|(the )?month)`;
const IN = '(in|within|after)( about| around| exactly| the next)?';
const TIME_SUFFIX = "('s? time|' time| time| from now)?";

/** A word after which a number cannot be counting or ranking a noun. */
const FUNCTION_WORD =
  /^ (?:at|to|for|with|and|or|so|if|re|about|before|after|by|in|on|from|then|please|pls|because|when|i|we)\b/;

function endsPhrase(context: PhraseContext): boolean {
  return isComplete(context) || FUNCTION_WORD.test(context.after);
}

/** Rejects names and titles: "Sunday Times", "The Today Show". */
function isNotName(context: PhraseContext): boolean {
  const isCapitalized = /^[A-Z]/.test(context.sourceText);
  const isIntroduced = context.hasAffix && !/\bthe $/.test(context.before);
  return (
    !isCapitalized || !isBeforeCapitalizedWord(context) || isIntroduced || isAtClauseStart(context)
  );
}

function isWeekday(context: PhraseContext): boolean {
  const { text, sourceText, before, hasAffix } = context;
  if (!/^(?:sun|mon|wed|sat)$/.test(text)) return isNotName(context);
  if (isBeforeTime(context)) return true;
  if (
    sourceText === 'SAT' ||
    /\b(?:the|a|some|of|in|get|to|i|we|he|she|they|morning|full|direct|more|no) $/.test(before)
  )
    return false;
  if (hasAffix) return endsPhrase(context) || (text !== 'sun' && !/^ nav/.test(context.after));
  return isComplete(context) || (isAtClauseStart(context) && /^(?:mon|wed)$/.test(text));
}

function isMonthAndDay(context: PhraseContext): boolean {
  // "May" and "march" are verbs, and a number word or an ordinal word often starts a noun phrase.
  const isAmbiguous =
    /^(?:may|march) \d+$|^[a-z. -]+$/.test(context.text) && !/ of /.test(context.text);
  if (/\b(?:i|we|you|they|it|he|she) $/.test(context.before)) return false;
  return !isAmbiguous || context.hasAffix || endsPhrase(context) || isAtClauseStart(context);
}

function isDayAndMonth(context: PhraseContext): boolean {
  return !/\d may$/.test(context.text) || !/^ (?:be|not|have|need|take)\b/.test(context.after);
}

/** "The 3rd" is a date only if no noun follows, and "the third" only after a preposition too. */
function isDayAlone(context: PhraseContext): boolean {
  const { text, before, hasAffix } = context;
  if (/\b(?:to|for) (?:the )?$/.test(before) && !/\d/.test(text)) return false;
  if (isAtClauseStart(context) && hasAffix) return isComplete(context);
  return (hasAffix || (/^the \d/.test(text) && isComplete(context))) && endsPhrase(context);
}

export const ENGLISH_RULES = defineRules(ENGLISH_TERMS, BOUNDARIES, [
  {
    template: '(the )?(last|past|previous) {weekday}|(the )?day before yesterday|friday the 13th',
    resolve: resolveNoDate,
  },
  { template: '(later )?{relativeDay}', resolve: resolveRelativeDay, accept: isNotName },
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
  },

  { template: '{weekday}', resolve: resolveWeekday, accept: isWeekday },
  { template: '(the )?(this )?(next|nxt|coming|upcoming) {weekday}', resolve: resolveWeekday },
  { template: 'this {weekday}', resolve: resolveWeekday, defaults: { dayOffset: 0 } },
  { template: '(the )?{weekday} after next', resolve: resolveWeekday, defaults: { dayOffset: 8 } },
  { template: `{weekday},? (of )?${WEEK}|${WEEK},? (on |by )?{weekday}`, resolve: resolveWeekday },
  { template: '{weekday},? in {count} weeks?', resolve: resolveWeekdayInWeeks },
  {
    template: '{weekday},? (the )?{ordinalDay}(?! (of )?{month}\\b)',
    resolve: resolveDay,
    accept: endsPhrase,
  },
  {
    template: '{weekday} (the )?{digitDay}(?! (of )?{month}\\b)',
    resolve: resolveDay,
    accept: endsPhrase,
  },

  {
    template: `(later |(the )?{part} )?${WEEK}|(the )?{part}[ -]?(the )?week`,
    resolve: resolveWeek,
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

  { template: `${IN} {count} ?${UNIT}${TIME_SUFFIX}`, resolve: resolveDuration },
  {
    template: `${IN} {count} (and a half ${UNIT}|${UNIT} and a half)`,
    resolve: resolveDurationAndHalf,
  },
  {
    template: `(in )?{count} ${UNIT} ((from|after) (now|{relativeDay}|(next |this )?{weekday})|later)`,
    resolve: resolveDuration,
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
    template: `(the )?((\\d\\d?-)?{digitDay}[ -]?|{ordinalDay} |{day} (day )?of ){month}(-{year}|${YEAR})`,
    resolve: resolveDay,
    accept: isDayAndMonth,
  },
  { template: '{year},? {month} {digitDay}', resolve: resolveDay },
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
]);
