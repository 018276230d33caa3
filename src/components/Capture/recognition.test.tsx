import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import {
  captureText,
  getInboxItems,
  getInboxTexts,
  getTitleField,
  openCaptureSheet,
  pressReturn,
  renderCaptureSheet,
  typeText,
} from '../../../test/capture';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { createTestContext, createTestGoal } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { selectRecords } from '../../redux/selectors/records';
import type { AppStore } from '../../redux/store';

const launch = createTestGoal({ title: 'Launch' });
const japanTrip = createTestGoal({ title: 'Japan trip' });
const office = createTestContext({ name: 'Office' });
const records = { goal: [launch, japanTrip], context: [office] };

const getCaptures = (store: AppStore) => getInboxItems(store).map(getItemCapture);
const getTasks = (store: AppStore) => selectRecords(store.getState(), 'task');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

test('recognised parts become chips, and are announced', async () => {
  await renderCaptureSheet(records);

  await typeText('Book venue tomorrow #Launch @Office !high');

  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(4);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Recognised: Tomorrow, Launch, Office and High',
    { queue: true },
  );
});

test('a recognised part is highlighted behind the text', async () => {
  await renderCaptureSheet();

  await typeText('Book venue by Friday');

  expect(screen.getByText('by Friday', { includeHiddenElements: true })).toHaveStyle({
    backgroundColor: '#D1FAE5',
  });
});

test('a link chip opens its link', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderCaptureSheet();
  await typeText('See https://www.example.com/hall?day=2');

  await pressButton('example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com/hall?day=2');
});

test.each([
  'Buy sunscreen',
  'Draft marketing plan',
  'Book the 3rd floor room',
  'Order 3/4 inch pipe',
  'Find a 24h pharmacy',
])('F1: "%s" is stored without a date', async (title) => {
  const { store } = await renderCaptureSheet();

  await captureText(title);

  expect(getCaptures(store)).toMatchObject([{ title, dueAt: null }]);
});

test('F2: a dismissed date stays plain text through further typing', async () => {
  const { store } = await renderCaptureSheet();
  await typeText('Print the Friday menu');
  await pressButton(/^Remove Fri/);

  await captureText('Print the Friday menu twice');

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { text: 'Print the Friday menu twice', tokens: [] } },
  ]);
});

test.each([
  ['Learn C# generics', []],
  ['Close ticket #12', []],
  ['Write to sales@example.com', []],
  ['Read https://example.com/guide#launch', [{ kind: 'link' }]],
])('F3: the sign in "%s" names no goal or context', async (text, tokens) => {
  const { store } = await renderCaptureSheet(records);

  await captureText(text);

  expect(getInboxItems(store)).toMatchObject([{ text, tokens }]);
});

test.each([
  ['US', '2027-03-04'],
  ['ES', '2027-04-03'],
  ['IL', '2027-04-03'],
])('F19: in the region %s, 3/4/2027 is stored as %s', async (regionCode, dueAt) => {
  jest.setSystemTime(new Date(2027, 0, 11));
  const { store, services } = await renderApp();
  services.localization.getRegionCode = () => regionCode;
  await openCaptureSheet(store);

  await captureText('Renew passport 3/4/2027');

  expect(getCaptures(store)).toMatchObject([{ title: 'Renew passport', dueAt }]);
});

test.each([
  [new Date(2027, 2, 13, 23, 30), '2027-03-14'],
  [new Date(2027, 10, 7, 0, 30), '2027-11-08'],
])('F21: "tomorrow" at %s is still %s a week later', async (now, dueAt) => {
  jest.setSystemTime(now);
  const { store } = await renderCaptureSheet();

  await captureText('Pay rent tomorrow');
  jest.setSystemTime(now.getTime() + 7 * 24 * 3_600_000);

  expect(getCaptures(store)).toMatchObject([{ title: 'Pay rent', dueAt }]);
});

test('a capture that names a goal becomes its task at once', async () => {
  const { store } = await renderCaptureSheet(records);

  await captureText('Book flights #japan trip tomorrow @office !high');

  expect(getInboxTexts(store)).toEqual([]);
  expect(getTasks(store)).toMatchObject([
    {
      title: 'Book flights',
      goalId: japanTrip.id,
      dueAt: '2027-03-11',
      urgency: 'high',
      contextIds: [office.id],
    },
  ]);
  expect(screen.getByText('Added to Japan trip')).toBeOnTheScreen();
});

test('Undo leaves a filed capture in the Inbox', async () => {
  const { store } = await renderCaptureSheet(records);
  await captureText('Book venue #Launch');

  await pressButton('Undo');

  expect(getInboxTexts(store)).toEqual(['Book venue #Launch']);
  expect(getTasks(store)).toEqual([]);
});

test('one Undo covers a list that was filed into several goals', async () => {
  const { store } = await renderCaptureSheet(records);
  await typeText('Book venue #Launch\nBook flights #Japan trip');
  await pressButton('Add 2 items');
  expect(screen.getByText('2 tasks added')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getInboxTexts(store)).toEqual(['Book venue #Launch', 'Book flights #Japan trip']);
});

test('dismissing the goal chip sends the capture to the Inbox', async () => {
  const { store } = await renderCaptureSheet(records);
  await typeText('Tweet about #Launch');
  await pressButton('Remove Launch');

  await pressReturn();

  expect(getInboxTexts(store)).toEqual(['Tweet about #Launch']);
});

test('a dismissed name is not offered again', async () => {
  await renderCaptureSheet(records);
  await typeText('Tweet about #Launch');

  await pressButton('Remove Launch');

  expect(screen.queryByRole('button', { name: 'Launch' })).toBeNull();
});

test('completion finishes the name at the cursor and puts the cursor after it', async () => {
  await renderCaptureSheet(records);
  await typeText('Book #ja flights');
  fireEvent(getTitleField(), 'selectionChange', {
    nativeEvent: { selection: { start: 8, end: 8 } },
  });

  await pressButton('Japan trip');

  expect(getTitleField()).toHaveDisplayValue('Book #Japan trip flights');
  expect(getTitleField()).toHaveProp('selection', { start: 17, end: 17 });
});

test.each([
  ['Buy tiles #Kitchen', 'Create goal “Kitchen”', 'createGoal', 'Remove Kitchen'],
  ['Buy tiles @Errands', 'Create context “Errands”', 'createContext', 'Remove Errands'],
])('completion creates the unknown name in "%s"', async (text, offer, operation, chipName) => {
  const { store } = await renderCaptureSheet(records);
  await typeText(text);

  await pressButton(offer);

  expect(getOutboxRequests(store)).toMatchObject([{ operation }]);
  expect(screen.getByRole('button', { name: chipName })).toBeOnTheScreen();
});

test('a marker button types its sign and offers the choices', async () => {
  await renderCaptureSheet();
  await typeText('Pay rent');
  await pressButton('Add a goal');

  await pressButton('Set urgency');
  await pressButton('high');

  expect(getTitleField()).toHaveDisplayValue('Pay rent !high ');
});
