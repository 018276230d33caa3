import type { SyncBlocker } from '../../redux/selectors/sync';
import type { IconName } from '../Icon/icons';

export function getSyncIcon(blocker: SyncBlocker | null, pendingCount: number): IconName {
  if (blocker) {
    return blocker === 'offline' || blocker === 'network' ? 'cloud-off' : 'cloud-alert';
  }
  return pendingCount > 0 ? 'cloud-upload' : 'cloud-check';
}
