import { createTestComment } from '../../../test/records';
import { searchComments } from './searchComments';

test.each([
  ['CAFE', 'El café está listo', 1],
  ['listo  cafe ', 'El café está listo', 1],
  ['שלום', 'שָׁלוֹם לכולם', 1],
  ['ﾎﾟｽﾀｰ', 'ポスターを印刷', 1],
  ['lucia', 'Room for 80', 1],
  [' ', 'Room for 80', 1],
  ['room 90', 'Room for 80', 0],
])('the query %j finds %j by Lucía %i times', (query, body, expectedCount) => {
  const comment = createTestComment({ taskId: 'task', authorName: 'Lucía', body });

  expect(searchComments([comment], query)).toHaveLength(expectedCount);
});
