import { screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from './TextField';

test.each([
  ['en', 'לקנות 2 כבלי USB!', { writingDirection: 'rtl', textAlign: 'right' }],
  ['he', 'Buy 2 cables!', { writingDirection: 'ltr', textAlign: 'left' }],
] as const)('F30: in the %s interface the field follows "%s"', (language, text, expectedStyle) => {
  renderComponent(<TextField label="Title" value={text} />, { language });
  expect(screen.getByLabelText('Title')).toHaveStyle(expectedStyle);
});

test('the counter is hidden far from the limit', () => {
  renderComponent(<TextField label="Title" value="Plan" limit={10} />);
  expect(screen.queryByText(/character/)).toBeNull();
});

test('the counter counts an emoji as one character', () => {
  renderComponent(<TextField label="Title" value={'🌱'.repeat(9)} limit={10} />);
  expect(screen.getByText('1 character left')).toBeOnTheScreen();
});

test('past the limit the field keeps the text and states the excess', () => {
  renderComponent(<TextField label="Title" value="Book a venue" limit={10} />);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Book a venue');
  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
});

test('inside a sheet the ref is the native input', async () => {
  const ref = createRef<TextInput>();
  renderComponent(
    <Sheet isOpen onClose={jest.fn()}>
      <TextField ref={ref} label="Title" value="" />
    </Sheet>,
  );
  await screen.findByLabelText('Title');
  expect(ref.current).toBeInstanceOf(TextInput);
});
