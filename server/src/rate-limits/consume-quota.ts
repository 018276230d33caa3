import { sql } from 'drizzle-orm';
import { addMilliseconds } from '../common/clock.js';
import { hashSha256 } from '../common/hash.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { quotas } from '../database/schema/index.js';

export interface Quota {
  /** What is counted, and for whom. Stored hashed, so it may hold an address. */
  key: string;
  limit: number;
  windowMs: number;
}

/**
 * Adds `amount` to a fixed-window counter that all processes share. In a write, pass `write.db`,
 * so that a rolled-back write consumes nothing.
 */
export async function consumeQuota(db: Database, now: string, quota: Quota, amount = 1) {
  const isExpired = sql`${quotas.expiresAt} <= ${now}`;
  const { usedCount, expiresAt } = await db
    .insert(quotas)
    .values({
      keyHash: hashSha256(quota.key),
      usedCount: amount,
      expiresAt: addMilliseconds(now, quota.windowMs),
    })
    .onConflictDoUpdate({
      target: quotas.keyHash,
      set: {
        usedCount: sql`excluded.used_count + case when ${isExpired} then 0 else ${quotas.usedCount} end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${quotas.expiresAt} end`,
      },
    })
    .returning()
    .then(getOnlyRow);
  return {
    isExceeded: usedCount > quota.limit,
    resetsInMs: Date.parse(expiresAt) - Date.parse(now),
  };
}
