import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { ApiError } from '../common/api-error.js';
import type { Store } from '../common/enums.js';
import { IdSchema } from '../common/fields.js';
import type { Database } from '../database/database.js';
import { purchases, users } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import type { VerifiedPurchase } from './verified-purchase.js';

export function isPurchase(store: Store, purchaseId: string) {
  return and(eq(purchases.store, store), eq(purchases.purchaseId, purchaseId));
}

export function markEntitlementsChanged(write: Write, rows: { ownerId: string | null }[]): void {
  for (const { ownerId } of rows) {
    if (ownerId !== null) write.markChanged('entitlement', ownerId, [ownerId]);
  }
}

/** Returns the account that the store names or, if there is none, the subscription's owner. */
async function findOwnerId(db: Database, purchase: VerifiedPurchase): Promise<string | null> {
  if (v.is(IdSchema, purchase.accountId)) {
    const [user] = await db.select().from(users).where(eq(users.id, purchase.accountId));
    if (user) return user.id;
  }
  const [earlierPurchase] = await db
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.store, purchase.store),
        eq(purchases.subscriptionId, purchase.subscriptionId),
        isNotNull(purchases.ownerId),
      ),
    )
    .orderBy(desc(purchases.expiresAt))
    .limit(1);
  return earlierPurchase?.ownerId ?? null;
}

/**
 * Stores a store's statement. `claimantId` is the user who presented the purchase, or null for a
 * notification. A purchase without an owner goes to the claimant.
 */
export async function storePurchase(
  write: Write,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<void> {
  const { db } = write;
  const { store, purchaseId, subscriptionId, plan, statedAt } = purchase;
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subscriptionId}, 0))`);
  const [stored] = await db.select().from(purchases).where(isPurchase(store, purchaseId));

  const ownerId = stored?.ownerId ?? (await findOwnerId(db, purchase)) ?? claimantId;
  if (claimantId !== null && ownerId !== claimantId) {
    throw new ApiError('purchase_in_use', 'The purchase belongs to another account.');
  }

  // Only Apple's notifications carry the grace period, so a device's statement must not erase it.
  const gracePeriodEndsAt = purchase.gracePeriodEndsAt ?? stored?.gracePeriodEndsAt ?? null;
  const expiresAt =
    gracePeriodEndsAt !== null && gracePeriodEndsAt > purchase.expiresAt
      ? gracePeriodEndsAt
      : purchase.expiresAt;
  const isActive = !purchase.isRevoked && expiresAt > write.now;
  const state = { ownerId, plan, expiresAt, gracePeriodEndsAt, isActive, statedAt };
  const isOutdated = stored !== undefined && stored.statedAt > statedAt;
  await db
    .insert(purchases)
    .values({ store, purchaseId, subscriptionId, ...state })
    .onConflictDoUpdate({
      target: [purchases.store, purchases.purchaseId],
      set: isOutdated ? { ownerId } : state,
    });
  markEntitlementsChanged(write, [{ ownerId }]);

  if (purchase.replacedPurchaseId !== undefined) {
    const replacedPurchases = await db
      .update(purchases)
      .set({ isActive: false })
      .where(isPurchase(store, purchase.replacedPurchaseId))
      .returning();
    markEntitlementsChanged(write, replacedPurchases);
  }
}
