import { defineTerm, enumerateWords } from '../defineTerm';
import type { Term } from '../defineTerm';
import { LAST_ORDINAL, PERIOD_PART } from '../types';
import type { DateFields } from '../types';

const KANJI_DIGITS = '〇一二三四五六七八九';
const NUMBER =
  '\\d{1,3}|[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九][〇一二三四五六七八九]?';
const REIWA_YEAR_OFFSET = 2018;

/** Reads Arabic digits and kanji numerals, both counted (二十三) and positional (二〇二七). */
function parseNumber(text: string): number {
  const digits = text
    .replace(/^十/, '一十')
    .replace(/十$/, '〇')
    .replace('十', '')
    .replace(/\D/g, (kanji) => String(KANJI_DIGITS.indexOf(kanji)));
  return Number(digits);
}

function defineNumberTerm(field: keyof DateFields, numeralPattern = NUMBER): Term {
  return { field, words: [], numeralPattern, parse: parseNumber };
}

export const JAPANESE_TERMS = {
  relativeDay: defineTerm('dayOffset', {
    '一昨日|おととい': -2,
    '昨日|きのう': -1,
    '今日|本日|きょう|今夜|今晩|こんや': 0,
    '明日|あした|あす|明晩|明朝': 1,
    '明後日|あさって': 2,
    '明々後日|明明後日|しあさって': 3,
  }),
  weekday: defineTerm('weekday', enumerateWords(Array.from('日月火水木金土'), 0)),
  weekOffset: defineTerm('weekOffset', {
    先々週: -2,
    '先週|前週': -1,
    '今週|こんしゅう': 0,
    '来週|次週|翌週|らいしゅう': 1,
    '再来週|翌々週|さらいしゅう': 2,
  }),
  monthOffset: defineTerm('monthOffset', {
    先々月: -2,
    '先月|前月': -1,
    '今月|当月': 0,
    '来月|翌月': 1,
    '再来月|翌々月': 2,
  }),
  yearOffset: defineTerm('yearOffset', {
    '去年|昨年': -1,
    '今年|本年': 0,
    '来年|翌年': 1,
    再来年: 2,
  }),
  year: defineNumberTerm('year', '(?:19|20)\\d\\d|二〇[〇一二三四五六七八九]{2}'),
  reiwaYear: {
    ...defineNumberTerm('year'),
    parse: (text) => REIWA_YEAR_OFFSET + parseNumber(text),
  },
  month: defineNumberTerm('month'),
  day: defineNumberTerm('day'),
  count: defineNumberTerm('count'),
  ordinal: defineNumberTerm('ordinal', '[1-5一二三四五]'),
  lastOrdinal: defineTerm('ordinal', { '最終|最後の': LAST_ORDINAL }),
  dayUnit: defineTerm('daysPerUnit', { '日|日間': 1, '週|週間': 7 }),
  monthUnit: defineTerm('monthsPerUnit', { 'か月|ヶ月|ケ月|カ月|ヵ月|箇月': 1, 年: 12 }),
  part: defineTerm('part', {
    '初め|はじめ|始め|初旬|上旬|初頭|頭|あたま|明け|前半': PERIOD_PART.start,
    '中旬|半ば|なかば': PERIOD_PART.middle,
    '末|末日|下旬|終わり|いっぱい|一杯|中|内|後半|最終日': PERIOD_PART.end,
  }),
} satisfies Record<string, Term>;
