import type { PhraseContext } from './types';

const CLAUSE_START = /(?:^|[,;:(、。] ?| - ) ?$/;
const CLAUSE_END = /^ ?(?:$|[,;:!?()、。#@]|\.(?: |$)|- |https?:)/;
const TIME_OF_DAY =
  /^ ?(?:(?:at|a las?|בשעה|ב-?) ?\d|\d\d?(?:[:.]\d\d|時| ?[ap]\.?m\b|h\b)|(?:at )?noon|(?:morning|afternoon|evening|night)\b|(?:por|en|a) la (?:manana|tarde|noche)|בבוקר|בערב|בצהריים|בלילה|אחה"צ|אחר הצהריים|午前|午後)/;

export function isAtClauseStart({ before }: PhraseContext): boolean {
  return CLAUSE_START.test(before);
}

export function isAtClauseEnd({ after }: PhraseContext): boolean {
  return CLAUSE_END.test(after);
}

export function isBeforeTime({ after }: PhraseContext): boolean {
  return TIME_OF_DAY.test(after);
}

/** Whether no noun follows that the phrase could count or describe. */
export function isComplete(context: PhraseContext): boolean {
  return isAtClauseEnd(context) || isBeforeTime(context);
}

/** Whether a capitalised word follows, as in "Sunday Times". */
export function isBeforeCapitalizedWord({ sourceAfter }: PhraseContext): boolean {
  return /^ (?!(?:With|At|Re|About|For|To|And|Morning|Afternoon|Evening|Con|En|Para|Por)\b)[A-ZÁÉÍÓÚÑ][a-záéíóúñ]/.test(
    sourceAfter,
  );
}
