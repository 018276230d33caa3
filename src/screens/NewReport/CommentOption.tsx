import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { UserText } from '../../components/UserText/UserText';
import type { Comment } from '../../domain/records';
import { buildExcerpt } from '../../domain/search/buildExcerpt';
import { useRecord } from '../../hooks/useRecord';
import { getAuthorName } from '../../i18n/describeNotification';
import { styles } from './NewReport.styles';
import type { SourceSelection } from './useSourceSelection';

interface CommentOptionProps {
  comment: Comment;
  text: string;
  /** Follows the author in the caption. */
  taskTitle?: string;
  selection: SourceSelection;
  style?: StyleProp<ViewStyle>;
}

/** The comment of a selected task is included with it, and cannot be left out. */
export function CommentOption({ comment, text, taskTitle, selection, style }: CommentOptionProps) {
  const { t } = useTranslation('conversation');
  const author = comment.visibility === 'private' ? t('comment.onlyYou') : getAuthorName(comment);
  const isIncluded = selection.selectedIds.includes(comment.taskId);
  const isSelected = selection.selectedIds.includes(comment.id);
  return (
    <Checkbox
      shape="square"
      size={20}
      label={text}
      isChecked={isIncluded || isSelected}
      isDisabled={isIncluded && !isSelected}
      onChange={(isChecked) => selection.setSelected([comment.id], isChecked)}
      style={[styles.option, style]}
    >
      <View style={styles.fill}>
        <UserText variant="bodySmall" numberOfLines={3}>
          {text}
        </UserText>
        <UserText variant="caption" color="textMuted" numberOfLines={1}>
          {taskTitle ? `${author} · ${taskTitle}` : author}
        </UserText>
      </View>
    </Checkbox>
  );
}

interface CommentHitProps {
  commentId: string;
  query: string;
  selection: SourceSelection;
}

/** A comment among search results. */
export function CommentHit({ commentId, query, selection }: CommentHitProps) {
  const comment = useRecord('comment', commentId);
  const task = useRecord('task', comment?.taskId);
  if (!comment) {
    return null;
  }
  const { before, match, after } = buildExcerpt(comment.body, query);
  return (
    <Card isSelected={selection.selectedIds.includes(commentId)} style={styles.card}>
      <CommentOption
        comment={comment}
        text={before + match + after}
        taskTitle={task?.title}
        selection={selection}
      />
    </Card>
  );
}
