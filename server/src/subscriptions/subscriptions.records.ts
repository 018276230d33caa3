import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { purchases } from '../database/schema/index.js';
import type { Entitlement } from './subscriptions.schemas.js';

/** Derives the entitlement from the user's active purchase that expires last. */
export async function loadEntitlement(db: Database, userId: string): Promise<Entitlement> {
  const [purchase] = await db
    .select({ plan: purchases.plan, expiresAt: purchases.expiresAt })
    .from(purchases)
    .where(and(eq(purchases.ownerId, userId), eq(purchases.isActive, true)))
    .orderBy(desc(purchases.expiresAt))
    .limit(1);
  return { id: userId, ...(purchase ?? { plan: 'none', expiresAt: null }) };
}

export async function loadEntitlements(db: Database, viewerId: string, ids: string[]) {
  return ids.includes(viewerId) ? [await loadEntitlement(db, viewerId)] : [];
}
