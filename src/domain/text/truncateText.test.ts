import { truncateText } from './truncateText';

test.each([
  ['Book venue', 'Book venue'],
  ['Print the posters', 'Print the…'],
  ['A marathoner', 'A maratho…'],
  ['🌱'.repeat(11), `${'🌱'.repeat(9)}…`],
])('%j truncated to 10 code points is %j', (text, expected) => {
  expect(truncateText(text, 10)).toBe(expected);
});
