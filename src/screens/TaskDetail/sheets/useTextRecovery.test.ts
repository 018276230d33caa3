import { act, screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../../test/interactions';
import { createTestComment } from '../../../../test/records';
import { flushPromises } from '../../../../test/renderApp';
import { createSharedTestTask, renderConversation } from '../../../../test/renderConversation';
import { commentDrafts } from '../../../redux/localValues/commentDrafts';
import { syncNow } from '../../../redux/thunks/sync';

const task = createSharedTestTask('delegate');
const comment = createTestComment({ taskId: task.id, body: 'Ask Dana' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderTask() {
  const { store, services } = await renderConversation(task, { comment: [comment] });
  // A cycle pulls after a failed request, but not while one is unanswered.
  services.server.handleRoute(`POST /tasks/${task.id}/updates`, () => null);

  async function deleteOnServer(type: 'task' | 'comment', id: string) {
    const data = { changes: [{ type, id, record: null }], cursor: 'deleted', hasMore: false };
    services.server.handleRoute('GET /sync', () => ({ status: 200, data }));
    await act(() => store.dispatch(syncNow()));
    await flushPromises();
  }

  const getDraft = () => commentDrafts.getEntry(task.id).selectValue(store.getState());
  return { deleteOnServer, getDraft };
}

test('an update’s message can be copied after the task is unshared', async () => {
  const { deleteOnServer } = await renderTask();
  await pressControl('Update');
  await enterText('Message', 'Printer is late');

  await deleteOnServer('task', task.id);

  expect(screen.getByText('Printer is late')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('the edit of a comment that is deleted elsewhere becomes a private draft', async () => {
  const { deleteOnServer, getDraft } = await renderTask();
  await pressControl(/Comment options$/);
  await pressControl('Edit');
  await enterText('Your comment', 'Ask Dana for a discount');

  await deleteOnServer('comment', comment.id);

  expect(getDraft()).toMatchObject({ text: 'Ask Dana for a discount', visibility: 'private' });
});

test('a confirmed message does not become a draft', async () => {
  const { deleteOnServer, getDraft } = await renderTask();
  await pressControl('Update');
  await enterText('Message', 'Printer is late');
  await pressControl('Confirm update');

  await deleteOnServer('task', task.id);

  expect(getDraft().text).toBe('');
});
