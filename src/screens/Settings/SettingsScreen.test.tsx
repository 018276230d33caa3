import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInServices, getOutboxRequests } from '../../../test/createTestStore';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createTestTask } from '../../../test/records';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { TEST_ENTITLEMENT } from '../../../test/reports';
import { vAccountExport } from '../../api/generated/valibot.gen';

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await flushPromises();
}

async function openSettings(services?: FakeServices) {
  const app = await launchApp(
    services ?? (await createSignedInServices({ task: [createTestTask()] })),
  );
  await pressButton('Settings');
  return app;
}

async function typeFeedback(text: string) {
  await pressButton('Send feedback');
  fireEvent.changeText(screen.getByLabelText('Your feedback'), text);
  await flushPromises();
}

test('a new name is saved without surrounding spaces', async () => {
  const { store } = await openSettings();
  await pressButton(/owner@example.com/);

  fireEvent.changeText(screen.getByLabelText('Your name'), ' Ada ');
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

test('a feedback draft survives a restart, and a double tap sends it once', async () => {
  const { services, unmount } = await openSettings();
  await typeFeedback('More plants');
  unmount();
  const { store } = await openSettings(services);
  await pressButton('Send feedback');

  const sendButton = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await flushPromises();

  expect(getOutboxRequests(store)).toMatchObject([
    { operation: 'createFeedback', body: { text: 'More plants' } },
  ]);
});

test('signing out warns of unsent changes, then clears the widgets', async () => {
  const { services } = await openSettings();
  await typeFeedback('More plants');
  await pressButton('Send');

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
  await typeFeedback('More plants');
  await pressButton('Send');

  await pressButton('Export my data');
  await pressButton('Create the file');

  expect(services.fileSharing.sharedFiles.map(({ json }) => JSON.parse(json))).toMatchObject([
    { ...data, device: { unsentChanges: [{ body: { text: 'More plants' } }] } },
  ]);
});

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
