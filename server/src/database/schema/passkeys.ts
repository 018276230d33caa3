import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { userReference, users } from './users.js';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    /** Base64url, as is `publicKey`. */
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** The user who is registering a passkey. Null for a sign-in challenge. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});
