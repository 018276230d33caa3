import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { UserText } from '../../components/UserText/UserText';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { Comment } from '../../domain/records';
import { buildExcerpt } from '../../domain/search/buildExcerpt';
import { useRecord } from '../../hooks/useRecord';
import { useFormatters, useLanguage } from '../../i18n';
import { getAuthorName } from '../../i18n/describeNotification';
import { useTheme } from '../../theme';
import { styles } from './SearchScreen.styles';

interface CommentHitProps {
  comment: Comment;
  query: string;
}

/** A comment that matches `query`. A tap opens the conversation at that comment. */
export const CommentHit = memo(function CommentHit({ comment, query }: CommentHitProps) {
  const { t } = useTranslation('next');
  const language = useLanguage();
  const { formatShortDate } = useFormatters();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const task = useRecord('task', comment.taskId);
  const { before, match, after } = buildExcerpt(comment.body, query);
  const date = formatShortDate(toCalendarDate(comment.createdAt));
  const isPrivate = comment.visibility === 'private';

  return (
    <Card
      onPress={() =>
        navigation.navigate('TaskDetail', { taskId: comment.taskId, commentId: comment.id })
      }
      style={[styles.row, styles.comment]}
    >
      <UserText variant="row" numberOfLines={1}>
        {task?.title ?? ''}
      </UserText>
      <UserText text={comment.body} numberOfLines={2}>
        {before}
        <Text weight="semiBold" color="onTint" style={{ backgroundColor: colors.tint }}>
          {match}
        </Text>
        {after}
      </UserText>
      <View style={styles.byline}>
        <Icon name={isPrivate ? 'lock' : 'message-circle'} size={13} color="textMuted" />
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.bylineText}>
          {t('search.byline', {
            name: isPrivate ? t('search.privateNote') : getAuthorName(comment, language),
            date,
          })}
        </Text>
      </View>
    </Card>
  );
});
