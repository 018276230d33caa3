import { getTableColumns, isNotNull } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { inboxItems } from '../database/schema/index.js';

const { ownerId, snoozeId, ...inboxItemColumns } = getTableColumns(inboxItems);

export function loadInboxItems(db: Database, viewerId: string, ids: string[]) {
  return db
    .select({ ...inboxItemColumns, snoozed: isNotNull(snoozeId).mapWith(Boolean) })
    .from(inboxItems)
    .where(isOwned(inboxItems, viewerId, ids));
}
