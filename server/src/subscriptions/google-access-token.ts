import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import * as v from 'valibot';
import { MINUTE_MS } from '../common/clock.js';
import { readJsonBody } from '../common/read-json-body.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const KeyFileSchema = v.object({
  client_email: v.string(),
  private_key: v.pipe(
    v.string(),
    v.transform((pem) => createPrivateKey(pem)),
  ),
  token_uri: v.pipe(v.string(), v.url()),
});

const TokenResponseSchema = v.object({ access_token: v.string(), expires_in: v.number() });

/** Exchanges a service account's key for OAuth access tokens (RFC 7523), and caches them. */
export class GoogleAccessTokenSource {
  private readonly key: v.InferOutput<typeof KeyFileSchema>;
  private cachedToken = { value: '', refreshAtMs: 0 };

  constructor(keyFilePath: string) {
    this.key = v.parse(KeyFileSchema, JSON.parse(readFileSync(keyFilePath, 'utf8')));
  }

  async getAccessToken(signal: AbortSignal): Promise<string> {
    if (Date.now() < this.cachedToken.refreshAtMs) return this.cachedToken.value;

    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(this.key.client_email)
      .setAudience(this.key.token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(this.key.private_key);
    const response = await fetch(this.key.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal,
    });
    const token = v.parse(TokenResponseSchema, await readJsonBody(response));
    const refreshAtMs = Date.now() + token.expires_in * 1000 - MINUTE_MS;
    this.cachedToken = { value: token.access_token, refreshAtMs };
    return token.access_token;
  }
}
