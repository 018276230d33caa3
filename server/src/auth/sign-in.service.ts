import { randomInt, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import { addMilliseconds, Clock, HOUR_MS, MINUTE_MS } from '../common/clock.js';
import type { Locale } from '../common/enums.js';
import { CONFIG, type Config } from '../config/config.js';
import { DatabaseService } from '../database/database.service.js';
import { signInCodes, users } from '../database/schema/index.js';
import { MailService } from '../mail/mail.service.js';
import { consumeQuota } from '../rate-limits/consume-quota.js';
import { UsersService } from '../users/users.service.js';
import type { NewSession, NewSignInCode, Session } from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { createSignInMail } from './sign-in-mail.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

/** The default work in 2 MiB instead of 16 MiB, which each thread of the pool keeps after a hash. */
const SCRYPT_OPTIONS = { cost: 2048, parallelization: 8 };

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** A slow hash, because a fast one of six digits is reversed at once. */
async function hashCode(email: string, code: string): Promise<string> {
  return (await deriveKey(code, email, 32, SCRYPT_OPTIONS)).toString('base64url');
}

@Injectable()
export class SignInService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
  ) {}

  /** Mails a code, which replaces the address's previous one. */
  async createSignInCode({ email, locale }: NewSignInCode, ipAddress: string): Promise<void> {
    await this.countCodeRequest(ipAddress, this.config.SIGN_IN_CODES_PER_IP_PER_HOUR);
    await this.countCodeRequest(email, this.config.SIGN_IN_CODES_PER_EMAIL_PER_HOUR);

    const code = randomInt(1_000_000).toString().padStart(6, '0');
    const values = {
      codeHash: await hashCode(email, code),
      attemptCount: 0,
      expiresAt: addMilliseconds(this.clock.getNow(), CODE_LIFETIME_MS),
    };
    await this.database.db
      .insert(signInCodes)
      .values({ email, ...values })
      .onConflictDoUpdate({ target: signInCodes.email, set: values });
    await this.mail.sendMail(
      createSignInMail(email, locale ?? (await this.getLocale(email)), code),
    );
  }

  async signIn({ email, code, locale }: NewSession): Promise<Session> {
    if (!(await this.consumeCode(email, code))) {
      throw new ApiError('code_invalid', 'code is wrong, expired or used up.');
    }
    return this.sessions.createSession(await this.users.registerUser(email, locale));
  }

  private async countCodeRequest(requester: string, limit: number): Promise<void> {
    const quota = { key: `sign-in ${requester}`, limit, windowMs: HOUR_MS };
    const usage = await consumeQuota(this.database.db, this.clock.getNow(), quota);
    if (usage.isExceeded) {
      throw new ApiError('rate_limited', 'Too many sign-in codes in one hour.', usage.resetsInMs);
    }
  }

  private async getLocale(email: string): Promise<Locale> {
    const [user] = await this.database.db.select().from(users).where(eq(users.email, email));
    return user?.locale ?? 'en';
  }

  /** Each step is one statement, so parallel guesses are all counted and only one can succeed. */
  private async consumeCode(email: string, code: string): Promise<boolean> {
    const { db } = this.database;
    const attempt = await db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, this.clock.getNow()),
        ),
      );
    if (attempt.rowCount === 0) return false;

    const codeHash = await hashCode(email, code);
    const deletion = await db
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    return deletion.rowCount === 1;
  }
}
