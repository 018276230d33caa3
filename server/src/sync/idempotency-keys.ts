import { sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { defineStatement, type Database } from '../database/database.js';
import { idempotencyKeys } from '../database/schema/index.js';

const getInsertKeyStatement = defineStatement((db) =>
  db
    .insert(idempotencyKeys)
    .values({ userId: sql.placeholder('userId'), key: sql.placeholder('key') })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key'),
);

/**
 * Returns false if the actor's key was used before. A concurrent request with the same key waits
 * here until the first one commits or rolls back.
 */
export async function claimIdempotencyKey(db: Database, actor: Actor): Promise<boolean> {
  const { userId, idempotencyKey: key } = actor;
  if (!key) return true;
  const { rowCount } = await getInsertKeyStatement(db).execute({ userId, key });
  return rowCount === 1;
}
