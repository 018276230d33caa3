import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { eq, lte, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import { Clock, MINUTE_MS } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { DatabaseService } from '../database/database.service.js';
import { queuedMails } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import { MailService } from './mail.service.js';

/** The delay doubles from one minute, so the last attempt is about three days after the first. */
const MAX_ATTEMPT_COUNT = 13;

/** Stores the write's mail in its transaction. */
export async function enqueueMails({ db, userId, now, mails }: Write): Promise<void> {
  if (mails.length === 0) return;
  await db
    .insert(queuedMails)
    .values(mails.map((mail) => ({ senderId: userId, mail, nextAttemptAt: now })));
}

/** Sends queued mail, one at a time per process. A crash during a send may repeat that mail. */
@Injectable()
export class MailQueue implements BeforeApplicationShutdown {
  private readonly logger = new Logger(MailQueue.name);
  private lastRun = Promise.resolve();
  private isShuttingDown = false;

  constructor(
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly clock: Clock,
  ) {}

  @Interval(MINUTE_MS)
  startDelivery(): void {
    this.lastRun = this.lastRun
      .then(() => this.sendDueMails())
      .catch((error) => this.logger.error(describeError(error)));
  }

  waitUntilIdle(): Promise<void> {
    return this.lastRun;
  }

  beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    return this.waitUntilIdle();
  }

  private async sendDueMails(): Promise<void> {
    while (!this.isShuttingDown) {
      const row = await this.claimDueMail();
      if (!row) return;
      const isSettled = await this.mail.sendMail(row.mail).then(
        () => true,
        (error) => error instanceof ApiError && error.code === 'email_rejected',
      );
      if (isSettled || row.attemptCount >= MAX_ATTEMPT_COUNT) {
        await this.database.db.delete(queuedMails).where(eq(queuedMails.id, row.id));
      }
    }
  }

  /** Schedules the mail's next attempt before this one starts, which hides it from other processes. */
  private async claimDueMail() {
    const { db } = this.database;
    const now = this.clock.getNow();
    const dueId = db
      .select({ id: queuedMails.id })
      .from(queuedMails)
      .where(lte(queuedMails.nextAttemptAt, now))
      .orderBy(queuedMails.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    const [row] = await db
      .update(queuedMails)
      .set({
        attemptCount: sql`${queuedMails.attemptCount} + 1`,
        nextAttemptAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ ${queuedMails.attemptCount}`,
      })
      .where(eq(queuedMails.id, dueId))
      .returning();
    return row;
  }
}
