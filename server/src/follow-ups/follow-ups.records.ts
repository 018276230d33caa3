import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { followUps } from '../database/schema/index.js';

const { ownerId, cancelled, ...followUpColumns } = getTableColumns(followUps);

export function loadFollowUps(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(followUpColumns)
    .from(followUps)
    .where(isOwned(followUps, viewerId, ids));
}
