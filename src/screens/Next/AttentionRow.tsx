import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerSheet } from '../../components/DatePickerSheet/DatePickerSheet';
import { getDelegateName } from '../../domain/conversation/participants';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import type { AttentionKind } from '../../domain/next/findAttentionItems';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFollowUpActions } from '../../hooks/useFollowUpActions';
import { useRecord } from '../../hooks/useRecord';
import { useRescheduleTasks, type TaskDateField } from '../../hooks/useRescheduleTasks';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectUserId } from '../../redux/selectors/session';
import { AttentionCard } from './AttentionCard';

interface RecordProps {
  id: string;
}

/** One item that needs attention, with the button that handles it. */
export const AttentionRow = memo(function AttentionRow({
  kind,
  id,
}: RecordProps & { kind: AttentionKind }) {
  switch (kind) {
    case 'inboxItem':
      return <DueItemRow id={id} />;
    case 'followUp':
      return <DueFollowUpRow id={id} />;
    case 'suggestion':
      return <SuggestionRow id={id} />;
    // The key keeps a recycled row from opening its sheet for another task.
    case 'missedUpdate':
      return <MissedDateRow key={id} id={id} field="nextUpdateAt" />;
    case 'overdueDelegated':
      return <MissedDateRow key={id} id={id} field="dueAt" />;
  }
});

function DueItemRow({ id }: RecordProps) {
  const { t } = useTranslation('next');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const item = useRecord('inboxItem', id);
  const capture = item && getItemCapture(item);
  if (!capture?.dueAt) {
    return null;
  }
  const openClarify = () => navigation.navigate('Clarify', { itemId: id });
  return (
    <AttentionCard
      icon="inbox"
      tone="warning"
      title={capture.title}
      reason={t('attention.inboxItem', { date: formatShortDate(capture.dueAt) })}
      onPress={openClarify}
      actionLabel={t('attention.clarify')}
      onAction={openClarify}
    />
  );
}

function DueFollowUpRow({ id }: RecordProps) {
  const { t } = useTranslation(['next', 'common']);
  const { formatDateTime } = useFormatters();
  const { completeFollowUp } = useFollowUpActions();
  const navigation = useNavigation();
  const followUp = useRecord('followUp', id);
  const task = useRecord('task', followUp?.taskId);
  if (!followUp || !task) {
    return null;
  }

  return (
    <AttentionCard
      icon="alarm-clock"
      tone="info"
      title={task.title}
      reason={t('attention.followUp', { date: formatDateTime(followUp.remindAt) })}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      actionLabel={t('common:actions.done')}
      onAction={() => void completeFollowUp(task, followUp)}
    />
  );
}

function SuggestionRow({ id }: RecordProps) {
  const { t } = useTranslation('next');
  const navigation = useNavigation();
  const { completeTask } = useTaskActions();
  const task = useRecord('task', id);
  if (!task) {
    return null;
  }
  return (
    <AttentionCard
      icon="user-check"
      tone="tint"
      title={task.title}
      reason={t('attention.suggestion', { name: getDelegateName(task) })}
      onPress={() => navigation.navigate('TaskDetail', { taskId: id })}
      actionLabel={t('attention.accept')}
      onAction={() => void completeTask(task)}
    />
  );
}

function MissedDateRow({ id, field }: RecordProps & { field: TaskDateField }) {
  const { t } = useTranslation('next');
  const { formatShortDate } = useFormatters();
  const rescheduleTasks = useRescheduleTasks(field);
  const navigation = useNavigation();
  const today = useToday();
  const userId = useAppSelector(selectUserId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const task = useRecord('task', id);
  const missedDate = task?.[field];
  if (!task || !missedDate) {
    return null;
  }

  const isDelegated = task.delegateId !== null && task.delegateId !== userId;
  const updateKey = isDelegated ? 'missedUpdate' : 'ownUpdate';
  const reasonKey = field === 'dueAt' ? 'overdueDelegated' : updateKey;
  const date = formatShortDate(missedDate);
  return (
    <>
      <AttentionCard
        icon={field === 'dueAt' ? 'calendar-x' : 'calendar-clock'}
        tone={field === 'dueAt' ? 'danger' : 'warning'}
        title={task.title}
        reason={t(`attention.${reasonKey}`, { name: getDelegateName(task), date })}
        onPress={() => navigation.navigate('TaskDetail', { taskId: id })}
        actionLabel={t('attention.newDate')}
        onAction={() => setIsSheetOpen(true)}
      />
      <DatePickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={field === 'nextUpdateAt' ? t('attention.nextUpdate') : undefined}
        value={missedDate}
        minDate={today}
        onSelect={(newDate) => rescheduleTasks([task], newDate)}
        onClear={() => rescheduleTasks([task], null)}
      />
    </>
  );
}
