import { Socket } from 'node:net';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { describeError } from '../common/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { DatabaseConnectionError } from './database-errors.js';
import {
  CONNECTION_TIMEOUT_MS,
  createConnection,
  createDatabase,
  type Connection,
  type Database,
} from './database.js';

/** Ends a query that PostgreSQL never answers, and frees the locks of a process that vanished. */
const STALL_TIMEOUT_MS = 60_000;

/**
 * Returns a socket that is destroyed after `STALL_TIMEOUT_MS` without traffic. The pool closes idle
 * connections sooner. The option `query_timeout` would keep each result until a major collection.
 */
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(STALL_TIMEOUT_MS, () => socket.destroy());
}

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  /** For reads. Changes to synced records go through `WriteService`. */
  readonly db: Database;
  private readonly pool: pg.Pool;
  private readonly connectionsByClient = new WeakMap<pg.PoolClient, Connection>();
  private readonly logger = new Logger(DatabaseService.name);

  constructor(@Inject(CONFIG) config: Config) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      pipeline: true,
      stream: createSocket,
      idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
    });
    // A lost connection emits `error` on the pool when idle and on the client when checked out.
    // Either would end the process if it had no listener.
    const logError = (error: Error) => this.logger.warn(describeError(error));
    this.pool.on('error', logError).on('connect', (client) => client.on('error', logError));
    this.db = createDatabase(this.pool);
  }

  /**
   * Runs `operation` on one connection, whose prepared statements it reuses, unlike Drizzle's
   * `transaction`. If `operation` throws, its open transaction is rolled back.
   */
  async useConnection<T>(operation: (db: Connection) => Promise<T>): Promise<T> {
    const client = await this.pool.connect().catch((cause: unknown) => {
      throw new DatabaseConnectionError('No connection to PostgreSQL is available.', { cause });
    });
    const db = this.connectionsByClient.get(client) ?? createConnection(client);
    this.connectionsByClient.set(client, db);
    try {
      const result = await operation(db);
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
