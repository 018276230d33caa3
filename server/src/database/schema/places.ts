import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from './users.js';

export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    address: text().notNull().default(''),
  },
  (table) => [index().on(table.ownerId)],
);
