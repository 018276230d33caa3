import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CONTEXT_TYPES } from '../../common/enums.js';
import { instant } from './columns.js';
import { places } from './places.js';
import { userReference } from './users.js';

export const contexts = pgTable(
  'contexts',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    name: text().notNull(),
    type: text({ enum: CONTEXT_TYPES }).notNull().default('manual'),
    placeId: uuid().references(() => places.id, { onDelete: 'set null' }),
    calendarKeyword: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.placeId)],
);
