import { createParsedItem } from '../../../test/inboxRecords';
import { isItemHidden } from './inboxItem';

test.each([
  ['Book venue', '2027-03-11', '2027-03-10', true],
  ['Book venue', '2027-03-11', '2027-03-11', false],
  ['Book venue', null, '2037-01-01', true],
  ['Book venue 2027-03-12', null, '2027-03-11', true],
  ['Book venue 2027-03-12', null, '2027-03-12', false],
  ['Book venue 2027-03-12', '2027-03-20', '2027-03-12', false],
  ['Book venue 2027-03-20', '2027-03-12', '2027-03-12', false],
])('"%s" snoozed until %s: on %s isItemHidden is %s', (text, snoozedUntil, today, expected) => {
  const item = createParsedItem(
    text,
    { referenceDate: '2027-03-10' },
    { snoozed: true, snoozedUntil },
  );
  expect(isItemHidden(item, today)).toBe(expected);
});
