import type { Context, Place } from '../records';
import type { CalendarEvent, DeviceContact } from './deviceData';
import { getUpcomingEvents, hasKeyword, isAttending } from './matchEvents';

const PLACE_DISMISSAL_MS = 4 * 60 * 60_000;

export type ContextSuggestion = { context: Context } & (
  | { type: 'place'; place: Place }
  | { type: 'calendar'; event: CalendarEvent }
  | { type: 'person'; event: CalendarEvent; contact: DeviceContact }
);

/** What the device knows at `timestamp`. A list is empty without its permission. */
export interface DeviceSignals {
  timestamp: number;
  /** The places that the device is in, nearest first. */
  currentPlaces: readonly Place[];
  events: readonly CalendarEvent[];
  contacts: readonly DeviceContact[];
  contactIdsByContextId: Readonly<Record<string, readonly string[]>>;
}

/** Returns the contexts that fit now, each once: those of events, earliest first, then of places. */
export function suggestContexts(
  contexts: readonly Context[],
  signals: DeviceSignals,
): ContextSuggestion[] {
  // An address book can hold thousands of contacts, of which contexts name a few.
  const usedContactIds = new Set(Object.values(signals.contactIdsByContextId).flat());
  const contacts = signals.contacts.filter(({ id }) => usedContactIds.has(id));
  const eventSignals = { ...signals, contacts };
  const eventSuggestions = getUpcomingEvents(signals.events, signals.timestamp).flatMap((event) =>
    contexts.flatMap((context) => matchEvent(context, event, eventSignals) ?? []),
  );
  const placeSuggestions = signals.currentPlaces.flatMap((place) =>
    contexts
      .filter(({ type, placeId }) => type === 'place' && placeId === place.id)
      .map((context): ContextSuggestion => ({ type: 'place', context, place })),
  );
  return [...eventSuggestions, ...placeSuggestions].filter(
    ({ context }, index, suggestions) =>
      suggestions.findIndex((suggestion) => suggestion.context === context) === index,
  );
}

function matchEvent(
  context: Context,
  event: CalendarEvent,
  { contacts, contactIdsByContextId }: DeviceSignals,
): ContextSuggestion | null {
  if (context.type === 'calendar' && hasKeyword(event.title, context.calendarKeyword ?? '')) {
    return { type: 'calendar', context, event };
  }
  const contactIds = contactIdsByContextId[context.id];
  const contact =
    context.type === 'person' &&
    contactIds &&
    contacts.find((person) => contactIds.includes(person.id) && isAttending(person, event));
  return contact ? { type: 'person', context, event, contact } : null;
}

/** Returns when a suggestion dismissed at `timestamp` may return: after its event, or in 4 hours. */
export function getDismissalEnd(suggestion: ContextSuggestion, timestamp: number): number {
  return suggestion.type === 'place'
    ? timestamp + PLACE_DISMISSAL_MS
    : suggestion.event.endTimestamp;
}

export type ContextPermission = 'location' | 'calendar' | 'contacts';

const PERMISSIONS_BY_TYPE: Record<Context['type'], ContextPermission[]> = {
  place: ['location'],
  calendar: ['calendar'],
  person: ['calendar', 'contacts'],
  manual: [],
};

/** Returns the permissions that suggesting `contexts` needs. */
export function getRequiredPermissions(
  contexts: readonly Pick<Context, 'type'>[],
): ContextPermission[] {
  return [...new Set(contexts.flatMap(({ type }) => PERMISSIONS_BY_TYPE[type]))];
}
