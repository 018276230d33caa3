import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { UserText } from '../../../components/UserText/UserText';
import type { Comment } from '../../../domain/records';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectIsRecordPending } from '../../../redux/selectors/sync';
import { useStyles, type ColorName } from '../../../theme';
import { createStyles } from './Timeline.styles';

interface CommentCaptionProps {
  comment: Comment;
  authorName: string;
  color: ColorName;
  isHighlighted: boolean;
  actionLabel: string;
  onPress: () => void;
}

/** The line above a comment's body: its author or privacy, and its time or pending state. */
export function CommentCaption({
  comment,
  authorName,
  color,
  isHighlighted,
  actionLabel,
  onPress,
}: CommentCaptionProps) {
  const { t } = useTranslation('conversation');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const isPending = useAppSelector((state) => selectIsRecordPending(state, comment.id));
  const isPrivate = comment.visibility === 'private';
  const heading = isPrivate ? t('comment.onlyYou') : authorName;
  const time = formatTime(comment.createdAt);
  const sentDetail = comment.editedAt ? t('comment.edited', { time }) : time;
  const detail = isPending ? t('comment.pending') : sentDetail;
  return (
    <Touchable
      aria-label={[heading, detail, actionLabel].join(', ')}
      aria-selected={isHighlighted}
      feedback="dim"
      onPress={onPress}
      style={styles.caption}
    >
      {isPrivate && <Icon name="lock" size={13} color={color} />}
      <UserText variant="label" color={color} numberOfLines={1} style={styles.author}>
        {heading}
      </UserText>
      {isPending && <Icon name="clock" size={13} color={color} />}
      <Text variant="caption" color={color}>
        {detail}
      </Text>
    </Touchable>
  );
}
