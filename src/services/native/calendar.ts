import CalendarEvents, { type CalendarEventReadable } from 'react-native-calendar-events';
import type { CalendarEvent } from '../../domain/contexts/deviceData';
import type { CalendarService } from '../calendar';

export function createCalendarService(): CalendarService {
  return {
    async getEvents(startTimestamp, endTimestamp) {
      const events = await CalendarEvents.fetchAllEvents(
        new Date(startTimestamp).toISOString(),
        new Date(endTimestamp).toISOString(),
      );
      return events.map(toCalendarEvent);
    },
  };
}

/** Despite the library's types, Android sends null for an empty title, name or address. */
function toCalendarEvent(event: CalendarEventReadable): CalendarEvent {
  return {
    id: event.id,
    title: event.title ?? '',
    startTimestamp: Date.parse(event.startDate),
    endTimestamp: Date.parse(event.endDate ?? event.startDate),
    isAllDay: event.allDay ?? false,
    attendees: (event.attendees ?? []).map(({ name, email }) => ({
      name: name ?? '',
      email: email ?? '',
    })),
  };
}
