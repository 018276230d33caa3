import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useToday } from '../../hooks/useToday';
import { reminderPromptDismissal } from '../../redux/reminderPreferences';
import { selectReminders } from '../../redux/selectors/reminders';
import { styles } from './NextScreen.styles';

/** Offers the notification permission once there is something to remind the user of. */
export function ReminderPrompt() {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const hasReminders = useAppSelector((state) => selectReminders(state, today).length > 0);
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
      <PermissionSheet {...sheetProps} />
    </>
  );
}
