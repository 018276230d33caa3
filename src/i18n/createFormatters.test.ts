import { createFormatters } from './createFormatters';

const TODAY = '2027-03-10';
const british = createFormatters('en', 'GB', TODAY);

test.each([
  ['2027-03-09', 'Yesterday', 'Yesterday'],
  ['2027-03-10', 'Today', 'Today'],
  ['2027-03-11', 'Tomorrow', 'Tomorrow'],
  ['2027-03-12', 'Fri 12 Mar', 'Fri'],
  ['2027-03-17', 'Wed 17 Mar', '17 Mar'],
  ['2027-03-08', 'Mon 8 Mar', '8 Mar'],
  ['2028-03-12', '12 Mar 2028', '12 Mar 2028'],
])('%s is "%s", or "%s" in short', (date, expectedDate, expectedShortDate) => {
  expect(british.formatDate(date)).toBe(expectedDate);
  expect(british.formatShortDate(date)).toBe(expectedShortDate);
});

test.each([
  ['en', 'US', 'Fri, Mar 12'],
  ['he', 'IL', 'יום ו׳, 12 במרץ'],
  ['es', 'ES', 'vie, 12 mar'],
  ['ja', 'JP', '3月12日(金)'],
] as const)('a date in %s-%s is "%s"', (language, regionCode, expectedDate) => {
  expect(createFormatters(language, regionCode, TODAY).formatDate('2027-03-12')).toBe(expectedDate);
});

test('an instant is formatted in local time', () => {
  expect(british.formatDateTime(new Date(2027, 2, 11, 23, 30))).toBe('Tomorrow, 23:30');
});

test.each([
  ['2027-03-10T12:05:00Z', 'now'],
  ['2027-03-10T11:59:01Z', 'now'],
  ['2027-03-10T11:58:00Z', '2m'],
  ['2027-03-10T08:01:00Z', '3h'],
  ['2027-03-01T12:00:00Z', '9d'],
])('at noon UTC the age of %s is "%s"', (instant, expectedAge) => {
  expect(british.formatAge(instant, Date.parse('2027-03-10T12:00:00Z'))).toBe(expectedAge);
});

test.each([
  ['en', [], ''],
  ['en', ['Noa'], 'Noa'],
  ['en', ['Noa', 'Kenji', 'Lucía'], 'Noa, Kenji and Lucía'],
  ['es', ['Noa', 'Inés'], 'Noa e Inés'],
  ['he', ['נועה', 'מאיה'], 'נועה ומאיה'],
  ['he', ['נועה', 'Kenji'], 'נועה ו־\u2068Kenji\u2069'],
  ['ja', ['健二', 'ノア'], '健二、ノア'],
] as const)('in %s the list %j is "%s"', (language, items, expectedList) => {
  expect(createFormatters(language, 'US', TODAY).formatList(items)).toBe(expectedList);
});
