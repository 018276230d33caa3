import { randomUUID } from 'node:crypto';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock.js';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { RELAXED_LIMITS } from '../../dev/relaxed-limits.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { Clock } from '../../src/common/clock.js';
import { parseConfig, type Environment } from '../../src/config/config.js';
import { createApp, type AppOptions } from '../../src/create-app.js';
import type { Database } from '../../src/database/database.js';
import { DatabaseService } from '../../src/database/database.service.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { MailQueue } from '../../src/mail/mail-queue.js';
import { UsersService } from '../../src/users/users.service.js';
import { ApiClient } from './api-client.js';
import { MailServer } from './mail-server.js';
import { TestUser } from './test-user.js';

export interface TestServerOptions extends AppOptions {
  environment?: Environment;
}

export const createEmail = () => `${randomUUID()}@example.com`;

/** The real application on loopback, with a database and an SMTP server of its own. */
export class TestServer {
  readonly databaseUrl = createTemporaryDatabaseUrl('test');
  readonly mailServer = new MailServer();
  readonly clock = new AdjustableClock();
  app!: NestFastifyApplication;
  /** A signed-out client. */
  client!: ApiClient;
  private readonly apps: NestFastifyApplication[] = [];

  get db(): Database {
    return this.app.get(DatabaseService).db;
  }

  get environment(): Environment {
    return {
      ...RELAXED_LIMITS,
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: this.mailServer.url,
      LOG_LEVEL: 'error',
    };
  }

  async start(options: TestServerOptions): Promise<void> {
    await createDatabaseIfAbsent(this.databaseUrl);
    await migrateDatabase(this.databaseUrl);
    await this.mailServer.start();
    ({ app: this.app, client: this.client } = await this.startApp(options));
  }

  /** Starts a further application on the same database, such as one with other settings. */
  async startApp({ environment, providers = [], ...options }: TestServerOptions) {
    const app = await createApp(parseConfig({ ...this.environment, ...environment }), {
      ...options,
      providers: [{ provide: Clock, useValue: this.clock }, ...providers],
    });
    this.apps.push(app);
    await app.listen(0, '127.0.0.1');
    return { app, client: new ApiClient(await app.getUrl()) };
  }

  async stop(): Promise<void> {
    for (const app of this.apps) await app.close();
    await this.mailServer.stop();
    await dropDatabase(this.databaseUrl);
  }

  /** Signs in a named user, who is new unless `email` has an account. */
  async createUser(displayName = 'Maya', email = createEmail()): Promise<TestUser> {
    const users = this.app.get(UsersService);
    const userId = await users.registerUser(email);
    await users.updateUser({ userId }, { displayName });
    return this.createDevice({ id: userId });
  }

  /** Signs a user in on a further device, optionally against another application. */
  async createDevice(user: { id: string }, baseUrl = this.client.baseUrl): Promise<TestUser> {
    return new TestUser(baseUrl, await this.app.get(SessionsService).createSession(user.id));
  }

  /** Returns an address's mail, once the mail of finished requests has been sent. */
  async getMails(address: string) {
    // Any application's periodic delivery may have claimed the mail.
    for (const app of this.apps) await app.get(MailQueue).waitUntilIdle();
    return this.mailServer.getMails(address);
  }
}

/** Starts one server for the calling test file. Tests are isolated by creating users of their own. */
export function useTestServer(options: TestServerOptions = {}): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start(options));
  afterEach(() => {
    server.clock.offsetMs = 0;
  });
  afterAll(() => server.stop());
  return server;
}
