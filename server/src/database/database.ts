import { promisify } from 'node:util';
import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** Runs queries on the pool, or on one connection. */
export type Database = NodePgDatabase;

/** A `Database` on one pooled connection, on which queries run in the order that they start. */
export type Connection = Database & { $client: Pick<pg.PoolClient, 'connection'> };

export const CONNECTION_TIMEOUT_MS = 5000;

export function createDatabase<Client extends pg.Pool | pg.PoolClient | pg.Client>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Queries through pg's callback API, as its pool does. Its promise API keeps each request's objects
 * until a major collection, which adds about 100 MB of resident memory under load.
 */
export function createConnection(client: pg.PoolClient): Connection {
  const query = promisify(client.query.bind(client));
  // Drizzle calls only `query(config, values)`.
  return createDatabase({ query, connection: client.connection } as unknown as pg.PoolClient);
}

/** Runs `operation` on a connection of its own, for commands that run outside the application. */
export async function useDatabase<T>(
  databaseUrl: string,
  operation: (db: Database) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(createDatabase(client));
  } finally {
    await client.end();
  }
}

/** Builds a prepared statement once per `Database`. For the queries that most requests run. */
export function defineStatement<T>(prepare: (db: Database) => T): (db: Database) => T {
  const statements = new WeakMap<Database, T>();
  return (db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

/**
 * Sends the queries that `startQueries` starts in one socket write, and so in one round trip. Each
 * must start synchronously to keep its position: a Drizzle builder starts at `execute()`.
 */
export function runPipeline<Results extends unknown[] | []>(
  db: Connection,
  startQueries: () => Results,
) {
  const { stream } = db.$client.connection;
  stream.cork();
  try {
    return Promise.all(startQueries());
  } finally {
    stream.uncork();
  }
}

/** Like `inArray` for a UUID column, with one parameter however long `ids` is. */
export function isAnyOf(column: Column, ids: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[])`;
}

/** Returns the row of a statement that always produces one. */
export function getOnlyRow<T>([row]: T[]): T {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
