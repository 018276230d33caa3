import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../api/RequestError';
import type { BannerProps } from '../../components/Banner/Banner';
import type { Plan } from '../../domain/subscriptions/plans';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequest } from '../../hooks/useRequest';
import { selectIsOnline } from '../../redux/selectors/sync';
import type { AppThunk } from '../../redux/store';
import {
  confirmPurchases,
  purchasePlan,
  restorePurchases,
  type PurchaseOutcome,
} from '../../redux/thunks/purchases';

const NOTICE_STYLES = {
  cancelled: { tone: 'neutral', icon: 'info' },
  pending: { tone: 'info', icon: 'hourglass' },
  unconfirmed: { tone: 'warning', icon: 'cloud-alert' },
  notFound: { tone: 'neutral', icon: 'info' },
} as const;

/** Runs one purchase or restore at a time. `notice` describes the last outcome, or being offline. */
export function usePurchase() {
  const { t } = useTranslation('paywall');
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequest();
  const isOnline = useAppSelector(selectIsOnline);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const isUnconfirmed = outcome === 'unconfirmed';

  function runStoreRequest(thunk: AppThunk<Promise<PurchaseOutcome>>) {
    void runRequest(async () => {
      setOutcome(isUnconfirmed ? outcome : null);
      try {
        setOutcome(await dispatch(thunk));
      } catch (error) {
        setOutcome(null);
        setErrorMessage(error instanceof RequestError ? getErrorMessage(error) : t('failed'));
      }
    });
  }

  function getNotice(): BannerProps | null {
    if (!isOnline && !isUnconfirmed) {
      return { tone: 'warning', icon: 'wifi-off', message: t('offline') };
    }
    if (errorMessage !== null) {
      return { tone: 'danger', icon: 'circle-alert', message: errorMessage };
    }
    if (outcome === null || outcome === 'subscribed') {
      return null;
    }
    return { ...NOTICE_STYLES[outcome], message: t(`outcomes.${outcome}`) };
  }

  return {
    isPending,
    isOnline,
    isUnconfirmed,
    notice: getNotice(),
    startPurchase: (plan: Plan) => runStoreRequest(purchasePlan(plan)),
    startConfirmation: () => runStoreRequest(confirmPurchases()),
    startRestore: () => runStoreRequest(restorePurchases()),
  };
}
