import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { LinkedText } from '../../components/LinkedText/LinkedText';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import type { Comment, Task } from '../../domain/records';
import { getTaskNotes } from '../../domain/tasks/taskNotes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { buildUpdateCommentMutation } from '../../redux/mutations/comments';
import { selectTaskComments } from '../../redux/selectors/comments';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { styles } from './GoalDetail.styles';

const MAX_ACTION_COUNT = 5;

/** The details captured with `task`, and its open actionable comments. */
export function TaskNotes({ task }: { task: Task }) {
  const { t } = useTranslation('garden');
  const writeWithUndo = useUndoableWrite();
  const navigation = useNavigation();
  const comments = useAppSelector((state) => selectTaskComments(state, task.id));
  const { details, openActions } = useMemo(() => getTaskNotes(task, comments), [task, comments]);
  const firstHiddenAction = openActions[MAX_ACTION_COUNT];
  if (!details && openActions.length === 0) {
    return null;
  }

  function checkComment(comment: Comment) {
    const setChecked = (checked: boolean) =>
      enqueueMutations([buildUpdateCommentMutation(task, comment, { checked })]);
    void writeWithUndo(t('toasts.checked'), setChecked(true), setChecked(false));
  }

  return (
    <View>
      {details && (
        <LinkedText variant="bodySmall" color="textMuted" numberOfLines={3} style={styles.details}>
          {details.body}
        </LinkedText>
      )}
      {openActions.slice(0, MAX_ACTION_COUNT).map((comment) => (
        <Checkbox
          key={comment.id}
          label={comment.body}
          shape="square"
          size={20}
          isChecked={false}
          onChange={() => checkComment(comment)}
          style={styles.action}
        >
          <UserText variant="bodySmall" numberOfLines={2} style={styles.actionText}>
            {comment.body}
          </UserText>
        </Checkbox>
      ))}
      {firstHiddenAction && (
        <Touchable
          feedback="dim"
          onPress={() =>
            navigation.navigate('TaskDetail', { taskId: task.id, commentId: firstHiddenAction.id })
          }
          style={styles.action}
        >
          <Text variant="chip" color="primary">
            {t('moreCount', { number: openActions.length - MAX_ACTION_COUNT })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
