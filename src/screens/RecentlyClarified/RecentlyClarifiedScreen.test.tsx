import { screen } from '@testing-library/react-native';
import { getInboxTexts } from '../../../test/capture';
import { renderInbox } from '../../../test/inbox';
import { createTestClarification } from '../../../test/inboxRecords';
import { pressButton } from '../../../test/interactions';
import {
  createTestGoal,
  createTestInboxItem,
  createTestTask,
  type TestRecords,
} from '../../../test/records';

const goal = createTestGoal({ title: 'Launch' });
const task = createTestTask({ title: 'Book venue', goalId: goal.id });
const item = createTestInboxItem({ text: 'Book venue\nRoom for 80' });
const clarification = createTestClarification({
  inboxItemId: item.id,
  outcome: 'task',
  taskId: task.id,
  goalId: goal.id,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderRecentlyClarified(records: TestRecords = {}) {
  const app = await renderInbox({
    inboxItem: [{ ...item, clarificationId: clarification.id }],
    clarification: [clarification],
    goal: [goal],
    task: [task],
    ...records,
  });
  await pressButton('Later and recently clarified');
  await pressButton('Recently clarified');
  return app;
}

test('names the result and puts the item back with its details', async () => {
  const { store } = await renderRecentlyClarified();
  expect(screen.getByText('Task in Launch')).toBeOnTheScreen();
  await pressButton('Put back Book venue');
  expect(getInboxTexts(store)).toEqual(['Book venue\nRoom for 80']);
});

test.each<[string, TestRecords]>([
  ['was edited', { task: [{ ...task, version: 2 }] }],
  [
    'gained a follow-up',
    {
      followUp: [
        { id: 'follow-up', taskId: task.id, remindAt: '2099-01-01T09:00:00.000Z', done: false },
      ],
    },
  ],
  [
    'is a goal that gained a task',
    { clarification: [{ ...clarification, outcome: 'goal', taskId: null }] },
  ],
])('links to a result that %s, instead of putting it back', async (_name, records) => {
  await renderRecentlyClarified(records);
  expect(screen.queryByRole('button', { name: 'Put back Book venue' })).toBeNull();
  await pressButton('Open Book venue');
  expect(screen.queryByRole('heading', { name: 'Recently clarified' })).toBeNull();
});
