import { Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import type { Session } from '../auth/auth.schemas.js';
import { SessionsService } from '../auth/sessions.service.js';
import { ApiError, requireFound } from '../common/api-error.js';
import { addMilliseconds, Clock, MINUTE_MS } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { DatabaseService } from '../database/database.service.js';
import { passkeyChallenges, passkeys, users } from '../database/schema/index.js';
import { loadRecord } from '../sync/record-types.js';
import type { NewPasskeySession, PasskeyAttestation } from './passkeys.schemas.js';
import { getPasskeyOrigins } from './relying-party.js';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** The COSE identifiers of ES256 and RS256. */
const ALGORITHM_IDS = [-7, -257];

function refusePasskey(): never {
  throw new ApiError(
    'passkey_invalid',
    'The credential, its challenge or its signature is invalid.',
  );
}

/** Returns the challenge in `clientDataJSON`, or throws 422. */
function readChallenge(clientDataJSON: string): string {
  try {
    const { challenge } = decodeClientDataJSON(clientDataJSON);
    return typeof challenge === 'string' && /^[\w-]+$/.test(challenge)
      ? challenge
      : refusePasskey();
  } catch {
    return refusePasskey();
  }
}

/** Adds the constant and redundant fields that SimpleWebAuthn requires of a response. */
function completeCredential<Credential extends { id: string }>(credential: Credential) {
  const type = 'public-key' as const;
  return { ...credential, type, rawId: credential.id, clientExtensionResults: {} };
}

@Injectable()
export class PasskeysService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
  ) {}

  listPasskeys({ userId }: Actor) {
    const { db } = this.database;
    return db
      .select()
      .from(passkeys)
      .where(eq(passkeys.userId, userId))
      .orderBy(passkeys.createdAt);
  }

  async deletePasskey({ userId }: Actor, id: string): Promise<void> {
    const [passkey] = await this.database.db
      .delete(passkeys)
      .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
      .returning();
    requireFound(passkey, id);
  }

  async createCreationOptions(actor: Actor) {
    const user = await loadRecord(this.database.db, 'user', actor.userId, actor.userId);
    const existingPasskeys = await this.listPasskeys(actor);
    const options = await generateRegistrationOptions({
      rpName: 'Tendril',
      rpID: this.config.PASSKEY_DOMAIN,
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.displayName ?? user.email,
      excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs: ALGORITHM_IDS,
      timeout: CHALLENGE_LIFETIME_MS,
    });
    await this.storeChallenge(options.challenge, user.id);
    return options;
  }

  async createPasskey({ userId }: Actor, attestation: PasskeyAttestation) {
    const { registrationInfo } = await verifyRegistrationResponse({
      ...(await this.consumeChallenge(attestation.response.clientDataJSON, userId)),
      response: completeCredential(attestation),
      supportedAlgorithmIDs: ALGORITHM_IDS,
    }).catch(refusePasskey);
    const credential = registrationInfo?.credential;
    if (credential?.id !== attestation.id) refusePasskey();
    const [passkey] = await this.database.db
      .insert(passkeys)
      .values({
        userId,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        signatureCount: credential.counter,
        createdAt: this.clock.getNow(),
      })
      .onConflictDoNothing()
      .returning();
    return passkey ?? refusePasskey();
  }

  async createRequestOptions() {
    const options = await generateAuthenticationOptions({
      rpID: this.config.PASSKEY_DOMAIN,
      userVerification: 'required',
      timeout: CHALLENGE_LIFETIME_MS,
    });
    await this.storeChallenge(options.challenge, null);
    return options;
  }

  async signIn({ assertion, email }: NewPasskeySession): Promise<Session> {
    const { db } = this.database;
    const expectations = await this.consumeChallenge(assertion.response.clientDataJSON, null);
    const [row] = await db
      .select({ passkey: passkeys })
      .from(passkeys)
      .innerJoin(users, eq(users.id, passkeys.userId))
      .where(
        and(eq(passkeys.credentialId, assertion.id), email ? eq(users.email, email) : undefined),
      );
    const { passkey } = row ?? refusePasskey();
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expectations,
      response: completeCredential(assertion),
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
        counter: passkey.signatureCount,
      },
    }).catch(refusePasskey);
    if (!verified) refusePasskey();
    await db
      .update(passkeys)
      .set({ signatureCount: authenticationInfo.newCounter, lastUsedAt: this.clock.getNow() })
      .where(eq(passkeys.id, passkey.id));
    return this.sessions.createSession(passkey.userId);
  }

  private async storeChallenge(challenge: string, userId: string | null): Promise<void> {
    const expiresAt = addMilliseconds(this.clock.getNow(), CHALLENGE_LIFETIME_MS);
    await this.database.db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
  }

  /**
   * Deletes the response's challenge in one statement, so that it is accepted at most once, and
   * returns the values that verification expects. `userId` is null for a sign-in.
   */
  private async consumeChallenge(clientDataJSON: string, userId: string | null) {
    const challenge = readChallenge(clientDataJSON);
    const { rowCount } = await this.database.db
      .delete(passkeyChallenges)
      .where(
        and(
          eq(passkeyChallenges.challenge, challenge),
          userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
          gt(passkeyChallenges.expiresAt, this.clock.getNow()),
        ),
      );
    if (rowCount !== 1) refusePasskey();
    return {
      expectedChallenge: challenge,
      expectedOrigin: getPasskeyOrigins(this.config),
      expectedRPID: this.config.PASSKEY_DOMAIN,
    };
  }
}
