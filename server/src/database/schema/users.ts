import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../common/enums.js';
import { instant } from './columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text(),
  locale: text({ enum: LOCALES }).notNull().default('en'),
  createdAt: instant().notNull(),
  /** Null for an address that was invited and has never signed in. */
  firstSignInAt: instant(),
});

/** A column for the user whose deletion also deletes the row. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    tokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The sessions of deleted accounts, kept so that each device is told to remove its copy. */
export const deletedAccountSessions = pgTable('deleted_account_sessions', {
  tokenHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const quotas = pgTable('quotas', {
  keyHash: text().primaryKey(),
  usedCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
