import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveFollowUps } from '../../redux/selectors/reminders';
import { Banner } from '../Banner/Banner';
import { PermissionSheet } from '../Permission/PermissionSheet';
import { usePermissionPrompt } from '../Permission/usePermissionPrompt';
import { styles } from './FollowUpPrompt.styles';

/** Offers the notification permission when a follow-up is added while this is mounted. */
export function FollowUpPrompt({ taskId }: { taskId: string }) {
  const { t } = useTranslation('reminders');
  const followUpCount = useAppSelector(
    (state) => selectActiveFollowUps(state).filter(({ task }) => task.id === taskId).length,
  );
  const [acknowledgedCount, setAcknowledgedCount] = useState(followUpCount);
  const { status, askPermission, sheetProps } = usePermissionPrompt('notifications');
  if (followUpCount < acknowledgedCount) {
    setAcknowledgedCount(followUpCount);
  }

  return (
    <>
      {followUpCount > acknowledgedCount && status !== null && status !== 'granted' && (
        <Banner
          tone="info"
          icon="bell-off"
          message={t('prompt.followUp')}
          action={{ label: t('prompt.action'), onPress: () => askPermission() }}
          onDismiss={() => setAcknowledgedCount(followUpCount)}
          style={styles.banner}
        />
      )}
      <PermissionSheet {...sheetProps} />
    </>
  );
}
