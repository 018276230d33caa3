import { act, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressControl } from '../../../test/interactions';
import { flushPromises } from '../../../test/renderApp';
import {
  createSharedTestTask,
  createTeammateComment,
  renderConversation,
} from '../../../test/renderConversation';

test.each([
  ['creator', ['Notify teammates', 'Share']],
  ['delegate', ['Notify teammates', 'People on this task']],
  ['reader', ['People on this task']],
] as const)('the %s has the buttons %j', async (role, expectedLabels) => {
  await renderConversation(createSharedTestTask(role));

  const buttons = await screen.findAllByLabelText(/^(Notify teammates|Share|People on this task)$/);

  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

test('only the selected teammates are notified', async () => {
  const { store } = await renderConversation(createSharedTestTask('creator'));

  await pressControl('Notify teammates');
  await pressControl(/Noa/, 'checkbox');
  await pressControl('Notify 1 person');

  expect(getOutboxRequests(store)).toMatchObject([
    { operation: 'createNudge', body: { recipientIds: ['reader'] } },
  ]);
});

test('F14: "Notify teammates" is pending until the server accepts it', async () => {
  const task = createSharedTestTask('creator');
  const { services } = await renderConversation(task);
  services.server.handleRoute(`POST /tasks/${task.id}/nudges`, () => ({ status: 204 }));
  act(() => services.network.setOnline(false));

  await pressControl('Notify teammates');
  await pressControl('Notify 2 people');
  expect(screen.getAllByText('Your notification is waiting to be sent.')[0]).toBeOnTheScreen();
  expect(screen.queryByText('Teammates notified')).toBeNull();
  act(() => services.network.setOnline(true));
  await flushPromises();

  expect(await screen.findByText('Teammates notified')).toBeOnTheScreen();
});

test('leaving can block the creator, and removes the task’s comments from the Feed', async () => {
  const task = createSharedTestTask('reader');
  const { store } = await renderConversation(task, { comment: [createTeammateComment(task)] });

  await pressControl('People on this task');
  await pressControl('Leave task');
  await pressControl('Block Maya', 'switch');
  await pressControl('Leave and block');
  await pressControl('Feed', 'tab');

  expect(getOutboxRequests(store)).toMatchObject([
    { operation: 'leaveTask', body: { blockId: expect.any(String) } },
  ]);
  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a shared task offers notifications, and asks the system after the explanation', async () => {
  const { services } = await renderConversation(createSharedTestTask('reader'));

  await pressControl('Turn on');
  expect(services.permissions.requestedNames).toEqual([]);
  await pressControl('Continue');

  expect(services.permissions.requestedNames).toEqual(['notifications']);
});
