import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useLocalValue } from '../../hooks/useLocalValue';
import { defineLocalValue } from '../../redux/localValues/localValue';
import { Banner } from '../Banner/Banner';
import { PermissionSheet } from '../Permission/PermissionSheet';
import { usePermissionPrompt } from '../Permission/usePermissionPrompt';
import { styles } from './Sharing.styles';

const promptDismissal = defineLocalValue({
  name: 'notificationPromptDismissed',
  schema: v.boolean(),
  defaultValue: false,
});

interface NotificationPromptProps {
  /** Hides the banner permanently once the user has dismissed it or refused the permission. */
  isDismissible?: boolean;
}

/** A banner that leads to the notification permission while it is not granted. */
export function NotificationPrompt({ isDismissible = false }: NotificationPromptProps) {
  const { t } = useTranslation('notifications');
  const { status, askPermission, sheetProps } = usePermissionPrompt('notifications');
  const [isDismissed, setIsDismissed] = useLocalValue(promptDismissal);
  const isVisible = isDismissible
    ? status === 'undetermined' && !isDismissed
    : status === 'undetermined' || status === 'denied';
  return (
    <>
      {isVisible && (
        <Banner
          tone="info"
          icon="bell-off"
          message={t('prompt.message')}
          action={{ label: t('prompt.action'), onPress: () => askPermission() }}
          onDismiss={isDismissible ? () => setIsDismissed(true) : undefined}
          style={styles.banner}
        />
      )}
      <PermissionSheet {...sheetProps} />
    </>
  );
}
