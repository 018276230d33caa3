import { defineTerm, enumerateWords } from '../defineTerm';
import { LAST_ORDINAL, PERIOD_PART } from '../types';

const UNITS =
  'אחד|אחת שניים|שתיים|שנים|שני|שתי שלושה|שלוש ארבעה|ארבע חמישה|חמש שישה|שש שבעה|שבע שמונה תשעה|תשע'.split(
    ' ',
  );

/** Applies `format` to each spelling of the numbers 1 to 9. */
function formatUnits(format: (word: string) => string): string[] {
  return UNITS.map((words) => words.split('|').map(format).join('|'));
}

const CARDINALS = enumerateWords(
  [
    ...UNITS,
    'עשרה|עשר',
    ...formatUnits((word) => `${word} עשר|${word}-עשר|${word} עשרה`),
    'עשרים',
    ...formatUnits((word) => `עשרים ו${word}`),
    'שלושים',
    'שלושים ואחד|שלושים ואחת',
  ],
  1,
);

const ORDINALS = 'ראשון שני שלישי רביעי חמישי שישי|ששי שביעי שמיני תשיעי עשירי'.split(' ');

const MONTHS = (
  "ינואר|ינו' פברואר|פבר' מרץ|מרס|מארס אפריל|אפר' מאי יוני יולי אוגוסט|אוג' ספטמבר|ספט' " +
  "אוקטובר|אוק' נובמבר|נוב' דצמבר|דצמ'"
).split(' ');

const OFFSETS = {
  'שעבר|שעברה|הקודם|הקודמת|האחרון|האחרונה': -1,
  'הזה|הזאת|הזו|זה|הנוכחי': 0,
  'הבא|הבאה': 1,
};

export const HEBREW_TERMS = {
  relativeDay: defineTerm('dayOffset', {
    שלשום: -2,
    אתמול: -1,
    'היום|הערב|הלילה': 0,
    מחר: 1,
    'מחרתיים|מחרתים': 2,
  }),
  weekday: defineTerm('weekday', enumerateWords([...ORDINALS.slice(0, 6), 'שבת'], 0)),
  letterWeekday: defineTerm('weekday', enumerateWords(Array.from('אבגדהוש'), 0)),
  month: defineTerm('month', enumerateWords(MONTHS, 1)),
  digitMonth: defineTerm('month', {}, '\\d\\d?'),
  ordinalMonth: defineTerm('month', enumerateWords(ORDINALS, 1)),
  day: defineTerm('day', { ...CARDINALS, ...enumerateWords(ORDINALS, 1) }, '\\d\\d?'),
  digitDay: defineTerm('day', {}, '\\d\\d?'),
  year: defineTerm('year', {}, '(?:19|20)\\d\\d'),
  ordinal: defineTerm('ordinal', {
    ...enumerateWords(['ראשון|ראשונה', 'שני|שנייה|שניה', 'שלישי|שלישית', 'רביעי|רביעית'], 1),
    'אחרון|אחרונה': LAST_ORDINAL,
  }),
  count: defineTerm(
    'count',
    { ...CARDINALS, חצי: 0.5, ארבעים: 40, שישים: 60, תשעים: 90 },
    '\\d{1,3}',
  ),
  dayUnit: defineTerm('daysPerUnit', {
    'יום|ימים': 1,
    'יומיים|יומים': 2,
    'שבוע|שבועות': 7,
    'שבועיים|שבועים': 14,
  }),
  monthUnit: defineTerm('monthsPerUnit', {
    'חודש|חודשים': 1,
    חודשיים: 2,
    'שנה|שנים': 12,
    שנתיים: 24,
  }),
  weekOffset: defineTerm('weekOffset', { ...OFFSETS, הקרוב: 0 }),
  monthOffset: defineTerm('monthOffset', OFFSETS),
  yearOffset: defineTerm('yearOffset', OFFSETS),
  part: defineTerm('part', {
    'תחילת|תחלת': PERIOD_PART.start,
    אמצע: PERIOD_PART.middle,
    'סוף|יום האחרון של': PERIOD_PART.end,
  }),
};
