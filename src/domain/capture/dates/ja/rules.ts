import { defineRules } from '../defineRules';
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
import { isDayAlone, isMonthPeriod, isRelativeDay, isSetApart, isWeekday } from './disambiguation';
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
  { template: '{monthOffset}', resolve: resolveMonthPart, accept: isMonthPeriod },
  {
    template: '月末|月内',
    resolve: resolveMonthPart,
    defaults: { part: PERIOD_PART.end },
    accept: isMonthPeriod,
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
