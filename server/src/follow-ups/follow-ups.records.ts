import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { followUps } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { ownerId, cancelled, ...followUpColumns } = getTableColumns(followUps);

export const loadFollowUps = defineLoader(followUps, (db, isRequested) =>
  db
    .select(followUpColumns)
    .from(followUps)
    .where(isOwned(followUps, VIEWER_ID, isRequested)),
);
