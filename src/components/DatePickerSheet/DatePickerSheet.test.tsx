import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import type { Language } from '../../domain/languages';
import { DatePickerSheet, type DatePickerSheetProps } from './DatePickerSheet';

async function renderPicker(props: Partial<DatePickerSheetProps> = {}, language?: Language) {
  const onSelect = jest.fn();
  renderComponent(
    <DatePickerSheet isOpen value={null} onClose={jest.fn()} onSelect={onSelect} {...props} />,
    { language },
  );
  await screen.findByRole('heading');
  return onSelect;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9, 41) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['Today', '2027-03-10'],
  ['Tomorrow', '2027-03-11'],
  ['Next week', '2027-03-15'],
  [/^Thursday,? 18 March$/, '2027-03-18'],
])('pressing %s selects %s', async (label, expectedDate) => {
  const onSelect = await renderPicker();
  fireEvent.press(screen.getByLabelText(label));
  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});

test('days before minDate cannot be chosen', async () => {
  await renderPicker({ minDate: '2027-03-11' });
  expect(screen.queryByLabelText('Today')).toBeNull();
  expect(screen.getByLabelText(/^Wednesday,? 10 March$/)).toBeDisabled();
});

test('"No date" clears the value', async () => {
  const onClear = jest.fn();
  await renderPicker({ value: '2027-03-12', onClear });
  fireEvent.press(screen.getByLabelText('No date'));
  expect(onClear).toHaveBeenCalledTimes(1);
});

test.each([
  ['החודש הבא', 'icon-chevron-right', 'אפריל 2027'],
  ['החודש הקודם', 'icon-chevron-left', 'פברואר 2027'],
])('F29: in Hebrew the arrow %s is mirrored and moves to its month', async (label, icon, month) => {
  await renderPicker({}, 'he');
  const arrow = screen.getByLabelText(label);
  expect(within(arrow).getByTestId(icon, { includeHiddenElements: true })).toHaveStyle({
    transform: [{ scaleX: -1 }],
  });
  fireEvent.press(arrow);
  expect(screen.getByText(month)).toBeOnTheScreen();
});
