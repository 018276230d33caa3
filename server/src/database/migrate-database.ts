import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { useDatabase } from './database.js';
import { syncEpoch } from './schema/index.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Concurrent calls wait for each other. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return useDatabase(databaseUrl, async (db) => {
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await db.insert(syncEpoch).values({}).onConflictDoNothing();
  });
}
