import { createTestComment, createTestTask } from '../../../test/records';
import { buildExcerpt } from './buildExcerpt';
import { buildSearchIndex, searchRecords } from './searchIndex';

function searchTitles(titles: string[], query: string) {
  const tasks = titles.map((title) => createTestTask({ title }));
  return searchRecords(buildSearchIndex(tasks, []), query).tasks.map(({ title }) => title);
}

test.each([
  ['Reunión con el médico', 'REUNION'],
  ['שָׁלוֹם לכולם', 'שלום'],
  ['ガイドを読む', 'ｶﾞｲﾄﾞ'],
  ['Book the venue', '  venue\u3000book '],
  ['Learn C++ (basics)', 'c++ ('],
])('"%s" is found by "%s"', (title, query) => {
  expect(searchTitles([title, 'Other'], query)).toEqual([title]);
});

test.each(['', '  ', 'book flight'])('query "%s" matches nothing', (query) => {
  expect(searchTitles(['Book venue'], query)).toEqual([]);
});

test('the words of a query must all be in one title', () => {
  expect(searchTitles(['Book flight', 'Call venue'], 'book venue')).toEqual([]);
});

test('a title that contains a word twice is listed once', () => {
  expect(searchTitles(['Venue one', '', 'Venue or venue'], 'venue')).toEqual([
    'Venue or venue',
    'Venue one',
  ]);
});

test('open tasks precede done and archived ones', () => {
  const tasks = (['open', 'archived', 'done'] as const).map((status) => createTestTask({ status }));

  const results = searchRecords(buildSearchIndex(tasks, []), 'venue');

  expect(results.tasks.map(({ status }) => status)).toEqual(['open', 'done', 'archived']);
});

test('matching comments are listed newest first', () => {
  const comments = ['Room A', 'Garden', 'Room B'].map((body) =>
    createTestComment({ taskId: 'task', body }),
  );

  const results = searchRecords(buildSearchIndex([], comments), 'room');

  expect(results.comments.map(({ body }) => body)).toEqual(['Room B', 'Room A']);
});

test.each([
  ['La\nreunión de hoy', 'REUNION', { before: 'La ', match: 'reunión', after: ' de hoy' }],
  ['cafe\u0301 solo', 'cafe', { before: '', match: 'cafe\u0301', after: ' solo' }],
  ['新ｶﾞｲﾄﾞ案', 'ガイド', { before: '新', match: 'ｶﾞｲﾄﾞ', after: '案' }],
  ['Room for 80', 'garden', { before: '', match: '', after: 'Room for 80' }],
  [
    'The town hall is free, and it has a large garden.',
    'garden',
    { before: '…and it has a large ', match: 'garden', after: '.' },
  ],
])('the excerpt of %j for "%s" marks the match', (text, query, expectedExcerpt) => {
  expect(buildExcerpt(text, query)).toEqual(expectedExcerpt);
});
