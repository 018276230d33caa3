import type { PhraseContext } from '../types';

const PAST_VERB =
  '\\w+[^e]ed|did|had|went|came|sent|paid|bought|got|met|said|told|gave|took|made|wrote|left|' +
  'lost|spoke|broke|saw|found';
const COMPLEMENT = '(?: (?!to |will |is |and )\\w+){0,3} $';

/** A subject and its verb: "the order I placed on Friday". */
const PAST_CLAUSE = new RegExp(
  `\\b(?:(?:i|we|he|she|they|you|who|what) (?:\\w+ )?(?:${PAST_VERB})|was|were)${COMPLEMENT}`,
);

/** A diary entry, which omits the subject: "met Sam on Tuesday". */
const DIARY_ENTRY = new RegExp(
  `^(?:met|spoke|talked|went|saw|bought|called|emailed|texted|ordered)${COMPLEMENT}`,
);

/** A completed transaction: "invoice sent March 3". */
const PARTICIPLE =
  /\b(?:sent|bought|paid|placed|ordered|purchased|charged|billed|issued|received|delivered|shipped|mailed|submitted|filed|signed|posted|taken|expired|arrived|happened)(?: on)? $/;

/** After these verbs a participle is the outcome of the task: "get the form signed Friday". */
const CAUSATIVE_VERB = /\b(?:get|gets|getting|have|needs?|want|be|being|is|are|sure)\b/;

export function isPast({ before }: PhraseContext): boolean {
  return (
    PAST_CLAUSE.test(before) ||
    DIARY_ENTRY.test(before) ||
    (PARTICIPLE.test(before) && !CAUSATIVE_VERB.test(before))
  );
}
