import { useEffect } from 'react';
import { AppState } from 'react-native';
import { importSharedText } from '../redux/thunks/sharedText';
import { useAppDispatch } from './useAppStore';

/** Imports the share sheet's queue, which emits no event, on mounting and on foregrounding. */
export function useSharedText(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(importSharedText());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void dispatch(importSharedText());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
