import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { showToast } from './showToast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
