import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS } from '../src/common/clock.js';
import { PurchaseVerifier } from '../src/subscriptions/purchase-verifier.js';
import type { NewPurchase } from '../src/subscriptions/subscriptions.schemas.js';
import {
  createInvalidPurchaseError,
  getProductPlan,
  type VerifiedPurchase,
} from '../src/subscriptions/verified-purchase.js';

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

/** Accepts the unsigned proofs of the app's billing fake: `sandbox:<productId>:<purchaseId>`. */
@Injectable()
class SandboxPurchaseVerifier implements PurchaseVerifier {
  constructor(private readonly clock: Clock) {}

  async verifyPurchase({ store, proof }: NewPurchase): Promise<VerifiedPurchase> {
    const [prefix, productId, purchaseId] = proof.split(':');
    if (prefix !== 'sandbox' || !productId || !purchaseId) {
      throw createInvalidPurchaseError('proof is not sandbox:<productId>:<purchaseId>.');
    }
    const plan = getProductPlan(productId);
    const statedAt = this.clock.getNow();
    const expiresAt = addMilliseconds(statedAt, PERIOD_DAYS[plan] * DAY_MS);
    return {
      store,
      purchaseId,
      subscriptionId: purchaseId,
      plan,
      expiresAt,
      isRevoked: false,
      statedAt,
    };
  }
}

export const SANDBOX_PURCHASE_PROVIDER = {
  provide: PurchaseVerifier,
  useClass: SandboxPurchaseVerifier,
};
