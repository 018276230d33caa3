import { readPort } from '../../dev/ports.mts';

/** The first of four consecutive ports. Runs with different ports share nothing. */
const basePort = readPort('E2E_PORT', 5280);

const ports = {
  preview: basePort,
  api: basePort + 1,
  mailSmtp: basePort + 2,
  mailWeb: basePort + 3,
};

export const PREVIEW_URL = `http://localhost:${ports.preview}`;
export const API_URL = `http://127.0.0.1:${ports.api}`;
export const MAIL_URL = `http://127.0.0.1:${ports.mailWeb}`;

const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tendril';

/** Returns the URL of the database `name` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = name;
  return url.href;
}

export const DATABASE_NAME = `${new URL(developmentDatabaseUrl).pathname.slice(1)}_e2e_${basePort}`;

/** The environment variables of the API and the preview under test. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
  DATABASE_POOL_SIZE: '4',
  HOST: '127.0.0.1',
  PORT: String(ports.api),
  MAIL_SMTP_PORT: String(ports.mailSmtp),
  MAIL_WEB_PORT: String(ports.mailWeb),
  PREVIEW_PORT: String(ports.preview),
  LOG_LEVEL: 'warn',
};
