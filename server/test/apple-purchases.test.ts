import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY_MS } from '../src/common/clock.js';
import { users } from '../src/database/schema/index.js';
import { SubscriptionsService } from '../src/subscriptions/subscriptions.service.js';
import { buildAppleNotification, buildTransaction } from './support/apple-payloads.js';
import { createAppleSigner, createCertificate } from './support/apple-signer.js';
import { useTemporaryFile } from './support/temporary-file.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const root = await createCertificate('Root', null);
const signPayload = await createAppleSigner(root);
const server = useTestServer({
  environment: { APPLE_ROOT_CERTIFICATE_FILES: useTemporaryFile(root.der) },
});

const getTimeInDays = (dayCount: number) => Date.now() + dayCount * DAY_MS;

const postProof = (user: TestUser, proof: string) =>
  user.post('/purchases', { store: 'apple', proof });

const postTransaction = async (user: TestUser, transaction: object) =>
  postProof(user, await signPayload(transaction));

async function postNotification(transaction: object, renewalInfo = {}, signer = signPayload) {
  const body = await buildAppleNotification(signer, transaction, renewalInfo);
  return server.client.post('/store-notifications/apple', body);
}

const getSyncedPlan = async (user: TestUser) =>
  (await user.getRecord('entitlement', user.id))?.plan ?? 'none';

/** Subscribes a new user, as of a minute ago, so that later statements are newer. */
async function createSubscriber() {
  const user = await server.createUser();
  const transaction = buildTransaction(user);
  const proof = await signPayload({ ...transaction, signedDate: Date.now() - 60_000 });
  await postProof(user, proof);
  expect(await getSyncedPlan(user)).toBe('monthly');
  return { user, transaction, proof };
}

test.each(['Production', 'Sandbox'])('accepts a transaction signed in %s', async (environment) => {
  const user = await server.createUser();
  const expiresDate = Date.UTC(2100, 0, 1);
  const transaction = buildTransaction(user, {
    environment,
    expiresDate,
    productId: 'app.tendril.yearly',
  });

  expect((await postTransaction(user, transaction)).body).toEqual({
    id: user.id,
    plan: 'yearly',
    expiresAt: '2100-01-01T00:00:00.000Z',
  });
});

test.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'constructor' }],
  ['local testing in Xcode', { environment: 'Xcode' }],
  ['a product that never expires', { expiresDate: undefined }],
])('refuses a transaction of %s', async (_name, fields) => {
  const user = await server.createUser();
  expect((await postTransaction(user, buildTransaction(user, fields))).code).toBe(
    'purchase_invalid',
  );
});

test.each([
  ['a root of the same name', async () => createAppleSigner(await createCertificate('Root', null))],
  ['a leaf without the marker', () => createAppleSigner(root, { leaf: { markerOid: undefined } })],
  [
    'an intermediate without the marker',
    () => createAppleSigner(root, { intermediate: { markerOid: undefined } }),
  ],
  [
    'an intermediate that is no CA',
    () => createAppleSigner(root, { intermediate: { isAuthority: false } }),
  ],
  [
    'an expired leaf',
    () => createAppleSigner(root, { leaf: { notAfter: new Date(getTimeInDays(-1)) } }),
  ],
])('refuses a chain with %s', async (_name, createSigner) => {
  const user = await server.createUser();
  const signer = await createSigner();
  expect((await postProof(user, await signer(buildTransaction(user)))).code).toBe(
    'purchase_invalid',
  );
});

test('refuses a payload that was changed after signing', async () => {
  const user = await server.createUser();
  const [header, , signature] = (await signPayload(buildTransaction(user))).split('.');
  const [, payload] = (await signPayload(buildTransaction(user))).split('.');
  expect((await postProof(user, `${header}.${payload}.${signature}`)).code).toBe(
    'purchase_invalid',
  );
});

