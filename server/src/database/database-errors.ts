import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const SQLSTATE = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  deadlockDetected: '40P01',
} as const;

/** The SQLSTATE classes for connection, authorization, catalog, resource and shutdown errors. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|55|57)/;

export class DatabaseConnectionError extends Error {}

/** Returns the error that PostgreSQL itself reported for a failed query. */
export function getPostgresError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const sqlState = getPostgresError(error)?.code;
  // A query that fails without a SQLSTATE got no answer from PostgreSQL.
  return sqlState === undefined || UNAVAILABLE_SQLSTATE_PATTERN.test(sqlState);
}
