import type { Entitlement } from '../records';

/** In the Paywall's order. */
export const PLANS = ['yearly', 'monthly'] as const;

export type Plan = (typeof PLANS)[number];

/** The ids in both stores. The server has the same in `subscriptions/verified-purchase.ts`. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'app.tendril.monthly',
  yearly: 'app.tendril.yearly',
};

export interface PlanOffer {
  plan: Plan;
  /** As the store formats it for the user's storefront. */
  displayPrice: string;
  price: number;
}

const MONTHS_PER_YEAR = 12;

/** Returns the yearly plan's saving over 12 months, rounded down to a whole percent, or null. */
export function getYearlySavingRatio(offers: readonly PlanOffer[]): number | null {
  const monthly = offers.find(({ plan }) => plan === 'monthly');
  const yearly = offers.find(({ plan }) => plan === 'yearly');
  if (!monthly || !yearly) {
    return null;
  }
  const percent = Math.floor(100 - (100 * yearly.price) / (monthly.price * MONTHS_PER_YEAR));
  return percent >= 1 ? percent / 100 : null;
}

export function isEntitlementActive(entitlement: Entitlement | undefined, now: Date): boolean {
  return Date.parse(entitlement?.expiresAt ?? '') > now.getTime();
}
