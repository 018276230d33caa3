import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import type { NotificationGroup } from '../../domain/notifications/groupNotifications';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRecord } from '../../hooks/useRecord';
import { useStyles } from '../../theme';
import { NotificationRow } from './NotificationRow';
import { createStyles } from './Notifications.styles';

const MAX_ROW_COUNT = 3;

/** The newest notifications of one task. */
export function NotificationCard({ group }: { group: NotificationGroup }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { taskId, notifications, unreadCount } = group;
  const task = useRecord('task', taskId);
  const earlierCount = notifications.length - MAX_ROW_COUNT;
  return (
    <View style={styles.group}>
      <Card style={styles.card}>
        <View style={isLargeText ? styles.titleStack : styles.titleLine}>
          <UserText role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
            {task?.title}
          </UserText>
          {unreadCount > 0 && <Tag tone="tint" label={t('newCount', { count: unreadCount })} />}
        </View>
        {notifications.slice(0, MAX_ROW_COUNT).map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
        {earlierCount > 0 && (
          <Touchable
            feedback="dim"
            style={styles.earlier}
            onPress={() => navigation.navigate('TaskDetail', { taskId })}
          >
            <Text variant="label" color="primary">
              {t('earlierCount', { count: earlierCount })}
            </Text>
          </Touchable>
        )}
      </Card>
    </View>
  );
}
