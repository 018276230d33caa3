import { defineTerm, enumerateWords } from '../defineTerm';
import { LAST_ORDINAL, PERIOD_PART } from '../types';

const CARDINALS = enumerateWords(
  [
    ...(
      'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince ' +
      'dieciseis diecisiete dieciocho diecinueve veinte veintiuno|veintiun veintidos veintitres ' +
      'veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve treinta'
    ).split(' '),
    'treinta y uno|treinta y un',
  ],
  1,
);

const ORDINALS =
  'primer|primero|1er segundo|2do tercer|tercero|3er cuarto|4to quinto sexto septimo octavo noveno'.split(
    ' ',
  );

function addTens(tens: string, units: string[]): string[] {
  return units.map((words) => words.replace(/[^|]+/g, (word) => `${tens} ${word}|${tens}${word}`));
}

const DAY_ORDINALS = enumerateWords(
  [
    ...ORDINALS,
    'decimo',
    ...addTens('decimo', ORDINALS),
    'vigesimo',
    ...addTens('vigesimo', ORDINALS),
    'trigesimo',
    'trigesimo primero',
  ],
  1,
);

const MONTHS = (
  'enero|ene febrero|feb marzo|mar|mzo abril|abr mayo|may junio|jun julio|jul agosto|ago ' +
  'septiembre|setiembre|sept|sep|set octubre|oct noviembre|nov diciembre|dic'
).split(' ');

const OFFSETS = {
  'pasado|pasada|anterior': -1,
  'este|esta|actual|en curso': 0,
  'proximo|proxima|prox|prox.|siguiente|que viene|q viene|que entra|entrante|otra': 1,
};

// Normalization turns the ordinal indicator of "1º" into the letter "o".
const DIGIT_DAY = '\\d\\d?(?:\\.?[o°]|ro|ero)?';

export const SPANISH_TERMS = {
  relativeDay: defineTerm('dayOffset', {
    'anteayer|antier|antes de ayer': -2,
    ayer: -1,
    hoy: 0,
    'manana|mnn|mnna|mna': 1,
    'pasado manana|pasadomanana|pasao manana|dia despues de manana': 2,
  }),
  weekday: defineTerm(
    'weekday',
    enumerateWords(
      'domingo|dom lunes|lun martes|mar miercoles|mierc|mier|mie jueves|jue viernes|vier|vie sabado|sab'.split(
        ' ',
      ),
      0,
    ),
  ),
  month: defineTerm('month', enumerateWords(MONTHS, 1)),
  day: defineTerm('day', { ...CARDINALS, 'primero|primer dia': 1 }, DIGIT_DAY),
  ordinalDay: defineTerm('day', DAY_ORDINALS),
  digitMonth: defineTerm('month', {}, '\\d\\d?'),
  year: defineTerm('year', {}, '(?:19|20)\\d\\d'),
  ordinal: defineTerm('ordinal', {
    ...enumerateWords(ORDINALS.slice(0, 5), 1),
    ultimo: LAST_ORDINAL,
  }),
  count: defineTerm(
    'count',
    {
      ...CARDINALS,
      'un|una': 1,
      'un par de': 2,
      'medio|media': 0.5,
      cuarenta: 40,
      sesenta: 60,
      noventa: 90,
    },
    '\\d{1,3}',
  ),
  dayUnit: defineTerm('daysPerUnit', {
    'dia|dias': 1,
    'semana|semanas|sem': 7,
    'quincena|quincenas': 15,
  }),
  monthUnit: defineTerm('monthsPerUnit', { 'mes|meses': 1, 'ano|anos': 12 }),
  weekOffset: defineTerm('weekOffset', OFFSETS),
  monthOffset: defineTerm('monthOffset', OFFSETS),
  yearOffset: defineTerm('yearOffset', OFFSETS),
  part: defineTerm('part', {
    'principio|principios|primeros|inicio|inicios|comienzo|comienzos': PERIOD_PART.start,
    'mediados|mitad': PERIOD_PART.middle,
    'fin|fines|final|finales|ultimo dia|ultimos|cierre': PERIOD_PART.end,
  }),
};
