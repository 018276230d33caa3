import {
  isAtClauseEnd,
  isAtClauseStart,
  isBeforeCapitalizedWord,
  isBeforeTime,
  isComplete,
} from '../phraseContext';
import type { PhraseContext } from '../types';

/** A word after which a number cannot be counting or ranking a noun. */
const FUNCTION_WORD =
  /^ (?:at|to|for|with|and|or|so|if|re|about|before|after|by|in|on|from|then|please|pls|because|when|i|we)\b/;

/** A word after which "sun", "sat" or "wed" is a noun or a verb. */
const NOUN_OR_VERB_CUE =
  /\b(?:the|a|some|of|in|get|to|i|we|he|she|they|morning|full|direct|more|no) $/;

const RANKED_NOUN =
  /^ (?:floor|street|st|avenue|ave|page|line|hole|tee|green|grade|anniversary|birthday|edition|century|try|attempt|day|week|item|slide|row|chapter|episode|amendment)/;

/** A transitive verb without its object, so a day after it starts a noun phrase. */
const TRANSITIVE_VERB =
  /(?:^|\bto )(?:add|book|buy|cancel|edit|find|fix|get|make|order|plan|prep|read|record|renew|review|update|watch|write) $/;

/** A kind of work or product, whose name the phrase before it is part of. */
const PRODUCT_NOUN =
  /^(?: \w+)? (?:season \d|(?:episodes?|recipes?|template|podcast|playlist|lyrics|subscription)\b)/;

export function endsPhrase(context: PhraseContext): boolean {
  return isComplete(context) || FUNCTION_WORD.test(context.after);
}

/** Whether the phrase describes the noun after it: "the Today tab", "buy Sunday lunch". */
function isAttributive(context: PhraseContext): boolean {
  const { before, after, fields, hasAffix } = context;
  if (isAtClauseEnd(context) || FUNCTION_WORD.test(after) || !/^ [a-z]/.test(after)) return false;
  if (/\bthe $/.test(before)) {
    // A weekday in the task's own object still dates it: "print the Friday menu".
    const isTopic = /\b(?:on|about|of|from|in) the $/.test(before);
    return fields.weekday === undefined || isTopic || PRODUCT_NOUN.test(after);
  }
  if (hasAffix || isBeforeTime(context) || isAtClauseStart(context)) return false;
  return TRANSITIVE_VERB.test(before) || PRODUCT_NOUN.test(after);
}

/** Rejects names, titles and attributes: "Sunday Times", "The Today Show", "the Today tab". */
export function isAdverbial(context: PhraseContext): boolean {
  if (isAttributive(context)) return false;
  const isCapitalized = /^[A-Z]/.test(context.sourceText);
  const isIntroduced = context.hasAffix && !/\bthe $/.test(context.before);
  return (
    !isCapitalized || !isBeforeCapitalizedWord(context) || isIntroduced || isAtClauseStart(context)
  );
}

export function isWeekday(context: PhraseContext): boolean {
  const { text, sourceText, before, hasAffix } = context;
  if (!/^(?:sun|mon|wed|sat)\.?$/.test(text)) return isAdverbial(context);
  if (isBeforeTime(context)) return true;
  if (sourceText === 'SAT' || NOUN_OR_VERB_CUE.test(before)) return false;
  if (isComplete(context)) return true;
  // "Sun" starts too many compound nouns to list, and "sat" only a few.
  if (text === 'sun') return hasAffix && endsPhrase(context);
  if (!hasAffix && isBeforeCapitalizedWord(context)) return false;
  const isCompound =
    /^ (?:nav|phone|prep|test|exam|scores?|practice|tutor|photos|down|planner)/.test(context.after);
  return (hasAffix || isAtClauseStart(context)) && !isCompound;
}

/** A bare number before a plural counts it: "give Jan 20 dollars", "10 May flowers". */
function isCount({ text, after, hasAffix }: PhraseContext): boolean {
  return (
    !hasAffix &&
    !/\d(?:st|nd|rd|th)|\d{4}/.test(text) &&
    /^ [a-z]{2,}[^su\W]s\b|^ people/.test(after)
  );
}

export function isMonthAndDay(context: PhraseContext): boolean {
  // "May" and "march" are verbs, and a number word often starts a noun phrase.
  if (/\b(?:i|we|you|they|he|she) $/.test(context.before)) return false;
  if (context.hasAffix || endsPhrase(context) || isAtClauseStart(context)) return true;
  return /\d/.test(context.text) && !isCount(context);
}

export function isDayAndMonth(context: PhraseContext): boolean {
  const { text, after } = context;
  if (/(?:4th|fourth) of july$/.test(text)) return endsPhrase(context);
  if (/\d may$/.test(text) && /^ (?:be|not|have|need|take)\b/.test(after)) return false;
  return isAtClauseStart(context) || !isCount(context);
}

/** "The 3rd" is a date only if it ranks no noun, and "the third" only after a preposition too. */
export function isDayAlone(context: PhraseContext): boolean {
  const { text, before, after, isDeadline, fields } = context;
  const isIntroduced = isDeadline || /\bon $/.test(before);
  if (!/\d/.test(text)) return isIntroduced && text.startsWith('the') && endsPhrase(context);
  if (!text.startsWith('the'))
    return isIntroduced && (isDeadline ? endsPhrase(context) : isComplete(context));
  if (!isIntroduced) return isComplete(context);
  if (endsPhrase(context)) return true;
  return ((fields.day ?? 0) > 5 || before === 'on ') && !RANKED_NOUN.test(after);
}

/** Rejects titles such as "Around the World in 80 Days" and "fit in 9 weeks plan". */
export function isNotTitle(context: PhraseContext): boolean {
  if (isAtClauseStart(context)) return true;
  const isBeforeProduct = /^ (?:book|plan|course|challenge|program(?:me)?)$/.test(context.after);
  return !isBeforeProduct && !/\bDays?\b/.test(context.sourceText);
}
