import { addEmailBreakPoints } from './addEmailBreakPoints';

test.each([
  ['ana.ruiz@example.com', 'ana\u200B.ruiz\u200B@example.com'],
  ['Ana M. Ruiz', 'Ana M. Ruiz'],
])('converts %j to %j', (text, expectedText) => {
  expect(addEmailBreakPoints(text)).toBe(expectedText);
});
