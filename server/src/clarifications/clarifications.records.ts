import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { clarifications } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { ownerId, receivedAt, ...clarificationColumns } = getTableColumns(clarifications);

export const loadClarifications = defineLoader(clarifications, (db, isRequested) =>
  db
    .select(clarificationColumns)
    .from(clarifications)
    .where(isOwned(clarifications, VIEWER_ID, isRequested)),
);
