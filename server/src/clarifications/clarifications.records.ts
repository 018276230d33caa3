import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { clarifications } from '../database/schema/index.js';

const { ownerId, receivedAt, ...clarificationColumns } = getTableColumns(clarifications);

export function loadClarifications(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(clarificationColumns)
    .from(clarifications)
    .where(isOwned(clarifications, viewerId, ids));
}
