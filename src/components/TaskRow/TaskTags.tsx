import { useTranslation } from 'react-i18next';
import { getDelegateName } from '../../domain/conversation/participants';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { getTaskRole } from '../../domain/permissions/taskPermissions';
import type { Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { truncateText } from '../../domain/text/truncateText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { useFormatters } from '../../i18n';
import { selectUserId } from '../../redux/selectors/session';
import { DueDateTag } from '../DueDateTag/DueDateTag';
import { Tag } from '../Tag/Tag';
import { UrgencyTag } from '../UrgencyTag/UrgencyTag';
import { WrapRow } from '../WrapRow/WrapRow';
import { styles } from './TaskRow.styles';

/** A longer title would take a line of its own on every task of the goal. */
const MAX_GOAL_TITLE_LENGTH = 22;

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
          label={truncateText(goal.title, MAX_GOAL_TITLE_LENGTH)}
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

  const name = getDelegateName(task);
  if (name === null) {
    return null;
  }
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
  // The icons of calendar and person contexts would look like the due date's and the delegate's.
  const icon = type === 'place' ? 'map-pin' : 'at-sign';
  return <Tag icon={icon} label={name} accessibilityLabel={t('context', { name })} />;
}
