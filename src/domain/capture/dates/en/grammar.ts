import type { DateGrammar } from '../types';
import { ENGLISH_RULES } from './rules';

const DEADLINE =
  '(?:is )?due(?: date)?(?: by| on| before| for)?:?|deadline(?: is)?:?|(?:on or )?before|by|until|till?|no later than|not later than|through|thru';
const REPETITION =
  'every|each|every other|every (?:\\d+|second|third|single)|(?:daily|weekly|monthly|yearly|annually|biweekly|fortnightly)(?: on)?|every (?:week|month|year)';
/** Words that make a name of the weekday or "today" after them. */
const NAME_START =
  'black|cyber|good|palm|ash|easter|holy|maundy|shrove|super|giving|taco|casual|ruby|freaky|bloody|blue|manic|meatless|throwback|patch|usa|psychology|india|christianity';
const NOT_DUE =
  'from|since|of|about|re|regarding|than|not|except|after|between|starting|dated|called|named|titled|a|an|my|our|your|their|his|any';
/** Words that make a name or a kind of thing of the weekday before them. */
const NAME_END =
  'school|papers?|newspaper|times|roast|league|crossword|best|scaries|funday|motivation|blues|addams|show|edition|night (?:live|lights|fever|football)|never|tomorrow';
const UNIT = 'people|guests|copies|times|dollars|percent|photos|pictures|invoices|receipts|ago';
const PAST_VERB =
  'was|were|did|had|went|came|sent|paid|bought|ordered|received|got|met|said|told|gave|took|made|wrote|left|lost|missed|happened|arrived|discussed|mentioned|promised|borrowed|spoke|talked|emailed|signed|submitted|broke|failed';

export const ENGLISH_GRAMMAR: DateGrammar = {
  script: /[a-z]/,
  rules: ENGLISH_RULES,
  prefix: new RegExp(`\\b(?:${DEADLINE}|(?:sometime |some time )?(?:on|at|for|to)|sometime) $`),
  suffix: /^ (?:at the latest|latest$|deadline$|eod\b|cob\b)/,
  deadlineAffix: /\b(?:due|deadline|before|by|until|till?|later|latest|through|thru)\b/,
  rejectedBefore: new RegExp(`\\b(?:${REPETITION}|${NAME_START}|${NOT_DUE}) $`),
  rejectedAfter: new RegExp(
    `^(?:'s\\b|-[a-z]| ?%| (?:${NAME_END}|${UNIT}|(?:of )?(?:every|each) (?:week|month|year))\\b)`,
  ),
  pastBefore: new RegExp(
    `\\b(?:(?:i|we|he|she|they|you|it|that|who|what) (?:\\w+ )?(?:${PAST_VERB})|was|were|happened)(?: \\w+){0,3} $`,
  ),
  subjectBefore: /\b(?:for|the|to|about(?: \w+){1,4}) $/,
};
