import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { useDatabase, type Database } from './database.js';
import { syncEpoch } from './schema/index.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Drizzle identifies a migration by the time at which it was generated. */
const LATEST_MIGRATION_MS = Math.max(
  ...readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
    ({ folderMillis }) => folderMillis,
  ),
);

/** Whether the database has this release's migrations. It may have a later release's too. */
export async function isDatabaseMigrated(db: Database): Promise<boolean> {
  const tables = await db.execute(
    sql`select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  if (tables.rowCount === 0) return false;
  const { rowCount } = await db.execute(
    sql`select from drizzle.__drizzle_migrations where created_at = ${LATEST_MIGRATION_MS}`,
  );
  return rowCount === 1;
}

/** Applies the pending migrations. Concurrent calls wait for each other. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return useDatabase(databaseUrl, async (db) => {
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await db.insert(syncEpoch).values({}).onConflictDoNothing();
  });
}
