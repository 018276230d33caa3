import type { CalendarEvent } from '../domain/contexts/deviceData';

export interface CalendarService {
  /** Returns the events that overlap the interval. Requires the `calendar` permission. */
  getEvents(startTimestamp: number, endTimestamp: number): Promise<CalendarEvent[]>;
}
