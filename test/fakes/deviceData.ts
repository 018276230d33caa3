import type {
  CalendarEvent,
  DeviceContact,
  PositionFix,
} from '../../src/domain/contexts/deviceData';
import type { CalendarService } from '../../src/services/calendar';
import type { ContactService } from '../../src/services/contacts';
import type { LocationService } from '../../src/services/location';

export class FakeLocation implements LocationService {
  /** While null, `getPosition` rejects. */
  position: Omit<PositionFix, 'timestamp'> | null = null;
  requestCount = 0;

  async getPosition() {
    this.requestCount += 1;
    if (!this.position) {
      throw new Error('FakeLocation has no position');
    }
    return { ...this.position, timestamp: Date.now() };
  }
}

export class FakeCalendar implements CalendarService {
  events: CalendarEvent[] = [];

  async getEvents(startTimestamp: number, endTimestamp: number) {
    return this.events.filter(
      (event) => event.startTimestamp <= endTimestamp && event.endTimestamp >= startTimestamp,
    );
  }
}

export class FakeContacts implements ContactService {
  contacts: DeviceContact[] = [];

  async getContacts() {
    return this.contacts;
  }
}

/** Returns an event of half an hour that starts `minutesAhead` after `timestamp`. */
export function createTestEvent(
  timestamp: number,
  minutesAhead: number,
  fields: Partial<CalendarEvent> = {},
): CalendarEvent {
  const startTimestamp = timestamp + minutesAhead * 60_000;
  const endTimestamp = startTimestamp + 30 * 60_000;
  return {
    id: 'event',
    title: 'Standup',
    startTimestamp,
    endTimestamp,
    isAllDay: false,
    attendees: [],
    ...fields,
  };
}
