import { act, fireEvent, screen } from '@testing-library/react-native';
import { openCaptureSheet, typeText } from '../../../test/capture';
import { createSignedInServices } from '../../../test/launchStore';
import { performRowAction, renderInbox } from '../../../test/inbox';
import { createParsedItem } from '../../../test/inboxRecords';
import { pressButton, pressControl } from '../../../test/interactions';
import { createTestGoal, createTestInboxItem, createTestTask } from '../../../test/records';
import { launchApp } from '../../../test/renderApp';
import * as summaryModule from '../../components/InboxItemSummary/InboxItemSummary';
import { showToast } from '../../components/Toast/showToast';
import { i18n } from '../../i18n';
import { CURSOR_KEY } from '../../sync/storageFormat';

const launch = createTestGoal({ title: 'Launch' });
const venue = createTestInboxItem({ text: 'Book venue\nRoom for 80' });
const passport = createTestInboxItem({ text: 'Renew passport' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

test('a new account is welcomed under "Inbox zero", with no celebration', async () => {
  const { services } = await renderInbox();
  expect(screen.getByRole('heading', { name: 'Inbox zero' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Capture something' })).toBeOnTheScreen();
  expect(services.haptics.playedEffects).toEqual([]);
});

test('an item’s age advances while the Inbox is open', async () => {
  await renderInbox({ inboxItem: [createTestInboxItem({ capturedAt: new Date().toISOString() })] });

  await act(() => jest.advanceTimersByTimeAsync(150_000));

  expect(screen.getByText(/^\W?2\W?m$/)).toBeOnTheScreen();
});

async function launchBeforeFirstSync() {
  const services = await createSignedInServices();
  await services.storage.removeMany([CURSOR_KEY]);
  services.deepLinks.getInitialUrl = async () => 'tendril://inbox';
  return launchApp(services);
}

test('the first sync shows a spinner instead of "Inbox zero"', async () => {
  await launchBeforeFirstSync();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Inbox zero')).toBeNull();
});

test('an Inbox that could not be loaded is not called empty', async () => {
  const { services } = await launchBeforeFirstSync();
  act(() => services.network.setOnline(false));
  expect(screen.getByRole('heading', { name: 'Not here yet' })).toBeOnTheScreen();
  expect(screen.queryByText(/Inbox zero|All clear/)).toBeNull();
});

test.each(['Garden', 'Next', 'Feed'])('%s is not called empty before it is loaded', async (tab) => {
  const { services } = await launchBeforeFirstSync();
  act(() => services.network.setOnline(false));
  await pressControl(tab, 'tab');
  expect(screen.getByRole('heading', { name: 'Not here yet' })).toBeOnTheScreen();
});

test('a row shows title, details, recognised parts and age', async () => {
  const item = createParsedItem(
    'Book venue tomorrow !high\nRoom for 80 https://www.thehall.example/rooms',
  );
  await renderInbox({ inboxItem: [item] });
  for (const text of ['Book venue', 'Room for 80', 'Tomorrow', 'High', 'thehall.example', 'now']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the tab counts the items that Later does not hide', async () => {
  await renderInbox({ inboxItem: [venue, passport, createTestInboxItem({ snoozed: true })] });
  expect(screen.getByRole('tab', { name: 'Inbox' })).toHaveAccessibilityValue({ text: '2' });
});

test('search finds words of the details, in snoozed items too', async () => {
  const snoozed = createTestInboxItem({ text: 'Paint\nThe guest róom', snoozed: true });
  await renderInbox({ inboxItem: [venue, passport, snoozed] });
  await pressButton('Search the Inbox');
  fireEvent.changeText(screen.getByPlaceholderText('Search the Inbox'), 'ROOM');

  expect(screen.getByText('Book venue')).toBeOnTheScreen();
  expect(screen.getByText('Paint')).toBeOnTheScreen();
  expect(screen.queryByText('Renew passport')).toBeNull();
});

test('Command-N closes the search, which hides the quick-add field', async () => {
  const { services } = await renderInbox({ inboxItem: [venue] });
  await pressButton('Search the Inbox');
  act(() => services.keyCommands.pressCaptureCommand());
  expect(screen.getByLabelText('What’s on your mind?')).toBeOnTheScreen();
});

test('a toast from the list does not cover the goal picker of Clarify', async () => {
  await renderInbox({ inboxItem: [venue, passport] });
  act(() => showToast({ message: 'Added to Launch' }));
  act(() => jest.advanceTimersByTime(1000));
  await pressButton('Clarify');
  expect(screen.queryByText('Added to Launch')).toBeNull();
});

test('the quick-add field does not repeat what is typed in the capture sheet', async () => {
  const { store } = await renderInbox();
  await typeText('Buy stamps', await openCaptureSheet(store));
  expect(screen.getAllByDisplayValue('Buy stamps', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

test('the proposed goal files in one tap', async () => {
  const task = createTestTask({ title: 'Press kit', goalId: launch.id });
  const item = createTestInboxItem({ text: 'Send press kit' });
  await renderInbox({ inboxItem: [item], goal: [launch], task: [task] });
  await pressButton('Add to Launch');
  expect(await screen.findByText('Added to Launch')).toBeOnTheScreen();
});

test('a proposed goal with a long title takes one line', async () => {
  const goal = createTestGoal({ title: 'Renovate the kitchen and the hallway before winter' });
  await renderInbox({ inboxItem: [createTestInboxItem({ text: 'Hallway paint' })], goal: [goal] });
  expect(screen.getByText(`Add to ${goal.title}`)).toHaveProp('numberOfLines', 1);
});

test('a long press selects items, which one action files and one Undo restores', async () => {
  await renderInbox({ inboxItem: [venue, passport] });
  fireEvent(screen.getByText('Book venue'), 'longPress');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Renew passport' }));
  await pressButton('Delete');
  expect(await screen.findByText('2 items deleted')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('2 to clarify')).toBeOnTheScreen();
});

test('a screen reader reaches inbox zero through accessibility actions alone', async () => {
  const inboxItem = ['One', 'Two', 'Three', 'Four'].map((text) => createTestInboxItem({ text }));
  const { services } = await renderInbox({ inboxItem, goal: [launch] });
  expect(screen.getByRole('button', { name: 'One' }).props.accessibilityActions).toEqual([
    { name: 'goal', label: 'Add to a goal' },
    { name: 'task', label: 'Make it a task' },
    { name: 'later', label: 'Later' },
    { name: 'delete', label: 'Delete' },
    { name: 'edit', label: 'Edit text' },
    { name: 'select', label: 'Select' },
  ]);

  await performRowAction('One', 'goal');
  await pressButton('Launch');
  await screen.findByText('Added to Launch');
  await performRowAction('Two', 'task');
  await screen.findByText('Added to Next as a task');
  await performRowAction('Three', 'later');
  await pressButton('Someday');
  await screen.findByText('Saved for someday');
  await performRowAction('Four', 'delete');

  expect(await screen.findByText('You clarified 4 items today.')).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /reached inbox zero/ })).toHaveLength(1);
  expect(services.haptics.playedEffects).toContain('success');
});

test('inbox zero leads on to Next', async () => {
  await renderInbox({ inboxItem: [{ ...venue, clarificationId: 'earlier' }] });
  await pressButton('See next actions');
  expect(screen.getByRole('tab', { name: 'Next' })).toBeSelected();
});

test('an item that is due cannot be hidden, and the sheet says why', async () => {
  await renderInbox({ inboxItem: [createParsedItem('Pay rent today')] });
  await performRowAction('Pay rent', 'later');
  expect(
    await screen.findByText('1 item is already due, so it stays in your Inbox.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Someday' })).toBeDisabled();
});

test('editing the text recognises its new parts', async () => {
  await renderInbox({ inboxItem: [passport] });
  await performRowAction('Renew passport', 'edit');
  await typeText('Renew passport tomorrow', await screen.findByDisplayValue('Renew passport'));
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Renew passport' })).toHaveTextContent(/Tomorrow/);
});

test('closing the editor asks before it discards typed text', async () => {
  await renderInbox({ inboxItem: [passport] });
  await performRowAction('Renew passport', 'edit');
  await typeText('Renew both passports', await screen.findByDisplayValue('Renew passport'));
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Renew both passports')).toBeOnTheScreen();
});

test('F9: of 1,000 items only visible rows render, none on a keystroke, few on filing', async () => {
  const renderSummary = jest.spyOn(summaryModule, 'InboxItemSummary');
  const listRenderedTexts = () => new Set(renderSummary.mock.calls.map(([{ item }]) => item.text));
  const inboxItem = Array.from({ length: 1000 }, (_, index) =>
    createTestInboxItem({ text: `Item ${index}` }),
  );
  const task = Array.from({ length: 5000 }, () => createTestTask({ goalId: launch.id }));
  await renderInbox({ inboxItem, task, goal: [launch] });
  const visibleTexts = listRenderedTexts();
  expect(visibleTexts.size).toBeLessThan(25);

  renderSummary.mockClear();
  await typeText('Call the plumber');
  expect(renderSummary).not.toHaveBeenCalled();

  await performRowAction('Item 999', 'task');
  await screen.findByText('999 to clarify');
  expect([...listRenderedTexts()].filter((text) => visibleTexts.has(text))).toEqual([]);
});

test.each([
  ['en', 'לקנות 2 כבלי USB!', 'rtl'],
  ['he', 'Buy 2 cables!', 'ltr'],
] as const)(
  'F30: in the %s interface "%s" is %s in the row and the form',
  async (language, text, writingDirection) => {
    await renderInbox({ inboxItem: [createTestInboxItem({ text })] });
    await act(() => i18n.changeLanguage(language));
    expect(screen.getByText(text)).toHaveStyle({ writingDirection });
    fireEvent.press(screen.getByText(text));
    expect(await screen.findByDisplayValue(text)).toHaveStyle({ writingDirection });
  },
);
