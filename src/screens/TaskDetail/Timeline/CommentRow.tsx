import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { LinkedText } from '../../../components/LinkedText/LinkedText';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { getAuthorName } from '../../../i18n/describeNotification';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectUserId } from '../../../redux/selectors/session';
import { TONES, useStyles, useTheme, type ColorPair } from '../../../theme';
import { CommentCaption } from './CommentCaption';
import { CommentCheckbox } from './CommentCheckbox';
import { AVATAR_SIZE, createStyles } from './Timeline.styles';

interface CommentRowProps {
  commentId: string;
  isGroupStart: boolean;
  isHighlighted: boolean;
  actionLabel: string;
  onPress: (commentId: string) => void;
}

const INCOMING_COLORS: ColorPair = { background: 'surface', foreground: 'text' };
const OWN_COLORS = { private: TONES.warning, shared: TONES.tint };

export const CommentRow = memo(function CommentRow({
  commentId,
  isGroupStart,
  isHighlighted,
  actionLabel,
  onPress,
}: CommentRowProps) {
  const { t } = useTranslation('conversation');
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const { colors } = useTheme();
  const userId = useAppSelector(selectUserId);
  const comment = useRecord('comment', commentId);
  if (!comment) {
    return null;
  }

  const isOwn = comment.authorId === userId;
  const authorName = getAuthorName(comment, language);
  const { background, foreground } = isOwn ? OWN_COLORS[comment.visibility] : INCOMING_COLORS;
  const detailColor = isOwn ? foreground : 'textMuted';
  const pressComment = () => onPress(commentId);
  return (
    <View style={[styles.row, isOwn && styles.ownRow, isGroupStart && styles.groupStart]}>
      {!isOwn && (
        <View style={styles.avatar}>
          {isGroupStart && <Avatar name={authorName} size={AVATAR_SIZE} />}
        </View>
      )}
      {/* An accessible bubble would hide its checkbox and links, so the caption is the button. */}
      <Pressable
        accessible={false}
        onPress={pressComment}
        style={({ pressed }) => [
          styles.bubble,
          { backgroundColor: colors[background] },
          isHighlighted && styles.highlighted,
          pressed && styles.pressed,
        ]}
      >
        <CommentCaption
          comment={comment}
          authorName={isOwn ? t('comment.you') : authorName}
          color={detailColor}
          isHighlighted={isHighlighted}
          actionLabel={actionLabel}
          onPress={pressComment}
        />
        <View style={styles.content}>
          {comment.actionable && (
            // The key keeps a recycled row from animating between two comments' states.
            <CommentCheckbox key={commentId} comment={comment} color={detailColor} />
          )}
          <LinkedText
            align="natural"
            color={foreground}
            style={[styles.body, comment.checked && styles.checkedBody]}
          >
            {comment.body}
          </LinkedText>
        </View>
      </Pressable>
    </View>
  );
});
