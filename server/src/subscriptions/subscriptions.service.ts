import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, eq, lte, or } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { ApiError } from '../common/api-error.js';
import { addMilliseconds, Clock, DAY_MS } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { DatabaseService } from '../database/database.service.js';
import { purchases } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import { AppleStore } from './apple-store.js';
import { getNotifiedPurchaseToken, GoogleStore } from './google-store.js';
import { PurchaseVerifier } from './purchase-verifier.js';
import { loadEntitlement } from './subscriptions.records.js';
import type {
  AppleNotification,
  Entitlement,
  GoogleNotification,
  NewPurchase,
} from './subscriptions.schemas.js';
import { isPurchase, markEntitlementsChanged, storePurchase } from './subscriptions.writes.js';

/** The actor of writes that no user requested. They name the users whose records change. */
const SYSTEM_ACTOR: Actor = { userId: '00000000-0000-0000-0000-000000000000' };

@Injectable()
export class SubscriptionsService {
  private readonly logger = new Logger(SubscriptionsService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
    private readonly clock: Clock,
    private readonly verifier: PurchaseVerifier,
    private readonly apple: AppleStore,
    private readonly google: GoogleStore,
  ) {}

  /** Exact at any instant, whereas the synced record follows `expirePurchases`. */
  async getEntitlement({ userId }: Actor): Promise<Entitlement> {
    const entitlement = await loadEntitlement(this.database.db, userId);
    const isActive = entitlement.expiresAt !== null && entitlement.expiresAt > this.clock.getNow();
    return isActive ? entitlement : { id: userId, plan: 'none', expiresAt: null };
  }

  async assertSubscriber(actor: Actor): Promise<void> {
    if ((await this.getEntitlement(actor)).plan === 'none') {
      throw new ApiError('subscription_required', 'The user has no active subscription.');
    }
  }

  /** An expired or refunded purchase is recorded too, so that the device can finish it. */
  async createPurchase(actor: Actor, newPurchase: NewPurchase): Promise<Entitlement> {
    const purchase = await this.verifier.verifyPurchase(newPurchase);
    await this.writes.run(actor, (write) => storePurchase(write, purchase, actor.userId));
    return this.getEntitlement(actor);
  }

  async handleAppleNotification({ signedPayload }: AppleNotification): Promise<void> {
    const purchase = await this.apple.verifyNotification(signedPayload);
    if (purchase) {
      await this.writes.run(SYSTEM_ACTOR, (write) => storePurchase(write, purchase, null));
    }
  }

  /** The notification is unsigned, so it only makes the server ask Google about a known token. */
  async handleGoogleNotification({ message }: GoogleNotification): Promise<void> {
    const purchaseToken = getNotifiedPurchaseToken(message.data);
    if (purchaseToken === undefined) return;
    const rowCount = await this.database.db.$count(purchases, isPurchase('google', purchaseToken));
    if (rowCount === 0) return;
    await this.refreshGooglePurchase(purchaseToken);
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async runScheduledUpdates(): Promise<void> {
    const logError = (error: unknown) => this.logger.error(describeError(error));
    await this.refreshGooglePurchases().catch(logError);
    await this.expirePurchases().catch(logError);
  }

  /** Finds the refunds and renewals whose notification was lost or is not configured. */
  async refreshGooglePurchases(): Promise<void> {
    const now = this.clock.getNow();
    const staleAt = addMilliseconds(now, -DAY_MS);
    const stalePurchases = await this.database.db
      .select({ purchaseId: purchases.purchaseId })
      .from(purchases)
      .where(
        and(
          eq(purchases.store, 'google'),
          eq(purchases.isActive, true),
          or(lte(purchases.expiresAt, now), lte(purchases.statedAt, staleAt)),
        ),
      )
      .orderBy(purchases.expiresAt);
    for (const { purchaseId } of stalePurchases) await this.refreshGooglePurchase(purchaseId);
  }

  /** A token that Google no longer accepts keeps its stored state, since a retry cannot help. */
  private async refreshGooglePurchase(purchaseToken: string): Promise<void> {
    try {
      const purchase = await this.google.verifyPurchaseToken(purchaseToken);
      await this.writes.run(SYSTEM_ACTOR, (write) => storePurchase(write, purchase, null));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'purchase_invalid')) throw error;
    }
  }

  expirePurchases(): Promise<void> {
    return this.writes.run(SYSTEM_ACTOR, async (write) => {
      const expiredPurchases = await write.db
        .update(purchases)
        .set({ isActive: false })
        .where(and(eq(purchases.isActive, true), lte(purchases.expiresAt, write.now)))
        .returning({ ownerId: purchases.ownerId });
      markEntitlementsChanged(write, expiredPurchases);
    });
  }
}
