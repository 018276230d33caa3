import { parseDueDate } from '../../../../../test/captureOptions';

test.each([
  ['tmrw grab eggs', '2027-03-11', 'grab eggs'],
  ['trash out tonight', '2027-03-10', 'trash out'],
  ['call the day after tomorrow', '2027-03-12', 'call'],
  ['submit by end of day', '2027-03-10', 'submit'],
  ['turn the heating on tomorrow', '2027-03-11', 'turn the heating on'],
])('resolves relative days: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['call wednesday', '2027-03-17', 'call'],
  ['call next Friday', '2027-03-12', 'call'],
  ['call this wednesday', '2027-03-10', 'call'],
  ['dentist Tue. 3pm', '2027-03-16', 'dentist 3pm'],
  ['lunch sat', '2027-03-13', 'lunch'],
  ['demo friday next week', '2027-03-19', 'demo'],
  ['physio Tuesday week', '2027-03-23', 'physio'],
  ['call on friday the 19th', '2027-03-19', 'call'],
  ['standup friday 12 pm', '2027-03-12', 'standup 12 pm'],
  ['dinner friday 7', '2027-03-12', 'dinner 7'],
])('resolves weekdays: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['plan next week', '2027-03-15', 'plan'],
  ['plan this week', '2027-03-12', 'plan'],
  ['submit by the end of next week', '2027-03-19', 'submit'],
  ['clean garage this weekend', '2027-03-13', 'clean garage'],
  ['clean garage next weekend', '2027-03-20', 'clean garage'],
])('resolves weeks and weekends: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['chase in a couple of days', '2027-03-12', 'chase'],
  ['review in 2wks', '2027-03-24', 'review'],
  ['filter in three months', '2027-06-10', 'filter'],
  ['review two weeks from friday', '2027-03-26', 'review'],
  ['reply within 3 business days', '2027-03-15', 'reply'],
  ['review in a month and a half', '2027-04-25', 'review'],
])('resolves durations: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['report due on the twenty-first of May', '2027-05-21', 'report'],
  ['pay march 10', '2027-03-10', 'pay'],
  ['pay march 9', '2028-03-09', 'pay'],
  ['pay feb 29', '2028-02-29', 'pay'],
  ['sign on 1 April 2027', '2027-04-01', 'sign'],
  ['pay visa on the 25th online', '2027-03-25', 'pay visa online'],
  ['flight Fri, Mar 26', '2027-03-26', 'flight'],
])('resolves calendar dates: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['offsite first friday of next month', '2027-04-02', 'offsite'],
  ['club the last thursday in march', '2027-03-25', 'club'],
  ['close the books end of month', '2027-03-31', 'close the books'],
  ['pay mid-april', '2027-04-15', 'pay'],
  ['plan next month', '2027-04-01', 'plan'],
  ['audit by end of Q2', '2027-06-30', 'audit'],
  ['donate by the end of the year', '2027-12-31', 'donate'],
])('resolves parts of months and years: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['flight to India on friday', '2027-03-12', 'flight to India'],
  ['paint it black tomorrow', '2027-03-11', 'paint it black'],
  ['friday school pickup', '2027-03-12', 'school pickup'],
  ['take vitamin a today', '2027-03-10', 'take vitamin a'],
])(
  'resolves a date next to a word that also starts a name: %s',
  (text, expectedDueAt, expectedTitle) => {
    expect(parseDueDate(text, 'US')).toEqual([expectedDueAt, expectedTitle]);
  },
);

test.each([
  'watch Friday Night Lights',
  'cancel the sunday newspaper',
  'give Jan 20 dollars',
  'study for the SAT',
  'tickets for The Day After Tomorrow',
  'plan 4th of July party',
  'watch "tomorrow"',
])('gives no date for names and titles: %s', (text) => {
  expect(parseDueDate(text, 'US')).toEqual([null, text]);
});

test.each([
  'meet on the 2nd floor',
  'buy a sun hat',
  'update the sat nav',
  'plan weekend trip',
  'give two weeks notice',
])('gives no date for ordinals and ordinary words: %s', (text) => {
  expect(parseDueDate(text, 'US')).toEqual([null, text]);
});

test.each([
  "read today's paper",
  'answer the mail from monday',
  'refund for the order I placed on friday',
  'file notes last tuesday',
  'pay march 3 2026',
])('gives no date for possessives and the past: %s', (text) => {
  expect(parseDueDate(text, 'US')).toEqual([null, text]);
});

test.each([
  'yoga every tuesday',
  'gym on mondays',
  'office hours mon-fri',
  'rent on the 1st of every month',
  'meet Jo monday or tuesday',
])('gives no date for repetitions and alternatives: %s', (text) => {
  expect(parseDueDate(text, 'US')).toEqual([null, text]);
});

test('gives no date for a day that does not exist', () => {
  expect(parseDueDate('pay feb 30', 'US')).toEqual([null, 'pay feb 30']);
});

test.each([
  'invoice sent march 3 still unpaid',
  'met Sam on tuesday, send intro',
  'chase parcel that was due monday',
])('gives no date for a completed action: %s', (text) => {
  expect(parseDueDate(text, 'US')).toEqual([null, text]);
});

test.each([
  'rename the Today tab',
  'notes on the friday meeting',
  'get Sunday brunch recipes',
  'Mon Cheri chocolates',
  'couch to 5k in 9 weeks plan',
])('gives no date for a day that describes a noun: %s', (text) => {
  expect(parseDueDate(text, 'US')).toEqual([null, text]);
});

test.each([
  ['get the form signed friday', '2027-03-12'],
  ['book friday for the call', '2027-03-12'],
  ['buy tomorrow morning', '2027-03-11'],
])('resolves a date that resembles a rejected one: %s', (text, expectedDueAt) => {
  expect(parseDueDate(text, 'US')[0]).toBe(expectedDueAt);
});
