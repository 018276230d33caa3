import { Injectable } from '@nestjs/common';
import type { Actor } from '../auth/actor.js';
import { assertVersion } from '../common/api-error.js';
import { inboxItems } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import type { CaptureToken, InboxItemUpdate, NewInboxItem } from './inbox-items.schemas.js';
import { lockUnclarifiedItem, updateItemRow } from './inbox-items.writes.js';

/** Tokens only annotate the text, so one that lies outside it is dropped instead of refused. */
function filterTokensInRange(text: string, tokens: CaptureToken[] = []): CaptureToken[] {
  return tokens.filter(({ start, end }) => start >= 0 && start < end && end <= text.length);
}

@Injectable()
export class InboxItemsService {
  constructor(private readonly writes: WriteService) {}

  createInboxItem(actor: Actor, { id, text, tokens, capturedAt }: NewInboxItem) {
    return this.writes.runAndLoad(actor, 'inboxItem', id, async (write) => {
      await write.db.insert(inboxItems).values({
        id,
        ownerId: write.userId,
        text,
        tokens: filterTokensInRange(text, tokens),
        capturedAt: capturedAt ?? write.now,
      });
      write.markChanged('inboxItem', id);
    });
  }

  updateInboxItem(actor: Actor, id: string, update: InboxItemUpdate) {
    return this.writes.runAndLoad(actor, 'inboxItem', id, async (write) => {
      const item = await lockUnclarifiedItem(write, id);
      assertVersion(item, update.version);
      // An omitted field is an unchanged field: an edit after the last token leaves `tokens` valid.
      const { text = item.text, tokens = item.tokens } = update;
      await updateItemRow(write, id, {
        text,
        tokens: filterTokensInRange(text, tokens),
        version: item.version + 1,
      });
    });
  }
}
