import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { OptionSheet } from './OptionSheet';

const SHEET_PROPS = {
  isOpen: true,
  title: 'Context',
  options: [
    { value: 'home', label: 'Home' },
    { value: 'office', label: 'Office' },
  ],
};

test('a single choice reports the value and closes', async () => {
  const onClose = jest.fn();
  const onSelect = jest.fn();
  renderComponent(
    <OptionSheet {...SHEET_PROPS} value="home" onClose={onClose} onSelect={onSelect} />,
  );
  fireEvent.press(await screen.findByRole('radio', { name: 'Office', checked: false }));
  expect(onSelect).toHaveBeenCalledWith('office');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Office', ['home', 'office']],
  ['Home', []],
])('toggling %s in a multiple choice reports %j and stays open', async (name, expectedValues) => {
  const onClose = jest.fn();
  const onChange = jest.fn();
  renderComponent(
    <OptionSheet
      {...SHEET_PROPS}
      isMultiple
      values={['home']}
      onClose={onClose}
      onChange={onChange}
    />,
  );
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  expect(onChange).toHaveBeenCalledWith(expectedValues);
  expect(onClose).not.toHaveBeenCalled();
});
