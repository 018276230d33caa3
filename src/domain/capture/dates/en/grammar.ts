import type { DateGrammar } from '../types';
import { isPast } from './pastTense';
import { PREFIX } from './prefixes';
import { ENGLISH_RULES } from './rules';

const REPETITION =
  'every(?: other| single| second| \\d+| week| month| year)?|each|' +
  '(?:daily|weekly|monthly|yearly|annually|biweekly|fortnightly)';
const NOT_DUE = 'from|since|of|about|re|regarding|than|not|except|after|between|starting|dated';
const DETERMINER = '(?<!(?:vitamin|plan|option|type|part) )a|my|our|your|their|any';

export const ENGLISH_GRAMMAR: DateGrammar = {
  script: /[a-z]/,
  rules: ENGLISH_RULES,
  prefix: PREFIX,
  suffix: /^ (?:at the latest|latest$|deadline$|eod\b|cob\b)/,
  deadlineAffix: /\b(?:due|deadline|before|by|until|till?|later|latest|through|thru)\b/,
  rejectedBefore: new RegExp(`\\b(?:${REPETITION}|${NOT_DUE}|${DETERMINER}) $`),
  rejectedAfter:
    /^(?:'s\b|-[a-z]| ?%| (?:ago|miles|km|dollars|bucks|(?:of )?(?:every|each) (?:week|month|year))\b)/,
  isPast,
  subjectBefore: /\b(?:for|the|about(?: \w+){1,4}) $/,
};
