import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { setFontScale } from '../../../test/setFontScale';
import { SearchField } from './SearchField';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 'Search tasks and comments'],
  [2, 'Search'],
])('at font scale %d the placeholder is "%s"', (fontScale, expectedPlaceholder) => {
  setFontScale(fontScale);
  renderComponent(
    <SearchField label="Search tasks and comments" value="" onChangeText={jest.fn()} />,
  );
  expect(screen.getByLabelText('Search tasks and comments')).toHaveProp(
    'placeholder',
    expectedPlaceholder,
  );
});
