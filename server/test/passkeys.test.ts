import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../src/common/clock.js';
import { requireSuccess, type ApiClient } from './support/api-client.js';
import { SoftwareAuthenticator } from './support/software-authenticator.js';
import { createEmail, useTestServer } from './support/test-server.js';

const DOMAIN = 'api.example.com';
const FINGERPRINT = Array(32).fill('FF').join(':');

const server = useTestServer({
  environment: {
    PASSKEY_DOMAIN: DOMAIN,
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});

async function requestChallenge(client: ApiClient, path: string): Promise<string> {
  return (await requireSuccess(client.post<{ challenge: string }>(path))).challenge;
}

async function registerPasskey() {
  const user = await server.createUser();
  const authenticator = new SoftwareAuthenticator(DOMAIN);
  const attestation = authenticator.createAttestation(
    await requestChallenge(user, '/passkeys/options'),
  );
  const passkey = await requireSuccess(user.post<{ id: string }>('/passkeys', attestation));
  return { user, authenticator, passkey };
}

async function createAssertion(authenticator: SoftwareAuthenticator) {
  return authenticator.createAssertion(
    await requestChallenge(server.client, '/auth/passkey-options'),
  );
}

const submitAssertion = (assertion: object, email?: string) =>
  server.client.post('/auth/passkey-sessions', { assertion, email });

test('a registered passkey signs its owner in, and is listed as used', async () => {
  const { user, authenticator, passkey } = await registerPasskey();

  const { body } = await submitAssertion(await createAssertion(authenticator), user.email);

  expect(body).toMatchObject({ token: expect.any(String), user: { id: user.id } });
  expect((await user.get('/passkeys')).body).toEqual([
    { id: passkey.id, createdAt: expect.any(String), lastUsedAt: expect.any(String) },
  ]);
});

test('the Android app signs in with the origin of its signing certificate', async () => {
  const { authenticator } = await registerPasskey();
  authenticator.origin = `android:apk-key-hash:${'_'.repeat(42)}8`;

  expect((await submitAssertion(await createAssertion(authenticator))).status).toBe(201);
});

describe('sign-in is refused', () => {
  test.each<[string, Partial<SoftwareAuthenticator>]>([
    ['from another origin', { origin: 'https://other.example.com' }],
    ['without user verification', { isUserVerified: false }],
    ['with another key', { keyPair: new SoftwareAuthenticator(DOMAIN).keyPair }],
  ])('%s', async (_name, changes) => {
    const { authenticator } = await registerPasskey();
    Object.assign(authenticator, changes);

    expect((await submitAssertion(await createAssertion(authenticator))).code).toBe(
      'passkey_invalid',
    );
  });

  test('for one of two concurrent uses of a challenge', async () => {
    const assertion = await createAssertion((await registerPasskey()).authenticator);

    const responses = await Promise.all([submitAssertion(assertion), submitAssertion(assertion)]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 422]));
  });

  test('after the challenge has expired', async () => {
    const assertion = await createAssertion((await registerPasskey()).authenticator);
    server.clock.offsetMs = 5 * MINUTE_MS;

    expect((await submitAssertion(assertion)).code).toBe('passkey_invalid');
  });

  test('when email names another account', async () => {
    const assertion = await createAssertion((await registerPasskey()).authenticator);

    expect((await submitAssertion(assertion, createEmail())).code).toBe('passkey_invalid');
  });

  test('after the passkey is removed', async () => {
    const { user, authenticator, passkey } = await registerPasskey();
    await requireSuccess(user.delete(`/passkeys/${passkey.id}`));

    expect((await submitAssertion(await createAssertion(authenticator))).code).toBe(
      'passkey_invalid',
    );
  });

  test.each(['AAAA', 'bnVsbA', 'e30'])('for the client data %s', async (clientDataJSON) => {
    const response = { clientDataJSON, authenticatorData: 'AAAA', signature: 'AAAA' };

    expect((await submitAssertion({ id: 'AAAA', response })).code).toBe('passkey_invalid');
  });
});

test('a registration challenge works only for the user who requested it', async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const challenge = await requestChallenge(otherUser, '/passkeys/options');
  const attestation = new SoftwareAuthenticator(DOMAIN).createAttestation(challenge);

  expect((await user.post('/passkeys', attestation)).code).toBe('passkey_invalid');
});

test('another user can neither list nor remove a passkey', async () => {
  const { passkey } = await registerPasskey();
  const otherUser = await server.createUser();

  expect((await otherUser.get('/passkeys')).body).toEqual([]);
  expect((await otherUser.delete(`/passkeys/${passkey.id}`)).code).toBe('not_found');
});

test('the association files name the configured apps', async () => {
  const apple = await server.client.get('/.well-known/apple-app-site-association');
  const android = await server.client.get('/.well-known/assetlinks.json');

  expect(apple.body).toEqual({ webcredentials: { apps: ['ABCDE12345.app.tendril'] } });
  expect(android.body).toMatchObject([
    { target: { package_name: 'app.tendril', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
