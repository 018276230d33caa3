import { createTestEvent } from '../../../test/fakes/deviceData';
import { createTestContext, createTestPlace } from '../../../test/records';
import { suggestContexts, type DeviceSignals } from './suggestContexts';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const PLACE = createTestPlace();
const DANA = { id: 'dana', name: 'Dana Ruiz', emails: ['dana@example.com'] };
const CONTEXTS = [
  createTestContext({ name: 'Office', type: 'place', placeId: PLACE.id }),
  createTestContext({ name: 'Team', type: 'calendar', calendarKeyword: 'standup' }),
  createTestContext({ id: 'call', name: 'Call', type: 'person' }),
  createTestContext({ name: 'Errands', placeId: PLACE.id, calendarKeyword: 'standup' }),
];

function suggestNames(signals: Partial<DeviceSignals>): string[] {
  return suggestContexts(CONTEXTS, {
    timestamp: NOW,
    currentPlaces: [],
    events: [],
    contacts: [DANA],
    contactIdsByContextId: { call: ['dana'] },
    ...signals,
  }).map(({ context }) => context.name);
}

test.each([
  [61, []],
  [60, ['Team']],
  [-29, ['Team']],
  [-30, []],
])('a half-hour event that starts in %i minutes suggests %j', (minutesAhead, expectedNames) => {
  expect(suggestNames({ events: [createTestEvent(NOW, minutesAhead)] })).toEqual(expectedNames);
});

test('an all-day event suggests nothing', () => {
  expect(suggestNames({ events: [createTestEvent(NOW, 0, { isAllDay: true })] })).toEqual([]);
});

test('suggests each context once: events by start, then places', () => {
  const attendees = [{ name: '', email: 'dana@example.com' }];
  const events = [
    createTestEvent(NOW, 50),
    createTestEvent(NOW, 40),
    createTestEvent(NOW, 10, { title: 'Catch up', attendees }),
  ];

  expect(suggestNames({ events, currentPlaces: [PLACE] })).toEqual(['Call', 'Team', 'Office']);
});

test('an attendee who is not one of the context’s contacts suggests nothing', () => {
  const attendees = [{ name: '', email: 'dana@example.com' }];
  const events = [createTestEvent(NOW, 10, { title: 'Catch up', attendees })];

  expect(suggestNames({ events, contactIdsByContextId: { call: ['other'] } })).toEqual([]);
});
