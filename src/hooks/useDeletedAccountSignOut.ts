import { useEffect } from 'react';
import { showToast } from '../components/Toast/showToast';
import { i18n } from '../i18n/i18n';
import { selectIsAccountDeleted } from '../redux/selectors/sync';
import { signOut } from '../redux/thunks/session';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Removes the device's copy of an account when the server reports that it was deleted. */
export function useDeletedAccountSignOut(): void {
  const dispatch = useAppDispatch();
  const isAccountDeleted = useAppSelector(selectIsAccountDeleted);
  useEffect(() => {
    if (isAccountDeleted) {
      dispatch(signOut()).then(
        () => showToast({ message: i18n.t('settings:deletion.done'), position: 'top' }),
        // The sync banner then reports the deletion, and the next launch repeats the sign-out.
        () => undefined,
      );
    }
  }, [dispatch, isAccountDeleted]);
}
