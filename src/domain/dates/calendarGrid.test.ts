import { getCalendarWeeks, getMonthStart } from './calendarGrid';

test.each([
  ['GB', '2027-03-01'],
  ['US', '2027-02-28'],
  ['EG', '2027-02-27'],
])('in %s the grid of March 2027 starts on %s', (regionCode, expectedDate) => {
  expect(getCalendarWeeks('2027-03-10', regionCode)[0]?.[0]).toBe(expectedDate);
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});
