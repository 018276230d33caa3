import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  selectNotices,
  selectPendingItems,
  selectSentShare,
  selectSyncBlocker,
} from '../../redux/selectors/sync';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { useStyles } from '../../theme';
import { Badge } from '../Badge/Badge';
import { Icon } from '../Icon/Icon';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './Sync.styles';
import { getSyncIcon } from './syncIcon';
import { useSyncHeadline } from './useSyncHeadline';

/** A header button whose ring fills by the share of changes sent. It opens the sync sheet. */
export function SyncRing() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const sentShare = useAppSelector(selectSentShare);
  const blocker = useAppSelector(selectSyncBlocker);
  const pendingCount = useAppSelector((state) => selectPendingItems(state).length);
  const noticeCount = useAppSelector((state) => selectNotices(state).length);
  return (
    <Touchable
      aria-label={t('ringLabel', { status: useSyncHeadline() })}
      onPress={() => dispatch(sheetOpened('sync'))}
      style={styles.ringButton}
    >
      <ProgressRing progress={sentShare} color={blocker ? 'controlBorder' : 'accent'}>
        <Icon name={getSyncIcon(blocker, pendingCount)} color={blocker ? 'warning' : 'primary'} />
      </ProgressRing>
      <Badge count={noticeCount + (blocker ? pendingCount : 0)} style={styles.ringBadge} />
    </Touchable>
  );
}
