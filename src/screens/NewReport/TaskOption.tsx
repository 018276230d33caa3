import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { DueDateTag } from '../../components/DueDateTag/DueDateTag';
import { Icon } from '../../components/Icon/Icon';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UrgencyTag } from '../../components/UrgencyTag/UrgencyTag';
import { UserText } from '../../components/UserText/UserText';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { selectTaskComments } from '../../redux/selectors/comments';
import { selectUserId } from '../../redux/selectors/session';
import { CommentOption } from './CommentOption';
import { styles } from './NewReport.styles';
import type { SourceSelection } from './useSourceSelection';

const COMMENT_PAGE_SIZE = 10;

/** A task to select, and its comments, newest first, to select one by one. */
export function TaskOption({ taskId, selection }: { taskId: string; selection: SourceSelection }) {
  const { t } = useTranslation('reports');
  const task = useRecord('task', taskId);
  const comments = useAppSelector((state) => selectTaskComments(state, taskId));
  const userId = useAppSelector(selectUserId);
  const [visibleCommentCount, setVisibleCommentCount] = useRecyclingState(0, [taskId]);
  if (!task) {
    return null;
  }

  const isSelected = selection.selectedIds.includes(taskId);
  const isExpanded = visibleCommentCount > 0;
  const visibleComments = [...(isExpanded ? comments : [])]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, visibleCommentCount);
  const delegate = task.members.find(
    (member) => member.role === 'delegate' && member.userId !== userId,
  );
  const isUrgent = task.urgency === 'high' || task.urgency === 'critical';
  const hasTags = isTaskOpen(task) && (isUrgent || task.dueAt !== null || delegate !== undefined);

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <View style={styles.row}>
        <Checkbox
          shape="square"
          size={24}
          label={task.title}
          isChecked={isSelected}
          onChange={(isChecked) => selection.setSelected([taskId], isChecked)}
          style={[styles.option, styles.fill]}
        >
          <View style={styles.optionContent}>
            <UserText
              variant="row"
              color={isTaskOpen(task) ? 'text' : 'textMuted'}
              numberOfLines={3}
            >
              {task.title}
            </UserText>
            {hasTags && (
              <WrapRow>
                {isUrgent && <UrgencyTag urgency={task.urgency} />}
                {task.dueAt !== null && <DueDateTag date={task.dueAt} isShort />}
                {delegate && (
                  <Tag
                    icon="user-check"
                    tone="info"
                    label={delegate.displayName ?? delegate.email}
                  />
                )}
              </WrapRow>
            )}
          </View>
        </Checkbox>
        {comments.length > 0 && (
          <Touchable
            aria-label={t('picker.commentsOf', { title: task.title })}
            aria-expanded={isExpanded}
            onPress={() => setVisibleCommentCount(isExpanded ? 0 : COMMENT_PAGE_SIZE)}
            style={styles.commentToggle}
          >
            <Icon name="message-circle" size={16} color="textMuted" />
            <Text variant="label" color="textMuted">
              {comments.length}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
          </Touchable>
        )}
      </View>
      {visibleComments.map((comment) => (
        <CommentOption
          key={comment.id}
          comment={comment}
          text={comment.body}
          selection={selection}
          style={styles.nestedOption}
        />
      ))}
      {isExpanded && visibleCommentCount < comments.length && (
        <Button
          variant="text"
          size="medium"
          label={t('picker.olderComments')}
          onPress={() => setVisibleCommentCount(visibleCommentCount + COMMENT_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
