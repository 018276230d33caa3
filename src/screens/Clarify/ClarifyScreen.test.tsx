import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getInboxTexts, typeText } from '../../../test/capture';
import { createSignedInServices, getOutboxRequests } from '../../../test/launchStore';
import { renderInbox } from '../../../test/inbox';
import { createParsedItem } from '../../../test/inboxRecords';
import { pressButton } from '../../../test/interactions';
import {
  createTestGoal,
  createTestInboxItem,
  createTestTask,
  type TestRecords,
} from '../../../test/records';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { scriptChanges } from '../../../test/scriptChanges';
import { selectRecords } from '../../redux/selectors/records';
import { syncNow } from '../../redux/thunks/sync';
import { TAP_GUARD_DURATION_MS } from './useTapGuard';

const launch = createTestGoal({ title: 'Launch' });
const venue = createParsedItem('Book venue tomorrow !high\nRoom for 80', {
  referenceDate: '2027-03-10',
});
const passport = createTestInboxItem({ text: 'Renew passport' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

async function renderClarify(records: TestRecords = {}) {
  const app = await renderInbox({ inboxItem: [venue, passport], goal: [launch], ...records });
  await pressButton('Clarify');
  return { ...app, getTasks: () => selectRecords(app.store.getState(), 'task') };
}

const getTitleField = () => screen.getByLabelText('Title');
const endTapGuard = () => act(() => jest.advanceTimersByTime(TAP_GUARD_DURATION_MS));

test('opens filled in with the oldest item', async () => {
  await renderClarify();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(getTitleField()).toHaveDisplayValue('Book venue');
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Room for 80');
  expect(screen.getByRole('button', { name: 'Due: Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Urgency: High' })).toBeOnTheScreen();
});

test('one tap on a plant files the item, then shows and announces the next', async () => {
  const { getTasks } = await renderClarify();
  await pressButton('Launch');
  expect(getTasks()).toMatchObject([{ title: 'Book venue', goalId: launch.id, urgency: 'high' }]);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Renew passport',
    { queue: true },
  );
});

test('an accidental second tap does not file the next item', async () => {
  const { getTasks } = await renderClarify();
  await pressButton('Launch');
  await pressButton('Launch');
  expect(getTasks()).toHaveLength(1);
});

test('the last item leads back to inbox zero', async () => {
  await renderClarify();
  await pressButton('No goal');
  endTapGuard();
  await pressButton('Delete');
  expect(screen.getByText('You clarified 2 items today.')).toBeOnTheScreen();
});

test('the Share chip opens Share review for the new task', async () => {
  await renderClarify();
  await pressButton('Share');
  await pressButton('Launch');
  expect(screen.getByRole('heading', { name: 'Share task' })).toBeOnTheScreen();
});

test('Done already makes a completed task', async () => {
  const { getTasks } = await renderClarify();
  await pressButton('Done already');
  expect(getTasks()).toMatchObject([{ title: 'Book venue', status: 'done' }]);
});

test('Goal makes a goal with its first next action', async () => {
  const { getTasks } = await renderClarify();
  fireEvent.press(screen.getByRole('radio', { name: 'Goal' }));
  await typeText('Call the hall', screen.getByLabelText('First next action (optional)'));
  await pressButton('Make it a goal');
  expect(screen.getByText('New goal: Book venue')).toBeOnTheScreen();
  expect(getTasks()).toMatchObject([{ title: 'Call the hall', urgency: 'high' }]);
});

test('Note adds the whole text to a task', async () => {
  const { store } = await renderClarify({ task: [createTestTask({ title: 'Plan the party' })] });
  fireEvent.press(screen.getByRole('radio', { name: 'Note' }));
  await pressButton('Plan the party');
  expect(selectRecords(store.getState(), 'comment')).toMatchObject([
    { body: 'Book venue tomorrow !high\nRoom for 80', visibility: 'private' },
  ]);
});

test('Skip for now shows the next item and sends nothing', async () => {
  const { store } = await renderClarify();
  await pressButton('Later');
  await pressButton('Skip for now');
  expect(getTitleField()).toHaveDisplayValue('Renew passport');
  expect(getOutboxRequests(store)).toEqual([]);
});

test('undoing an edited item shows it again with the edit', async () => {
  const { getTasks } = await renderClarify();
  await typeText('Book hall', getTitleField());
  await pressButton('Launch');
  expect(getTasks()).toMatchObject([{ title: 'Book hall', urgency: 'high' }]);
  await pressButton('Back to the previous item');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(getTitleField()).toHaveDisplayValue('Book hall');
  expect(getTasks()).toEqual([]);
});

test('closing the form saves its edits to the item', async () => {
  const { store } = await renderClarify({ inboxItem: [passport] });
  await typeText('Photos first', screen.getByLabelText('Details'));
  await pressButton('Close');
  expect(getInboxTexts(store)).toEqual(['Renew passport\nPhotos first']);
});

test('edits survive the app being killed', async () => {
  const { services, unmount } = await renderClarify();
  await typeText('Book hall', getTitleField());
  // A killed process runs no effect cleanup, so the write that unmounting starts must fail.
  const storageWrite = jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('Killed'));
  unmount();
  await flushPromises();
  storageWrite.mockRestore();
  await launchApp(services);
  await pressButton('Clarify');
  expect(getTitleField()).toHaveDisplayValue('Book hall');
});

