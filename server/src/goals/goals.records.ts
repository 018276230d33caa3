import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { goals } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { ownerId, ...goalColumns } = getTableColumns(goals);

export const loadGoals = defineLoader(goals, (db, isRequested) =>
  db
    .select(goalColumns)
    .from(goals)
    .where(isOwned(goals, VIEWER_ID, isRequested)),
);
