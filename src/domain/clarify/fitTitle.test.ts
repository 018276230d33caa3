import { fitTitle } from './fitTitle';

test.each([
  ['Book venue', 'Book venue', 'Soon'],
  ['Book the big venue', 'Book the…', 'Book the big venue\nSoon'],
  ['A 🌱🌱🌱🌱🌱🌱🌱🌱🌱', 'A 🌱🌱🌱🌱🌱🌱🌱…', 'A 🌱🌱🌱🌱🌱🌱🌱🌱🌱\nSoon'],
])('fits "%s" into 10 code points', (fullTitle, title, remainder) => {
  expect(fitTitle({ title: fullTitle, details: 'Soon' }, 10)).toEqual({ title, remainder });
});
