import { defineRules } from './defineRules';
import { defineTerm } from './defineTerm';
import { isAtClauseEnd, isAtClauseStart, isBeforeTime, isComplete } from './phraseContext';
import { isYearFirstRegion } from './regions';
import { resolveDay, resolveNumericDate } from './resolveCalendarDates';
import type { DateResolver, PhraseContext } from './types';

const TERMS = {
  first: defineTerm('firstNumber', {}, '\\d\\d?'),
  second: defineTerm('secondNumber', {}, '\\d\\d?'),
  day: defineTerm('day', {}, '\\d\\d?'),
  month: defineTerm('month', {}, '\\d\\d?'),
  year: defineTerm('year', {}, '20\\d\\d'),
  shortYear: defineTerm('year', {}, '\\d\\d'),
};

const BOUNDARIES = [
  '(?<![\\da-z$€£₪¥+=]|\\d[/.:,-]|[a-z][/-])',
  '(?![\\da-z%°"]|[/.:,]\\d)',
] as const;

const FRACTION_OR_NAME = /^(?:1\/[234]|2\/3|3\/4|24\/7|[79]\/11)$/;
const TOOL_SIZE = /^(?:[1357]\/8|1?[13579]\/16)$/;
const HEBREW_LETTER = /[א-ת]/;
const JAPANESE_CHARACTER = /[\u3040-\u30ff\u4e00-\u9fff]/;
const MAX_SHORT_YEAR_OFFSET = 15;

/** A word after which a number is a label, a score or a size. */
const LABEL_BEFORE = new RegExp(
  '(?:^|[^a-zא-ת])[ובלה]{0,2}(?:' +
    'pages?|pp?|chapters?|ch|section|parts?|steps?|episodes?|season|exercises?|questions?|size|' +
    'apt|apartment|unit|grade|scored?|rated?|rating|got|ratio|split|odds|a|an|' +
    'paginas?|capitulos?|parte|paso|temas?|talla|nota|puerta|ejercicios?|' +
    "עמוד|עמודים|עמ'|פרק|סעיף|חלק|שלב|תרגיל|שאלה|מידה|ציון|דירוג|מחיר|ריבית" +
    ')[.:]? ?$|(?:サイズ|評価|進捗|残り|全体の|ページ|さじ|カップ)[はが:]? ?$',
);
const VERSION_BEFORE = /(?:[a-z]\.?|גי?רס[הת]|バージョン) ?$/;

/** A unit after which a number is a quantity. */
const UNIT_AFTER = new RegExp(
  "^(?:''|[ -]?(?:" +
    'in(?= ?$|\\.)|inch(?:es)?|ft|foot|feet|mm|cm|m|km|miles?|kg|kilos?|g|lbs?|pounds?|oz|ounces?|' +
    'l|lit(?:er|re|ro)s?|ml|gal|gallons?|cups?|tsp|tbsp|teaspoons?|tablespoons?|dozen|hours?|hrs?|' +
    'size|scale|length|sleeves?|stars?|' +
    'pulgadas?|tazas?|cucharad(?:it)?as?|docenas?|horas?|metros?|libras?|estrellas|partes|' +
    'כוס|כוסות|כפית|כף|קילו|ק"ג|ליטר|מטר|מטרים|ס"מ|מ"מ|ק"מ|צול|אינץ|שעה|שעות|אחוז|ש"ח|שח|שקל|שקלים|מיליון|אלף|חדרים|כוכבים' +
    ')(?![a-zא-ת])| ?(?:[₪€%]|カップ|インチ|サイズ|スケール)|[個本枚量点](?![一-龥])|程度|ずつ|カット|ページ|拍子|に(?:切|減|カット|縮))',
);

/** A word after which a small fraction is a share of something. */
const SHARE_AFTER = /^ (?:of|off|days?|time|price|full|done|del?)\b/;

function isUnlabeled({ before, after }: PhraseContext): boolean {
  return !LABEL_BEFORE.test(before) && !UNIT_AFTER.test(after);
}

