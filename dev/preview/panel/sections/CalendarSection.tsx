import { useState, useSyncExternalStore } from 'react';
import { TEST_LOGINS } from '../../../testLogins';
import { PanelSection, type SectionProps } from '../PanelSection';

const MINUTE_MS = 60_000;

export function CalendarSection({ services: { calendar } }: SectionProps) {
  const events = useSyncExternalStore(calendar.onChange, calendar.getAllEvents);
  const [title, setTitle] = useState('Launch check-in');
  const [attendeeEmail, setAttendeeEmail] = useState('');

  function addEvent() {
    const startTimestamp = Date.now() + 15 * MINUTE_MS;
    const event = {
      id: crypto.randomUUID(),
      title,
      startTimestamp,
      endTimestamp: startTimestamp + 30 * MINUTE_MS,
      isAllDay: false,
      attendees: TEST_LOGINS.filter(({ email }) => email === attendeeEmail),
    };
    calendar.setEvents([...events, event]);
  }

  return (
    <PanelSection title="Calendar">
      <div className="row">
        <input
          aria-label="Event title"
          value={title}
          onChange={({ target }) => setTitle(target.value)}
        />
        <select
          aria-label="Attendee"
          value={attendeeEmail}
          onChange={({ target }) => setAttendeeEmail(target.value)}
        >
          <option value="">Alone</option>
          {TEST_LOGINS.map(({ name, email }) => (
            <option key={email} value={email}>
              {name}
            </option>
          ))}
        </select>
      </div>
      <div className="row">
        <button onClick={addEvent}>Add an event in 15 minutes</button>
        <button disabled={events.length === 0} onClick={() => calendar.setEvents([])}>
          Clear ({events.length})
        </button>
      </div>
    </PanelSection>
  );
}
