import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { SPECIES } from '../../common/enums.js';
import { instant } from './columns.js';
import { userReference } from './users.js';

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    title: text().notNull(),
    note: text(),
    species: text({ enum: SPECIES }).notNull().default('sunflower'),
    archived: boolean().notNull().default(false),
    lastActivityAt: instant().notNull(),
    createdAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [index().on(table.ownerId)],
);
