import { getTableColumns } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { places } from '../database/schema/index.js';

const { ownerId, ...placeColumns } = getTableColumns(places);

export function loadPlaces(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(placeColumns)
    .from(places)
    .where(isOwned(places, viewerId, ids));
}
