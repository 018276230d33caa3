import type { PhraseContext } from '../types';

/** A relative clause or a question: "the parcel that I ordered on Monday", "what happened on". */
const PAST_CLAUSE =
  /(?:^| )(?:ש|מה )(?:[א-ת]{2,}(?:תי|נו)|היה|הייתה|היתה|היו|הגיעה?|שלחה?|קרה|נשלחה?)(?: [^ ]+){0,2} [בל]?-?$/;

/** A line that starts in the first person past, unless the verb is "scheduled" or "arranged". */
const DIARY_ENTRY = /^(?!קבע|סגר|תיאמ)[א-ת]{3,}(?:(?<!ו)תי|נו) ב-?$/;

/** A completed transaction: "was sent on", "was paid on". */
const PASSIVE_VERB =
  /(?:^| )ש?(?:נשלח|נרכש|נקנ|שולמ|שולם|בוצע|הוזמנ|הוזמן|התקבל|חויב|נחתמ|נחתם)[הו]? ב-?$/;

export function isPast({ before }: PhraseContext): boolean {
  return [PAST_CLAUSE, DIARY_ENTRY, PASSIVE_VERB].some((pattern) => pattern.test(before));
}
