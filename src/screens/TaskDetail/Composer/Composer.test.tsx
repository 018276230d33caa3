import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../../test/launchStore';
import { enterText, pressControl } from '../../../../test/interactions';
import { createTestTask } from '../../../../test/records';
import { flushPromises, launchApp } from '../../../../test/renderApp';
import { createSharedTestTask, renderConversation } from '../../../../test/renderConversation';
import { setFontScale } from '../../../../test/setFontScale';
import { languagePreference } from '../../../redux/localValues/preferences';
import { syncNow } from '../../../redux/thunks/sync';

const LABEL = 'Write a comment';

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

async function sendComment(text: string) {
  await enterText(LABEL, text);
  await pressControl('Send');
}

test('a comment on an unshared task is private', async () => {
  const { store } = await renderConversation(createTestTask());

  await sendComment(' Room for 80\n');

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { body: 'Room for 80', visibility: 'private', actionable: false } },
  ]);
});

test('on a shared task the composer names who will read', async () => {
  const { store } = await renderConversation(createSharedTestTask('reader'));
  expect(screen.getByText('Maya, Noa')).toBeOnTheScreen();

  await sendComment('Looks good');

  expect(getOutboxRequests(store)).toMatchObject([{ body: { visibility: 'shared' } }]);
});

test('in Hebrew, two short Latin names are not replaced by their count', async () => {
  const { store } = await renderConversation(createSharedTestTask('creator'));

  await act(() => store.dispatch(languagePreference.saveValue('he')));

  expect(screen.getByText('\u2068Noa\u2069, \u2068Kenji\u2069')).toBeOnTheScreen();
});

test('the comment after a private one is private too', async () => {
  const { store } = await renderConversation(createSharedTestTask('creator'));
  await pressControl(/Switch to private/);

  await sendComment('First');
  await sendComment('Second');

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { body: 'First', visibility: 'private' } },
    { body: { body: 'Second', visibility: 'private' } },
  ]);
});

test('a private draft stays private when the task becomes shared', async () => {
  const task = createTestTask();
  const { store, publishRecords } = await renderConversation(task);
  await enterText(LABEL, 'They overcharge');
  publishRecords({ task: [createSharedTestTask('creator', { id: task.id, version: 2 })] });
  await act(() => store.dispatch(syncNow()));

  await pressControl('Send');

  expect(screen.getByText(/Noa is on it/)).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toMatchObject([{ body: { visibility: 'private' } }]);
});

test('an unsent comment is marked as waiting', async () => {
  await renderConversation(createTestTask());

  await sendComment('Room for 80');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('the checkbox switch posts an actionable comment', async () => {
  await renderConversation(createTestTask());
  await enterText(LABEL, 'Ask for the invoice');

  await pressControl('Add a checkbox', 'switch');
  await pressControl('Send');

  expect(screen.getByRole('checkbox', { name: 'Ask for the invoice' })).not.toBeChecked();
});

test('a double tap on Send posts once and empties the field', async () => {
  const { store } = await renderConversation(createTestTask());
  await enterText(LABEL, 'Water the ferns');
  const button = screen.getByRole('button', { name: 'Send' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushPromises();

  expect(getOutboxRequests(store)).toHaveLength(1);
  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('');
});

test('a comment past 5,000 code points is refused with a counter and kept whole', async () => {
  const { store } = await renderConversation(createTestTask());

  await sendComment('a'.repeat(5002));

  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('a'.repeat(5002));
  expect(getOutboxRequests(store)).toEqual([]);
});

test('F5: a private draft survives a language switch and a restart, on its own task only', async () => {
  const task = createSharedTestTask('creator');
  const otherTask = createSharedTestTask('creator', { title: 'Hire band' });
  const { store, services, unmount } = await renderConversation(task, { task: [task, otherTask] });
  await pressControl(/Switch to private/);
  await enterText(LABEL, 'Too pricey\nAsk again');
  await act(() => store.dispatch(languagePreference.saveValue('es')));
  unmount();

  const restartedApp = await launchApp(services);
  expect(screen.getByLabelText('Escribe un comentario')).toHaveDisplayValue(
    'Too pricey\nAsk again',
  );
  expect(screen.getByText('Solo tú')).toBeOnTheScreen();
  restartedApp.unmount();

  services.deepLinks.getInitialUrl = async () => `tendril://tasks/${otherTask.id}`;
  await launchApp(services);
  expect(screen.getByLabelText('Escribe un comentario')).toHaveDisplayValue('');
});

test('a draft can still be copied after the task is no longer shared', async () => {
  const task = createSharedTestTask('reader');
  const { store, services } = await renderConversation(task);
  const copyText = jest.spyOn(services.clipboard, 'copyText');
  await enterText(LABEL, 'One more thing');
  const changes = [{ type: 'task', id: task.id, record: null }];
  services.server.handleRoute('GET /sync', () => ({
    status: 200,
    data: { changes, cursor: 'latest', hasMore: false },
  }));
  await act(() => store.dispatch(syncNow()));

  await pressControl('Copy');

  expect(copyText).toHaveBeenCalledWith('One more thing');
});

test.each([
  ['en', LABEL, 'Send', 'לקנות 2 כבלי USB!', 'rtl'],
  ['he', 'כתיבת תגובה', 'שליחה', 'Buy 2 cables!', 'ltr'],
] as const)(
  'F30: in %s, a text takes its own direction in the field and the timeline',
  async (language, label, sendLabel, text, writingDirection) => {
    const { store } = await renderConversation(createTestTask());
    await act(() => store.dispatch(languagePreference.saveValue(language)));

    await enterText(label, text);
    expect(screen.getByLabelText(label)).toHaveStyle({ writingDirection });
    await pressControl(sendLabel);

    expect(screen.getByText(text)).toHaveStyle({ writingDirection });
  },
);

describe('with readers whose names are long', () => {
  const { members } = createSharedTestTask('creator');
  const task = createTestTask({
    members: ['Maximiliana Featherstonehaugh', 'Noa Levi', 'Kenji Sato'].map((name) => ({
      ...members[1]!,
      userId: name,
      displayName: name,
    })),
  });

  test('the empty composer counts them', async () => {
    await renderConversation(task);

    expect(screen.getByText('3 people')).toBeOnTheScreen();
  });

  test('the expanded composer names the first and counts the others', async () => {
    await renderConversation(task);

    await enterText(LABEL, 'Looks good');

    expect(screen.getByText('Maximiliana +2')).toBeOnTheScreen();
  });
});

test('with large text, the audience is written out only once the composer expands', async () => {
  setFontScale(2);
  await renderConversation(createTestTask());
  expect(screen.queryByText('Only you')).toBeNull();

  await enterText(LABEL, 'Room for 80');

  expect(screen.getByText('Only you')).toBeOnTheScreen();
});
