import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { deleteOwnedRow, lockOwnedRow } from '../access/ownership.js';
import { lockTask } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { followUps } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import type { FollowUpUpdate, NewFollowUp } from './follow-ups.schemas.js';

@Injectable()
export class FollowUpsService {
  constructor(private readonly writes: WriteService) {}

  createFollowUp(actor: Actor, taskId: string, followUp: NewFollowUp) {
    return this.writes.runAndLoad(actor, 'followUp', followUp.id, async (write) => {
      await lockTask(write, taskId);
      await write.db.insert(followUps).values({ ...followUp, taskId, ownerId: write.userId });
      write.markChanged('followUp', followUp.id);
    });
  }

  updateFollowUp(actor: Actor, id: string, changes: FollowUpUpdate) {
    return this.writes.runAndLoad(actor, 'followUp', id, async (write) => {
      const followUp = await lockOwnedRow(write, followUps, id);
      await write.db
        .update(followUps)
        .set({ ...changes, cancelled: followUp.cancelled && changes.done === undefined })
        .where(eq(followUps.id, id));
      write.markChanged('followUp', id);
    });
  }

  deleteFollowUp(actor: Actor, id: string) {
    return this.writes.run(actor, async (write) => {
      await deleteOwnedRow(write, followUps, id);
      write.markChanged('followUp', id);
    });
  }
}
