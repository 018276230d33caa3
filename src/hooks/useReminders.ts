import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLanguage } from '../i18n';
import { selectReminders } from '../redux/selectors/reminders';
import { reconcileReminders } from '../redux/thunks/reminders';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useToday } from './useToday';

/** Keeps the scheduled notifications synchronized with the records and the language. */
export function useReminders(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = useToday();
  const reminders = useAppSelector((state) => selectReminders(state, today));

  useEffect(() => void dispatch(reconcileReminders()), [dispatch, language, reminders]);

  useEffect(() => {
    // The time zone or the permission may have changed, and fired reminders have freed slots.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void dispatch(reconcileReminders());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
