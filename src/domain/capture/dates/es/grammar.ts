import type { DateGrammar } from '../types';
import { isPast } from './pastTense';
import { SPANISH_RULES } from './rules';

const DEADLINE =
  'antes del?|para antes del?|hasta|a mas tardar|como (?:muy tarde|maximo|tarde)|no mas tarde del?|vence|(?:fecha )?limite:?|plazo:?|para';
const NOT_DUE =
  'cada|todos los|los|las|del?|desde|sobre|entre|hace|un|una|ese|aquel|mi|su|nuestro|menos|excepto|salvo|no';

export const SPANISH_GRAMMAR: DateGrammar = {
  script: /[a-z]/,
  rules: SPANISH_RULES,
  prefix: new RegExp(
    `\\b(?:(?:${DEADLINE}|durante) (?:el )?|el |al |(?<=la (?:manana|tarde|noche) )del )(?:dia )?$`,
  ),
  suffix: /^ (?:a mas tardar|como (?:muy tarde|maximo))/,
  deadlineAffix: /\b(?:antes|hasta|tardar|tarde|maximo|vence|limite|plazo)\b/,
  rejectedBefore: new RegExp(`\\b(?:${NOT_DUE}) $`),
  rejectedAfter: /^(?: ?%| (?:de cada|de todos los|por ciento|pasado|veces|euros|pesos)\b)/,
  isPast,
  subjectBefore: /\b(?:para(?: el)?|sobre(?: \w+){1,4}) $/,
};
