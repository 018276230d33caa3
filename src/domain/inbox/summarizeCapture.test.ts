import { parseCapture } from '../capture/parseCapture';
import { readCapture } from '../capture/readCapture';
import { summarizeCapture } from './summarizeCapture';

const OPTIONS = { referenceDate: '2027-03-10', regionCode: 'GB', goals: [], contexts: [] };

test.each([
  ['Book\nRoom for 80 https://hall.example/rooms', 'Book', 'Room for 80'],
  ['Book\nhttps://a.example/1 https://b.example/2\n\nStep-free', 'Book', 'Step-free'],
  ['Book\nSee https://www.hall.example/rooms first', 'Book', 'See hall.example first'],
  ['Read https://example.com/guide?page=2', 'Read example.com', ''],
  ['https://news.example/story/12', 'news.example/story/12', ''],
])('%j is summarised as %j and %j', (text, title, details) => {
  expect(summarizeCapture(parseCapture(text, OPTIONS))).toEqual({ title, details });
});

test('a dismissed link has no tag, so it stays in the text', () => {
  expect(summarizeCapture(readCapture('Book\nhttps://hall.example/rooms', [])).details).toBe(
    'https://hall.example/rooms',
  );
});
