import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { TEST_REPORT } from '../../../test/reports';
import { ReportCard } from './ReportCard';

test('goal names of the opposite direction cannot reorder the title', () => {
  const groups = ['מטבח', 'השקה', 'Taxes'].map((label) => ({ label, sourceIds: [] }));

  renderComponent(<ReportCard report={{ ...TEST_REPORT, groups }} onPress={jest.fn()} />);

  expect(screen.getByText('\u2068מטבח\u2069 · \u2068השקה\u2069 · Taxes')).toBeOnTheScreen();
});
