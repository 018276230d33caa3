import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { places } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { ownerId, ...placeColumns } = getTableColumns(places);

export const loadPlaces = defineLoader(places, (db, isRequested) =>
  db
    .select(placeColumns)
    .from(places)
    .where(isOwned(places, VIEWER_ID, isRequested)),
);
