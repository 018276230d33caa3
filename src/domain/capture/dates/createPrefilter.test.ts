import { createPrefilter } from './createPrefilter';
import { defineTerm } from './defineTerm';

const TERMS = { day: defineTerm('day', { 'first|one': 1 }, '\\d\\d?') };

test.each([
  ['end of week', 'by the end of week'],
  ['eom|month end', 'eom'],
  ['(the )?weekend', 'weekend'],
  ['weeks?', 'week'],
  ['ab*c{0,2}', 'a'],
  ['(?<!last )friday(?! night)', 'friday'],
  ['mid[ (|-]may\\.', 'mid-may.'],
  ['the {day}', 'the first'],
  ['the {day}', 'the 12'],
])('"%s" passes "%s", which it matches', (template, line) => {
  expect(createPrefilter(template, TERMS)(line)).toBe(true);
});

test.each([
  ['end of week', 'end of month'],
  ['eom|month end', 'month'],
  ['(this|next) week', 'last week'],
  ['weeks?', 'wee'],
  ['the {day}', 'the milk'],
])('"%s" rejects "%s", which lacks a required part', (template, line) => {
  expect(createPrefilter(template, TERMS)(line)).toBe(false);
});

test('a template with an unknown term is an error', () => {
  expect(() => createPrefilter('{month}', TERMS)).toThrow('Unknown term {month}');
});
