import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { IconButton } from '../../../components/IconButton/IconButton';
import { URGENCY_TONES } from '../../../components/UrgencyTag/urgencyTones';
import { WrapRow } from '../../../components/WrapRow/WrapRow';
import { isTaskOpen, isTaskOverdue } from '../../../domain/tasks/taskStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectContexts } from '../../../redux/selectors/contexts';
import { useTaskPermissions } from '../../../hooks/useTaskPermissions';
import type { TaskSummaryProps } from './TaskSummary';
import { styles } from './TaskSummary.styles';

/** The task's fields as chips. Those that the user's role cannot change are disabled. */
export function TaskFields({ task, onOpenSheet }: TaskSummaryProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const { formatDate, formatShortDate, formatList } = useFormatters();
  const today = useToday();
  const isPermitted = useTaskPermissions(task);
  const canReportProgress = isPermitted('reportProgress');
  const contextNames = useAppSelector(selectContexts)
    .filter(({ id }) => task.contextIds.includes(id))
    .map(({ name }) => name);
  const { urgency, dueAt, nextUpdateAt } = task;
  const urgencyLabel = t(`common:urgency.${urgency}`);
  const isUrgent = urgency === 'high' || urgency === 'critical';
  const isOverdue = isTaskOverdue(task, today);
  const dueLabelKey = isOverdue ? 'common:dates.overdueLabel' : 'common:dates.dueLabel';
  return (
    <WrapRow gap={8} style={styles.fields}>
      <Chip
        icon="flag"
        tone={isUrgent && canReportProgress ? URGENCY_TONES[urgency] : undefined}
        label={urgencyLabel}
        accessibilityLabel={t('common:urgency.label', { urgency: urgencyLabel })}
        isDisabled={!canReportProgress}
        onPress={() => onOpenSheet('urgency')}
      />
      <Chip
        icon="calendar"
        tone={isOverdue ? 'danger' : undefined}
        label={dueAt ? formatShortDate(dueAt) : t('common:datePicker.noDate')}
        accessibilityLabel={t(dueLabelKey, {
          date: dueAt ? formatDate(dueAt) : t('common:datePicker.noDate'),
        })}
        isDisabled={!isPermitted('editDetails')}
        onPress={() => onOpenSheet('dueDate')}
      />
      {nextUpdateAt && (
        <Chip
          icon="calendar-clock"
          tone={isTaskOpen(task) && nextUpdateAt < today ? 'warning' : undefined}
          label={t('fields.nextUpdateValue', { date: formatShortDate(nextUpdateAt) })}
          isDisabled={!canReportProgress}
          onPress={() => onOpenSheet('nextUpdate')}
        />
      )}
      {contextNames.length > 0 && (
        <Chip
          icon="at-sign"
          label={formatList(contextNames)}
          accessibilityLabel={t('fields.contextsValue', { names: formatList(contextNames) })}
          onPress={() => onOpenSheet('contexts')}
        />
      )}
      {canReportProgress && isTaskOpen(task) && (
        <UpdateButton onPress={() => onOpenSheet('guidedUpdate')} />
      )}
    </WrapRow>
  );
}

function UpdateButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('conversation');
  const props = {
    icon: 'refresh-cw',
    label: t('update.open'),
    onPress,
    style: styles.update,
  } as const;
  return useIsNarrowWindow() ? (
    <IconButton {...props} variant="tint" />
  ) : (
    <Chip {...props} tone="tint" />
  );
}
