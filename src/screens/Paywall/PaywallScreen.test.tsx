import { act, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../../test/launchStore';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { buildErrorResponse } from '../../../test/fakes/FakeServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { TEST_USER, type TestRecords } from '../../../test/records';
import { flushPromises, launchApp, renderApp } from '../../../test/renderApp';
import { TEST_ENTITLEMENT } from '../../../test/reports';
import { selectIsSubscribed } from '../../redux/selectors/entitlement';

const acceptPurchases = ({ server }: FakeServices) =>
  server.handleRoute('POST /purchases', () => ({ status: 201, data: TEST_ENTITLEMENT }));

const getFinishedFlags = async ({ billing }: FakeServices) =>
  (await billing.getEntitlement()).map(({ isFinished }) => isFinished);

async function openPaywall(configureServices = acceptPurchases, records: TestRecords = {}) {
  const { services } = await renderApp(records, { url: 'tendril://reports' });
  configureServices(services);
  await pressButton('Generate AI report');
  return services;
}

test('a lapsed subscriber sees both plans with price, period, saving and renewal terms', async () => {
  const entitlement = { ...TEST_ENTITLEMENT, expiresAt: '2020-01-01T00:00:00.000Z' };
  await openPaywall(acceptPurchases, { entitlement: [entitlement] });
  expect(screen.getByRole('radio', { name: /\$29.99 a year/ })).toHaveTextContent(/Save 37%/);

  await pressControl(/\$3.99 a month/, 'radio');

  expect(screen.getByText('Renews at $3.99 a month until you cancel in the store.')).toBeVisible();
});

test('shows progress until the store gives its prices', async () => {
  await openPaywall(({ billing }) => void (billing.getPlans = () => new Promise(() => {})));
  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the plans again after the store failed', async () => {
  const { billing } = await openPaywall((services) => services.billing.setScenario('unavailable'));
  billing.setScenario('success');
  await pressButton('Try again');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a purchase is recorded and finished, and leads on to the picker', async () => {
  const services = await openPaywall();
  await pressButton('Subscribe');
  await pressButton('Continue');
  expect(screen.getByRole('heading', { name: 'New report' })).toBeVisible();
  expect(await getFinishedFlags(services)).toEqual([true]);
});

test.each([
  ['cancel', 'Purchase cancelled. You weren’t charged.'],
  ['failure', 'The store couldn’t complete this. Try again.'],
] as const)('explains a purchase that ends in %s', async (scenario, expectedMessage) => {
  await openPaywall(({ billing }) => billing.setScenario(scenario));
  await pressButton('Subscribe');
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a pending purchase subscribes once it is approved', async () => {
  const { billing } = await openPaywall();
  billing.setScenario('pending');
  await pressButton('Subscribe');
  expect(screen.getByText(/Waiting for approval/)).toBeVisible();

  await act(async () => billing.approvePendingPurchase());

  expect(await screen.findByText('You’re subscribed')).toBeVisible();
});

test('a purchase that the server missed stays unfinished, and a retry does not buy again', async () => {
  const services = await openPaywall(({ server }) =>
    server.handleRoute('POST /purchases', () => null),
  );
  await pressButton('Subscribe');
  expect(screen.getByText(/Your payment went through/)).toBeVisible();
  expect(await getFinishedFlags(services)).toEqual([false]);

  acceptPurchases(services);
  await pressButton('Try again');

  expect(await getFinishedFlags(services)).toEqual([true]);
});

test('a retry that fails still says that the payment went through, and offers no second purchase', async () => {
  await openPaywall(({ server }) => server.handleRoute('POST /purchases', () => null));
  await pressButton('Subscribe');
  await pressButton('Try again');
  expect(screen.getByText(/Your payment went through/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('offline, the reason for the disabled buttons replaces an earlier notice', async () => {
  const { network } = await openPaywall(({ billing }) => billing.setScenario('cancel'));
  await pressButton('Subscribe');

  await act(async () => network.setOnline(false));

  expect(screen.getByText('You’re offline. Connect to subscribe.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('reconnecting loads the plans that could not be loaded offline', async () => {
  const { billing, network } = await openPaywall((services) => {
    services.billing.setScenario('unavailable');
    act(() => services.network.setOnline(false));
  });
  billing.setScenario('success');

  await act(async () => network.setOnline(true));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('an unfinished purchase is recorded and finished at the next launch', async () => {
  const services = await createSignedInServices({});
  services.billing.addPurchase('yearly', TEST_USER.id);
  acceptPurchases(services);

  const { store } = await launchApp(services);
  await flushPromises();

  expect(selectIsSubscribed(store.getState())).toBe(true);
  expect(await getFinishedFlags(services)).toEqual([true]);
});

test('Restore says when the store has nothing', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(screen.getByText('This store account has no active subscription.')).toBeVisible();
});

test('Restore says when the purchase is another account’s', async () => {
  await openPaywall(({ billing, server }) => {
    billing.addPurchase('yearly', 'other');
    server.handleRoute('POST /purchases', () => buildErrorResponse(422, 'purchase_in_use'));
  });
  await pressButton('Restore');
  expect(screen.getByText(/belongs to another Tendril account/)).toBeVisible();
});

test.each([
  ['Terms', /renews each month or year/],
  ['Privacy', /never sees your card/],
])('%s opens its text', async (name, expectedText) => {
  await openPaywall();
  await pressButton(name);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
