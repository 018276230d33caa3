import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectSyncBlocker } from '../redux/selectors/sync';
import { recordPurchaseUpdate, recordStorePurchases } from '../redux/thunks/purchases';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Sends the store's purchases to the server at launch, on foregrounding and on reconnecting. */
export function useStorePurchases(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const canReachServer = useAppSelector((state) => selectSyncBlocker(state) === null);

  useEffect(
    () => billing.onPurchaseUpdate((purchase) => void dispatch(recordPurchaseUpdate(purchase))),
    [billing, dispatch],
  );

  useEffect(() => {
    if (!canReachServer) {
      return;
    }
    void dispatch(recordStorePurchases());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void dispatch(recordStorePurchases());
      }
    });
    return () => subscription.remove();
  }, [canReachServer, dispatch]);
}
