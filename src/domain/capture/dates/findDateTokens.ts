import { toSourceRange } from '../normalizeText';
import type { NormalizedText } from '../normalizeText';
import { createOverlapTest, removeOverlaps } from '../textRanges';
import type { CaptureToken, DateOptions, TextRange } from '../types';
import { combinePhrases } from './combinePhrases';
import { describePhrase } from './describePhrase';
import type { DatePhrase } from './describePhrase';
import { matchDateRules } from './matchDateRules';

const QUOTATION =
  /(?<![^ (:])"[^"]{1,80}"|(?<![^ (:])'[^']{1,80}'(?![a-zא-ת])|«[^«»]*»|「[^「」]*」|『[^『』]*』/g;
// File names, addresses, tags and identifiers: "monday.com", "notes_friday", "#tomorrow".
const IDENTIFIER_BEFORE = /(?:[#@_\\]|[a-z][./])$/;
const IDENTIFIER_AFTER = /^(?:[_\\]|[./@][a-z])/;
const RANGE_START = /^(?!\d+-\d+$)[^-]*\d日?[-~〜](?=\d[^-]*$)/;

function findQuotations(line: string): TextRange[] {
  return Array.from(line.matchAll(QUOTATION), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function isAboutFuture({ match: { fields }, context }: DatePhrase): boolean {
  const { dayOffset, weekOffset, monthOffset, count, daysPerUnit, monthsPerUnit } = fields;
  const offsets = [dayOffset, weekOffset, monthOffset, count, daysPerUnit, monthsPerUnit];
  return context.isDeadline || offsets.some((offset = 0) => offset > 0);
}

function isRejected(phrase: DatePhrase): boolean {
  const { match, context } = phrase;
  const { before, after, isDeadline } = context;
  if (IDENTIFIER_BEFORE.test(before) || IDENTIFIER_AFTER.test(after)) return true;
  const beforePrefix = before.slice(0, before.length - (match.start - phrase.start));
  const afterSuffix = after.slice(phrase.end - match.end);
  return match.grammars.some(
    ({ rejectedBefore, rejectedAfter, isPast }) =>
      (!(isDeadline && beforePrefix !== before) && rejectedBefore.test(beforePrefix)) ||
      (afterSuffix === after && rejectedAfter.test(after)) ||
      (!isAboutFuture(phrase) && isPast(context)),
  );
}

function getPriority({ match, context }: DatePhrase): number {
  if (context.isDeadline) return 2;
  return match.grammars.some(({ subjectBefore }) => subjectBefore?.test(context.before)) ? 0 : 1;
}

/** Orders deadlines first, then earlier dates: a task precedes the event that it prepares. */
function comparePhrases(first: DatePhrase, second: DatePhrase): number {
  const getTime = ({ match }: DatePhrase) => Date.parse(match.date ?? '');
  return getPriority(second) - getPriority(first) || getTime(first) - getTime(second);
}

/** The token of a range such as "March 15-18" covers only its last day. */
function getTokenRange(phrase: DatePhrase): TextRange {
  const rangeStart = RANGE_START.exec(phrase.context.text)?.[0];
  return rangeStart ? { start: phrase.match.start + rangeStart.length, end: phrase.end } : phrase;
}

/** Finds the possible due dates of `line`, best first. `isReserved` tests a source range. */
export function findDateTokens(
  line: NormalizedText,
  options: DateOptions,
  isReserved: (range: TextRange) => boolean,
): CaptureToken[] {
  const isQuoted = createOverlapTest(findQuotations(line.text));
  const phrases = matchDateRules(line.text, options)
    .filter((match) => !isQuoted(match) && !isReserved(toSourceRange(line, match)))
    .map((match) => describePhrase(line, match));
  const duePhrases = combinePhrases(line, phrases).filter(
    (phrase) => phrase.match.date !== null && !isRejected(phrase),
  );
  return removeOverlaps(duePhrases)
    .sort(comparePhrases)
    .flatMap((phrase): CaptureToken[] => {
      const value = phrase.match.date;
      // The preposition may be the last word of a goal's name.
      const range = [getTokenRange(phrase), phrase.match]
        .map((normalizedRange) => toSourceRange(line, normalizedRange))
        .find((sourceRange) => !isReserved(sourceRange));
      return value && range ? [{ kind: 'date', ...range, value }] : [];
    });
}
