import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { DAY_MS } from '../src/common/clock.js';
import { SubscriptionsService } from '../src/subscriptions/subscriptions.service.js';
import { startMockHttpServer, type MockResponse } from './support/mock-http-server.js';
import { useTemporaryFile } from './support/temporary-file.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const TOKENS_PATH =
  '/androidpublisher/v3/applications/app.tendril/purchases/subscriptionsv2/tokens/';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const responsesByPath = new Map<string, MockResponse>();

const google = await startMockHttpServer(async ({ path, headers, body }) => {
  if (path === '/token') {
    const { payload } = await jwtVerify(
      new URLSearchParams(body).get('assertion') ?? '',
      publicKey,
    );
    const hasScope = payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return { body: { access_token: hasScope ? 'access-token' : '', expires_in: 3599 } };
  }
  if (headers.authorization !== 'Bearer access-token') return { status: 401, body: {} };
  return responsesByPath.get(path) ?? { status: 400, body: {} };
});
afterAll(google.stop);

const keyFile = {
  client_email: 'tendril@example.com',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  token_uri: `${google.url}/token`,
};
const server = useTestServer({
  environment: {
    GOOGLE_PLAY_API_URL: google.url,
    GOOGLE_SERVICE_ACCOUNT_FILE: useTemporaryFile(JSON.stringify(keyFile)),
  },
});

const buildLineItems = (plan: string, year: number) => [
  { productId: `app.tendril.${plan}`, expiryTime: `${year}-01-01T00:00:00.123456789Z` },
];

/** Sets Google's answer for `purchaseToken`, and returns the token. */
function setSubscription(
  user: TestUser,
  state: string,
  fields = {},
  purchaseToken: string = randomUUID(),
) {
  responsesByPath.set(TOKENS_PATH + purchaseToken, {
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
      lineItems: buildLineItems('yearly', 2100),
      ...fields,
    },
  });
  return purchaseToken;
}

const postToken = (user: TestUser, proof: string) =>
  user.post('/purchases', { store: 'google', proof });

function postNotification(notification: object) {
  const data = Buffer.from(JSON.stringify(notification)).toString('base64');
  return server.client.post('/store-notifications/google', { message: { data } });
}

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
  responsesByPath.set(`${TOKENS_PATH}outage`, { status: 503, body: {} });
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
  responsesByPath.set(TOKENS_PATH + purchaseToken, { status: 410, body: {} });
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
