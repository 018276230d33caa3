import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { contexts } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { ownerId, ...contextColumns } = getTableColumns(contexts);

export const loadContexts = defineLoader(contexts, (db, isRequested) =>
  db
    .select(contextColumns)
    .from(contexts)
    .where(isOwned(contexts, VIEWER_ID, isRequested)),
);
