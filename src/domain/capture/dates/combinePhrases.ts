import { getWeekday } from '../../dates/calendarDate';
import type { NormalizedText } from '../normalizeText';
import { createOverlapTest, removeOverlaps } from '../textRanges';
import { describePhrase } from './describePhrase';
import type { DatePhrase } from './describePhrase';

const APPOSITION_GAP = /^[ ,、(.]*$/;
const ALTERNATIVE_GAP = /^,? ?(?:or|and|&|\/|o|y|או|ו-?|か|と|や|または|・|vs\.?) ?$/;
const WEEKDAY_LIST_GAP = /^(?:[ ,、~〜-]*| a )$/;

function removeOverlappingMatches(phrases: DatePhrase[]): DatePhrase[] {
  const ranges = phrases.map((phrase) => ({
    start: phrase.match.start,
    end: phrase.match.end,
    phrase,
  }));
  return removeOverlaps(ranges).map(({ phrase }) => phrase);
}

/**
 * Of overlapping phrases, keeps the first and longest accepted one, even if its date is null, so
 * that "last Friday" hides "Friday". A rejected phrase that overlaps none stays, because an
 * adjacent phrase may confirm it.
 */
function selectLongestPhrases(phrases: DatePhrase[]): DatePhrase[] {
  const acceptedPhrases = removeOverlappingMatches(phrases.filter(({ isAccepted }) => isAccepted));
  const overlapsAccepted = createOverlapTest(acceptedPhrases.map(({ match }) => match));
  return removeOverlappingMatches([
    ...acceptedPhrases,
    ...phrases.filter(({ match }) => !overlapsAccepted(match)),
  ]);
}

function isBareWeekday({ match }: DatePhrase): boolean {
  const { weekday, ...otherFields } = match.fields;
  return weekday !== undefined && Object.keys(otherFields).every((key) => key === 'dayOffset');
}

function isCalendarDate({ match: { fields } }: DatePhrase): boolean {
  return (fields.day ?? fields.firstNumber) !== undefined;
}

function confirmsDate(weekdayPhrase: DatePhrase, datePhrase: DatePhrase): boolean {
  const { date } = datePhrase.match;
  if (date === null || !isBareWeekday(weekdayPhrase) || isBareWeekday(datePhrase)) return false;
  const isConfirmable = datePhrase.isAccepted || isCalendarDate(datePhrase);
  return isConfirmable && getWeekday(date) === weekdayPhrase.match.fields.weekday;
}

/** Returns the phrase that gives the date if both name one day, as in "Fri 3/19", or else null. */
function findMainPhrase(first: DatePhrase, second: DatePhrase): DatePhrase | null {
  if (confirmsDate(second, first)) return first;
  if (confirmsDate(first, second)) return second;
  if (!first.isAccepted || !second.isAccepted) return null;
  if (first.match.date !== null && first.match.date === second.match.date) return second;
  // A mistaken weekday does not override the calendar date after it.
  return isBareWeekday(first) && isCalendarDate(second) && !second.context.isDeadline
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
    const mergedPhrase = describePhrase(line, {
      ...mainPhrase.match,
      start: previous.match.start,
      end: phrase.match.end + (closesBracket ? 1 : 0),
    });
    mergedPhrases[mergedPhrases.length - 1] = { ...mergedPhrase, isAccepted: true };
  }
  return mergedPhrases;
}

/** Whether the phrases are alternatives or a schedule: "Monday or Tuesday", "Mon-Fri". */
function areListed(line: string, first?: DatePhrase, second?: DatePhrase): boolean {
  if (!first || !second) return false;
  const gap = line.slice(first.match.end, second.match.start);
  if (isBareWeekday(first) && isBareWeekday(second) && WEEKDAY_LIST_GAP.test(gap)) return true;
  return ALTERNATIVE_GAP.test(gap) || ALTERNATIVE_GAP.test(line.slice(first.end, second.start));
}

/** Reduces overlapping and neighbouring `phrases` to the accepted ones that name a single day. */
export function combinePhrases(line: NormalizedText, phrases: DatePhrase[]): DatePhrase[] {
  const mergedPhrases = mergeAppositions(line, selectLongestPhrases(phrases));
  return mergedPhrases.filter(
    (phrase, index) =>
      phrase.isAccepted &&
      !areListed(line.text, mergedPhrases[index - 1], phrase) &&
      !areListed(line.text, phrase, mergedPhrases[index + 1]),
  );
}
