import type { NewPurchase } from '../domain/records';
import type { Plan, PlanOffer } from '../domain/subscriptions/plans';
import type { Unsubscribe } from './unsubscribe';

/** A paid purchase. It grants nothing until the server has verified its `proof`. */
export interface Purchase extends NewPurchase {
  purchaseId: string;
  /** The user who bought it, or null if it was bought outside the app. */
  accountId: string | null;
  isFinished: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'cancelled' | 'pending' | 'alreadyOwned' };

/** The app store's own billing. Every promise rejects when the store fails. */
export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  /** Returns the plans that the store sells, in the order of `PLANS`. */
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan, accountId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement` after a synchronisation, which may prompt for the store account. */
  restore(): Promise<Purchase[]>;
  /** Returns the store's evidence of an entitlement: its current and its unfinished purchases. */
  getEntitlement(): Promise<Purchase[]>;
  /** Call it only after the server has recorded the purchase. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** Reports a purchase that changed outside `purchase`: an approval, a renewal or a refund. */
  onPurchaseUpdate(listener: (purchase: Purchase) => void): Unsubscribe;
}
