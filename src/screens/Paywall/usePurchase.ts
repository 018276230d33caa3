import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../api/RequestError';
import type { BannerProps } from '../../components/Banner/Banner';
import type { Plan } from '../../domain/subscriptions/plans';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequest } from '../../hooks/useRequest';
import type { AppThunk } from '../../redux/store';
import { purchasePlan, restorePurchases, type PurchaseOutcome } from '../../redux/thunks/purchases';

const NOTICE_STYLES = {
  cancelled: { tone: 'neutral', icon: 'info' },
  pending: { tone: 'info', icon: 'hourglass' },
  unconfirmed: { tone: 'warning', icon: 'cloud-alert' },
  notFound: { tone: 'neutral', icon: 'info' },
} as const;

/** Runs one purchase or restore at a time. `notice` describes how the last one ended. */
export function usePurchase() {
  const { t } = useTranslation('paywall');
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequest();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  function runStoreRequest(thunk: AppThunk<Promise<PurchaseOutcome>>) {
    void runRequest(async () => {
      setOutcome(null);
      await dispatch(thunk).then(setOutcome, (error: unknown) =>
        setErrorMessage(error instanceof RequestError ? getErrorMessage(error) : t('failed')),
      );
    });
  }

  function getNotice(): BannerProps | null {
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
    isUnconfirmed: outcome === 'unconfirmed',
    notice: getNotice(),
    startPurchase: (plan: Plan) => runStoreRequest(purchasePlan(plan)),
    startRestore: () => runStoreRequest(restorePurchases()),
  };
}
