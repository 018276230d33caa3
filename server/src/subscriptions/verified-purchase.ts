import { ApiError } from '../common/api-error.js';
import type { Plan, Store } from '../common/enums.js';

/** What a store states about one purchase. */
export interface VerifiedPurchase {
  store: Store;
  /** Apple's transaction id, which is new in each billing period, or Google's purchase token. */
  purchaseId: string;
  /** Apple's original transaction id, or the Google purchase token that started the purchase. */
  subscriptionId: string;
  /** A purchase that this one supersedes, such as after a change of plan. */
  replacedPurchaseId?: string;
  /** The user id that the app gave the store, or undefined for a purchase outside the app. */
  accountId?: string;
  plan: Plan;
  expiresAt: string;
  gracePeriodEndsAt?: string;
  /** Refunded, superseded, paused or on hold: it grants nothing, whatever `expiresAt` is. */
  isRevoked: boolean;
  /** When the store made this statement. An older one never overwrites a newer one. */
  statedAt: string;
}

/** The same ids are in the app's `src/domain/subscriptions/plans.ts`. */
const PLANS_BY_PRODUCT_ID = new Map<string, Plan>([
  ['app.tendril.monthly', 'monthly'],
  ['app.tendril.yearly', 'yearly'],
]);

export function createInvalidPurchaseError(message: string): ApiError {
  return new ApiError('purchase_invalid', message);
}

export function getProductPlan(productId: string): Plan {
  const plan = PLANS_BY_PRODUCT_ID.get(productId);
  if (!plan) throw createInvalidPurchaseError('productId is not a Tendril subscription.');
  return plan;
}