function isSlashDate(context: PhraseContext): boolean {
  if (!isUnlabeled(context)) return false;
  if (isBeforeTime(context)) return true;
  const { text, before, after, hasAffix, isDeadline } = context;
  // Japanese lines commonly start with a date, and put a fraction after its noun.
  if (before === '' && JAPANESE_CHARACTER.test(after)) return true;
  const hasDateAffix = isDeadline || (hasAffix && !/\b(?:to|for|the|para) $/.test(before));
  if (FRACTION_OR_NAME.test(text)) return hasDateAffix;
  if (TOOL_SIZE.test(text))
    return hasDateAffix || isAtClauseEnd(context) || /^ (?:at|with|en|con) /.test(after);
  return !(/^\d\/(?:\d|10)$/.test(text) && SHARE_AFTER.test(after));
}

/** "15.4" is a date in Hebrew. In the other languages it is nearly always a decimal. */
function isDottedDate(context: PhraseContext): boolean {
  const { text, before, after, isDeadline } = context;
  if (!isUnlabeled(context)) return false;
  if (!HEBREW_LETTER.test(before + after)) {
    return /^\d\d\.0\d$/.test(text) && context.hasAffix && isComplete(context);
  }
  if (VERSION_BEFORE.test(before)) return false;
  if (isDeadline || /(?:^| )(?:ו?[בה]|תאריך|בתאריך)[- ]?$/.test(before)) return true;
  const isDecimal = /^\d\.5$/.test(text) || /(?:^| )ל[- ]?$/.test(before);
  return (
    isBeforeTime(context) || (!isDecimal && (isAtClauseEnd(context) || isAtClauseStart(context)))
  );
}

/** "4-22" is usually a range or a score. */
function isHyphenatedDate(context: PhraseContext): boolean {
  return /\b(?:on|by|due|el) $/.test(context.before) && isUnlabeled(context) && isComplete(context);
}

/** "1.6.27" can be a version number. */
function isShortYearDate(context: PhraseContext): boolean {
  const { text, before, hasAffix } = context;
  if (!isUnlabeled(context)) return false;
  if (!text.includes('.') || /(?:^|\.)0/.test(text)) return true;
  return !VERSION_BEFORE.test(before) || (hasAffix && !/\b(?:to|for) $/.test(before));
}

const resolveShortYearDate: DateResolver = (fields, options) => {
  const { firstNumber, secondNumber, year } = fields;
  const yearFirstDate =
    isYearFirstRegion(options.regionCode) &&
    resolveDay({ year: firstNumber, month: secondNumber, day: year }, options);
  const date = yearFirstDate || resolveNumericDate(fields, options);
  const maxYear = parseInt(options.referenceDate, 10) + MAX_SHORT_YEAR_OFFSET;
  return date && parseInt(date, 10) <= maxYear ? date : null;
};

/** Dates written in digits alone, which belong to no language. */
export const NUMERIC_RULES = defineRules(TERMS, BOUNDARIES, [
  { template: '{year}[-/.]{month}[-/.]{day}(?!-\\d)', resolve: resolveDay },
  {
    template: '{first}[-/.]{second}[-/.]{year}(?!-\\d)',
    resolve: resolveNumericDate,
  },
  {
    template: '{first}(/{second}/|\\.{second}\\.|-{second}-){shortYear}(?!-\\d)',
    resolve: resolveShortYearDate,
    accept: isShortYearDate,
  },
  // The end of a range such as "3/15-3/18".
  {
    template: '\\d\\d?/\\d\\d?[-~〜]{first}/{second}',
    resolve: resolveNumericDate,
    accept: isUnlabeled,
  },
  {
    template: '{first}-{second}(?!-\\d)',
    resolve: resolveNumericDate,
    accept: isHyphenatedDate,
  },
  { template: '{first}/{second}(?!-\\d)', resolve: resolveNumericDate, accept: isSlashDate },
  { template: '{day}\\.{month}(?!-\\d)', resolve: resolveDay, accept: isDottedDate },
]);
