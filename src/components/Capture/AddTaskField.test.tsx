import { act, screen } from '@testing-library/react-native';
import { captureText, getInboxTexts, typeText } from '../../../test/capture';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { createTestGoal, createTestTask } from '../../../test/records';
import { flushPromises, launchApp, renderApp } from '../../../test/renderApp';

const launch = createTestGoal({ title: 'Launch' });
const kitchen = createTestGoal({ title: 'Kitchen' });

const getField = () => screen.getByLabelText('Add a task');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderGoal() {
  const task = createTestTask({ goalId: launch.id, sortIndex: 'a0' });
  return renderApp(
    { goal: [launch, kitchen], task: [task] },
    { url: `tendril://goals/${launch.id}` },
  );
}

test('creates the task directly, with its details as a private comment', async () => {
  const { store } = await renderGoal();
  await typeText('Order flyers 2099-03-12 !high', getField());
  await pressButton('Add details');
  await typeText('A5, recycled', screen.getByLabelText('Details'));

  await pressButton('Save');

  expect(getOutboxRequests(store)).toMatchObject([
    {
      operation: 'createTask',
      body: { title: 'Order flyers', goalId: launch.id, dueAt: '2099-03-12', urgency: 'high' },
    },
    { operation: 'createComment', body: { body: 'A5, recycled', visibility: 'private' } },
  ]);
  expect(getInboxTexts(store)).toEqual([]);
});

test('a pasted list is appended to the goal in its order', async () => {
  const { store } = await renderGoal();
  await typeText('- Order flyers\n- Invite the press', getField());

  await pressButton('Add 2 items');

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { title: 'Order flyers', sortIndex: 'a1' } },
    { body: { title: 'Invite the press', sortIndex: 'a2' } },
  ]);
});

test('a title over the limit of a task is kept whole in the comment', async () => {
  const { store } = await renderGoal();

  await captureText('x'.repeat(250), getField());

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { title: `${'x'.repeat(199)}…` } },
    { body: { body: 'x'.repeat(250) } },
  ]);
});

test('the name of another goal stays text', async () => {
  const { store } = await renderGoal();

  await captureText('Photograph the #Kitchen', getField());

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { title: 'Photograph the #Kitchen', goalId: launch.id } },
  ]);
});

test('F5: a draft survives a restart and appears only in its own goal', async () => {
  const { services, unmount } = await renderGoal();
  await typeText('Order flyers', getField());
  unmount();

  await launchApp(services);
  expect(getField()).toHaveDisplayValue('Order flyers');
  act(() => services.deepLinks.openUrl(`tendril://goals/${kitchen.id}`));
  await flushPromises();

  expect(getField()).toHaveDisplayValue('');
});
