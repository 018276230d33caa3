import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPendingItems, selectSyncBlocker } from '../../redux/selectors/sync';

/** Returns the state of sync in a few words. */
export function useSyncHeadline(): string {
  const { t } = useTranslation('sync');
  const blocker = useAppSelector(selectSyncBlocker);
  const pendingCount = useAppSelector((state) => selectPendingItems(state).length);
  if (pendingCount > 0) {
    return t('waiting', { count: pendingCount });
  }
  return blocker ? t(`blockers.${blocker}`) : t('synced');
}
