import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasPendingNudge, selectPendingShare } from '../../redux/selectors/sharing';
import { Banner } from '../Banner/Banner';
import { NotificationPrompt } from './NotificationPrompt';
import { styles } from './Sharing.styles';

/** Says what the server has yet to confirm. Once `task` is shared, it offers notifications. */
export function SharingStatus({ task }: { task: Task }) {
  const { t } = useTranslation('sharing');
  const isSharePending = useAppSelector((state) => Boolean(selectPendingShare(state, task.id)));
  const isNudgePending = useAppSelector((state) => selectHasPendingNudge(state, task.id));
  if (isSharePending || isNudgePending) {
    const message = t(isSharePending ? 'pending.share' : 'pending.nudge');
    return <Banner tone="info" icon="hourglass" message={message} style={styles.banner} />;
  }
  return task.members.length > 0 && <NotificationPrompt isDismissible />;
}
