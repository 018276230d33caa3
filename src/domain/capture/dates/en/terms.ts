import { defineTerm, enumerateWords } from '../defineTerm';
import type { Lexicon } from '../defineTerm';
import { LAST_ORDINAL, PERIOD_PART } from '../types';

const CARDINALS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen twenty'
).split(' ');

const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');

/** Extends the words for 1 to 20 up to 31. */
function listNumberWords(words: string[], thirtyWord: string): Lexicon {
  const addTens = (tens: string, units: string[]) =>
    units.map((unit) => `${tens} ${unit}|${tens}-${unit}`);
  return enumerateWords(
    [
      ...words,
      ...addTens('twenty', words.slice(0, 9)),
      thirtyWord,
      ...addTens('thirty', words.slice(0, 1)),
    ],
    1,
  );
}

const CARDINAL_WORDS = listNumberWords(CARDINALS, 'thirty');
const ORDINAL_WORDS = listNumberWords(ORDINALS, 'thirtieth');

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday|tues|tue|teusday',
  'wednesday|weds|wensday|wendsday|wednsday',
  'thursday|thurs|thur|thu|thrusday',
  'friday|fri|firday',
  'saturday',
];
/** Abbreviations that are also words. */
const SHORT_WEEKDAYS = { sun: 0, mon: 1, wed: 3, sat: 6 };

const MONTHS = (
  'january|jan february|feb|febuary march|mar april|apr may june|jun july|jul august|aug ' +
  'september|sept|sep october|oct november|nov december|dec'
).split(' ');

const OFFSETS = {
  'last|previous|past|this past': -1,
  'this|current|this current': 0,
  'next|nxt|coming|this coming|following|upcoming': 1,
};

export const ENGLISH_TERMS = {
  relativeDay: defineTerm('dayOffset', {
    yesterday: -1,
    'today|tdy|2day|tonight|tonite|2nite': 0,
    'tomorrow|tomorow|tommorow|tommorrow|tomoro|tomo|tmrw|tmr|tmw|tmrow|2moro|2morrow': 1,
  }),
  weekday: defineTerm('weekday', { ...enumerateWords(WEEKDAYS, 0), ...SHORT_WEEKDAYS }),
  month: defineTerm('month', enumerateWords(MONTHS, 1)),
  day: defineTerm('day', { ...CARDINAL_WORDS, ...ORDINAL_WORDS }, '\\d\\d?(?:st|nd|rd|th)?'),
  digitDay: defineTerm('day', {}, '\\d\\d?(?:st|nd|rd|th)?'),
  ordinalDay: defineTerm('day', ORDINAL_WORDS, '\\d\\d?(?:st|nd|rd|th)'),
  year: defineTerm('year', {}, '(?:19|20)\\d\\d'),
  ordinal: defineTerm(
    'ordinal',
    { ...enumerateWords(ORDINALS.slice(0, 5), 1), 'last|final': LAST_ORDINAL },
    '[1-5](?:st|nd|rd|th)',
  ),
  quarter: defineTerm('ordinal', enumerateWords(['q1', 'q2', 'q3', 'q4'], 1)),
  count: defineTerm(
    'count',
    {
      ...CARDINAL_WORDS,
      'a|an|another': 1,
      'a couple|a couple of': 2,
      'half a': 0.5,
      'forty five|forty-five': 45,
      sixty: 60,
      ninety: 90,
    },
    '\\d{1,3}',
  ),
  dayUnit: defineTerm('daysPerUnit', {
    'day|days|d': 1,
    'week|weeks|wk|wks|w': 7,
    'fortnight|fortnights': 14,
  }),
  monthUnit: defineTerm('monthsPerUnit', {
    'month|months|mo|mos|mth|mths': 1,
    'year|years|yr|yrs': 12,
  }),
  weekOffset: defineTerm('weekOffset', OFFSETS),
  monthOffset: defineTerm('monthOffset', OFFSETS),
  yearOffset: defineTerm('yearOffset', OFFSETS),
  part: defineTerm('part', {
    'start of|beginning of|early|early in|first day of|first week of': PERIOD_PART.start,
    'middle of|mid': PERIOD_PART.middle,
    'end of|late|last day of|last week of': PERIOD_PART.end,
  }),
};
