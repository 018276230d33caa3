import { screen } from '@testing-library/react-native';
import { createSignedInServices } from './launchStore';
import type { FakeServices } from './fakes/createFakeServices';
import { pressButton } from './interactions';
import type { TestRecords } from './records';
import { flushPromises, launchApp } from './renderApp';

/** Launches the app on Next, on a device that `prepareDevice` has set up. */
export async function openNext(
  records: TestRecords,
  prepareDevice?: (services: FakeServices) => void,
) {
  const services = await createSignedInServices(records);
  services.deepLinks.getInitialUrl = async () => 'tendril://next';
  prepareDevice?.(services);
  const app = await launchApp(services);
  await screen.findByRole('button', { name: 'Context' });
  await flushPromises();
  return app;
}

/** Goes on from Next to the Contexts screen. */
export async function openContexts(...parameters: Parameters<typeof openNext>) {
  const app = await openNext(...parameters);
  await pressButton('Context');
  await pressButton('Manage contexts');
  return app;
}