test('a blank title keeps the captured one', async () => {
  const { getTasks } = await renderClarify();
  await typeText(' ', getTitleField());
  await pressButton('No goal');
  expect(getTasks()).toMatchObject([{ title: 'Book venue' }]);
});

test('text past the limit blocks filing and is not cut', async () => {
  const { getTasks } = await renderClarify({ inboxItem: [passport] });
  await typeText('x'.repeat(1990), screen.getByLabelText('Details'));
  await pressButton('No goal');
  expect(screen.getAllByText('5 characters too long')).toHaveLength(2);
  expect(getTasks()).toEqual([]);
});

test('an item that another device clarifies leaves a way back', async () => {
  const services = await createSignedInServices({ inboxItem: [passport] });
  const publishRecords = scriptChanges(services.server);
  const { store } = await launchApp(services);
  fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));
  await pressButton('Renew passport');
  publishRecords({ inboxItem: [{ ...passport, clarificationId: 'elsewhere' }] });
  await act(() => store.dispatch(syncNow()));
  expect(screen.getByText('This was taken care of on another device.')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Inbox zero' })).toBeOnTheScreen();
});

describe('details with a link', () => {
  const DETAILS = 'Room for 80 https://hall.example/rooms';
  const renderItem = () =>
    renderClarify({ inboxItem: [createParsedItem(`Book venue\n${DETAILS}`)] });

  test('show the link as a tag only', async () => {
    await renderItem();
    expect(screen.getByRole('link', { name: 'hall.example' })).toBeOnTheScreen();
    expect(screen.getByText('Room for 80')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Details')).toBeNull();
  });

  test('are edited with the whole link', async () => {
    await renderItem();
    await pressButton('Room for 80');
    expect(screen.getByLabelText('Details')).toHaveDisplayValue(DETAILS);
  });

  test('stay in their field when the link is typed', async () => {
    await renderClarify();
    fireEvent(screen.getByLabelText('Details'), 'focus');
    await typeText(DETAILS, screen.getByLabelText('Details'));
    expect(screen.getByLabelText('Details')).toHaveDisplayValue(DETAILS);
  });
});

test('Note offers no search to an account without tasks', async () => {
  await renderClarify();
  fireEvent.press(screen.getByRole('radio', { name: 'Note' }));
  expect(screen.getByText(/^A note belongs to a task/)).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Search tasks')).toBeNull();
});
