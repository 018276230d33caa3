import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { openSettings } from '../../../test/openSettings';

test.each([
  ['another address', 'other@example.com', 'That isn’t this account’s address.', 0],
  [
    'no connection',
    ' OWNER@example.com',
    'Can’t reach Tendril. Check your connection and try again.',
    1,
  ],
])(
  'deletion with %s shows an error',
  async (_name, text, expectedMessage, expectedRequestCount) => {
    const { services } = await openSettings();
    services.server.handleRoute('DELETE /me', () => null);
    await pressButton('Delete account');

    fireEvent.changeText(screen.getByLabelText(/to confirm/), text);
    await pressButton('Delete my account');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.server.getRequests('DELETE /me')).toHaveLength(expectedRequestCount);
  },
);
