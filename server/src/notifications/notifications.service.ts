import { Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { assertPermission } from '../access/permissions.js';
import { getTaskAudience, lockTask } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { ApiError } from '../common/api-error.js';
import { addMilliseconds, MINUTE_MS } from '../common/clock.js';
import { isAnyOf } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { notifications, nudges } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import { WriteService } from '../sync/write.service.js';
import { selectNotifications } from './notifications.records.js';
import type { NewNudge, NotificationReads } from './notifications.schemas.js';
import { notifyUsers } from './notifications.writes.js';

const LIST_LIMIT = 500;
const NUDGE_INTERVAL_MS = 10 * MINUTE_MS;

/** Records a nudge for those of `recipientIds` who had none in the interval, and returns them. */
async function claimNudges(
  write: Write,
  taskId: string,
  recipientIds: string[],
): Promise<string[]> {
  const rows = await write.db
    .insert(nudges)
    .values(recipientIds.map((recipientId) => ({ taskId, recipientId, nudgedAt: write.now })))
    .onConflictDoUpdate({
      target: [nudges.taskId, nudges.recipientId],
      set: { nudgedAt: write.now },
      setWhere: lte(nudges.nudgedAt, addMilliseconds(write.now, -NUDGE_INTERVAL_MS)),
    })
    .returning();
  return rows.map((row) => row.recipientId);
}

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
  ) {}

  listNotifications(actor: Actor) {
    return selectNotifications(this.database.db, actor.userId, LIST_LIMIT);
  }

  /** Ignores unknown ids: a notification may be withdrawn while the request waits in the outbox. */
  markNotificationsRead(actor: Actor, { ids }: NotificationReads) {
    return this.writes.run(actor, async (write) => {
      const rows = await write.db
        .update(notifications)
        .set({ read: true })
        .where(and(eq(notifications.recipientId, write.userId), isAnyOf(notifications.id, ids)))
        .returning({ id: notifications.id });
      for (const { id } of rows) write.markChanged('notification', id);
    });
  }

  createNudge(actor: Actor, taskId: string, nudge: NewNudge) {
    return this.writes.run(actor, async (write) => {
      const access = await lockTask(write, taskId);
      assertPermission(access.role, 'nudge');
      const recipientIds = getTaskAudience(access).filter(
        (userId) => userId !== write.userId && (nudge?.recipientIds?.includes(userId) ?? true),
      );
      if (recipientIds.length === 0) {
        throw new ApiError('no_recipients', 'recipientIds selects no other member of the task.');
      }
      const claimedIds = await claimNudges(write, taskId, recipientIds);
      if (claimedIds.length === 0) {
        throw new ApiError(
          'nudged_recently',
          'Every recipient was notified in the last 10 minutes.',
        );
      }
      await notifyUsers(write, access, claimedIds, { kind: 'nudge' });
    });
  }
}
