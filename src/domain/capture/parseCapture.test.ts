import { CAPTURE_OPTIONS } from '../../../test/captureOptions';
import { toCalendarDate } from '../dates/calendarDate';
import { parseCapture } from './parseCapture';
import { readCapture } from './readCapture';

const parseText = (text: string) => parseCapture(text, CAPTURE_OPTIONS);

test('recognises every kind of part and removes the accepted ones from the title', () => {
  expect(parseText('Book venue by Friday #Launch @Phone !high\nSee https://example.com/a')).toEqual(
    {
      title: 'Book venue',
      details: 'See https://example.com/a',
      dueAt: '2027-03-12',
      goalId: 'goal-launch',
      contextIds: ['context-phone'],
      urgency: 'high',
      links: ['https://example.com/a'],
      tokens: [
        { kind: 'date', start: 11, end: 20, value: '2027-03-12' },
        { kind: 'goal', start: 21, end: 28, value: 'goal-launch' },
        { kind: 'context', start: 29, end: 35, value: 'context-phone' },
        { kind: 'urgency', start: 36, end: 41, value: 'high' },
        { kind: 'link', start: 46, end: 67, value: 'https://example.com/a' },
      ],
    },
  );
});

describe('lines', () => {
  test('only links are recognised in the details', () => {
    expect(parseText('Book venue\ntomorrow #Launch @Home !high').tokens).toEqual([]);
  });

  test('the title is the first line that is not blank', () => {
    expect(parseText('\r\n \r\nBook venue\r\n\r\nOne\r\nTwo\r\n')).toMatchObject({
      title: 'Book venue',
      details: 'One\r\nTwo',
    });
  });
});

describe('names', () => {
  test.each([
    ['Order cake #launch party', 'goal-party', 'Order cake'],
    ['#Launch partygoers list', 'goal-launch', 'partygoers list'],
    ['Azulejos #cocina economica', 'goal-kitchen', 'Azulejos'],
    ['להזמין צלם ל#חתונה', 'goal-wedding', 'להזמין צלם'],
    ['להזמין צלם #לחתונה', 'goal-wedding', 'להזמין צלם'],
    ['資料作成＃仕事', 'goal-work', '資料作成'],
  ])('matches the longest goal in "%s"', (text, goalId, title) => {
    expect(parseText(text)).toMatchObject({ goalId, title });
  });

  test.each([
    'Plan #Unknown',
    'Plan #Launchpad',
    'Plan #launch-day',
    '掃除 #仕事場',
    'Plan #tomorrow',
    'Wow!high five',
    'やった！高いところ',
  ])('leaves "%s" as text', (text) => {
    expect(parseText(text)).toMatchObject({ title: text, tokens: [] });
  });

  test('a number is text even if a goal has that title', () => {
    const goals = [{ id: 'goal-one', title: '1' }];
    expect(parseCapture('We are #1', { ...CAPTURE_OPTIONS, goals }).goalId).toBeNull();
  });

  test("a date within a goal's title is no due date", () => {
    const goals = [{ id: 'goal-club', title: 'Club on Friday' }];
    expect(parseCapture('Buy wine #Club on Friday', { ...CAPTURE_OPTIONS, goals })).toMatchObject({
      title: 'Buy wine',
      dueAt: null,
    });
  });

  test('a second goal or urgency stays in the title', () => {
    expect(parseText('Plan #Launch !low #仕事 !high')).toMatchObject({
      goalId: 'goal-launch',
      urgency: 'low',
      title: 'Plan #仕事 !high',
    });
  });

  test('every context is taken once', () => {
    expect(parseText('Call @home @Phone ב-@משרד @Home')).toMatchObject({
      contextIds: ['context-home', 'context-phone', 'context-office'],
      title: 'Call',
    });
  });

  test.each([
    ['!URGENT', 'critical'],
    ['!critico', 'critical'],
    ['!גבוה', 'high'],
    ['！低', 'low'],
  ])('reads %s as %s urgency', (word, urgency) => {
    expect(parseText(`Call ${word}`)).toMatchObject({ urgency, title: 'Call' });
  });
});

