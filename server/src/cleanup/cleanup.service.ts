import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, eq, inArray, isNull, lt, lte, notExists } from 'drizzle-orm';
import { addMilliseconds, Clock, DAY_MS } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { isAnyOf } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import {
  clarifications,
  deletedAccountSessions,
  inboxItems,
  passkeyChallenges,
  quotas,
  sessions,
  signInCodes,
  taskMembers,
  users,
} from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import { WriteService } from '../sync/write.service.js';

const RETENTION_MS = 30 * DAY_MS;

/** Deletes the actor's items that were clarified before `cutoff`. Their results stay. */
async function deleteClarifiedItems(write: Write, cutoff: string): Promise<void> {
  const { db, userId } = write;
  const oldClarificationIds = db
    .select({ id: clarifications.id })
    .from(clarifications)
    .where(and(eq(clarifications.ownerId, userId), lt(clarifications.receivedAt, cutoff)));
  const items = await db
    .select({ id: inboxItems.id })
    .from(inboxItems)
    .where(
      and(eq(inboxItems.ownerId, userId), inArray(inboxItems.clarificationId, oldClarificationIds)),
    )
    .for('update');
  const itemIds = items.map(({ id }) => id);

  const deletedClarifications = await db
    .delete(clarifications)
    .where(isAnyOf(clarifications.inboxItemId, itemIds))
    .returning({ id: clarifications.id });
  await db.delete(inboxItems).where(isAnyOf(inboxItems.id, itemIds));
  for (const { id } of deletedClarifications) write.markChanged('clarification', id);
  for (const id of itemIds) write.markChanged('inboxItem', id);
}

/** Every process runs this. Each step is safe to run twice or concurrently. */
@Injectable()
export class CleanupService {
  private readonly logger = new Logger(CleanupService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async runScheduledCleanup(): Promise<void> {
    await this.deleteExpiredData().catch((error) => this.logger.error(describeError(error)));
  }

  async deleteExpiredData(): Promise<void> {
    const { db } = this.database;
    const now = this.clock.getNow();
    for (const table of [
      signInCodes,
      passkeyChallenges,
      sessions,
      deletedAccountSessions,
      quotas,
    ]) {
      await db.delete(table).where(lte(table.expiresAt, now));
    }

    const cutoff = addMilliseconds(now, -RETENTION_MS);
    const memberships = db.select().from(taskMembers).where(eq(taskMembers.userId, users.id));
    const isUnusedInvitee = and(
      isNull(users.firstSignInAt),
      lt(users.createdAt, cutoff),
      notExists(memberships),
    );
    await db.delete(users).where(isUnusedInvitee);

    const owners = await db
      .selectDistinct({ userId: inboxItems.ownerId })
      .from(inboxItems)
      .innerJoin(clarifications, eq(clarifications.id, inboxItems.clarificationId))
      .where(lt(clarifications.receivedAt, cutoff));
    for (const owner of owners) {
      await this.writes.run(owner, (write) => deleteClarifiedItems(write, cutoff));
    }
  }
}
