import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { getTaskRole } from '../../domain/permissions/taskPermissions';
import type { Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { useFormatters } from '../../i18n';
import { selectUserId } from '../../redux/selectors/session';
import { DueDateTag } from '../DueDateTag/DueDateTag';
import { Tag } from '../Tag/Tag';
import { UrgencyTag } from '../UrgencyTag/UrgencyTag';
import { WrapRow } from '../WrapRow/WrapRow';
import { styles } from './TaskRow.styles';

interface TaskTagsProps {
  task: Task;
  isGoalHidden: boolean;
}

export function TaskTags({ task, isGoalHidden }: TaskTagsProps) {
  const { t } = useTranslation('taskRow');
  const { formatShortDate } = useFormatters();
  const goal = useRecord('goal', isGoalHidden ? null : task.goalId);
  const isOpen = isTaskOpen(task);
  const commentDate = task.latestCommentAt && formatShortDate(toCalendarDate(task.latestCommentAt));
  return (
    <WrapRow style={styles.tags}>
      {isOpen && <UrgencyTag urgency={task.urgency} />}
      <TeammateTag task={task} />
      {task.dueAt && <DueDateTag date={task.dueAt} isShort={!isGoalHidden} isCompleted={!isOpen} />}
      {goal && (
        <Tag
          icon="sprout"
          label={goal.title}
          accessibilityLabel={t('goal', { title: goal.title })}
        />
      )}
      {task.contextIds.map((contextId) => (
        <ContextTag key={contextId} contextId={contextId} />
      ))}
      {commentDate && (
        <Tag
          icon="message-circle"
          label={commentDate}
          accessibilityLabel={t('latestComment', { date: commentDate })}
        />
      )}
    </WrapRow>
  );
}

/** Names the delegate to the creator, and the creator to the members. */
function TeammateTag({ task }: { task: Task }) {
  const { t } = useTranslation('taskRow');
  const role = getTaskRole(task, useAppSelector(selectUserId));
  const isSuggested = task.status === 'suggested';
  if (role === 'delegate' && isSuggested) {
    return <Tag icon="hourglass" tone="info" label={t('waitingFor', { name: task.creatorName })} />;
  }
  if (role !== 'creator') {
    return <Tag icon="user" tone="info" label={t('from', { name: task.creatorName })} />;
  }

  const delegate = task.members.find((member) => member.role === 'delegate');
  if (!delegate) {
    return null;
  }
  const name = delegate.displayName ?? delegate.email;
  return isSuggested ? (
    <Tag icon="user-check" tone="tint" label={t('suggestedBy', { name })} />
  ) : (
    <Tag icon="user" tone="info" label={name} accessibilityLabel={t('delegatedTo', { name })} />
  );
}

function ContextTag({ contextId }: { contextId: string }) {
  const { t } = useTranslation('taskRow');
  const context = useRecord('context', contextId);
  if (!context) {
    return null;
  }
  const { name, type } = context;
  const icon = type === 'place' ? 'map-pin' : 'at-sign';
  return <Tag icon={icon} label={name} accessibilityLabel={t('context', { name })} />;
}
