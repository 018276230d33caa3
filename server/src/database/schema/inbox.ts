import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { OUTCOMES } from '../../common/enums.js';
import type { CaptureToken } from '../../inbox-items/inbox-items.schemas.js';
import { instant } from './columns.js';
import { userReference } from './users.js';

export const inboxItems = pgTable(
  'inbox_items',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    text: text().notNull(),
    tokens: jsonb().$type<CaptureToken[]>().notNull(),
    capturedAt: instant().notNull(),
    /** The `snoozed` clarification that is in effect. */
    snoozeId: uuid(),
    snoozedUntil: date(),
    clarificationId: uuid(),
    version: integer().notNull().default(1),
  },
  (table) => [index().on(table.ownerId)],
);

/** The result ids are history, not foreign keys: a result may be deleted first. */
export const clarifications = pgTable(
  'clarifications',
  {
    id: uuid().primaryKey(),
    ownerId: userReference(),
    inboxItemId: uuid()
      .notNull()
      .references(() => inboxItems.id, { onDelete: 'cascade' }),
    outcome: text({ enum: OUTCOMES }).notNull(),
    taskId: uuid(),
    goalId: uuid(),
    commentId: uuid(),
    createdGoalId: uuid(),
    snoozedUntil: date(),
    /** By the device's clock. */
    clarifiedAt: instant().notNull(),
    /** By the server's clock, which decides when the row is cleaned up. */
    receivedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.inboxItemId),
    index().on(table.receivedAt),
  ],
);
