import { createParsedItem } from '../../../test/inboxRecords';
import { readItemFields, writeItemFields, type ItemFields } from './itemFields';

const NAMES = {
  goals: [{ id: 'launch', title: 'Launch' }],
  contexts: [{ id: 'home', name: 'At home' }],
};
const OPTIONS = { ...NAMES, referenceDate: '2027-03-10' };
const WRITE_OPTIONS = { ...NAMES, formatDate: () => '1 Apr 2027', formatUrgency: () => 'High' };

test('a link that left the title becomes the first line of the details', () => {
  const item = createParsedItem('Read the venue guide: https://example.com/guide\nPage 4');
  expect(readItemFields(item)).toMatchObject({
    title: 'Read the venue guide',
    details: 'https://example.com/guide\nPage 4',
  });
});

test('written fields read back unchanged', () => {
  const fields: ItemFields = {
    title: 'Print the Friday menu',
    details: 'Two copies\n\nSee https://example.com',
    dueAt: '2027-04-01',
    urgency: 'high',
    contextIds: ['home'],
  };
  expect(readItemFields(writeItemFields(createParsedItem('Print'), fields, WRITE_OPTIONS))).toEqual(
    fields,
  );
});

test('writing keeps the named goal and removes a cleared date', () => {
  const item = createParsedItem('Book venue by Friday #Launch', OPTIONS);
  expect(writeItemFields(item, { ...readItemFields(item), dueAt: null }, WRITE_OPTIONS)).toEqual({
    text: 'Book venue #Launch',
    tokens: [{ kind: 'goal', value: 'launch', start: 11, end: 18 }],
  });
});

test('editing the title keeps the date and urgency as they were typed', () => {
  const item = createParsedItem('Book venue by Friday !alta', OPTIONS);
  const fields = { ...readItemFields(item), title: 'Book hall' };
  expect(writeItemFields(item, fields, WRITE_OPTIONS).text).toBe('Book hall by Friday !alta');
});

test('a date and urgency chosen in the form are written with the formatters', () => {
  const item = createParsedItem('Book venue by Friday', OPTIONS);
  const fields: ItemFields = { ...readItemFields(item), dueAt: '2027-04-01', urgency: 'high' };
  expect(writeItemFields(item, fields, WRITE_OPTIONS).text).toBe('Book venue 1 Apr 2027 !High');
});

test('writing leaves a dismissed link as plain text', () => {
  const item = { text: 'Read https://example.com', tokens: [] };
  expect(
    writeItemFields(item, { ...readItemFields(item), details: 'Soon' }, WRITE_OPTIONS).tokens,
  ).toEqual([]);
});

test('a line break pasted into the title becomes a space', () => {
  const item = createParsedItem('Book');
  expect(
    writeItemFields(item, { ...readItemFields(item), title: 'Book\r\nvenue' }, WRITE_OPTIONS).text,
  ).toBe('Book venue');
});
