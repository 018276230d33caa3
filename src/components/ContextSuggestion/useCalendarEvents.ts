import { useEffect, useState } from 'react';
import type { CalendarEvent } from '../../domain/contexts/deviceData';
import { EVENT_LOOKAHEAD_MS } from '../../domain/contexts/matchEvents';
import { useServices } from '../../hooks/useServices';

/** Returns the events around `timestamp`, or none while disabled or if the calendar fails. */
export function useCalendarEvents(isEnabled: boolean, timestamp: number): CalendarEvent[] {
  const { calendar } = useServices();
  const [events, setEvents] = useState<CalendarEvent[]>([]);

  useEffect(() => {
    if (isEnabled) {
      calendar
        .getEvents(timestamp, timestamp + EVENT_LOOKAHEAD_MS)
        .then(setEvents, () => setEvents([]));
    }
  }, [calendar, isEnabled, timestamp]);

  return isEnabled ? events : [];
}
