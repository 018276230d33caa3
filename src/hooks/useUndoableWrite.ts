import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import type { AppThunk } from '../redux/store';
import { useAppDispatch } from './useAppStore';

/** Resolves with false if it wrote nothing. */
type Write = AppThunk<Promise<boolean>>;

/**
 * Returns a function that dispatches `write` and, if that was stored, shows `message` in a toast
 * whose Undo dispatches `undo`. It resolves with the result of `write`.
 */
export function useUndoableWrite() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(
    async (message: string, write: Write, undo?: Write) => {
      const isStored = await dispatch(write);
      if (isStored) {
        const action = undo && { label: t('actions.undo'), onPress: () => void dispatch(undo) };
        showToast({ message, action });
      }
      return isStored;
    },
    [dispatch, t],
  );
}