describe('title', () => {
  test.each([
    ['Tomorrow: call Ann', 'call Ann'],
    ['Call Ann (tomorrow)', 'Call Ann'],
    ['Call Ann - tomorrow', 'Call Ann'],
    ['Call Ann tomorrow.', 'Call Ann.'],
    ['Call Ann tomorrow, then Bob', 'Call Ann, then Bob'],
    ['Tomorrow -5% price', '-5% price'],
    ['Tomorrow .env cleanup', '.env cleanup'],
    ['Call Ann tomorrow :)', 'Call Ann :)'],
  ])('"%s" keeps only the punctuation that it needs', (text, expectedTitle) => {
    expect(parseText(text).title).toBe(expectedTitle);
  });

  test('a line of nothing but parts is its own title', () => {
    expect(parseText('tomorrow #Launch')).toMatchObject({
      title: 'tomorrow #Launch',
      dueAt: '2027-03-11',
    });
  });

  test('a link that trails a label leaves the title', () => {
    expect(parseText('Compare venue prices: https://example.com')).toMatchObject({
      title: 'Compare venue prices',
      links: ['https://example.com'],
    });
  });

  test('a link that is part of the sentence stays', () => {
    expect(parseText('Send https://example.com to Ann').title).toBe(
      'Send https://example.com to Ann',
    );
  });
});

test('dismissing a date does not reveal a shorter one inside it', () => {
  const dismissedRanges = [{ start: 5, end: 21 }];
  expect(
    parseCapture('Demo Friday next week', { ...CAPTURE_OPTIONS, dismissedRanges }).tokens,
  ).toEqual([]);
});

test('readCapture ignores stored tokens that do not fit the text', () => {
  const capture = readCapture('Call Ann', [
    { kind: 'date', start: 5, end: 40, value: '2027-03-11' },
    { kind: 'goal', start: 3, end: 3, value: 'goal-launch' },
  ]);
  expect(capture).toMatchObject({ title: 'Call Ann', tokens: [] });
});

test.each([
  'Buy sunscreen',
  'Draft marketing plan',
  'Book the 3rd floor room',
  'Order 3/4 inch pipe',
  'Find a 24h pharmacy',
])('F1: "%s" has no due date and keeps its title', (text) => {
  expect(parseText(text)).toMatchObject({ title: text, dueAt: null });
});

test.each([
  ['Learn C# generics', []],
  ['Close ticket #12', []],
  ['Write to sales@example.com', []],
  ['Write to sales@home.example', []],
  ['Read https://example.com/guide#launch', ['link']],
])('F3: "%s" stays whole, with no goal or context', (text, expectedKinds) => {
  const { title, tokens } = parseText(text);
  expect([title, tokens.map(({ kind }) => kind)]).toEqual([text, expectedKinds]);
});

test.each([
  ['US', '2027-03-04'],
  ['ES', '2027-04-03'],
  ['IL', '2027-04-03'],
])('F19: 3/4/2027 captured in %s stays due on %s', (regionCode, expectedDueAt) => {
  const text = 'Renew passport 3/4/2027';
  const { tokens } = parseCapture(text, { ...CAPTURE_OPTIONS, regionCode });
  expect(readCapture(text, tokens)).toMatchObject({
    title: 'Renew passport',
    dueAt: expectedDueAt,
  });
});

test.each([
  ['2027-03-13T23:30', '2027-03-14'],
  ['2027-11-07T00:30', '2027-11-08'],
])('F21: "tomorrow" captured at %s local time stays due on %s', (localTime, expectedDueAt) => {
  const text = 'Pay rent tomorrow';
  const referenceDate = toCalendarDate(localTime);
  const { tokens } = parseCapture(text, { ...CAPTURE_OPTIONS, referenceDate });
  expect(readCapture(text, tokens).dueAt).toBe(expectedDueAt);
});

test.each(['#moms care', '#MomsCare', '#moms-care', '#moms_care', '#Mom’s care'])(
  '%s names a goal without its emoji, apostrophe or spaces',
  (tag) => {
    const goals = [{ id: 'goal-care', title: "🌷 Mom's care" }];
    expect(parseCapture(`Call Linda ${tag}`, { ...CAPTURE_OPTIONS, goals })).toMatchObject({
      title: 'Call Linda',
      goalId: 'goal-care',
    });
  },
);

test("an exact name wins over another goal's alias", () => {
  const goals = [
    { id: 'goal-emoji', title: '🌱 Garden' },
    { id: 'goal-plain', title: 'Garden' },
  ];
  expect(parseCapture('Weed #garden', { ...CAPTURE_OPTIONS, goals }).goalId).toBe('goal-plain');
});

test('a context can follow a Japanese goal without a space', () => {
  expect(parseCapture('資料作成＃仕事＠Home', CAPTURE_OPTIONS)).toMatchObject({
    title: '資料作成',
    goalId: 'goal-work',
    contextIds: ['context-home'],
  });
});

test('a goal can follow an emoji without a space', () => {
  expect(parseCapture('Cake🎂#Launch', CAPTURE_OPTIONS).goalId).toBe('goal-launch');
});

test('a date in bold leaves the title with its asterisks', () => {
  expect(parseCapture('**Friday** call Ann', CAPTURE_OPTIONS).title).toBe('call Ann');
});
