import pg from 'pg';
import { DATABASE_NAME, getDatabaseUrl } from './environment.mts';

export function dropDatabase(): Promise<void> {
  return runStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`);
}

/** Ends the API's connections and open transactions, as a restart of PostgreSQL does. */
export function terminateDatabaseConnections(): Promise<void> {
  return runStatement('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
    DATABASE_NAME,
  ]);
}

async function runStatement(statement: string, values: string[] = []): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    console.error(`Cannot connect to PostgreSQL (${error.code}): start it, or set DATABASE_URL.`);
    process.exit(1);
  });
  await client.query(statement, values).finally(() => client.end());
}
