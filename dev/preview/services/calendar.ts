import type { CalendarEvent } from '../../../src/domain/contexts/deviceData';
import type { CalendarService } from '../../../src/services/calendar';
import type { Unsubscribe } from '../../../src/services/unsubscribe';
import { createSessionValue } from './createSessionValue';
import { simulateForegrounding } from './simulateForegrounding';

export interface PreviewCalendar extends CalendarService {
  getAllEvents(): CalendarEvent[];
  setEvents(events: CalendarEvent[]): void;
  onChange(listener: () => void): Unsubscribe;
}

export function createPreviewCalendar(): PreviewCalendar {
  const events = createSessionValue<CalendarEvent[]>('tendril.calendar', []);
  return {
    getEvents: async (startTimestamp, endTimestamp) =>
      events
        .getValue()
        .filter((event) => event.startTimestamp <= endTimestamp)
        .filter((event) => event.endTimestamp >= startTimestamp),
    getAllEvents: events.getValue,
    setEvents(value) {
      events.setValue(value);
      simulateForegrounding();
    },
    onChange: events.onChange,
  };
}
