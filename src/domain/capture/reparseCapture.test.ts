import { CAPTURE_OPTIONS } from '../../../test/captureOptions';
import { parseCapture } from './parseCapture';
import { reparseCapture } from './reparseCapture';
import type { CaptureOptions } from './types';

const LATER_OPTIONS = { ...CAPTURE_OPTIONS, referenceDate: '2027-05-05', regionCode: 'ES' };

function editCapture(
  previousText: string,
  newText: string,
  options: CaptureOptions = LATER_OPTIONS,
) {
  const { tokens } = parseCapture(previousText, CAPTURE_OPTIONS);
  return reparseCapture(previousText, tokens, newText, options);
}

test('F19: editing in another region keeps the date', () => {
  expect(editCapture('Renew passport 3/4/2027', 'Renew both passports 3/4/2027')).toMatchObject({
    title: 'Renew both passports',
    dueAt: '2027-03-04',
  });
});

test('F21: editing on both sides of a relative date keeps its value', () => {
  expect(editCapture('Pay rent tomorrow', 'Wire rent tomorrow to Ann')).toMatchObject({
    title: 'Wire rent to Ann',
    dueAt: '2027-03-11',
  });
});

test('F2: a dismissed date stays dismissed in a stored item', () => {
  const capture = reparseCapture(
    'Print the Friday menu',
    [],
    'Reprint the Friday menu twice',
    LATER_OPTIONS,
  );
  expect(capture).toMatchObject({ title: 'Reprint the Friday menu twice', dueAt: null });
});

test('a date added beside a dismissed one is recognised', () => {
  const capture = reparseCapture(
    'Print the Friday menu',
    [],
    'Print the Friday menu tomorrow',
    LATER_OPTIONS,
  );
  expect(capture).toMatchObject({ title: 'Print the Friday menu', dueAt: '2027-05-06' });
});

test('a changed date resolves on the day of the edit', () => {
  expect(editCapture('Pay rent tomorrow', 'Pay rent Friday').dueAt).toBe('2027-05-07');
});

test('a date that the edit makes a repetition is dropped', () => {
  expect(editCapture('Yoga Friday', 'Yoga every Friday').dueAt).toBeNull();
});

test('an unused second date takes over when the first is deleted', () => {
  expect(editCapture('Essay tomorrow, due Friday', 'Essay tomorrow').dueAt).toBe('2027-05-06');
});

test('a goal that has since been renamed keeps its token', () => {
  const goals = [{ id: 'goal-launch', title: 'Release' }];
  expect(
    editCapture('Book hall #Launch', 'Book a hall #Launch', { ...LATER_OPTIONS, goals }),
  ).toMatchObject({ title: 'Book a hall', goalId: 'goal-launch' });
});

test('a chip dismissed during the edit is dropped', () => {
  const dismissedRanges = [{ start: 9, end: 17 }];
  expect(
    editCapture('Pay rent tomorrow', 'Pay rent tomorrow', { ...LATER_OPTIONS, dismissedRanges })
      .dueAt,
  ).toBeNull();
});

test('editing on both sides of repeated tokens keeps the position of each', () => {
  const { tokens } = editCapture('Call @Home or @Home now', 'Phone @Home or @Home later');
  expect(tokens.map(({ start }) => start)).toEqual([6, 15]);
});
