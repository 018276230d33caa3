import { and } from 'drizzle-orm';
import { assertOwnedIds } from '../access/ownership.js';
import { isAnyOf } from '../database/database.js';
import { contexts, taskContexts } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';

export async function insertTaskContexts(
  write: Write,
  taskId: string,
  contextIds: string[],
): Promise<void> {
  if (contextIds.length === 0) return;
  await assertOwnedIds(write, contexts, contextIds);
  await write.db.insert(taskContexts).values(
    contextIds.map((contextId, position) => ({
      taskId,
      ownerId: write.userId,
      contextId,
      position,
    })),
  );
}

export async function deleteTaskContexts(
  write: Write,
  taskIds: string[],
  ownerIds: string[],
): Promise<void> {
  await write.db
    .delete(taskContexts)
    .where(and(isAnyOf(taskContexts.taskId, taskIds), isAnyOf(taskContexts.ownerId, ownerIds)));
}
