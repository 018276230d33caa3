import { getTextDirection } from './getTextDirection';

test.each([
  ['לקנות 2 כבלי USB!', 'rtl'],
  ['Buy 2 cables!', 'ltr'],
  ['2 כבלים', 'rtl'],
  ['🌱 "גינה"', 'rtl'],
  ['会議', 'ltr'],
  ['12:30!', null],
  ['', null],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
