import { Platform } from 'react-native';
import * as v from 'valibot';
import { PLANS, PRODUCT_IDS, type Plan } from '../../domain/subscriptions/plans';
import NativeBilling from '../../specs/NativeBilling';
import type { BillingService } from '../billing';

/** The Paywall states each plan's period, so a product with another period is not offered. */
const BILLING_PERIODS: Record<Plan, string[]> = { monthly: ['P1M'], yearly: ['P1Y', 'P12M'] };

const AlreadyOwnedErrorSchema = v.object({ code: v.literal('already_owned') });

export function createBillingService(): BillingService {
  return {
    managementUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',

    async getPlans() {
      const products = await NativeBilling.getProducts(Object.values(PRODUCT_IDS));
      return PLANS.flatMap((plan) =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[plan])
          .filter(({ billingPeriod }) => BILLING_PERIODS[plan].includes(billingPeriod))
          .map(({ displayPrice, price }) => ({ plan, displayPrice, price })),
      );
    },

    async purchase(plan, accountId) {
      try {
        const { status, purchase } = await NativeBilling.purchase(PRODUCT_IDS[plan], accountId);
        if (purchase) {
          return { status: 'purchased', purchase };
        }
        return { status: status === 'pending' ? 'pending' : 'cancelled' };
      } catch (error) {
        if (v.is(AlreadyOwnedErrorSchema, error)) {
          return { status: 'alreadyOwned' };
        }
        throw error;
      }
    },

    restore: () => NativeBilling.restorePurchases(),
    getEntitlement: () => NativeBilling.getPurchases(),
    finishPurchase: (purchaseId) => NativeBilling.finishPurchase(purchaseId),

    onPurchaseUpdate(listener) {
      const subscription = NativeBilling.onPurchaseUpdate(listener);
      return () => subscription.remove();
    },
  };
}
