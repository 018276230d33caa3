import { act, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../../test/launchStore';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { CURSOR_KEY } from '../../sync/storageFormat';

test.each([
  ['garden', 'Your garden starts here'],
  ['next', 'Nothing to do right now'],
  ['feed', 'No comments yet'],
  ['goals/unknown', 'This goal is no longer in your garden.'],
])('if the first pull is blocked, %s does not show "%s"', async (path, emptyText) => {
  const services = await createSignedInServices();
  await services.storage.removeMany([CURSOR_KEY]);
  services.deepLinks.getInitialUrl = async () => `tendril://${path}`;
  await launchApp(services);

  act(() => services.network.setOnline(false));
  await flushPromises();

  expect(screen.getByRole('heading', { name: 'Not here yet' })).toBeOnTheScreen();
  expect(screen.queryByText(emptyText)).toBeNull();
});
