import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUnreadNotifications } from '../../redux/selectors/notifications';
import { IconButton } from '../IconButton/IconButton';

/** The header button that counts unread notifications and opens their screen. */
export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useAppSelector((state) => selectUnreadNotifications(state).length);
  return (
    <IconButton
      icon="bell"
      label={t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
