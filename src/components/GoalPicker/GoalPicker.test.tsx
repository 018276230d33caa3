import { screen } from '@testing-library/react-native';
import { typeText } from '../../../test/capture';
import { getOutboxRequests } from '../../../test/launchStore';
import { renderInbox } from '../../../test/inbox';
import { pressButton } from '../../../test/interactions';
import { createTestGoal, createTestInboxItem } from '../../../test/records';
import type { Goal } from '../../domain/records';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns goals titled "Plot 0" and up, least recently active first. */
function createGoals(goalCount: number): Goal[] {
  return Array.from({ length: goalCount }, (_, index) =>
    createTestGoal({
      title: `Plot ${index}`,
      lastActivityAt: new Date(2020, 0, index + 1).toISOString(),
    }),
  );
}

async function renderPicker(goal: Goal[]) {
  const app = await renderInbox({
    inboxItem: ['Book venue', 'Renew passport'].map((text) => createTestInboxItem({ text })),
    goal,
  });
  await pressButton('Clarify');
  return app;
}

async function searchGoals(query: string) {
  await pressButton('Search goals');
  await typeText(query, await screen.findByPlaceholderText('Search goals'));
}

async function submitNewGoal(title: string) {
  await pressButton('New goal');
  await typeText(title, await screen.findByLabelText('Goal name'));
  await pressButton('Create goal');
}

test('with eight goals the grid stays the same while search files into the eighth', async () => {
  const goals = createGoals(8);
  const { store } = await renderPicker(goals);
  await searchGoals('plot 0');
  await pressButton('Plot 0');
  expect(getOutboxRequests(store)).toMatchObject([{ body: { task: { goalId: goals[0]?.id } } }]);
  expect(screen.getByRole('button', { name: 'Plot 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Plot 0' })).toBeNull();
});

test('a proposed goal outside the grid has a button of its own', async () => {
  const venue = createTestGoal({ title: 'Venue', lastActivityAt: '2019-01-01T09:00:00.000Z' });
  const { store } = await renderPicker([venue, ...createGoals(7)]);
  await pressButton('Add to Venue');
  expect(getOutboxRequests(store)).toMatchObject([{ body: { task: { goalId: venue.id } } }]);
});

test('a search without a match offers to create the goal', async () => {
  const { store } = await renderPicker(createGoals(8));
  await searchGoals('Orchard ');
  await pressButton('Create goal “Orchard”');
  expect(getOutboxRequests(store)).toMatchObject([
    { operation: 'createGoal', body: { title: 'Orchard' } },
    { operation: 'createClarification' },
  ]);
});

test.each([
  [50, 0],
  [51, 1],
])('a list of %i goals shows %i hints that search finds more', async (goalCount, hintCount) => {
  await renderPicker(createGoals(goalCount));
  await searchGoals('');
  expect(screen.queryAllByText('Search to find your other goals.')).toHaveLength(hintCount);
});

test('a new goal with the title of an existing one files into that one', async () => {
  const launch = createTestGoal({ title: 'Launch' });
  const { store } = await renderPicker([launch]);
  await submitNewGoal(' launch ');
  expect(getOutboxRequests(store)).toMatchObject([{ body: { task: { goalId: launch.id } } }]);
});

test('a line break pasted into a new goal’s title becomes a space', async () => {
  const { store } = await renderPicker([]);
  await submitNewGoal('Japan\r\ntrip');
  expect(getOutboxRequests(store)[0]).toMatchObject({ body: { title: 'Japan trip' } });
});

test.each([
  ['Donaudampfschifffahrtsgesellschaft', 1],
  ['Renovate the kitchen and the hallway before winter', 2],
  ['引っ越しの準備と役所の手続きと新しい家具の購入', 2],
])('the label "%s" has at most %i lines, so that no word is broken', async (title, lineCount) => {
  await renderPicker([createTestGoal({ title })]);
  expect(screen.getByText(title)).toHaveProp('numberOfLines', lineCount);
});
