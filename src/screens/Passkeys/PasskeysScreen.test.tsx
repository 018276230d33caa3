import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { openSettings } from '../../../test/openSettings';

const PASSKEY = { id: 'credential', createdAt: '2027-03-10T09:00:00.000Z', lastUsedAt: null };

test('a phone without passkeys says so', async () => {
  const { services } = await openSettings();
  services.passkeys.isSupported = () => false;
  services.server.handleRoute('GET /passkeys', () => ({ status: 200, data: [] }));

  await pressButton('Passkeys');

  expect(screen.getByText(/This phone can’t use passkeys/)).toBeOnTheScreen();
});

test('a passkey stays listed when its removal fails', async () => {
  const { services } = await openSettings();
  services.server.handleRoute('GET /passkeys', () => ({ status: 200, data: [PASSKEY] }));
  services.server.handleRoute('DELETE /passkeys/credential', () => null);
  await pressButton('Passkeys');

  await pressButton(/^Remove Added/);
  await pressButton('Remove');

  expect(screen.getByText(/Can’t reach Tendril/)).toBeOnTheScreen();
  expect(screen.getByText('Not used yet')).toBeOnTheScreen();
});
