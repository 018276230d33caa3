import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getOutboxRequests } from '../../../test/launchStore';
import { renderInbox } from '../../../test/inbox';
import { pressButton } from '../../../test/interactions';
import { createTestGoal, createTestInboxItem } from '../../../test/records';
import type { InboxItem } from '../../domain/records';
import { SLIDE_DURATION_MS } from './useRowSwipe';

const launch = createTestGoal({ title: 'Launch' });
const venue = createTestInboxItem({ text: 'Book venue' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function swipeRow(
  { id }: InboxItem,
  translationX: number,
  { state = State.END, velocityX = 0 }: { state?: State; velocityX?: number } = {},
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state, translationX, velocityX },
    ]),
  );
  // The first step runs the callbacks of `scheduleOnRN`, and the second presents their sheet.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SLIDE_DURATION_MS));
}

test('a swipe toward the end ticks at its threshold and files with one more tap', async () => {
  const { store, services } = await renderInbox({ inboxItem: [venue], goal: [launch] });
  await swipeRow(venue, 100);
  expect(services.haptics.playedEffects).toEqual(['selection']);
  await pressButton('Launch');

  expect(await screen.findByText('Added to Launch')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toMatchObject([{ body: { task: { goalId: launch.id } } }]);
});

test.each([
  [40, 900, 1],
  [40, 100, 0],
  [10, 900, 0],
])('a swipe of %i points at %i a second opens %i pickers', async (distance, velocityX, count) => {
  await renderInbox({ inboxItem: [venue] });
  await swipeRow(venue, distance, { velocityX });
  expect(screen.queryAllByText('Make it a goal')).toHaveLength(count);
});

test('F7: a swipe that the system cancels does nothing', async () => {
  await renderInbox({ inboxItem: [venue] });
  await swipeRow(venue, 200, { state: State.CANCELLED });
  expect(screen.queryByText('Make it a goal')).toBeNull();
});

test('closing an open row with a long swipe does not open the goal picker', async () => {
  await renderInbox({ inboxItem: [venue] });
  await swipeRow(venue, -150);
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  await swipeRow(venue, 300);
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(screen.queryByText('Make it a goal')).toBeNull();
});

test('leaving the Inbox closes the open row', async () => {
  await renderInbox({ inboxItem: [venue] });
  await swipeRow(venue, -150);
  fireEvent.press(screen.getByRole('tab', { name: 'Garden' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
