import { toSourceRange } from '../normalizeText';
import type { NormalizedText } from '../normalizeText';
import type { TextRange } from '../types';
import type { DateMatch, PhraseContext } from './types';

/** A match with its context. The range includes prepositions and particles. */
export interface DatePhrase extends TextRange {
  match: DateMatch;
  context: PhraseContext;
  /** False if the rule's `accept` takes the match for something other than a date. */
  isAccepted: boolean;
}

/** Context patterns see only this many characters, which keeps parsing linear. */
const CONTEXT_LENGTH = 40;

function findLongestMatch(patterns: (RegExp | undefined)[], text: string): string {
  return patterns
    .map((pattern) => pattern?.exec(text)?.[0] ?? '')
    .reduce((longest, affix) => (affix.length > longest.length ? affix : longest), '');
}

export function describePhrase(line: NormalizedText, match: DateMatch): DatePhrase {
  const { start, end, rule, grammars, fields, date } = match;
  const before = line.text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = line.text.slice(end, end + CONTEXT_LENGTH);
  const prefix = findLongestMatch(
    grammars.map((grammar) => rule.prefix ?? grammar.prefix),
    before,
  );
  const suffix = findLongestMatch(
    grammars.map((grammar) => grammar.suffix),
    after,
  );
  const sourceRange = toSourceRange(line, match);
  const context: PhraseContext = {
    text: line.text.slice(start, end),
    fields,
    date,
    before,
    after,
    sourceBefore: line.sourceText.slice(
      Math.max(0, sourceRange.start - CONTEXT_LENGTH),
      sourceRange.start,
    ),
    sourceText: line.sourceText.slice(sourceRange.start, sourceRange.end),
    sourceAfter: line.sourceText.slice(sourceRange.end, sourceRange.end + CONTEXT_LENGTH),
    hasAffix: prefix !== '' || suffix !== '',
    isDeadline: grammars.some(({ deadlineAffix }) => deadlineAffix.test(`${prefix} ${suffix}`)),
  };
  return {
    start: start - prefix.length,
    end: end + suffix.length,
    match,
    context,
    isAccepted: rule.accept?.(context) ?? true,
  };
}
