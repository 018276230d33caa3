import { existsSync } from 'node:fs';
import * as v from 'valibot';

const createIntegerSetting = (defaultValue: number, minimum = 1, maximum = 1_000_000_000) =>
  v.optional(
    v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(minimum), v.maxValue(maximum)),
    String(defaultValue),
  );

const ListSetting = v.optional(
  v.pipe(
    v.string(),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
  ),
  '',
);

const BaseUrlSetting = v.pipe(
  v.string(),
  v.regex(/^https?:\/\/[^/]/, 'must be an http:// or https:// URL'),
  v.transform((url) => url.replace(/\/+$/, '')),
);

const FingerprintSetting = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a colon-separated SHA-256 fingerprint'),
);

const ConfigSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    DATABASE_POOL_SIZE: createIntegerSetting(10),
    SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL')),
    MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@')), 'Tendril <tendril@localhost>'),
    FEEDBACK_EMAIL: v.optional(v.pipe(v.string(), v.rfcEmail('must be an e-mail address'))),
    PASSKEY_DOMAIN: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^[a-z\d.-]+$/, 'must be a lower-case domain without a scheme or port'),
      ),
      'localhost',
    ),
    APPLE_TEAM_ID: v.optional(
      v.pipe(v.string(), v.regex(/^[A-Z\d]{10}$/, 'must be 10 capitals or digits')),
    ),
    ANDROID_CERTIFICATE_FINGERPRINTS: v.pipe(ListSetting, v.array(FingerprintSetting)),
    HOST: v.optional(v.pipe(v.string(), v.nonEmpty()), '127.0.0.1'),
    PORT: createIntegerSetting(3000, 0, 65_535),
    LOG_LEVEL: v.optional(v.picklist(['fatal', 'error', 'warn', 'log']), 'log'),
    CORS_ORIGINS: ListSetting,
    TRUSTED_PROXIES: ListSetting,
    RATE_LIMIT_PER_MINUTE: createIntegerSetting(600),
    SIGN_IN_CODES_PER_EMAIL_PER_HOUR: createIntegerSetting(10),
    SIGN_IN_CODES_PER_IP_PER_HOUR: createIntegerSetting(300),
    INVITATIONS_PER_USER_PER_DAY: createIntegerSetting(200),
    REPORTS_PER_USER_PER_HOUR: createIntegerSetting(60),
    LANGUAGE_MODEL_URL: v.optional(BaseUrlSetting),
    LANGUAGE_MODEL_NAME: v.optional(v.string()),
    LANGUAGE_MODEL_API_KEY: v.optional(v.string()),
    // The app stops waiting for a report after 120 seconds.
    LANGUAGE_MODEL_TIMEOUT_MS: createIntegerSetting(60_000, 1, 110_000),
    STORE_APP_ID: v.optional(v.pipe(v.string(), v.regex(/^[\w.-]+$/)), 'app.tendril'),
    APPLE_ROOT_CERTIFICATE_FILES: ListSetting,
    GOOGLE_SERVICE_ACCOUNT_FILE: v.optional(v.string()),
    GOOGLE_PLAY_API_URL: v.optional(BaseUrlSetting, 'https://androidpublisher.googleapis.com'),
  },
  'is required',
);

export type Config = v.InferOutput<typeof ConfigSchema>;
export type Environment = Record<string, string | undefined>;

/** Injection token of the validated `Config`. */
export const CONFIG = Symbol('CONFIG');

/** Returns the process environment, completed by `.env` in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

function parseEnvironment<T>(schema: v.GenericSchema<unknown, T>, environment: Environment): T {
  const result = v.safeParse(schema, environment);
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  throw new Error(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(ConfigSchema, environment);
}

/** For commands that need the database and nothing else. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(v.pick(ConfigSchema, ['DATABASE_URL']), environment).DATABASE_URL;
}
