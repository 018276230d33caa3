import { createTestEvent } from '../../../test/fakes/deviceData';
import { hasKeyword, isAttending } from './matchEvents';

const DANA = { id: 'dana', name: 'Dana Ruiz', emails: ['dana@example.com'] };

test.each([
  ['REUNIÓN de equipo', 'reunion', true],
  ['Running club', 'run', true],
  ['Brunch', 'run', false],
  ['Banana bread', 'na', false],
  ['Brunch, then a run', 'run', true],
  ['Weekly  1:1 (Dana)', 'weekly 1:1 (', true],
  ['הכנה לישיבת צוות', 'ישיבת', true],
  ['週次定例会議', '定例', true],
  ['Anything', ' ', false],
])('the title %j has the keyword %j: %p', (title, keyword, expectedResult) => {
  expect(hasKeyword(title, keyword)).toBe(expectedResult);
});

test.each([
  [{ name: '', email: 'mailto:Dana@Example.com' }, true],
  [{ name: 'dana ruiz', email: '' }, true],
  [{ name: 'Dana Ruiz', email: 'another.dana@example.com' }, false],
  [{ name: '', email: '' }, false],
])('the attendee %j is the contact: %p', (attendee, expectedResult) => {
  expect(isAttending(DANA, createTestEvent(0, 0, { attendees: [attendee] }))).toBe(expectedResult);
});
