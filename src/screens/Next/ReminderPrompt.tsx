import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useToday } from '../../hooks/useToday';
import { reminderPromptDismissal } from '../../redux/localValues/reminderPreferences';
import { selectReminders } from '../../redux/selectors/reminders';
import { reconcileReminders } from '../../redux/thunks/reminders';
import { styles } from './NextScreen.styles';

/** Once there are reminders, offers the notification permission or a retry of their scheduling. */
export function ReminderPrompt() {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const today = useToday();
  const hasReminders = useAppSelector((state) => selectReminders(state, today).length > 0);
  const hasFailure = useAppSelector((state) => state.shell.hasReminderFailure);
  const [isDismissed, setIsDismissed] = useLocalValue(reminderPromptDismissal);
  const { status, askPermission, sheetProps } = usePermissionPrompt('notifications');
  return (
    <>
      {hasReminders && status === 'undetermined' && !isDismissed && (
        <Banner
          tone="info"
          icon="bell"
          message={t('prompt.message')}
          action={{ label: t('prompt.action'), onPress: () => askPermission() }}
          onDismiss={() => setIsDismissed(true)}
          style={styles.row}
        />
      )}
      {/* Without the permission, iOS is expected to refuse. */}
      {hasReminders && status === 'granted' && hasFailure && (
        <Banner
          icon="bell-off"
          message={t('scheduleFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: () => void dispatch(reconcileReminders()),
          }}
          style={styles.row}
        />
      )}
      <PermissionSheet {...sheetProps} />
    </>
  );
}
