import { sql } from 'drizzle-orm';
import { useDatabase, type Database } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createDatabaseIfAbsent, getDatabaseName } from './databases.js';

/** A problem that the developer can fix, explained in one sentence. */
export class SetupError extends Error {}

// The table `dev.seed` marks a database as the dev entry's own. It has a row once seeding is done.
async function isDevelopmentDatabase(db: Database): Promise<boolean> {
  const { rowCount } = await db.execute(sql`select where to_regclass('dev.seed') is not null`);
  return rowCount === 1;
}

async function hasData(db: Database): Promise<boolean> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables
    where relname not in ('__drizzle_migrations', 'sync_epoch')`);
  for (const { name } of rows) {
    const { rowCount } = await db.execute(`select from ${name} limit 1`);
    if (rowCount === 1) return true;
  }
  return false;
}

/** Creates and migrates the database, unless it holds data that the dev entry did not seed. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfAbsent(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  });
  await useDatabase(databaseUrl, async (db) => {
    if (await isDevelopmentDatabase(db)) return;
    if (await hasData(db)) {
      throw new SetupError(
        `The database "${getDatabaseName(databaseUrl)}" holds data that the dev server did not seed: set DATABASE_URL to another one.`,
      );
    }
    await db.execute('create schema if not exists dev; create table dev.seed ()');
  });
  await migrateDatabase(databaseUrl);
}

/** Runs `seed` once per database, starting over if an earlier run was interrupted. */
export function seedOnce(databaseUrl: string, seed: () => Promise<void>): Promise<void> {
  return useDatabase(databaseUrl, async (db) => {
    const { rowCount } = await db.execute('select from dev.seed');
    if (rowCount !== 0) return;
    await db.execute('delete from users');
    await seed();
    await db.execute('insert into dev.seed default values');
  });
}
