import { parseAddressList } from './parseAddressList';

test.each([
  'noa@example.com, kenji@example.com',
  'noa@example.com kenji@example.com',
  ' Noa@Example.com;\r\nKENJI@example.com; ',
  'noa@example.com\tkenji@example.com\nnoa@example.com',
  'Noa Levi <noa@example.com>, Kenji <kenji@example.com>',
  '"Levi, Noa" <noa@example.com>; Sato, Kenji <kenji@example.com>',
  'Noa noa@example.com and Kenji (kenji@example.com).',
  'mailto:noa@example.com, kenji @ example.com',
  'ｎｏａ＠ｅｘａｍｐｌｅ．ｃｏｍ、kenji@example.com',
  '\u202Anoa@example.com\u202C,\u200Fkenji@example.com',
])('reads both addresses of %j', (text) => {
  expect(parseAddressList(text)).toEqual({
    emails: ['noa@example.com', 'kenji@example.com'],
    invalidEntries: [],
  });
});

test('returns the entries that are not addresses', () => {
  expect(parseAddressList('noa@example.com, kenji@example, Lucía')).toEqual({
    emails: ['noa@example.com'],
    invalidEntries: ['kenji@example', 'Lucía'],
  });
});

test('blank text has no entries', () => {
  expect(parseAddressList(' ,\n')).toEqual({ emails: [], invalidEntries: [] });
});
