import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectNotices, selectPendingItems, selectSyncBlocker } from '../../redux/selectors/sync';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { SIZES, useStyles } from '../../theme';
import { Badge } from '../Badge/Badge';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './Sync.styles';
import { SyncProgress } from './SyncProgress';
import { useSyncHeadline } from './useSyncHeadline';

/** A header button that shows the state of sync, and opens the sync sheet. */
export function SyncRing() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(selectSyncBlocker);
  const pendingCount = useAppSelector((state) => selectPendingItems(state).length);
  const noticeCount = useAppSelector((state) => selectNotices(state).length);
  return (
    <Touchable
      aria-label={t('ringLabel', { status: useSyncHeadline() })}
      onPress={() => dispatch(sheetOpened('sync'))}
      style={styles.ringButton}
    >
      <SyncProgress size={SIZES.touchTarget} />
      <Badge count={noticeCount + (blocker ? pendingCount : 0)} style={styles.ringBadge} />
    </Touchable>
  );
}
