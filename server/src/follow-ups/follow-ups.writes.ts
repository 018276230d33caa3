import { and, eq, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../database/database.js';
import { followUps } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';

type FollowUpRow = typeof followUps.$inferSelect;

function markFollowUpsChanged(write: Write, rows: FollowUpRow[]): void {
  for (const { id, ownerId } of rows) write.markChanged('followUp', id, [ownerId]);
}

async function setCancelled(
  write: Write,
  taskIds: string[],
  cancelled: boolean,
  condition: SQL,
): Promise<void> {
  const rows = await write.db
    .update(followUps)
    .set({ done: cancelled, cancelled })
    .where(and(isAnyOf(followUps.taskId, taskIds), condition))
    .returning();
  markFollowUpsChanged(write, rows);
}

/** Marks every user's pending follow-ups on the tasks as done. */
export function cancelFollowUps(write: Write, taskIds: string[]): Promise<void> {
  return setCancelled(write, taskIds, true, eq(followUps.done, false));
}

/** Reverses `cancelFollowUps`, so that undoing a completion loses no reminder. */
export function restoreFollowUps(write: Write, taskIds: string[]): Promise<void> {
  return setCancelled(write, taskIds, false, eq(followUps.cancelled, true));
}

export async function deleteFollowUps(
  write: Write,
  taskIds: string[],
  ownerIds: string[],
): Promise<void> {
  const rows = await write.db
    .delete(followUps)
    .where(and(isAnyOf(followUps.taskId, taskIds), isAnyOf(followUps.ownerId, ownerIds)))
    .returning();
  markFollowUpsChanged(write, rows);
}
