import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { assertOwnedIds, lockOwnedRow } from '../access/ownership.js';
import type { Actor } from '../auth/actor.js';
import { contexts, places, taskContexts } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import type { ContextUpdate, NewContext } from './contexts.schemas.js';

@Injectable()
export class ContextsService {
  constructor(private readonly writes: WriteService) {}

  createContext(actor: Actor, context: NewContext) {
    return this.writes.runAndLoad(actor, 'context', context.id, async (write) => {
      if (context.placeId) await assertOwnedIds(write, places, [context.placeId]);
      await write.db
        .insert(contexts)
        .values({ ...context, ownerId: write.userId, createdAt: write.now });
      write.markChanged('context', context.id);
    });
  }

  updateContext(actor: Actor, id: string, changes: ContextUpdate) {
    return this.writes.runAndLoad(actor, 'context', id, async (write) => {
      if (changes.placeId) await assertOwnedIds(write, places, [changes.placeId]);
      const context = await lockOwnedRow(write, contexts, id);
      await write.db
        .update(contexts)
        .set({ ...context, ...changes })
        .where(eq(contexts.id, id));
      write.markChanged('context', id);
    });
  }

  deleteContext(actor: Actor, id: string) {
    return this.writes.run(actor, async (write) => {
      await lockOwnedRow(write, contexts, id);
      const links = await write.db
        .delete(taskContexts)
        .where(eq(taskContexts.contextId, id))
        .returning({ taskId: taskContexts.taskId });
      for (const { taskId } of links) write.markChanged('task', taskId);
      await write.db.delete(contexts).where(eq(contexts.id, id));
      write.markChanged('context', id);
    });
  }
}
