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

/** A word after which a number cannot be counting or ranking a noun. */
const FUNCTION_WORD =
  /^ (?:a|al|con|en|para|por|y|o|sin|antes|que|hay|tengo|[a-z]+[aei]r(?:l[eoa]s?|me|se)?)\b/;

function endsPhrase(context: PhraseContext): boolean {
  return isComplete(context) || FUNCTION_WORD.test(context.after);
}

/** After an article or an adjective "mañana" is the morning, and capitalised it starts a title. */
function isRelativeDay(context: PhraseContext): boolean {
  const { text, sourceText, before } = context;
  if (/^[A-Z][^A-Z]/.test(sourceText) && !isAtClauseStart(context) && !endsPhrase(context))
    return false;
  return text !== 'manana' || !/\b(?:la|una|media|cada|toda|esa|otra|misma|el) $/.test(before);
}

/** Streets and institutions are named after dates, "set" and "ago" are English, "mar" is the sea. */
function isDayAndMonth({ text, before, hasAffix }: PhraseContext): boolean {
  if (hasAffix) return true;
  if (/\b(?:calle|avenida|avda?|av|plaza|paseo|hospital|metro|colonia)\.? $/.test(before))
    return false;
  return !/^\w+ (?:set|ago)$|^[a-z]+ (?:de )?mar$|may$/.test(text);
}

function isWeekday(context: PhraseContext): boolean {
  const { text, sourceText, before, hasAffix } = context;
  if (/^(?:mar|dom)\.?$/.test(text))
    return isBeforeTime(context) && !/\b(?:a|al|con) $/.test(before);
  if (text.length <= 4) return hasAffix || isComplete(context) || isAtClauseStart(context);
  if (/\bel (?:dia )?$/.test(before)) return true;
  // Domingo is also a given name, and weekdays are not capitalised within a sentence.
  if (text === 'domingo' && /\b(?:a|con) $/.test(before)) return false;
  const isName = /^[A-Z][^A-Z]/.test(sourceText) && !isAtClauseStart(context);
  return (
    !isName || (text !== 'domingo' && !isBeforeCapitalizedWord(context)) || isBeforeTime(context)
  );
}

/** "El 15" is a date only if no noun follows and no noun such as "autobús" precedes. */
function isDayAlone(context: PhraseContext): boolean {
  const { text, before, isDeadline } = context;
  if (!endsPhrase(context) || !/\b(?:el|al|antes del) $/.test(before)) return false;
  if (isDeadline || text.startsWith('dia')) return true;
  return (
    /\d/.test(text) && !/\b(?:al|(?:en|con|por|es|coger|tomar|marcar|pulsar) el) $/.test(before)
  );
}

export const SPANISH_RULES = defineRules(SPANISH_TERMS, BOUNDARIES, [
  {
    template: `pasado {weekday}|{weekday} (pasado|anterior)|${WEEKEND} pasado|hoy (en|por) (dia|hoy)|dia de manana`,
    resolve: resolveNoDate,
  },
  {
    template:
      'santo domingo|{weekday} (santo|negro|addams|de (ramos|ceniza|pascua|resurreccion))|manana y (tarde|noche)',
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
    // Abril and Julio are given names.
    accept: (context) =>
      /^(?:en )?[a-z]{4,} /.test(context.text) &&
      endsPhrase(context) &&
      !/\b(?:a|con) $/.test(context.before),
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
