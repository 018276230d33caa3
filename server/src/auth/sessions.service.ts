import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { batchCalls } from '../common/batch-calls.js';
import { addMilliseconds, Clock, DAY_MS } from '../common/clock.js';
import { hashSha256 } from '../common/hash.js';
import { defineStatement, isAnyOf } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { deletedAccountSessions, sessions } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import type { SessionActor } from './actor.js';
import type { Session } from './auth.schemas.js';

/** A session ends after this long without a request. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

const getFindSessionsStatement = defineStatement((db) =>
  db
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions'),
);

export function parseBearerToken(authorization: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
}

@Injectable()
export class SessionsService {
  private readonly findSessionRow = batchCalls(async (tokenHashes: readonly string[]) => {
    const rows = await getFindSessionsStatement(this.database.db).execute({ tokenHashes });
    const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
  });

  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
    private readonly clock: Clock,
  ) {}

  /** Signs in a user whose identity the caller has verified. */
  async createSession(userId: string): Promise<Session> {
    const token = randomBytes(32).toString('base64url');
    const user = await this.writes.runAndLoad({ userId }, 'user', userId, ({ db, now }) =>
      db.insert(sessions).values({
        userId,
        tokenHash: hashSha256(token),
        expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
      }),
    );
    return { token, user };
  }

  /** Returns the token's session if it has not expired, and extends it at most once a day. */
  async findSession(token: string): Promise<SessionActor | undefined> {
    const { db } = this.database;
    const now = this.clock.getNow();
    const session = await this.findSessionRow(hashSha256(token));
    if (!session || session.expiresAt <= now) return undefined;

    if (session.expiresAt < addMilliseconds(now, SESSION_LIFETIME_MS - DAY_MS)) {
      await db
        .update(sessions)
        .set({ expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS) })
        .where(eq(sessions.id, session.id));
    }
    return { sessionId: session.id, userId: session.userId };
  }

  async isTokenOfDeletedAccount(token: string): Promise<boolean> {
    const hasToken = eq(deletedAccountSessions.tokenHash, hashSha256(token));
    return (await this.database.db.$count(deletedAccountSessions, hasToken)) > 0;
  }

  async filterActiveSessionIds(sessionIds: string[]): Promise<Set<string>> {
    const rows = await this.database.db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(isAnyOf(sessions.id, sessionIds), gt(sessions.expiresAt, this.clock.getNow())));
    return new Set(rows.map((row) => row.id));
  }

  deleteSession(actor: SessionActor): Promise<void> {
    return this.writes.run(actor, async (write) => {
      await write.db.delete(sessions).where(eq(sessions.id, actor.sessionId));
      write.closeSockets(actor.sessionId);
    });
  }
}
