import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import {
  API_URL,
  DATABASE_NAME,
  getDatabaseUrl,
  SERVER_ENVIRONMENT,
} from '../harness/environment.mts';
import { retryUntilSuccess } from './retryUntilSuccess';

/** The development server in a child process that the simulation can kill, on its own database. */
export class SimulatedServer {
  private process: ChildProcess | null = null;

  async start(): Promise<void> {
    this.process = spawn(
      process.execPath,
      ['--import', '@swc-node/register/esm-register', 'dev/main.ts'],
      { cwd: 'server', env: { ...process.env, ...SERVER_ENVIRONMENT }, stdio: 'ignore' },
    );
    await retryUntilSuccess(async () => {
      const { status } = await fetch(`${API_URL}/health`);
      if (status !== 200) {
        throw new Error(`GET /health returned ${status}`);
      }
    });
  }

  async kill(): Promise<void> {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
  }

  /** Ends the server's connections and open transactions, as a restart of PostgreSQL does. */
  terminateDatabaseConnections(): Promise<void> {
    return runStatement(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [DATABASE_NAME],
    );
  }

  dropDatabase(): Promise<void> {
    return runStatement(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`,
    );
  }
}

function runStatement(statement: string, values: string[] = []): Promise<void> {
  return retryUntilSuccess(async () => {
    const client = new pg.Client(getDatabaseUrl('postgres'));
    await client.connect();
    await client.query(statement, values).finally(() => client.end());
  });
}
