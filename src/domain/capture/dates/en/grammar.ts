import type { DateGrammar } from '../types';
import { PREFIX } from './prefixes';
import { ENGLISH_RULES } from './rules';

const REPETITION =
  'every(?: other| single| second| \\d+| week| month| year)?|each|' +
  '(?:daily|weekly|monthly|yearly|annually|biweekly|fortnightly)';
const NOT_DUE = 'from|since|of|about|re|regarding|than|not|except|after|between|starting|dated';
const DETERMINER = '(?<!(?:vitamin|plan|option|type|part) )a|my|our|your|their|any';
const PAST_VERB =
  '\\w+[^e]ed|did|had|went|came|sent|paid|bought|got|met|said|told|gave|took|made|wrote|left|' +
  'lost|spoke|broke|saw|found';
const PAST_CLAUSE = `(?:i|we|he|she|they|you|who|what) (?:\\w+ )?(?:${PAST_VERB})|was|were`;

export const ENGLISH_GRAMMAR: DateGrammar = {
  script: /[a-z]/,
  rules: ENGLISH_RULES,
  prefix: PREFIX,
  suffix: /^ (?:at the latest|latest$|deadline$|eod\b|cob\b)/,
  deadlineAffix: /\b(?:due|deadline|before|by|until|till?|later|latest|through|thru)\b/,
  rejectedBefore: new RegExp(`\\b(?:${REPETITION}|${NOT_DUE}|${DETERMINER}) $`),
  rejectedAfter: /^(?:'s\b|-[a-z]| ?%| (?:ago|(?:of )?(?:every|each) (?:week|month|year))\b)/,
  pastBefore: new RegExp(`\\b(?:${PAST_CLAUSE})(?: (?!to |will |is |and )\\w+){0,3} $`),
  subjectBefore: /\b(?:for|the|about(?: \w+){1,4}) $/,
};
