import { splitPastedList } from './splitPastedList';

test.each([
  ['a clean list', 'Buy milk\nCall Ann'],
  ['CRLF and blank lines', '\r\nBuy milk\r\n\r\n  \r\nCall Ann\r\n'],
  ['Unicode separators', 'Buy milk\u2028\u2029Call Ann\u0085'],
  ['Markdown bullets', '- Buy milk\n---\n  * Call Ann'],
  ['bullets without a space', '-Buy milk\n•Call Ann'],
  ['Markdown checkboxes', '- [ ] Buy milk\n1. [x] Call Ann'],
  ['bullets from Notes', '\t•\tBuy milk\n\t◦\tCall Ann'],
  ['bullets from Word', '\uf0b7\tBuy milk\no\tCall Ann'],
  ['checkbox symbols', '☐ Buy milk\n✅ Call Ann'],
  ['numbers', '1. Buy milk\n2) Call Ann'],
  ['numbers in brackets', '(1) Buy milk\n（２）Call Ann'],
  ['letters', 'a) Buy milk\nB. Call Ann'],
  ['a quoted mail', '> - Buy milk\n>\n> > Call Ann'],
  ['a spreadsheet column', 'Buy milk\t\r\n"Call\nAnn"\t\r\n'],
  ['spreadsheet rows', 'Buy\tmilk\nCall\tAnn'],
  ['invisible characters', '\ufeff\u200f-\u00a0Buy\u00a0milk\u200b\n\u200b\nCall \u202aAnn\u202c'],
  ['Japanese bullets', '・Buy milk\n■\u3000Call Ann'],
  ['full-width numbers', '１．Buy milk\n②Call Ann'],
])('gives the same items for %s', (_name, text) => {
  expect(splitPastedList(text)).toEqual(['Buy milk', 'Call Ann']);
});

test('unescapes the quotes of a spreadsheet cell', () => {
  expect(splitPastedList('"Read ""Dune"""\nCall Ann')).toEqual(['Read "Dune"', 'Call Ann']);
});

test.each([
  '1.5 kg of flour',
  '3/4 inch pipe',
  '-5 degrees',
  'v. important call',
  '"Dune"',
  '*Really* call',
  '#Launch plan',
  '4月8日\u3000入学式',
  'Call 👨‍👩‍👧',
])('keeps "%s" whole', (item) => {
  expect(splitPastedList(item)).toEqual([item]);
});

test.each([
  ['headings and bold text', '## Milk\n- **Eggs**'],
  ['a table column', '| Milk |\n|:---|\n| Eggs |'],
  ['a code fence', '```text\nMilk\nEggs\n```'],
  ['numbers with dashes', '1 - Milk\n2 - Eggs'],
  ['Roman numerals', 'i. Milk\nii. Eggs'],
  ['emoji bullets', '🔹 Milk\n👉 Eggs'],
])('removes the markup of %s', (_description, text) => {
  expect(splitPastedList(text)).toEqual(['Milk', 'Eggs']);
});

test('keeps leading numbers that do not count the items', () => {
  expect(splitPastedList('9 - standup\n14 - dentist')).toEqual(['9 - standup', '14 - dentist']);
});
