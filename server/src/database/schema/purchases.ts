import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { PLANS, STORES } from '../../common/enums.js';
import { instant } from './columns.js';
import { users } from './users.js';

/** A row outlives its account, so that the purchase can be restored and its refund is kept. */
export const purchases = pgTable(
  'purchases',
  {
    store: text({ enum: STORES }).notNull(),
    purchaseId: text().notNull(),
    subscriptionId: text().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    plan: text({ enum: PLANS }).notNull(),
    /** The later of the paid period's end and `gracePeriodEndsAt`. */
    expiresAt: instant().notNull(),
    gracePeriodEndsAt: instant(),
    /** False after expiry or revocation. */
    isActive: boolean().notNull(),
    statedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.ownerId),
    index().on(table.subscriptionId),
  ],
);
