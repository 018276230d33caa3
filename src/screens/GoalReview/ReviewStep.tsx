import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { DatePickerSheet } from '../../components/DatePickerSheet/DatePickerSheet';
import { GoalHero } from '../../components/GoalHero/GoalHero';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { TaskRow } from '../../components/TaskRow/TaskRow';
import { Text } from '../../components/Text/Text';
import type { Goal, Task } from '../../domain/records';
import { canBeNextAction, isTaskOverdue } from '../../domain/tasks/taskStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useRescheduleTasks } from '../../hooks/useRescheduleTasks';
import { useToday } from '../../hooks/useToday';
import { selectGoalTaskGroups, selectReviewReason } from '../../redux/selectors/goals';
import { styles } from './GoalReview.styles';
import { ReviewActions } from './ReviewActions';

interface ReviewStepProps {
  goal: Goal;
  onAdvance: () => void;
}

/** One goal with its overdue tasks, or else its next action, and the buttons that resolve it. */
export function ReviewStep({ goal, onAdvance }: ReviewStepProps) {
  const { t } = useTranslation('garden');
  const rescheduleTasks = useRescheduleTasks('dueAt');
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowWindow();
  const today = useToday();
  const reason = useAppSelector((state) => selectReviewReason(state, goal, today));
  const openTasks = useAppSelector((state) => selectGoalTaskGroups(state, goal.id).open);
  const [reschedulingTasks, setReschedulingTasks] = useState<Task[]>([]);
  const overdueTasks = openTasks.filter((task) => isTaskOverdue(task, today));
  const isOverdue = overdueTasks.length > 0;
  const tasks = isOverdue ? overdueTasks : openTasks.filter(canBeNextAction).slice(0, 1);
  const prompt = reason ?? 'resolved';

  const header = (
    <View style={styles.header}>
      <GoalHero goal={goal} isAnimated={isFocused} isNoteHidden={isNarrow} />
      <View aria-live="polite" style={styles.prompt}>
        <SectionHeader size="large" title={t(`review.prompts.${prompt}.title`)} />
        <Text color="textMuted">{t(`review.prompts.${prompt}.message`)}</Text>
      </View>
      {overdueTasks.length > 1 && (
        <Button
          label={t('review.rescheduleAll')}
          icon="calendar-days"
          variant="outline"
          size="medium"
          onPress={() => setReschedulingTasks(overdueTasks)}
        />
      )}
      {!isOverdue && tasks.length > 0 && <SectionHeader title={t('review.nextAction')} />}
    </View>
  );

  function renderTask({ item: task }: { item: Task }) {
    return (
      <TaskRow taskId={task.id} isGoalHidden style={styles.row}>
        {isOverdue && (
          <Button
            label={t('review.reschedule')}
            accessibilityLabel={t('review.rescheduleNamed', { title: task.title })}
            icon="calendar-clock"
            variant="tint"
            size="small"
            onPress={() => setReschedulingTasks([task])}
            style={styles.rescheduleButton}
          />
        )}
      </TaskRow>
    );
  }

  return (
    <>
      <FlashList
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={renderTask}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
      <ReviewActions goal={goal} reason={reason} onAdvance={onAdvance} />
      <DatePickerSheet
        isOpen={reschedulingTasks.length > 0}
        value={reschedulingTasks[0]?.dueAt ?? null}
        minDate={today}
        onSelect={(dueAt) => rescheduleTasks(reschedulingTasks, dueAt)}
        onClear={() => rescheduleTasks(reschedulingTasks, null)}
        onClose={() => setReschedulingTasks([])}
      />
    </>
  );
}
