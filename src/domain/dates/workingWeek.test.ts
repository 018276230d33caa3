import { getNextWeekStart } from './workingWeek';

test.each([
  ['2027-03-10', 'GB', '2027-03-15'],
  ['2027-03-15', 'GB', '2027-03-22'],
  ['2027-03-10', 'IL', '2027-03-14'],
])('on %s in %s next week starts on %s', (today, regionCode, expectedDate) => {
  expect(getNextWeekStart(today, regionCode)).toBe(expectedDate);
});
