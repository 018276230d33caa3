import { defineRules } from '../defineRules';
import { isAtClauseStart, isBeforeTime, isComplete } from '../phraseContext';
import { resolveDay, resolveMonthPart, resolveNthWeekday } from '../resolveCalendarDates';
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
import { JAPANESE_TERMS } from './terms';

// Japanese has no word boundaries, but a phrase cannot start within a number.
const BOUNDARIES = [
  '(?!(?<=[\\d〇一二三四五六七八九十百])[\\d〇一二三四五六七八九十])',
  '',
] as const;

const WEEKDAY = '{weekday}曜日?';
const YEAR = '(({year}年|令和{reiwaYear}年|{yearOffset})の? ?)?';
const ANY_MONTH = `(${YEAR}{month}月|{monthOffset})`;
const UNIT = '({dayUnit}|{monthUnit})';
/** 中, 内 and 頭 also start words: 中村, 内科, 頭金. */
const PART = '{part}(?!(?<=[中内頭])[一-龥])';
/** The weekday that calendars print after a date: "(金)". */
const WEEKDAY_NOTE = '( ?\\([日月火水木金土](曜日?)?([・,]?祝)?\\))?';

/** Words and names that start with a relative day. */
const RELATIVE_DAY_WORD =
  /^(?:明日(?:葉|香|花|美|菜|奈)|今日(?:子|日)|きょう(?:だい|み|と(?!り|ど)|し(?:つ|ゅ)|か[いし]|りょく|よう|そう|つう)|あす(?:か(?!ら)|なろ|み|ぱら)|あしたば)/;

function isRelativeDay(context: PhraseContext): boolean {
  const { text, before, after } = context;
  if (RELATIVE_DAY_WORD.test(text + after)) return false;
  // 説明日, 日本日程 and 勉強 written in kana (べんきょう) contain a relative day by accident.
  if (text.startsWith('明日')) return !/[説証照透]$/.test(before);
  if (text.startsWith('本日')) return !/[日基見絵資\d]$/.test(before);
  return !/^(?:きょう|あす)/.test(text) || !/[ぁ-ん]$/.test(before) || /[をはにへで]$/.test(before);
}

/** Programmes, and weekdays that describe a kind of thing: 金曜ロードショー, 日曜大工. */
function isWeekday({ after }: PhraseContext): boolean {
  return !/^(?:会(?![議社場計食])|ロードショー|ドラマ|劇場|大工|学校|市(?![役民場])|版|サスペンス|どうでしょう|美術館|討論|ダイヤ|限定|定休|休み|営業|診療|から夜ふかし|のダウンタウン|のたわわ)/.test(
    after,
  );
}

/** Without a month, "3日" is also three days. */
function isDayAlone(context: PhraseContext): boolean {
  const { text, before, after, isDeadline } = context;
  if (/[泊第週丸残]$|(?<![予契解節])約$|(?:あと|残り|週に|月に|最低|最大)$/.test(before))
    return false;
  if (
    /^に\d*[\d一二三]+(?:回|度|本|錠)|^ ?[\d一二三]+(?:回|度|本|錠|分|時間|個|万|歩|ページ)/.test(
      after,
    )
  )
    return false;
  if (isDeadline || text.includes('(') || isBeforeTime(context)) return true;
  if (/^(?:に|は)/.test(after)) return true;
  return (
    !/^[1一]日$/.test(text) &&
    (isComplete(context) || (isAtClauseStart(context) && after.startsWith(' ')))
  );
}

/** A period is a due date only with a particle or set apart: 週末起業 and 年末調整 are nouns. */
function isSetApart(context: PhraseContext): boolean {
  return context.hasAffix || isComplete(context) || context.after.startsWith(' ');
}

