import { getWeekday } from '../../dates/calendarDate';
import { toSourceRange } from '../normalizeText';
import type { NormalizedText } from '../normalizeText';
import { createOverlapTest, removeOverlaps } from '../textRanges';
import type { CaptureToken, DateOptions, TextRange } from '../types';
import { describePhrase } from './describePhrase';
import type { DatePhrase } from './describePhrase';
import { matchDateRules } from './matchDateRules';
import type { DateFields } from './types';

const QUOTATION =
  /(?<![^ (:])"[^"]{1,80}"|(?<![^ (:])'[^']{1,80}'(?![a-zא-ת])|«[^«»]*»|「[^「」]*」|『[^『』]*』/g;
// File names, addresses, tags and identifiers: "monday.com", "notes_friday", "#tomorrow".
const IDENTIFIER_BEFORE = /(?:[#@_\\]|[a-z][./])$/;
const IDENTIFIER_AFTER = /^(?:[_\\]|[./@][a-z])/;
const APPOSITION_GAP = /^[ ,、(]*$/;
const ALTERNATIVE_GAP = /^,? ?(?:or|and|&|\/|o|y|או|ו-?|か|と|や|または|・) ?$/;
const RANGE_START = /^.*\d日?[-~〜](?=\d)/;

function isAccepted({ match, context }: DatePhrase): boolean {
  return match.rule.accept?.(context) ?? true;
}

function isBareWeekday({ weekday, ...otherFields }: DateFields): boolean {
  return weekday !== undefined && Object.keys(otherFields).every((key) => key === 'dayOffset');
}

/** Returns the phrase that gives the date if both name one day, as in "Fri 3/19", or else null. */
function findMainPhrase(first: DatePhrase, second: DatePhrase): DatePhrase | null {
  const confirms = ({ match: { fields } }: DatePhrase, { match: { date } }: DatePhrase) =>
    isBareWeekday(fields) && date !== null && getWeekday(date) === fields.weekday;
  if (confirms(second, first)) return first;
  if (confirms(first, second)) return second;
  if (first.match.date !== null && first.match.date === second.match.date) return second;
  const { day, firstNumber } = second.match.fields;
  const isCalendarDate = (day ?? firstNumber) !== undefined && isAccepted(second);
  return isBareWeekday(first.match.fields) && isCalendarDate && !second.context.isDeadline
    ? second
    : null;
}

function mergeAppositions(line: NormalizedText, phrases: DatePhrase[]): DatePhrase[] {
  const mergedPhrases: DatePhrase[] = [];
  for (const phrase of phrases) {
    const previous = mergedPhrases.at(-1);
    const gap = line.text.slice(previous?.end, phrase.start);
    const mainPhrase = previous && APPOSITION_GAP.test(gap) && findMainPhrase(previous, phrase);
    if (!mainPhrase) {
      mergedPhrases.push(phrase);
      continue;
    }
    const closesBracket = gap.includes('(') && phrase.context.after.startsWith(')');
    mergedPhrases[mergedPhrases.length - 1] = describePhrase(line, {
      ...mainPhrase.match,
      start: previous.match.start,
      end: phrase.match.end + (closesBracket ? 1 : 0),
      // Each half confirms that the other is a date.
      rule: { ...mainPhrase.match.rule, accept: undefined },
    });
  }
  return mergedPhrases;
}

/** Drops dates that are listed as alternatives, as in "Monday or Tuesday". */
function removeAlternatives(line: string, phrases: DatePhrase[]): DatePhrase[] {
  const areAlternatives = (first?: DatePhrase, second?: DatePhrase) =>
    first && second && ALTERNATIVE_GAP.test(line.slice(first.match.end, second.start));
  return phrases.filter(
    (phrase, index) =>
      !areAlternatives(phrases[index - 1], phrase) && !areAlternatives(phrase, phrases[index + 1]),
  );
}

function isAboutFuture({ match: { fields }, context }: DatePhrase): boolean {
  const { dayOffset, weekOffset, monthOffset, year, count, daysPerUnit, monthsPerUnit } = fields;
  const offsets = [dayOffset, weekOffset, monthOffset, year, count, daysPerUnit, monthsPerUnit];
  return context.isDeadline || offsets.some((offset = 0) => offset > 0);
}

function isDueDate(phrase: DatePhrase): boolean {
  const { before, after } = phrase.context;
  if (IDENTIFIER_BEFORE.test(before) || IDENTIFIER_AFTER.test(after) || !isAccepted(phrase)) {
    return false;
  }
  const beforeAffix = before.slice(0, before.length - (phrase.match.start - phrase.start));
  const afterAffix = after.slice(phrase.end - phrase.match.end);
  return !phrase.match.grammars.some(
    ({ rejectedBefore, rejectedAfter, pastBefore, pastAfter }) =>
      (!phrase.context.isDeadline && rejectedBefore.test(beforeAffix)) ||
      (!(phrase.context.isDeadline && afterAffix !== after) && rejectedAfter.test(afterAffix)) ||
      (!isAboutFuture(phrase) && (pastBefore?.test(before) || pastAfter?.test(after))),
  );
}

function getPriority({ match, context }: DatePhrase): number {
  if (context.isDeadline) return 2;
  return match.grammars.some(({ subjectBefore }) => subjectBefore?.test(context.before)) ? 0 : 1;
}

/** The token of a range such as "March 15-18" covers only its last day. */
function getTokenRange(phrase: DatePhrase): TextRange {
  const isRange = !/\d-\d+-\d/.test(phrase.context.text);
  const rangeStart = isRange ? RANGE_START.exec(phrase.context.text) : null;
  return rangeStart
    ? { start: phrase.match.start + rangeStart[0].length, end: phrase.end }
    : phrase;
}

/**
 * Finds the dates of `line` that can be a due date, best first: deadlines, then earlier dates,
 * because a task is done before the event that it prepares. `isReserved` tests a source range.
 */
export function findDateTokens(
  line: NormalizedText,
  options: DateOptions,
  isReserved: (range: TextRange) => boolean,
): CaptureToken[] {
  const isQuoted = createOverlapTest(
    Array.from(line.text.matchAll(QUOTATION), ({ index, 0: text }) => ({
      start: index,
      end: index + text.length,
    })),
  );
  const phrases = matchDateRules(line.text, options)
    .filter((match) => !isQuoted(match) && !isReserved(toSourceRange(line, match)))
    .map((match) => describePhrase(line, match));
  const duePhrases = removeAlternatives(line.text, mergeAppositions(line, phrases)).filter(
    (phrase) => isDueDate(phrase),
  );
  return removeOverlaps(duePhrases)
    .flatMap((phrase) => {
      const value = phrase.match.date;
      const range = toSourceRange(line, getTokenRange(phrase));
      const token = value && { kind: 'date' as const, ...range, value };
      return token && !isReserved(range) ? [{ token, priority: getPriority(phrase) }] : [];
    })
    .sort(
      (first, second) =>
        second.priority - first.priority ||
        Date.parse(first.token.value) - Date.parse(second.token.value),
    )
    .map(({ token }) => token);
}
