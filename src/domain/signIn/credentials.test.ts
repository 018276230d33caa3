import { parseEmail, parseSignInCode } from './credentials';

test.each([
  '042917',
  ' 042 917 ',
  '042-917',
  '０４２９１７',
  '\u200F042917\u200E',
  'Your Tendril code is 042917. It works for 10 minutes.',
])('%j is the code 042917', (text) => {
  expect(parseSignInCode(text)).toBe('042917');
});

test.each(['', '04291', '0429170', 'abcdef'])('%j is not a code', (text) => {
  expect(parseSignInCode(text)).toBeNull();
});

test.each([
  'ada@example.com',
  ' Ada@Example.COM ',
  'ada @example.com',
  'ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'Ada <ada@example.com>',
  'mailto:ada@example.com',
  '\u202Aada@example.com\u202C,',
])('%j is the address ada@example.com', (text) => {
  expect(parseEmail(text)).toBe('ada@example.com');
});

test.each(['', 'ada', 'ada@example', 'ada@@example.com', 'ada@example..com'])(
  '%j is not an address',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);
