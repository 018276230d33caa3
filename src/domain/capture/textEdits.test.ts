import { CAPTURE_OPTIONS } from '../../../test/captureOptions';
import { parseCapture } from './parseCapture';
import { readCapture } from './readCapture';
import { findTextEdit, mapDismissedRanges } from './textEdits';

test.each([
  ['ab', 'aXb', { start: 1, end: 1, insertedText: 'X' }],
  ['aXb', 'ab', { start: 1, end: 2, insertedText: '' }],
  ['aa', 'aaa', { start: 2, end: 2, insertedText: 'a' }],
  ['a😀', 'a😁', { start: 1, end: 3, insertedText: '😁' }],
])('finds the edit from "%s" to "%s"', (previousText, newText, expectedEdit) => {
  expect(findTextEdit(previousText, newText)).toEqual(expectedEdit);
});

test.each([
  ['typing after it', 'Print Friday menus', [{ start: 6, end: 12 }]],
  ['typing before it', 'Reprint Friday menu', [{ start: 8, end: 14 }]],
  ['a change on both sides', 'Copy Friday list', [{ start: 5, end: 11 }]],
  ['a change of case', 'Print FRIDAY menu', [{ start: 6, end: 12 }]],
  ['deleting its end', 'Print Fri menu', [{ start: 6, end: 9 }]],
  ['typing inside it', 'Print Friiday menu', [{ start: 6, end: 13 }]],
  ['deleting it', 'Print  menu', []],
  ['replacing it with a similar word', 'Print Monday menu', []],
  ['clearing the field', '', []],
])('maps a dismissed range across %s', (_name, newText, expectedRanges) => {
  expect(mapDismissedRanges([{ start: 6, end: 12 }], 'Print Friday menu', newText)).toEqual(
    expectedRanges,
  );
});

test('F2: a dismissed date chip never comes back', () => {
  const previousText = 'Print the Friday menu';
  const text = 'Print the Friday menu twice';
  const chips = parseCapture(previousText, CAPTURE_OPTIONS).tokens;
  expect(chips).toEqual([{ kind: 'date', start: 10, end: 16, value: '2027-03-12' }]);

  const dismissedRanges = mapDismissedRanges(chips, previousText, text);
  const { tokens } = parseCapture(text, { ...CAPTURE_OPTIONS, dismissedRanges });

  expect(readCapture(text, tokens)).toMatchObject({ title: text, dueAt: null, tokens: [] });
});
