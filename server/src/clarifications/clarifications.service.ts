import { Injectable } from '@nestjs/common';
import { deleteOwnedRow, lockOwnedRow } from '../access/ownership.js';
import type { Actor } from '../auth/actor.js';
import { clarifications, inboxItems } from '../database/schema/index.js';
import { lockUnclarifiedItem, updateItemRow } from '../inbox-items/inbox-items.writes.js';
import { WriteService } from '../sync/write.service.js';
import { applyOutcome } from './apply-outcome.js';
import type { NewClarification } from './clarifications.schemas.js';
import { removeResults } from './remove-results.js';

@Injectable()
export class ClarificationsService {
  constructor(private readonly writes: WriteService) {}

  createClarification(actor: Actor, inboxItemId: string, request: NewClarification) {
    const { id, outcome, clarifiedAt } = request;
    return this.writes.runAndLoad(actor, 'clarification', id, async (write) => {
      const item = await lockUnclarifiedItem(write, inboxItemId);
      const results = await applyOutcome(write, item, request);
      await write.db.insert(clarifications).values({
        id,
        ownerId: write.userId,
        inboxItemId,
        outcome,
        ...results,
        clarifiedAt: clarifiedAt ?? write.now,
        receivedAt: write.now,
      });
      write.markChanged('clarification', id);
      const itemChanges =
        outcome === 'snoozed'
          ? { snoozeId: id, snoozedUntil: results.snoozedUntil }
          : { clarificationId: id };
      await updateItemRow(write, inboxItemId, itemChanges);
    });
  }

  /** Undoes this clarification and no other: a later snooze or outcome of the item stays. */
  deleteClarification(actor: Actor, id: string) {
    return this.writes.run(actor, async (write) => {
      const clarification = await deleteOwnedRow(write, clarifications, id);
      write.markChanged('clarification', id);
      const item = await lockOwnedRow(write, inboxItems, clarification.inboxItemId);
      await removeResults(write, clarification);
      if (item.clarificationId === id) {
        await updateItemRow(write, item.id, { clarificationId: null });
      } else if (item.snoozeId === id) {
        await updateItemRow(write, item.id, { snoozeId: null, snoozedUntil: null });
      }
    });
  }
}
