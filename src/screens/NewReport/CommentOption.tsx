import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { UserText } from '../../components/UserText/UserText';
import type { Comment } from '../../domain/records';
import { getAuthorName } from '../../i18n/describeNotification';
import { useLanguage } from '../../i18n/useLanguage';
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
  const language = useLanguage();
  const author =
    comment.visibility === 'private' ? t('comment.onlyYou') : getAuthorName(comment, language);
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
