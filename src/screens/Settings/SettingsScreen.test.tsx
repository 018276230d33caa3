import { screen } from '@testing-library/react-native';
import { createSignedInServices, getOutboxRequests } from '../../../test/launchStore';
import { enterText, pressButton } from '../../../test/interactions';
import { openSettings } from '../../../test/openSettings';
import { TEST_ENTITLEMENT } from '../../../test/reports';
import { vAccountExport } from '../../api/generated/valibot.gen';

async function queueFeedback(text: string) {
  await pressButton('Send feedback');
  await enterText('Your feedback', text);
  await pressButton('Send');
}

test('a new name is saved without surrounding spaces', async () => {
  const { store } = await openSettings();
  await pressButton(/owner@example.com/);

  await enterText('Your name', ' Ada ');
  await pressButton('Save');

  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateUser', body: { displayName: 'Ada' } },
  ]);
});

test('the subscription row names a subscriber’s plan', async () => {
  await openSettings(
    await createSignedInServices({ entitlement: [{ ...TEST_ENTITLEMENT, plan: 'yearly' }] }),
  );

  expect(screen.getByRole('button', { name: 'Subscription' })).toHaveTextContent(/Yearly/);
});

test('the e-mail address stays on one line', async () => {
  await openSettings();

  expect(screen.getByText('owner@example.com')).toHaveProp('numberOfLines', 1);
});

test('signing out warns of unsent changes, then clears the widgets', async () => {
  const { services } = await openSettings();
  await queueFeedback('More plants');

  await pressButton('Sign out');
  expect(screen.getByText('1 change hasn’t been sent and will be lost.')).toBeOnTheScreen();
  await pressButton('Sign out anyway');

  expect(services.widgets.writtenSnapshots.at(-1)?.entries).toMatchObject([
    { summary: { state: 'signedOut' }, tasks: [] },
  ]);
});

test('the export adds the device’s unsent changes to the server’s data', async () => {
  const { services } = await openSettings();
  const recordTypes = Object.keys(vAccountExport.entries.records.entries);
  const records = Object.fromEntries(recordTypes.map((type) => [type, []]));
  const data = {
    exportedAt: '2027-03-10T09:00:00.000Z',
    records,
    commentsOnFormerTasks: [],
    feedback: [],
    passkeys: [],
  };
  services.server.handleRoute('GET /me/export', () => ({ status: 200, data }));
  await queueFeedback('More plants');

  await pressButton('Export my data');
  await pressButton('Create the file');

  expect(services.fileSharing.sharedFiles.map(({ json }) => JSON.parse(json))).toMatchObject([
    { ...data, device: { unsentChanges: [{ body: { text: 'More plants' } }] } },
  ]);
});
