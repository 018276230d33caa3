import { PRODUCT_IDS, type Plan, type PlanOffer } from '../src/domain/subscriptions/plans';
import type { BillingService, Purchase } from '../src/services/billing';
import { createEmitter } from './createEmitter';

export const PURCHASE_SCENARIOS = [
  'success',
  'cancel',
  'pending',
  'failure',
  'unavailable',
  'unresponsive',
] as const;

/**
 * `unavailable` fails every call to the store, and `failure` only the purchase. `unresponsive`
 * never returns the plans.
 */
export type PurchaseScenario = (typeof PURCHASE_SCENARIOS)[number];

const OFFERS: PlanOffer[] = [
  { plan: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { plan: 'monthly', displayPrice: '$3.99', price: 3.99 },
];

/** A store in memory. Only the server's dev entry accepts its proofs. */
export function createFakeBilling() {
  const updates = createEmitter<Purchase>();
  let scenario: PurchaseScenario = 'success';
  let purchases: Purchase[] = [];
  let pendingOrder: { plan: Plan; accountId: string } | null = null;

  function assertAvailable() {
    if (scenario === 'unavailable') {
      throw new Error('The fake store is unavailable');
    }
  }

  /** Adds a paid, unfinished purchase. */
  function addPurchase(plan: Plan, accountId: string): Purchase {
    const purchaseId = `${accountId}-${Date.now()}`;
    const proof = `sandbox:${PRODUCT_IDS[plan]}:${purchaseId}`;
    const purchase: Purchase = { purchaseId, store: 'apple', proof, accountId, isFinished: false };
    purchases = [...purchases, purchase];
    return purchase;
  }

  async function listPurchases() {
    assertAvailable();
    return purchases;
  }

  const service: BillingService = {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    async getPlans() {
      assertAvailable();
      return scenario === 'unresponsive' ? new Promise<never>(() => {}) : OFFERS;
    },
    async purchase(plan, accountId) {
      switch (scenario) {
        case 'success':
          return { status: 'purchased', purchase: addPurchase(plan, accountId) };
        case 'cancel':
          return { status: 'cancelled' };
        case 'pending':
          pendingOrder = { plan, accountId };
          return { status: 'pending' };
        default:
          throw new Error('The fake store declined the purchase');
      }
    },
    restore: listPurchases,
    getEntitlement: listPurchases,
    async finishPurchase(purchaseId) {
      purchases = purchases.map((purchase) =>
        purchase.purchaseId === purchaseId ? { ...purchase, isFinished: true } : purchase,
      );
    },
    onPurchaseUpdate: updates.subscribe,
  };

  return {
    ...service,
    addPurchase,
    setScenario(newScenario: PurchaseScenario) {
      scenario = newScenario;
    },
    approvePendingPurchase() {
      if (pendingOrder) {
        updates.emit(addPurchase(pendingOrder.plan, pendingOrder.accountId));
        pendingOrder = null;
      }
    },
  };
}
