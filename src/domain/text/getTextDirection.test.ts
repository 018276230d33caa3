import { getTextDirection } from './getTextDirection';

test.each([
  ['לקנות 2 כבלי USB!', 'rtl'],
  ['Buy 2 cables!', 'ltr'],
  ['2 כבלים', 'rtl'],
  ['🌱 "גינה"', 'rtl'],
  ['会議', 'ltr'],
  ['\u2068Home\u2069 ו־\u2068Office\u2069', 'rtl'],
  ['\u2068\u2068נועה\u2069 ועוד\u2069 can read', 'ltr'],
  ['12:30!', null],
  ['', null],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
