import { eq } from 'drizzle-orm';
import { lockOwnedRow } from '../access/ownership.js';
import { ApiError } from '../common/api-error.js';
import { inboxItems } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';

export type InboxItemRow = typeof inboxItems.$inferSelect;

export async function lockUnclarifiedItem(write: Write, id: string): Promise<InboxItemRow> {
  const item = await lockOwnedRow(write, inboxItems, id);
  if (item.clarificationId !== null) {
    throw new ApiError('already_clarified', `Inbox item ${id} is already clarified.`);
  }
  return item;
}

export async function updateItemRow(
  write: Write,
  id: string,
  changes: Partial<InboxItemRow>,
): Promise<void> {
  await write.db.update(inboxItems).set(changes).where(eq(inboxItems.id, id));
  write.markChanged('inboxItem', id);
}
