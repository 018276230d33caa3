import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { goals } from '../database/schema/index.js';

const { ownerId, ...goalColumns } = getTableColumns(goals);

export function loadGoals(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(goalColumns)
    .from(goals)
    .where(isOwned(goals, viewerId, ids));
}
