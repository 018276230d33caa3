import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { setFontScale } from '../../../test/setFontScale';
import { reportScreenChange, showToast } from './showToast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a toast is announced to screen readers', () => {
  renderComponent(<View />);
  act(() => showToast({ message: 'Added to Launch' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added to Launch');
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  renderComponent(<View />);
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a tap on the message hides the toast', () => {
  renderComponent(<View />);
  act(() => showToast({ message: 'Deleted' }));
  fireEvent.press(screen.getByText('Deleted'));
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('at 200% text a message may take twice as many lines', () => {
  setFontScale(2);
  renderComponent(<View />);
  act(() => showToast({ message: 'Deleted' }));
  expect(screen.getByText('Deleted')).toHaveProp('numberOfLines', 6);
});

test('a replacing toast has its own timeout', () => {
  renderComponent(<View />);
  act(() => showToast({ message: 'First' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Second')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(500));
  expect(screen.queryByText('Second')).toBeNull();
});

test.each([
  ['keeps the toast of the action that caused it', 0, undefined, 1],
  ['hides an earlier toast', 1000, undefined, 0],
  ['hides a toast that was placed for the previous screen', 0, { bottom: 300 }, 0],
])('a screen change %s', (_name, elapsedMs, position, toastCount) => {
  renderComponent(<View />);
  act(() => showToast({ message: 'Deleted', position }));
  act(() => jest.advanceTimersByTime(elapsedMs));
  act(reportScreenChange);
  expect(screen.queryAllByText('Deleted')).toHaveLength(toastCount);
});
