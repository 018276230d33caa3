import { useAppSelector } from '../../hooks/useAppStore';
import { selectPendingItems, selectSentShare, selectSyncBlocker } from '../../redux/selectors/sync';
import { Icon } from '../Icon/Icon';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { getSyncIcon } from './getSyncIcon';

/** A ring of diameter `size` that fills as changes are sent, around an icon of the sync state. */
export function SyncProgress({ size }: { size: number }) {
  const progress = useAppSelector(selectSentShare);
  const blocker = useAppSelector(selectSyncBlocker);
  const pendingCount = useAppSelector((state) => selectPendingItems(state).length);
  return (
    <ProgressRing progress={progress} size={size} color={blocker ? 'controlBorder' : 'accent'}>
      <Icon
        name={getSyncIcon(blocker, pendingCount)}
        size={Math.round(size * 0.45)}
        color={blocker ? 'warning' : 'primary'}
      />
    </ProgressRing>
  );
}
