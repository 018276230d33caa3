import { CAPTURE_OPTIONS } from '../../../test/captureOptions';
import { applyCompletion, getCompletion } from './completion';

const completeAtEnd = (text: string) => getCompletion(text, text.length, CAPTURE_OPTIONS);
const listNames = (text: string) => completeAtEnd(text)?.matches.map(({ name }) => name);

test('offers the goals that start with the typed name, and to create it', () => {
  expect(completeAtEnd('Book #lau')).toEqual({
    kind: 'goal',
    start: 6,
    end: 9,
    matches: [
      { value: 'goal-launch', name: 'Launch' },
      { value: 'goal-party', name: 'Launch party' },
    ],
    newName: 'lau',
  });
});

test.each([
  ['a bare sign', 'Call @', ['Home', 'Phone', 'משרד']],
  ['a prefix before an inner match', 'Call @ho', ['Home', 'Phone']],
  ['a name with a space', 'Cake #launch p', ['Launch party']],
  ['a name typed without accents', 'Gas #econo', ['Cocina económica']],
  ['a full-width sign', '資料＃仕', ['仕事']],
  ['a Hebrew prefix', 'להתקשר ב@מש', ['משרד']],
  ['urgencies', 'Call !', ['critical', 'high', 'normal', 'low']],
  ['an urgency in another language', 'Call !alt', ['alta']],
])('lists the matches for %s', (_name, text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

test("offers urgency words in the interface's language", () => {
  const completion = getCompletion('!', 1, { ...CAPTURE_OPTIONS, language: 'ja' });
  expect(completion?.matches.map(({ name }) => name)).toEqual(['緊急', '高', '普通', '低']);
});

test('does not offer to create a name that exists', () => {
  expect(completeAtEnd('Book #LAUNCH')?.newName).toBeNull();
});

test.each([
  'Learn C#',
  'Close #12',
  'Write to ann@ho',
  'Read https://example.com/?a=,#la',
  'Done!',
  'やった！',
  'Book #Launch ',
  'Book #unknown and more',
  'Title\n#lau',
  `Call @${'a'.repeat(61)}`,
])('offers nothing for "%s"', (text) => {
  expect(completeAtEnd(text)).toBeNull();
});

test.each([
  ['Book #lau', 9, { text: 'Book #Launch party ', cursorIndex: 19 }],
  ['Book #lau today', 7, { text: 'Book #Launch party today', cursorIndex: 19 }],
])(
  'applying a match in "%s" at %i replaces the whole typed name',
  (text, cursorIndex, expectedResult) => {
    const completion = getCompletion(text, cursorIndex, CAPTURE_OPTIONS);
    expect(completion && applyCompletion(text, completion, 'Launch party')).toEqual(expectedResult);
  },
);
