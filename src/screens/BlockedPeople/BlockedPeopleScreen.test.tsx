import { screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

test('unblocking the only person leaves the empty state', async () => {
  const block = { id: 'block', userId: 'maya', email: 'maya@example.com', displayName: 'Maya' };
  const { store } = await renderApp({ block: [block] });

  await pressButton('Settings');
  await pressButton('Blocked people');
  await pressButton('Unblock Maya');

  expect(getOutboxRequests(store)).toEqual([{ operation: 'deleteBlock', path: { id: 'block' } }]);
  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});
