import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, type IconTileProps } from '../../components/IconTile/IconTile';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import { getNotificationEvent } from '../../domain/notifications/getNotificationEvent';
import type { Notification } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useFormatters, useLanguage } from '../../i18n';
import { describeEvent, describeNotification } from '../../i18n/describeNotification';
import { useStyles } from '../../theme';
import { createStyles } from './Notifications.styles';

const EVENT_TILES: Record<ReturnType<typeof getNotificationEvent>, IconTileProps> = {
  delegated: { icon: 'user-check', tone: 'tint' },
  shared: { icon: 'users', tone: 'info' },
  comment: { icon: 'message-circle', tone: 'info' },
  nudge: { icon: 'bell-ring', tone: 'warning' },
  pending: { icon: 'circle-check', tone: 'tint' },
  accepted: { icon: 'party-popper', tone: 'tint' },
  rejected: { icon: 'rotate-ccw', tone: 'warning' },
  withdrawn: { icon: 'undo-2', tone: 'neutral' },
};

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const { formatAge, formatDateTime } = useFormatters();
  const timestamp = useCurrentTimestamp();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { taskId, commentId, snippet, createdAt, read } = notification;
  const labelParts = [
    !read && t('unread'),
    describeNotification(notification, language),
    formatDateTime(createdAt),
  ];
  const tile = EVENT_TILES[getNotificationEvent(notification)];
  const age = (
    <View style={styles.age}>
      <Text variant="caption" color="textMuted">
        {formatAge(createdAt, timestamp)}
      </Text>
      {!read && <View style={styles.unreadDot} />}
    </View>
  );
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      feedback="dim"
      style={styles.row}
      onPress={() =>
        navigation.navigate('TaskDetail', { taskId, commentId: commentId ?? undefined })
      }
    >
      <IconTile icon={tile.icon} tone={read ? 'neutral' : tile.tone} />
      <View style={styles.description}>
        <Text color={read ? 'textMuted' : 'text'} weight={read ? 'regular' : 'medium'}>
          {describeEvent(notification, language)}
        </Text>
        {snippet !== '' && (
          <UserText variant="bodySmall" color="textMuted" numberOfLines={2}>
            {snippet}
          </UserText>
        )}
        {isLargeText && age}
      </View>
      {!isLargeText && age}
    </Touchable>
  );
}
