import type { DateGrammar } from '../types';
import { isPast } from './pastTense';
import { HEBREW_RULES } from './rules';

const DEADLINE = 'עד|לפני|לא יאוחר מ-?|לכל המאוחר|דדליין:?|תאריך יעד:?';
const PREFIX_LETTER = '(?:[בלה]-? ?)';
const NOT_DUE = 'כל|בכל|לכל|מדי|ימי|בימי|של|על|מאז|החל|בין|אחרי|לגבי|לא|חוץ';

export const HEBREW_GRAMMAR: DateGrammar = {
  script: /[א-ת]/,
  rules: HEBREW_RULES,
  prefix: new RegExp(
    `(?<![א-ת])(?:(?:${DEADLINE}) ?(?:[בל]?תאריך )?${PREFIX_LETTER}?|ו?[בל]תאריך (?:ה-?)?|ו?[בל]-? ?|ה-|ו)$`,
  ),
  suffix: /^ (?:לכל המאוחר|הכי מאוחר)/,
  deadlineAffix: /עד|לפני|יאוחר|מאוחר|דדליין|יעד/,
  // The prefix מ is "from", and ה before a word is the article of "the second".
  rejectedBefore: new RegExp(`(?:^|[ (])(?:(?:${NOT_DUE}) |ו?מה?-?|ו?ה)$`),
  rejectedAfter: /^(?: ?%| (?:בכל|לכל|כל) (?:שבוע|חודש|שנה)| שעבר)/,
  isPast,
  subjectBefore: /(?:^| )(?:ל-?|(?:על|לגבי)(?: [^ ]+){1,3} ב?-?)$/,
};
