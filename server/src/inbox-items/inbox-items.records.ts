import { getTableColumns, isNotNull } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { inboxItems } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { ownerId, snoozeId, ...inboxItemColumns } = getTableColumns(inboxItems);

export const loadInboxItems = defineLoader(inboxItems, (db, isRequested) =>
  db
    .select({ ...inboxItemColumns, snoozed: isNotNull(snoozeId).mapWith(Boolean) })
    .from(inboxItems)
    .where(isOwned(inboxItems, VIEWER_ID, isRequested)),
);
