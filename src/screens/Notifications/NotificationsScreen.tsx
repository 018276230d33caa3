import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { NotificationPrompt } from '../../components/Sharing/NotificationPrompt';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectNotificationGroups } from '../../redux/selectors/notifications';
import { markNotificationsRead } from '../../redux/thunks/notifications';
import { SPACING, useStyles } from '../../theme';
import { NotificationCard } from './NotificationCard';
import { createStyles } from './Notifications.styles';

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const groups = useAppSelector(selectNotificationGroups);

  return (
    <Screen>
      <NavigationHeader
        title={t('title')}
        onBack={navigation.goBack}
        actions={
          groups.some(({ unreadCount }) => unreadCount > 0) && (
            <IconButton
              icon="check-check"
              label={t('markAllRead')}
              onPress={() => dispatch(markNotificationsRead())}
            />
          )
        }
      />
      <SyncBanner />
      <NotificationPrompt />
      <FlashList
        data={groups}
        keyExtractor={({ taskId }) => taskId}
        renderItem={({ item }) => <NotificationCard group={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
        ListEmptyComponent={
          <SyncedEmptyState
            icon="bell"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('emptyAction'),
              variant: 'tint',
              onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
            }}
            style={styles.emptyState}
          />
        }
      />
    </Screen>
  );
}
