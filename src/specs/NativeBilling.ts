import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** An auto-renewing subscription at its regular price. */
export type StoreProduct = {
  productId: string;
  /** The price as the store formats it for the user's storefront, such as `$3.99`. */
  displayPrice: string;
  /** The price in major units of `currencyCode`, such as 3.99. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
  /** An ISO 8601 duration, such as `P1M` or `P1Y`. */
  billingPeriod: string;
};

/** A paid purchase. It grants nothing until the server has verified `proof`. */
export type StorePurchase = {
  /** The argument of `finishPurchase`: Apple's transaction id or Google's purchase token. */
  purchaseId: string;
  store: 'apple' | 'google';
  productId: string;
  /** Apple's signed transaction (a compact JWS) or Google's purchase token. */
  proof: string;
  /** The lowercase `accountId` passed to `purchase`, or null if bought outside the app. */
  accountId: string | null;
  /** False until `finishPurchase` has succeeded. */
  isFinished: boolean;
};

export type StorePurchaseResult = {
  /** A `pending` purchase awaits approval or payment, then arrives through `onPurchaseUpdate`. */
  status: 'purchased' | 'cancelled' | 'pending';
  /** Non-null exactly when `status` is `purchased`. */
  purchase: StorePurchase | null;
};

/**
 * Subscriptions over StoreKit 2 and Play Billing. A failure rejects with an error whose `code` is
 * `product_not_found`, `store_failed` or `already_owned` (Android: the Google Account has one of
 * the subscriptions; call `restorePurchases`).
 */
export interface Spec extends TurboModule {
  /** Returns the subscriptions among `productIds`, in any order. Unknown ids are omitted. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /**
   * Shows the store's purchase sheet. `accountId` is the user's UUID, which the store records as
   * `appAccountToken` (Apple) or `obfuscatedExternalAccountId` (Google).
   */
  purchase(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Returns the current and the unfinished purchases, without prompting the user. */
  getPurchases(): Promise<StorePurchase[]>;
  /**
   * Synchronises with the store, then returns the result of `getPurchases`. On iOS it prompts for
   * the Apple Account, so call it only on a user's request; cancelling skips the synchronisation.
   */
  restorePurchases(): Promise<StorePurchase[]>;
  /**
   * Finishes (Apple) or acknowledges (Google) a purchase; idempotent. Call it only after the server
   * has recorded the purchase. Google refunds a purchase that is unacknowledged after three days.
   */
  finishPurchase(purchaseId: string): Promise<void>;
  /**
   * Emitted for a purchase that changed outside a `purchase` call: an approved pending purchase
   * and, on iOS, a renewal or a refund. Events are not buffered, so subscribe first and then call
   * `getPurchases`.
   */
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TendrilBilling');
