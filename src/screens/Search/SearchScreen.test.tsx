import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/interactions';
import { createTestComment, createTestTask, type TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { createTeammateComment } from '../../../test/renderConversation';

const FIELD_LABEL = 'Search tasks and comments';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => jest.useRealTimers());

async function searchRecords(records: TestRecords, query: string) {
  await renderApp(records, { url: 'tendril://next' });
  await pressButton('Search');
  await enterText(FIELD_LABEL, query);
}

test('a comment of an archived task is found, and opens its conversation', async () => {
  const task = createTestTask({ status: 'archived' });
  await searchRecords({ task: [task], comment: [createTestComment({ taskId: task.id })] }, 'ROOM');

  await pressButton(/Room for 80/);

  expect(screen.getByRole('heading', { name: 'Book venue' })).toBeOnTheScreen();
});

test('a comment of a deleted account has a neutral author', async () => {
  const task = createTestTask();
  const comment = createTeammateComment(task, { authorId: null, authorName: '' });

  await searchRecords({ task: [task], comment: [comment] }, 'room');

  expect(screen.getByText('Former teammate · Today')).toBeOnTheScreen();
});

test('"Start over" clears a query without results', async () => {
  await searchRecords({ task: [createTestTask()] }, 'zeppelin');

  await pressButton('Start over');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});
