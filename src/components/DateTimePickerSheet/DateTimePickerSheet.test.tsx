import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { DateTimePickerSheet } from './DateTimePickerSheet';

async function renderPicker() {
  const onSelect = jest.fn();
  renderComponent(
    <DateTimePickerSheet
      isOpen
      title="Remind me"
      value={null}
      onClose={jest.fn()}
      onSelect={onSelect}
    />,
  );
  await screen.findByText('Remind me');
  return onSelect;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9, 41) }));
afterEach(() => jest.useRealTimers());

test('the chosen day and local time become one instant', async () => {
  const onSelect = await renderPicker();
  fireEvent.press(screen.getByLabelText('15:00'));
  fireEvent.press(screen.getByLabelText('Later'));
  fireEvent.press(screen.getByLabelText('Save · Tomorrow, 15:15'));
  expect(onSelect).toHaveBeenCalledWith(new Date(2027, 2, 11, 15, 15).toISOString());
});

test('a time in the past is refused with a message', async () => {
  const onSelect = await renderPicker();
  fireEvent.press(screen.getByLabelText(/^Wednesday,? 10 March$/));
  fireEvent.press(screen.getByLabelText('Save · Today, 9:00'));
  expect(screen.getByRole('alert')).toHaveTextContent('That time has passed. Pick a later one.');
  expect(onSelect).not.toHaveBeenCalled();
});
