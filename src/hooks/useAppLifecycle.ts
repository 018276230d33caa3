import { useEffect } from 'react';
import { AppState } from 'react-native';
import { acquireStorage, releaseStorage } from '../redux/headlessSync';
import { urlReceived } from '../redux/slices/shellSlice';
import { restoreSession, resumeSession } from '../redux/thunks/session';
import { setConnectivity, stopSync } from '../redux/thunks/sync';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Restores the session, and passes connectivity, foregrounding and incoming URLs to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { network, deepLinks, notifications } = useServices();

  useEffect(
    () => network.onConnectivityChange((isOnline) => dispatch(setConnectivity(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    void acquireStorage().then(() => dispatch(restoreSession()));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void dispatch(resumeSession());
      }
    });
    return () => {
      subscription.remove();
      dispatch(stopSync());
      releaseStorage();
    };
  }, [dispatch]);

  useEffect(() => {
    void deepLinks.getInitialUrl().then((url) => url && dispatch(urlReceived(url)));
    return deepLinks.onUrl((url) => dispatch(urlReceived(url)));
  }, [dispatch, deepLinks]);

  useEffect(
    () => notifications.onPress((url) => dispatch(urlReceived(url))),
    [dispatch, notifications],
  );
}
