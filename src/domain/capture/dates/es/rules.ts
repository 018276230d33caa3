import { defineRules } from '../defineRules';
import { isAtClauseStart } from '../phraseContext';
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
  isRelativeDay,
  isWeekday,
} from './disambiguation';
import { SPANISH_TERMS } from './terms';

const BOUNDARIES = ['\\b(?<!\\d[/.:])', '(?![a-z\\d]|[/:.]\\d)'] as const;

const UNIT = '({dayUnit}|{monthUnit})';
const WEEK = '(la )?({weekOffset} semana|semana {weekOffset})';
const MONTH = '({monthOffset} mes|mes {monthOffset})';
const YEAR = '(,? (del? )?(ano )?{year}| del? ({yearOffset} ano|ano {yearOffset}))?';
const ANY_MONTH = `((mes de )?{month}${YEAR}|${MONTH}|mes)`;
const IN = '(en|dentro de|de aqui a|en un plazo de|en los proximos|en las proximas)( unos| unas)?';
const NEXT = '(proximo|prox\\.?|siguiente)';
const WEEKEND = '(fin de semana|finde)';

export const SPANISH_RULES = defineRules(SPANISH_TERMS, BOUNDARIES, [
  {
    template: `pasado {weekday}|{weekday} (pasado|anterior)|${WEEKEND} pasado|hoy (en|por) (dia|hoy)|dia de manana`,
    resolve: resolveNoDate,
  },
  {
    template:
      'santo domingo|{weekday} (santo|negro|addams|de (ramos|ceniza|pascua|resurreccion))|manana [yo] (tarde|noche)',
    resolve: resolveNoDate,
  },
  {
    template: '(el dia de )?{relativeDay}( mismo)?',
    resolve: resolveRelativeDay,
    accept: isRelativeDay,
  },
  {
    template: 'esta (misma )?(noche|tarde|manana)|(al )?final del dia',
    resolve: resolveRelativeDay,
  },

  { template: '{weekday}((?<=\\b\\w\\w\\w)\\.(?= ))?', resolve: resolveWeekday, accept: isWeekday },
  {
    template: `(este )?${NEXT} {weekday}|(este )?{weekday} (proximo|que? viene|q viene|que entra|siguiente)`,
    resolve: resolveWeekday,
  },
  { template: 'este (mismo )?{weekday}', resolve: resolveWeekday, defaults: { dayOffset: 0 } },
  { template: `{weekday},? (de )?${WEEK}|${WEEK},? (el )?{weekday}`, resolve: resolveWeekday },
  {
    template: '{weekday},? (en|dentro de|de dentro de) {count} semanas?',
    resolve: resolveWeekdayInWeeks,
  },
  {
    template: `(este |${NEXT} )?{weekday},? (dia )?{day}(?! (de )?{month}\\b)`,
    resolve: resolveDay,
    accept: endsPhrase,
  },
  {
    template: '{weekday} {day}(?! (de )?{month}\\b)',
    resolve: resolveNextDayOnWeekday,
    accept: (context) => context.date !== null && isAtClauseStart(context),
  },

  {
    template: `(al? )?{part} de (${WEEK}|la semana)|a (?!fin ){part} de semana|${WEEK}|esta misma semana`,
    resolve: resolveWeek,
  },
  {
    template: `(este |${NEXT} )${WEEKEND}|${WEEKEND} (que viene|proximo)`,
    resolve: resolveWeekend,
  },
  { template: WEEKEND, resolve: resolveWeekend, accept: ({ hasAffix }) => hasAffix },

  {
    template: `${IN} {count} ${UNIT}( mas| a partir de hoy)?(?! de [a-z]{4})`,
    resolve: resolveDuration,
  },
  { template: `${IN} ({count} )?${UNIT} y medi[oa]`, resolve: resolveDurationAndHalf },
  {
    template: `(en )?{count} ${UNIT} (a partir del?|despues del?|desde( el)?) (ahora|{relativeDay}|{weekday})`,
    resolve: resolveDuration,
  },
  {
    template: '(de )?({relativeDay}|{weekday}) en ocho( dias)?',
    resolve: resolveDuration,
    defaults: { daysPerUnit: 7 },
  },
  {
    template: `${IN} {count} dias? (habil(es)?|laborables?|laborales)`,
    resolve: resolveWorkingDays,
  },

  {
    template: `(${NEXT} )?(dia )?(\\d\\d?-)?({day}( de | ?|[-/])|{ordinalDay} de ){month}([-/]{year}|${YEAR})`,
    resolve: resolveDay,
    accept: isDayAndMonth,
  },
  {
    template: `(en )?{month} {day}${YEAR}`,
    resolve: resolveDay,
    accept: isMonthAndDay,
  },
  { template: `(dia )?{day} del? (${MONTH}|mes)|${MONTH},? el (dia )?{day}`, resolve: resolveDay },
  {
    template: `(?<=\\b(el|al|del) )(${NEXT} )?(dia )?{day}`,
    resolve: resolveDay,
    accept: isDayAlone,
  },
  { template: '(?<=\\bd?el ){day} del {digitMonth}', resolve: resolveDay, accept: endsPhrase },
  { template: `{ordinal} {weekday} del? ${ANY_MONTH}`, resolve: resolveNthWeekday },
  { template: `(al? )?{part} del? ${ANY_MONTH}|${MONTH}`, resolve: resolveMonthPart },
  {
    template: `antes de que (acabe|termine|finalice) (el )?${ANY_MONTH}`,
    resolve: resolveMonthPart,
    defaults: { part: PERIOD_PART.end },
  },
  {
    template: '(al? )?(fin|final|finales|cierre) del? (este )?trimestre',
    resolve: resolveQuarterEnd,
  },
  {
    template:
      '(al? )?(fin|fines|final|finales) del? (este )?ano|antes de que (acabe|termine) el ano',
    resolve: resolveDay,
    defaults: { month: 12, day: 31 },
  },
]);
