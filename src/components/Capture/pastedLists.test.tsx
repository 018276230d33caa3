import { screen } from '@testing-library/react-native';
import {
  captureText,
  getInboxItems,
  getInboxTexts,
  getTitleField,
  renderCaptureSheet,
  typeText,
} from '../../../test/capture';
import { pressButton } from '../../../test/interactions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const buildList = (lineCount: number) =>
  Array.from({ length: lineCount }, (_, index) => `Item ${index}`);

test.each([
  ['plain text', 'Buy milk\nCall Noa\nPay rent'],
  ['Notes', '\t•\tBuy milk\u2028\t•\tCall Noa\n\t◦\tPay rent\n'],
  ['Markdown', '- [ ] Buy milk\n- [x] Call Noa\n\n* Pay rent\n'],
  ['a mail', '> 1. Buy\u00a0milk\r\n>\r\n> 2. Call Noa\r\n> 3) Pay rent\r\n'],
  ['a spreadsheet', 'Buy milk\r\n"Call\nNoa"\r\n\r\nPay rent\t\r\n'],
])('a list pasted from %s gives one clean item a line', async (_source, text) => {
  const { store } = await renderCaptureSheet();
  await typeText(text);

  await pressButton('Add 3 items');

  expect(getInboxTexts(store)).toEqual(['Buy milk', 'Call Noa', 'Pay rent']);
  expect(screen.getByText('3 added')).toBeOnTheScreen();
  expect(getTitleField()).toHaveDisplayValue('');
});

test('as one item, the first line is the title and the others are its details', async () => {
  await renderCaptureSheet();
  await typeText('Pack\r\n- Passport\r\n- Charger');

  await pressButton('One item');

  expect(getTitleField()).toHaveDisplayValue('Pack');
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('- Passport\r\n- Charger');
  expect(screen.queryByRole('button', { name: 'One item' })).toBeNull();
});

test('Return does not answer the question', async () => {
  const { store } = await renderCaptureSheet();

  await captureText('Buy milk\nCall Noa');

  expect(getInboxTexts(store)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Add 2 items' })).toBeOnTheScreen();
});

test('one pasted spreadsheet cell asks nothing and loses its line break', async () => {
  await renderCaptureSheet();
  await typeText('Call');

  await typeText('Call Noa\r\n');

  expect(getTitleField()).toHaveDisplayValue('Call Noa');
});

test('one copied list item loses its marker', async () => {
  await renderCaptureSheet();

  await typeText('- [ ] Call Noa\n');

  expect(getTitleField()).toHaveDisplayValue('Call Noa');
});

test('200 lines are saved in their order', async () => {
  const { store } = await renderCaptureSheet();
  await typeText(buildList(200).join('\n'));

  await pressButton('Add 200 items');

  expect(getInboxTexts(store)).toEqual(buildList(200));
});

test('201 lines are refused and stay in the field', async () => {
  const { store } = await renderCaptureSheet();
  const text = buildList(201).join('\n');

  await captureText(text);

  expect(screen.getByText(/^That’s 201 lines, and up to 200 fit at a time/)).toBeOnTheScreen();
  expect(getTitleField().props.value).toBe(text);
  expect(getInboxTexts(store)).toEqual([]);
});

test('a line over the limit blocks the list', async () => {
  await renderCaptureSheet();

  await typeText(`Buy milk\n${'x'.repeat(2001)}`);

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 2 items' })).toBeDisabled();
});

test('splitting a list keeps the details and the dismissed chip of the first line', async () => {
  const { store } = await renderCaptureSheet();
  await typeText('Print the Friday menu');
  await pressButton(/^Remove/);
  await pressButton('Add details');
  await typeText('In colour', screen.getByLabelText('Details'));
  await typeText('Print the Friday menu\nBuy milk\nCall Noa');

  await pressButton('Add 3 items');

  expect(getInboxItems(store)).toMatchObject([
    { text: 'Print the Friday menu\nIn colour', tokens: [] },
    { text: 'Buy milk' },
    { text: 'Call Noa' },
  ]);
});
