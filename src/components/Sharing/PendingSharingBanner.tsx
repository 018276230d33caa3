import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasPendingNudge, selectPendingShare } from '../../redux/selectors/sharing';
import { Banner } from '../Banner/Banner';
import { styles } from './Sharing.styles';

/** Shown while a change of the members of `task`, or a nudge, is in the outbox. */
export function PendingSharingBanner({ task }: { task: Task }) {
  const { t } = useTranslation('sharing');
  const isSharePending = useAppSelector((state) => Boolean(selectPendingShare(state, task.id)));
  const isNudgePending = useAppSelector((state) => selectHasPendingNudge(state, task.id));
  if (!isSharePending && !isNudgePending) {
    return null;
  }
  const message = t(isSharePending ? 'pending.share' : 'pending.nudge');
  return <Banner tone="info" icon="hourglass" message={message} style={styles.banner} />;
}
