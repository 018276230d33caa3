import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { contexts } from '../database/schema/index.js';

const { ownerId, ...contextColumns } = getTableColumns(contexts);

export function loadContexts(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(contextColumns)
    .from(contexts)
    .where(isOwned(contexts, viewerId, ids));
}
