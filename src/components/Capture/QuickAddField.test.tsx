import { act, fireEvent, screen } from '@testing-library/react-native';
import { captureText, getTitleField, renderCaptureSheet, typeText } from '../../../test/capture';
import { pressButton } from '../../../test/interactions';
import { createTestGoal } from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';

const INBOX_LINK = { url: 'tendril://inbox' };

const queryKeyBuffer = () => screen.queryByTestId('keyBuffer', { includeHiddenElements: true });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a capture appears in the Inbox at once', async () => {
  await renderApp({}, INBOX_LINK);

  await captureText('Buy stamps');

  expect(screen.getByText('Buy stamps')).toBeOnTheScreen();
});

test('F5: the sheet’s draft is in the Inbox’s field after a change of tab', async () => {
  await renderCaptureSheet();
  await typeText('Call the plumber');
  await pressButton('Close');

  fireEvent.press(screen.getByRole('tab', { name: /^Inbox/ }));
  await flushPromises();

  expect(getTitleField()).toHaveDisplayValue('Call the plumber');
});

test('Command-N opens the Inbox from a goal, and keeps the keys typed meanwhile', async () => {
  const goal = createTestGoal();
  const { services } = await renderApp({ goal: [goal] }, { url: `tendril://goals/${goal.id}` });

  act(() => services.keyCommands.pressCaptureCommand());
  await typeText('Buy', queryKeyBuffer()!);
  fireEvent(getTitleField(), 'focus');

  expect(screen.getByRole('tab', { name: /^Inbox/ })).toBeSelected();
  expect(getTitleField()).toHaveDisplayValue('Buy');
  expect(queryKeyBuffer()).toBeNull();
});

test('Command-N opens the capture sheet if the Inbox’s field never takes the focus', async () => {
  const { store, services } = await renderApp();

  act(() => services.keyCommands.pressCaptureCommand());
  await act(() => jest.advanceTimersByTimeAsync(1500));

  expect(store.getState().shell).toMatchObject({
    openSheet: 'capture',
    isQuickAddRequested: false,
  });
});