export const JAPANESE_RULES = defineRules(JAPANESE_TERMS, BOUNDARIES, [
  {
    template: `(この前|こないだ|この間|前回|先日|前)の?${WEEKDAY}|昨年末|先週末`,
    resolve: resolveNoDate,
  },
  { template: `{relativeDay}${WEEKDAY_NOTE}`, resolve: resolveRelativeDay, accept: isRelativeDay },

  {
    template: `((次|今度|つぎ|こんど)の|この)?${WEEKDAY}`,
    resolve: resolveWeekday,
    accept: isWeekday,
  },
  {
    template: `{weekOffset}の? ?(${WEEKDAY}|\\({weekday}\\)|{weekday}(?=まで|に|[ \\d]|$))`,
    resolve: resolveWeekday,
  },
  { template: `{count}週間?後の${WEEKDAY}`, resolve: resolveWeekdayInWeeks },

  { template: `{weekOffset}(の?${PART})?(?<!末)`, resolve: resolveWeek },
  { template: '週明け', resolve: resolveWeek, defaults: { weekOffset: 1 } },
  {
    template: '(この|今度の|次の|{weekOffset}の?)?土日',
    resolve: resolveWeekend,
    accept: isSetApart,
  },
  { template: '週内', resolve: resolveWeek },
  { template: '{weekOffset}(の週)?末|(この|今度の|次の)週末', resolve: resolveWeekend },
  {
    template: '週末',
    resolve: resolveWeekend,
    accept: ({ after }) => !/^(?:婚|起業|限定|農業|料金)/.test(after),
  },

  {
    template: `({relativeDay}から|今から)?{count}${UNIT}(後|以内)|({relativeDay}から|今から|あと){count}${UNIT}で`,
    resolve: resolveDuration,
  },
  { template: `{count}${UNIT}半(後|以内)`, resolve: resolveDurationAndHalf },
  { template: '半年(後|以内)', resolve: resolveDuration, defaults: { monthsPerUnit: 6 } },
  { template: '半月(後|以内)', resolve: resolveDuration, defaults: { daysPerUnit: 15 } },
  { template: '{count}営業日(後|以内)|翌営業日', resolve: resolveWorkingDays },

  { template: `${ANY_MONTH}の? ?(\\d\\d?日?[-~〜])?{day}日${WEEKDAY_NOTE}`, resolve: resolveDay },
  {
    template: `${YEAR}{month}月{day}(?![\\d時件日つ個回人%])`,
    resolve: resolveDay,
    accept: isSetApart,
  },
  {
    template: `({year}/)?(?<![/.]){month}/{day}(?= ?\\([日月火水木金土])${WEEKDAY_NOTE}`,
    resolve: resolveDay,
  },
  {
    template: `(\\d\\d?日?[-~〜])?(?<![/.]){day}日${WEEKDAY_NOTE}`,
    resolve: resolveDay,
    accept: isDayAlone,
  },
  {
    template: `${ANY_MONTH}の? ?(第{ordinal}|{lastOrdinal})${WEEKDAY}`,
    resolve: resolveNthWeekday,
  },
  // Without a month, 第2水曜 is a monthly schedule.
  { template: `(第{ordinal}|{lastOrdinal})${WEEKDAY}`, resolve: resolveNoDate },
  { template: 'ついたち', resolve: resolveDay, defaults: { day: 1 } },
  { template: `${ANY_MONTH}の?最初の${WEEKDAY}`, resolve: resolveNthWeekday },
  { template: `${ANY_MONTH}の?月?${PART}`, resolve: resolveMonthPart },
  { template: '{monthOffset}', resolve: resolveMonthPart, accept: isSetApart },
  {
    template: '月末|月内',
    resolve: resolveMonthPart,
    defaults: { part: PERIOD_PART.end },
    accept: isSetApart,
  },
  { template: '月初め?', resolve: resolveMonthPart, accept: isSetApart },
  {
    template: '年末|年内|{yearOffset}(中|末|いっぱい)',
    resolve: resolveDay,
    defaults: { month: 12, day: 31 },
    accept: isSetApart,
  },
  {
    template: '今?年度(末|内|中)',
    resolve: resolveDay,
    defaults: { month: 3, day: 31 },
    accept: isSetApart,
  },
]);
