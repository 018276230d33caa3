import { createSignedInServices } from './launchStore';
import type { FakeServices } from './fakes/createFakeServices';
import { pressButton } from './interactions';
import { launchApp } from './renderApp';

/** Launches the app, by default with an empty account, and opens Settings. */
export async function openSettings(services?: FakeServices) {
  const app = await launchApp(services ?? (await createSignedInServices({})));
  await pressButton('Settings');
  return app;
}
