import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useLanguage } from '../i18n';
import { WidgetPublisher } from '../redux/WidgetPublisher';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** The snapshot is built after the store has been idle this long, never during a user's action. */
const WIDGET_DEBOUNCE_MS = 1000;

/** Keeps the widgets and the Live Activity in step with the store, the date and the language. */
export function useWidgetUpdates(): void {
  const store = useAppStore();
  const services = useServices();
  const language = useLanguage();
  const today = useToday();
  const [publisher] = useState(() => new WidgetPublisher(services));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function publishNow() {
      clearTimeout(timer);
      const isForeground = AppState.currentState !== 'background';
      void publisher.publishState(store.getState(), { isForeground });
    }

    function schedulePublication() {
      // Timers are suspended in the background, and sign-out must clear the widgets at once.
      if (
        AppState.currentState === 'background' ||
        store.getState().session.status === 'signedOut'
      ) {
        publishNow();
      } else {
        clearTimeout(timer);
        timer = setTimeout(publishNow, WIDGET_DEBOUNCE_MS);
      }
    }

    schedulePublication();
    const unsubscribe = store.subscribe(schedulePublication);
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? schedulePublication() : publishNow(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [store, publisher, language, today]);
}