test.each(['apple', 'google'])(
  'refuses the dev fake’s proof as a purchase from %s',
  async (store) => {
    const user = await server.createUser();
    const response = await user.post('/purchases', {
      store,
      proof: 'sandbox:app.tendril.yearly:1',
    });
    expect([response.status, response.code]).toEqual([422, 'purchase_invalid']);
  },
);

test.each([
  ['expired', { expiresDate: getTimeInDays(-1) }],
  ['refunded', { revocationDate: getTimeInDays(-1) }],
  ['upgraded', { isUpgraded: true }],
])('a transaction that is %s grants nothing', async (_name, fields) => {
  const user = await server.createUser();
  expect((await postTransaction(user, buildTransaction(user, fields))).body.plan).toBe('none');
});

test('a purchase made for one account is refused for another', async () => {
  const [buyer, other] = [await server.createUser(), await server.createUser()];
  expect((await postTransaction(other, buildTransaction(buyer))).code).toBe('purchase_in_use');
});

test('of two accounts that claim an unowned purchase at once, one gets it', async () => {
  const claimants = [await server.createUser(), await server.createUser()];
  const transaction = buildTransaction(null);
  const responses = await Promise.all(claimants.map((user) => postTransaction(user, transaction)));
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 422]));
});

test('a purchase can be restored after its account is deleted', async () => {
  const { user, proof } = await createSubscriber();
  await server.db.delete(users).where(eq(users.id, user.id));
  expect((await postProof(await server.createUser(), proof)).body.plan).toBe('monthly');
});

test('a renewal extends the entitlement', async () => {
  const { user, transaction } = await createSubscriber();
  await postNotification({
    ...transaction,
    transactionId: randomUUID(),
    expiresDate: Date.UTC(2100, 0, 1),
  });
  expect((await user.getRecord('entitlement', user.id))?.expiresAt).toBe(
    '2100-01-01T00:00:00.000Z',
  );
});

test('a refund ends the entitlement, and the earlier proof does not bring it back', async () => {
  const { user, transaction, proof } = await createSubscriber();
  await postNotification({ ...transaction, revocationDate: Date.now() });
  await postProof(user, proof);
  expect(await getSyncedPlan(user)).toBe('none');
});

test('without a notification, the device’s revoked transaction ends the entitlement', async () => {
  const { user, transaction } = await createSubscriber();
  await postTransaction(user, { ...transaction, revocationDate: Date.now() });
  expect(await getSyncedPlan(user)).toBe('none');
});

test('a TEST notification, which has no transaction, is acknowledged', async () => {
  const data = { bundleId: 'app.tendril', environment: 'Sandbox' };
  const signedPayload = await signPayload({ notificationType: 'TEST', version: '2.0', data });
  expect((await server.client.post('/store-notifications/apple', { signedPayload })).status).toBe(
    204,
  );
});

test('a grace period outlasts the paid period and a later proof from the device', async () => {
  const { user, transaction } = await createSubscriber();
  await postNotification(transaction, { gracePeriodExpiresDate: getTimeInDays(46) });
  server.clock.offsetMs = 35 * DAY_MS;
  expect((await postTransaction(user, transaction)).body.plan).toBe('monthly');
});

test('an entitlement ends at its expiry, before any job has run', async () => {
  const { user } = await createSubscriber();
  server.clock.offsetMs = 31 * DAY_MS;
  expect((await user.get('/entitlement')).body.plan).toBe('none');
});

test('the expiry job syncs the ended entitlement', async () => {
  const { user } = await createSubscriber();
  server.clock.offsetMs = 31 * DAY_MS;
  await server.app.get(SubscriptionsService).expirePurchases();
  expect(await getSyncedPlan(user)).toBe('none');
});

test('a notification under another root changes nothing', async () => {
  const { user, transaction } = await createSubscriber();
  const signer = await createAppleSigner(await createCertificate('Root', null));
  const response = await postNotification({ ...transaction, revocationDate: 1 }, {}, signer);
  expect([response.code, await getSyncedPlan(user)]).toEqual(['purchase_invalid', 'monthly']);
});
