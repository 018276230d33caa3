import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../database/database.js';
import { users } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

const { firstSignInAt, ...userColumns } = getTableColumns(users);

/** How others see a user: by address until they choose a name, and as '' once deleted. */
export const publicUserName = sql<string>`coalesce(${users.displayName}, ${users.email}, '')`;

export const loadUsers = defineLoader(users, (db, isRequested) =>
  db
    .select(userColumns)
    .from(users)
    .where(and(isRequested, eq(users.id, VIEWER_ID))),
);

export function getUserProfile(db: Database, userId: string) {
  return db
    .select({ name: publicUserName, locale: users.locale })
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
}
