import { ConsoleLogger } from '@nestjs/common';
import { MailDev } from 'maildev';
import { Clock } from '../src/common/clock.js';
import { parseConfig } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { DatabaseService } from '../src/database/database.service.js';
import { AdjustableClock } from './adjustable-clock.js';
import { DEVELOPMENT_DATABASE_URL } from './databases.js';
import { prepareDatabase, seedOnce, SetupError } from './prepare-database.js';
import { RELAXED_LIMITS } from './relaxed-limits.js';
import { SANDBOX_PURCHASE_PROVIDER } from './sandbox-purchase-verifier.js';
import { seedAddresses } from './seed/addresses.js';
import { seedDatabase, TEST_LOGINS } from './seed/seed-database.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const smtpPort = Number(process.env.MAIL_SMTP_PORT ?? 1025);
const mailWebPort = Number(process.env.MAIL_WEB_PORT ?? 1080);
const config = parseConfig({
  ...RELAXED_LIMITS,
  LOG_LEVEL: 'warn',
  FEEDBACK_EMAIL: 'feedback@example.com',
  // The origin of the preview's passkeys.
  CORS_ORIGINS: `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`,
  ...process.env,
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}?ignoreTLS=true`,
});

await prepareDatabase(config.DATABASE_URL).catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
});

await new MailDev({
  smtp: smtpPort,
  ip: '127.0.0.1',
  web: mailWebPort,
  webIp: config.HOST,
  silent: true,
}).start();

const clock = new AdjustableClock();
const app = await createApp(config, {
  providers: [{ provide: Clock, useValue: clock }, SANDBOX_PURCHASE_PROVIDER],
  corsOrigins: [LOOPBACK_ORIGIN_PATTERN, ...config.CORS_ORIGINS],
  logger: new ConsoleLogger({ logLevels: [config.LOG_LEVEL] }),
});
await seedOnce(config.DATABASE_URL, async () => {
  await seedAddresses(app.get(DatabaseService).db);
  await seedDatabase(app, clock);
});
app.enableShutdownHooks();
await app.listen(config.PORT, config.HOST);

console.log(`API:         ${await app.getUrl()}`);
console.log(`Mail:        http://${config.HOST}:${mailWebPort}`);
console.log(`Test logins: ${TEST_LOGINS.map((login) => login.email).join(', ')}`);
