import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Card/Card';
import { Text } from '../../components/Text/Text';
import { UserText } from '../../components/UserText/UserText';
import { getTextDirection } from '../../domain/text/getTextDirection';
import { isolateText } from '../../domain/text/isolateText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRecord } from '../../hooks/useRecord';
import { useFormatters, useLanguage } from '../../i18n';
import { getAuthorName } from '../../i18n/describeNotification';
import { useTheme } from '../../theme';
import { styles } from './Feed.styles';

export const FeedRow = memo(function FeedRow({ commentId }: { commentId: string }) {
  const { direction } = useTheme();
  const { formatTime } = useFormatters();
  const language = useLanguage();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const comment = useRecord('comment', commentId);
  const task = useRecord('task', comment?.taskId);
  if (!comment?.sharedAt || !task) {
    return null;
  }

  const { body } = comment;
  const authorName = getAuthorName(comment, language);
  return (
    <View style={styles.row}>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id, commentId })}
      >
        <Avatar name={authorName} />
        <View style={styles.texts}>
          <View style={!isLargeText && styles.titleLine}>
            <UserText variant="row" weight="semiBold" numberOfLines={2} style={styles.title}>
              {task.title}
            </UserText>
            <Text variant="caption" color="textMuted">
              {formatTime(comment.sharedAt)}
            </Text>
          </View>
          <UserText text={body} numberOfLines={4}>
            <UserText text={body} color="textMuted">
              {`${isolateText(authorName, getTextDirection(body) ?? direction)}: `}
            </UserText>
            {body.replace(/\s+/g, ' ')}
          </UserText>
        </View>
      </Card>
    </View>
  );
});
