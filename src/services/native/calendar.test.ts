import CalendarEvents from 'react-native-calendar-events';
import { createCalendarService } from './calendar';

jest.mock('react-native-calendar-events', () => ({ fetchAllEvents: jest.fn() }));

const DATES = { startDate: '1970-01-01T00:00:01.000Z', endDate: '1970-01-01T00:00:02.000Z' };
const TIMESTAMPS = { startTimestamp: 1000, endTimestamp: 2000 };

test('requests the interval in the library’s date format, and keeps only what matching needs', async () => {
  const attendees = [{ name: 'Dana', email: 'dana@example.com', phone: '555' }];
  jest
    .mocked(CalendarEvents.fetchAllEvents)
    .mockResolvedValue([
      { id: '1', title: 'Standup', notes: 'Private', allDay: true, attendees, ...DATES },
    ]);

  expect(await createCalendarService().getEvents(1000, 2000)).toEqual([
    {
      id: '1',
      title: 'Standup',
      isAllDay: true,
      attendees: [{ name: 'Dana', email: 'dana@example.com' }],
      ...TIMESTAMPS,
    },
  ]);
  expect(CalendarEvents.fetchAllEvents).toHaveBeenLastCalledWith(DATES.startDate, DATES.endDate);
});

test('accepts null texts and absent attendees', async () => {
  jest.mocked(CalendarEvents.fetchAllEvents).mockResolvedValue([
    { id: '1', title: null, attendees: [{ name: null, email: null }], ...DATES },
    { id: '2', title: 'Lunch', ...DATES },
  ] as never);

  expect(await createCalendarService().getEvents(1000, 2000)).toMatchObject([
    { title: '', attendees: [{ name: '', email: '' }] },
    { title: 'Lunch', attendees: [], isAllDay: false },
  ]);
});
