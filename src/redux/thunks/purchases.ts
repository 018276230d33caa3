import { toRequestError } from '../../api/RequestError';
import type { Plan } from '../../domain/subscriptions/plans';
import type { Purchase } from '../../services/billing';
import { selectIsSubscribed } from '../selectors/entitlement';
import { selectUserId } from '../selectors/session';
import type { AppThunk } from '../store';
import { callApi } from './sync';

/** `unconfirmed`: the store took the payment, and the server has not recorded it yet. */
export type PurchaseOutcome = 'subscribed' | 'cancelled' | 'pending' | 'unconfirmed' | 'notFound';

/** Has the server record `purchase`, and only then finishes it with the store. */
function recordPurchase(purchase: Purchase): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, replica }) => {
    const body = { store: purchase.store, proof: purchase.proof };
    const record = await dispatch(callApi('createPurchase', { body }));
    if (record.id === selectUserId(getState())) {
      await replica.commit(() => ({ records: [{ type: 'entitlement', id: record.id, record }] }));
    }
    if (!purchase.isFinished) {
      // The store keeps reporting an unfinished purchase, so `recordStorePurchases` retries this.
      await services.billing.finishPurchase(purchase.purchaseId).catch(() => undefined);
    }
  };
}

/** Rejects with the server's first refusal, unless another purchase may give an entitlement. */
function recordPurchases(purchases: Purchase[]): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState) => {
    const errors: unknown[] = [];
    for (const purchase of purchases) {
      await dispatch(recordPurchase(purchase)).catch((error: unknown) => errors.push(error));
    }
    if (selectIsSubscribed(getState())) {
      return 'subscribed';
    }
    if (errors.some((error) => toRequestError(error).kind !== 'refusal')) {
      return 'unconfirmed';
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    return 'notFound';
  };
}

/** Rejects when the store fails, or with a `RequestError` when the server refuses the purchase. */
export function purchasePlan(plan: Plan): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { services }) => {
    const result = await services.billing.purchase(plan, selectUserId(getState()));
    if (result.status !== 'purchased') {
      return result.status === 'alreadyOwned' ? dispatch(restorePurchases()) : result.status;
    }
    return dispatch(recordPurchases([result.purchase]));
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) =>
    dispatch(recordPurchases(await services.billing.restore()));
}

/** Retries an `unconfirmed` purchase. Unlike a restore, it never prompts for the store account. */
export function confirmPurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) =>
    services.billing.getEntitlement().then(
      (purchases) => dispatch(recordPurchases(purchases)),
      () => 'unconfirmed',
    );
}

/** Records a purchase in the background. After a failure it stays unfinished, and is retried. */
export function recordPurchaseUpdate(purchase: Purchase): AppThunk<Promise<void>> {
  return async (dispatch) => dispatch(recordPurchase(purchase)).catch(() => undefined);
}

/** Records the unfinished purchases, and a renewal that the server has not heard of. */
export function recordStorePurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // A phone without a store account has no purchases.
    for (const purchase of await services.billing.getEntitlement().catch(() => [])) {
      const isOwnPurchase = purchase.accountId === selectUserId(getState());
      if (!purchase.isFinished || (isOwnPurchase && !selectIsSubscribed(getState()))) {
        await dispatch(recordPurchaseUpdate(purchase));
      }
    }
  };
}
