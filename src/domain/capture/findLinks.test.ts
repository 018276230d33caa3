import { findLinks } from './findLinks';

test('returns each link with its range', () => {
  expect(findLinks('a http://a.example\nb https://b.example/c?d=1#e')).toEqual([
    { start: 2, end: 18, url: 'http://a.example' },
    { start: 21, end: 46, url: 'https://b.example/c?d=1#e' },
  ]);
});

test.each([
  ['See https://example.com/a.', 'https://example.com/a'],
  ['Seen https://example.com/a?!', 'https://example.com/a'],
  ['(see https://example.com/a)', 'https://example.com/a'],
  ['(https://example.com/Fern_(plant)).', 'https://example.com/Fern_(plant)'],
  ['[guide](https://example.com/a)', 'https://example.com/a'],
  ['<https://example.com/a?b[]=1>', 'https://example.com/a?b[]=1'],
  ['"https://example.com/a"', 'https://example.com/a'],
  ['Https://example.com/A', 'https://example.com/A'],
  ['https://example.com/a👍', 'https://example.com/a'],
  ['詳細はhttps://example.com/aを見る', 'https://example.com/a'],
  ['https://example.com/で確認', 'https://example.com/'],
  ['「https://example.com/a」。', 'https://example.com/a'],
  ['https://example.com/wiki/東京タワーを読む', 'https://example.com/wiki/東京タワー'],
  ['לקרוא ב-https://example.com/wiki/גינה\u200f', 'https://example.com/wiki/גינה'],
])('finds the link of %s', (text, expectedUrl) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
});

test.each([
  'ftp://example.com',
  'tendril://capture',
  'example.com',
  'https://',
  'https://...',
  'xhttp://example.com',
])('finds no link in %s', (text) => {
  expect(findLinks(text)).toEqual([]);
});

test('a comma separates two links', () => {
  expect(findLinks('https://a.example,https://b.example').map(({ url }) => url)).toEqual([
    'https://a.example',
    'https://b.example',
  ]);
});
