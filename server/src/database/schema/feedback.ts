import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { userReference } from './users.js';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
