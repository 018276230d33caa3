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
