import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { UserText } from './UserText';

test.each([
  ['en', 'לקנות 2 כבלי USB!', 'rtl'],
  ['he', 'Buy 2 cables!', 'ltr'],
] as const)('F30: in the %s interface the text "%s" is %s', (language, text, writingDirection) => {
  renderComponent(<UserText>{text}</UserText>, { language });
  expect(screen.getByText(text)).toHaveStyle({ writingDirection });
});

test('text without letters takes the direction of the interface', () => {
  renderComponent(<UserText>12:30</UserText>, { language: 'he' });
  expect(screen.getByText('12:30')).toHaveStyle({ writingDirection: 'rtl' });
});
