import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { getOnlyRow, isAnyOf, type Database } from '../database/database.js';
import { users } from '../database/schema/index.js';

const { firstSignInAt, ...userColumns } = getTableColumns(users);

/** How others see a user: by address until they choose a name, and as '' once deleted. */
export const publicUserName = sql<string>`coalesce(${users.displayName}, ${users.email}, '')`;

export function loadUsers(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(userColumns)
    .from(users)
    .where(and(eq(users.id, viewerId), isAnyOf(users.id, ids)));
}

export function getUserProfile(db: Database, userId: string) {
  return db
    .select({ name: publicUserName, locale: users.locale })
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
}
