import { useEffect, useState } from 'react';
import type { PlanOffer } from '../../domain/subscriptions/plans';
import { useServices } from '../../hooks/useServices';

/** `offers` is null while loading, and empty when the store fails or sells no plan. */
export function usePlanOffers(isOnline: boolean) {
  const { billing } = useServices();
  const [offers, setOffers] = useState<PlanOffer[] | null>(null);
  const isLoading = offers === null;

  useEffect(() => {
    if (isLoading) {
      billing.getPlans().then(setOffers, () => setOffers([]));
    }
  }, [billing, isLoading]);

  // Reconnecting retries a failed load.
  useEffect(() => {
    if (isOnline) {
      setOffers((current) => (current?.length === 0 ? null : current));
    }
  }, [isOnline]);

  return { offers, reloadOffers: () => setOffers(null) };
}
