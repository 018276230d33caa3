import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { openContexts } from '../../../test/openContexts';

test('gives the three explanations without asking for anything', async () => {
  const { services } = await openContexts({});

  await pressButton('Permissions');

  expect(screen.getByText('Matched on this phone')).toBeOnTheScreen();
  expect(screen.getByText('What you save or share')).toBeOnTheScreen();
  expect(screen.getByText('Updates from teammates')).toBeOnTheScreen();
  expect(services.permissions.requestedNames).toEqual([]);
});

test('a denied permission leads to Settings, and shows as on after it is granted there', async () => {
  const { services } = await openContexts({}, ({ permissions }) =>
    permissions.setStatus('calendar', 'denied'),
  );
  await pressButton('Permissions');

  await pressButton(/Enable in Settings/);
  await act(async () => services.permissions.setStatus('calendar', 'granted'));

  expect(services.permissions.openedSettings).toEqual(['calendar']);
  expect(screen.getByText('On')).toBeOnTheScreen();
});
