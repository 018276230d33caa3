import { CAPTURE_OPTIONS, parseDueDate } from '../../../../test/captureOptions';
import { parseCapture } from '../parseCapture';

describe('numeric dates', () => {
  test.each([
    ['pay 13/4', 'US', '2027-04-13'],
    ['pay 4/13', 'GB', '2027-04-13'],
    ['pay by 4/5', 'JP', '2027-04-05'],
    ['pay by 05.04.2027', 'GB', '2027-04-05'],
    ['pay 4/15/27', 'US', '2027-04-15'],
    ['pay 27/4/15', 'JP', '2027-04-15'],
    ['pay 2027-06-18', 'ES', '2027-06-18'],
    ['pay ２０２７／４／１', 'US', '2027-04-01'],
    ['pay on 4-22', 'US', '2027-04-22'],
    ['pay by 1/4', 'GB', '2027-04-01'],
  ])('reads "%s" in %s as %s', (text, regionCode, expectedDueAt) => {
    expect(parseDueDate(text, regionCode)).toEqual([expectedDueAt, 'pay']);
  });

  test.each([
    'add 1/3 cup oats',
    'order 3/8 bolts',
    'finish part 2/5',
    'rated 4/5',
    'go to 7/11',
    'upgrade python to 3.11.28',
    'read pages 4-22',
    'call 03-5555-2027',
    'pay 31/4/2027',
    'archive 2026-06-18',
    'open notes_2027-06-18.txt',
  ])('gives no date for "%s"', (text) => {
    expect(parseDueDate(text, 'US')).toEqual([null, text]);
  });
});

describe('several dates', () => {
  test('the deadline wins and the other date stays in the title', () => {
    expect(parseDueDate('start essay tomorrow, due Friday', 'US')).toEqual([
      '2027-03-12',
      'start essay tomorrow',
    ]);
  });

  test('without a deadline the earliest date wins', () => {
    expect(parseDueDate('saturday party: buy cake tomorrow', 'US')).toEqual([
      '2027-03-11',
      'saturday party: buy cake',
    ]);
  });

  test('a date of the subject yields to the date of the action', () => {
    expect(parseDueDate('pack for friday on March 18', 'US')[0]).toBe('2027-03-18');
  });

  test.each([
    ['conference March 15-18', 'conference March 15-18'],
    ['出張 3/15〜3/18', '出張 3/15〜3/18'],
    ['出張 3月15日〜18日', '出張 3月15日〜18日'],
    ['vacaciones del 15 al 18 de marzo', 'vacaciones del 15'],
  ])('a range is due on its last day and keeps its first: %s', (text, expectedTitle) => {
    expect(parseDueDate(text, 'US')).toEqual(['2027-03-18', expectedTitle]);
  });
});

describe('calendar edges', () => {
  test.each([
    ['pay in a month', '2027-01-31', '2027-02-28'],
    ['pay on the 31st', '2027-04-02', '2027-05-31'],
    ['pay next month', '2027-12-15', '2028-01-01'],
    ['pay end of month', '2028-02-10', '2028-02-29'],
    ['pay this weekend', '2027-03-14', '2027-03-14'],
    ['pay next week', '2027-03-14', '2027-03-15'],
    ['pay in 1 business day', '2027-03-13', '2027-03-15'],
    ['pay 2027-03-03', '2027-03-10', '2027-03-03'],
    ['pay 2027-03-02', '2027-03-10', null],
    ['pay Monday this week', '2027-03-10', null],
  ])('"%s" on %s is due %s', (text, referenceDate, expectedDueAt) => {
    expect(parseCapture(text, { ...CAPTURE_OPTIONS, referenceDate }).dueAt).toBe(expectedDueAt);
  });
});

test.each([
  ['decomposed accents', 'pagar man\u0303ana'],
  ['a non-breaking space', 'pagar\u00a0by\u00a0 tomorrow'],
  ['direction marks', 'pagar \u200fמחר\u200f'],
  ['capitals', 'pagar MAÑANA'],
])('a date typed with %s reads as the clean one', (_name, text) => {
  expect(parseDueDate(text, 'ES')).toEqual(['2027-03-11', 'pagar']);
});
