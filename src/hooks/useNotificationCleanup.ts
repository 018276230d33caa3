import { useEffect } from 'react';
import { reconcileReminders } from '../redux/thunks/reminders';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Removes every notification whenever the session is signed out, at launch too. */
export function useNotificationCleanup(): void {
  const dispatch = useAppDispatch();
  const isSignedOut = useAppSelector((state) => state.session.status === 'signedOut');

  useEffect(() => {
    if (isSignedOut) {
      void dispatch(reconcileReminders());
    }
  }, [dispatch, isSignedOut]);
}
