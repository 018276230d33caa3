import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { useDatabase, type Database } from '../src/database/database.js';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tendril';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `name` on the same PostgreSQL server. */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Returns the URL of a uniquely named database beside the development one. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  const name = `${getDatabaseName(DEVELOPMENT_DATABASE_URL)}_${purpose}_${randomBytes(4).toString('hex')}`;
  return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
}

/** Runs `operation` on the server's `postgres` database, from which others are created. */
function useMaintenanceDatabase<T>(
  databaseUrl: string,
  operation: (db: Database) => Promise<T>,
): Promise<T> {
  return useDatabase(replaceDatabaseName(databaseUrl, 'postgres'), operation);
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return useMaintenanceDatabase(databaseUrl, async (db) => {
    const { rowCount } = await db.execute(sql`select from pg_database where datname = ${name}`);
    if (rowCount === 0) {
      await db.execute(
        sql`create database ${sql.identifier(name)} encoding 'UTF8' template template0`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await useMaintenanceDatabase(databaseUrl, (db) =>
    db.execute(sql`drop database if exists ${name} with (force)`),
  );
}
