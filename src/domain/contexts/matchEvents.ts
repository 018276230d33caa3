import { foldText } from '../text/foldText';
import type { CalendarEvent, DeviceContact } from './deviceData';

/** How long before its start an event counts as upcoming. */
export const EVENT_LOOKAHEAD_MS = 60 * 60_000;

const LATIN_WORD_CHARACTER = /[a-z0-9]/;

/** Returns the events that are under way or about to start, earliest first, without all-day ones. */
export function getUpcomingEvents(
  events: readonly CalendarEvent[],
  timestamp: number,
): CalendarEvent[] {
  return events
    .filter(({ isAllDay, endTimestamp }) => !isAllDay && endTimestamp > timestamp)
    .filter(({ startTimestamp }) => startTimestamp <= timestamp + EVENT_LOOKAHEAD_MS)
    .sort((first, second) => first.startTimestamp - second.startTimestamp);
}

const foldPhrase = (text: string) => foldText(text).replace(/\s+/g, ' ').trim();

/**
 * A Latin keyword must start a word: "run" matches "Running" but not "Brunch". Others match
 * anywhere, because Hebrew attaches prefixes and Japanese has no spaces.
 */
export function hasKeyword(title: string, keyword: string): boolean {
  const foldedTitle = foldPhrase(title);
  const foldedKeyword = foldPhrase(keyword);
  if (foldedKeyword === '') {
    return false;
  }
  const mustStartWord = LATIN_WORD_CHARACTER.test(foldedKeyword.charAt(0));
  return foldedTitle
    .split('')
    .some(
      (_character, index) =>
        foldedTitle.startsWith(foldedKeyword, index) &&
        !(mustStartWord && LATIN_WORD_CHARACTER.test(foldedTitle.charAt(index - 1))),
    );
}

const foldEmail = (email: string) =>
  email
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');

/** Compares e-mail addresses, or full names when the attendee or the contact has no address. */
export function isAttending(contact: DeviceContact, event: CalendarEvent): boolean {
  return event.attendees.some(({ name, email }) =>
    email !== '' && contact.emails.length > 0
      ? contact.emails.map(foldEmail).includes(foldEmail(email))
      : foldPhrase(name) === foldPhrase(contact.name),
  );
}
