import { afterAll, expect, test } from 'vitest';
import { DAY_MS } from '../src/common/clock.js';
import { SubscriptionsService } from '../src/subscriptions/subscriptions.service.js';
import {
  buildGooglePush,
  buildLineItems,
  startGooglePlayMock,
} from './support/google-play-mock.js';
import { useTemporaryFile } from './support/temporary-file.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const google = await startGooglePlayMock();
const { setResponse, setSubscription } = google;
afterAll(google.stop);

const server = useTestServer({
  environment: {
    GOOGLE_PLAY_API_URL: google.url,
    GOOGLE_SERVICE_ACCOUNT_FILE: useTemporaryFile(google.serviceAccountJson),
  },
});

const postToken = (user: TestUser, proof: string) =>
  user.post('/purchases', { store: 'google', proof });

const postNotification = (notification: object) =>
  server.client.post('/store-notifications/google', buildGooglePush(notification));

async function createSubscriber() {
  const user = await server.createUser();
  const purchaseToken = setSubscription(user, 'ACTIVE');
  expect((await postToken(user, purchaseToken)).body.plan).toBe('yearly');
  return { user, purchaseToken };
}

test.each([
  ['ACTIVE', 'yearly'],
  ['IN_GRACE_PERIOD', 'yearly'],
  ['CANCELED', 'yearly'],
  ['ON_HOLD', 'none'],
  ['PAUSED', 'none'],
  ['EXPIRED', 'none'],
])('the state %s gives the plan %s', async (state, expectedPlan) => {
  const user = await server.createUser();
  expect((await postToken(user, setSubscription(user, state))).body.plan).toBe(expectedPlan);
});

test('refuses a purchase that awaits payment', async () => {
  const user = await server.createUser();
  expect((await postToken(user, setSubscription(user, 'PENDING'))).code).toBe('purchase_invalid');
});

test.each(['unknown-token', 'two words', 'a/b'])('refuses the token "%s"', async (token) => {
  expect((await postToken(await server.createUser(), token)).code).toBe('purchase_invalid');
});

test('an outage at Google is a 503, so that the device retries', async () => {
  setResponse('outage', { status: 503, body: {} });
  expect((await postToken(await server.createUser(), 'outage')).code).toBe('store_unavailable');
});

test('another account cannot use a purchase', async () => {
  const { purchaseToken } = await createSubscriber();
  expect((await postToken(await server.createUser(), purchaseToken)).code).toBe('purchase_in_use');
});

test('a renewal extends the entitlement', async () => {
  const { user, purchaseToken } = await createSubscriber();
  setSubscription(user, 'ACTIVE', { lineItems: buildLineItems('yearly', 2101) }, purchaseToken);
  await postNotification({ subscriptionNotification: { notificationType: 2, purchaseToken } });
  expect((await user.getRecord('entitlement', user.id))?.expiresAt).toBe(
    '2101-01-01T00:00:00.123Z',
  );
});

test('a refund that revokes the subscription ends the entitlement', async () => {
  const { user, purchaseToken } = await createSubscriber();
  setSubscription(user, 'EXPIRED', {}, purchaseToken);
  await postNotification({ voidedPurchaseNotification: { purchaseToken } });
  expect((await user.getRecord('entitlement', user.id))?.plan).toBe('none');
});

test('a notification that Google’s API contradicts changes nothing', async () => {
  const { user, purchaseToken } = await createSubscriber();
  await postNotification({ subscriptionNotification: { notificationType: 12, purchaseToken } });
  expect((await user.get('/entitlement')).body.plan).toBe('yearly');
});

test('a notification about an unknown token makes no request to Google', async () => {
  google.requests.length = 0;
  const response = await postNotification({ subscriptionNotification: { purchaseToken: 'other' } });
  expect([response.status, google.requests]).toEqual([204, []]);
});

test('a change of plan supersedes the linked purchase', async () => {
  const { user, purchaseToken } = await createSubscriber();
  const fields = { linkedPurchaseToken: purchaseToken, lineItems: buildLineItems('monthly', 2099) };
  expect((await postToken(user, setSubscription(user, 'ACTIVE', fields))).body.plan).toBe(
    'monthly',
  );
});

test('a notification about a token that Google has dropped is acknowledged', async () => {
  const { purchaseToken } = await createSubscriber();
  setResponse(purchaseToken, { status: 410, body: {} });
  expect((await postNotification({ subscriptionNotification: { purchaseToken } })).status).toBe(
    204,
  );
});

test('without a notification, a refund ends the entitlement within a day', async () => {
  const { user, purchaseToken } = await createSubscriber();
  setSubscription(user, 'EXPIRED', {}, purchaseToken);
  server.clock.offsetMs = DAY_MS;
  await server.app.get(SubscriptionsService).runScheduledUpdates();
  expect((await user.getRecord('entitlement', user.id))?.plan).toBe('none');
});

test('without a notification, a renewal is found when the period ends', async () => {
  const user = await server.createUser();
  const expiryTime = new Date(Date.now() + DAY_MS / 4).toISOString();
  const purchaseToken = setSubscription(user, 'ACTIVE', {
    lineItems: [{ productId: 'app.tendril.yearly', expiryTime }],
  });
  await postToken(user, purchaseToken);
  setSubscription(user, 'ACTIVE', {}, purchaseToken);
  server.clock.offsetMs = DAY_MS / 2;
  await server.app.get(SubscriptionsService).runScheduledUpdates();
  expect((await user.getRecord('entitlement', user.id))?.expiresAt).toBe(
    '2100-01-01T00:00:00.123Z',
  );
});
