import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, type Toast } from '../components/Toast/showToast';
import { toCalendarDate } from '../domain/dates/calendarDate';
import { useFormatters } from '../i18n';
import type { Decision, Filing } from '../redux/mutations/clarifications';
import { selectRecord } from '../redux/selectors/records';
import { clarifyItems, undoFiling } from '../redux/thunks/clarify';
import { useAppDispatch, useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Returns memoised functions that file inbox items and undo it, each with its toast. */
export function useFiling(toastOptions?: Pick<Toast, 'position' | 'durationMs'>) {
  const { t } = useTranslation(['inbox', 'common', 'errors']);
  const { formatDate } = useFormatters();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();

  return useMemo(() => {
    function describeFiling({ clarifications }: Filing): string {
      const count = clarifications.length;
      const [first] = clarifications;
      const goal = selectRecord(store.getState(), 'goal', first?.goalId)?.title;
      const task = selectRecord(store.getState(), 'task', first?.taskId)?.title;
      const quantity = count === 1 ? 'single' : 'multiple';
      switch (first?.outcome) {
        case 'task':
          return t(`filed.${goal ? 'inGoal' : 'task'}.${quantity}`, { goal, count });
        case 'goal':
          return t('filed.goal', { goal });
        case 'comment':
          return t('filed.comment', { task });
        case 'completed':
          return t('filed.completed');
        case 'snoozed':
          if (count > 1) return t('filed.snoozed.multiple', { count });
          if (first.snoozedUntil === null) return t('filed.snoozed.someday');
          return first.snoozedUntil <= toCalendarDate(new Date())
            ? t('restored')
            : t('filed.snoozed.until', { date: formatDate(first.snoozedUntil) });
        default:
          return t(`filed.deleted.${quantity}`, { count });
      }
    }

    /** Resolves with true if every item of `filing` was restored. */
    async function restoreItems(filing: Omit<Filing, 'mutations'>): Promise<boolean> {
      const result = await dispatch(undoFiling(filing));
      if (result !== 'skipped') {
        const message = result === 'undone' ? t('undone') : t('errors:codes.result_changed');
        showToast({ message, ...toastOptions });
      }
      return result === 'undone';
    }

    /** Names the result of a `filing` that is already in the outbox, and offers Undo. */
    function showFilingToast(filing: Filing) {
      showToast({
        message: describeFiling(filing),
        action: { label: t('common:actions.undo'), onPress: () => void restoreItems(filing) },
        ...toastOptions,
      });
    }

    /** Resolves with null if nothing was filed. */
    async function fileItems(itemIds: readonly string[], decision: Decision) {
      const filing = await dispatch(clarifyItems(itemIds, decision));
      if (filing) {
        haptics.playEffect('impact');
        showFilingToast(filing);
      }
      return filing;
    }

    return { fileItems, restoreItems, showFilingToast };
  }, [dispatch, formatDate, haptics, store, t, toastOptions]);
}
