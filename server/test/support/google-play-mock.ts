import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { startMockHttpServer, type MockResponse } from './mock-http-server.js';

const TOKENS_PATH =
  '/androidpublisher/v3/applications/app.tendril/purchases/subscriptionsv2/tokens/';

export const buildLineItems = (plan: string, year: number) => [
  { productId: `app.tendril.${plan}`, expiryTime: `${year}-01-01T00:00:00.123456789Z` },
];

/** Returns the Pub/Sub push that carries `notification`. */
export function buildGooglePush(notification: object) {
  return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } };
}

/** Starts Google's token endpoint and the Play Developer API on loopback. */
export async function startGooglePlayMock() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const responsesByPath = new Map<string, MockResponse>();

  const server = await startMockHttpServer(async ({ path, headers, body }) => {
    if (path === '/token') {
      const assertion = new URLSearchParams(body).get('assertion') ?? '';
      const { payload } = await jwtVerify(assertion, publicKey);
      const hasScope = payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return { body: { access_token: hasScope ? 'access-token' : '', expires_in: 3599 } };
    }
    if (headers.authorization !== 'Bearer access-token') return { status: 401, body: {} };
    return responsesByPath.get(path) ?? { status: 400, body: {} };
  });

  function setResponse(purchaseToken: string, response: MockResponse): void {
    responsesByPath.set(TOKENS_PATH + purchaseToken, response);
  }

  /** Sets Google's answer for `purchaseToken`, and returns the token. */
  function setSubscription(
    user: { id: string },
    state: string,
    fields = {},
    purchaseToken: string = randomUUID(),
  ): string {
    setResponse(purchaseToken, {
      body: {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
        lineItems: buildLineItems('yearly', 2100),
        ...fields,
      },
    });
    return purchaseToken;
  }

  const serviceAccountJson = JSON.stringify({
    client_email: 'tendril@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${server.url}/token`,
  });
  return { ...server, serviceAccountJson, setResponse, setSubscription };
}
