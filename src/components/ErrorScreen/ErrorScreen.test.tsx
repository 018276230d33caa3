import { act, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { createTestTask } from '../../../test/records';
import { launchApp, renderApp } from '../../../test/renderApp';

const CRASH_TITLE = 'This screen stopped working';
const task = createTestTask({ dueAt: '2100-01-01' });
const TASK_URL = `tendril://tasks/${task.id}`;

/** Launches the app, after which each component that mounts and formats a date throws. */
async function launchWithFailingLocalization(url?: string) {
  const { services } = await renderApp({ task: [task] }, { url });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getRegionCode = jest.spyOn(services.localization, 'getRegionCode');
  getRegionCode.mockReturnValue('invalid region');
  return { services, repairLocalization: () => getRegionCode.mockRestore() };
}

afterEach(() => jest.restoreAllMocks());

test('a crashed screen offers the way back', async () => {
  const { services } = await launchWithFailingLocalization();
  act(() => services.deepLinks.openUrl(TASK_URL));
  expect(await screen.findByText(CRASH_TITLE)).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

test('a crash in a sheet leaves the screen usable', async () => {
  await launchWithFailingLocalization(TASK_URL);
  await pressButton(/^Due:/);
  expect(await screen.findByText(CRASH_TITLE)).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Due:/ })).toBeOnTheScreen();
});

test('"Try again" renders the crashed content again', async () => {
  const { repairLocalization } = await launchWithFailingLocalization(TASK_URL);
  await pressButton(/^Due:/);
  await screen.findByText(CRASH_TITLE);
  repairLocalization();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeOnTheScreen();
});

test('"Try again" opens the app after storage failed to load', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.storage, 'getAll').mockRejectedValueOnce(new Error('Storage is locked'));
  await launchApp(services);
  expect(screen.getByText('Can’t open your data')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});
