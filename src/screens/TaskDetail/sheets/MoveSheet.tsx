import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { GoalPickerSheet } from '../../../components/GoalPicker/GoalPickerSheet';
import type { SheetStateProps } from '../../../components/Sheet/Sheet';
import { showToast } from '../../../components/Toast/showToast';
import type { Goal, Task } from '../../../domain/records';
import { getAppendedSortIndex } from '../../../domain/tasks/taskOrder';
import { useAppStore } from '../../../hooks/useAppStore';
import { buildCreateGoalMutation } from '../../../redux/mutations/goals';
import { buildUpdateTaskMutation } from '../../../redux/mutations/tasks';
import { selectGoalTasks } from '../../../redux/selectors/goals';
import { selectRecord } from '../../../redux/selectors/records';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import { updateTask } from '../../../redux/thunks/tasks';

/** Moves the task to the end of another goal, a new goal or no goal, with Undo. */
export function MoveSheet({ task, ...sheetProps }: { task: Task } & SheetStateProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const { dispatch, getState } = useAppStore();

  async function moveTask(goalId: string | null, newGoal?: Goal) {
    if (goalId === task.goalId) {
      return;
    }
    const sortIndex = getAppendedSortIndex(selectGoalTasks(getState(), goalId));
    const mutations = [
      ...(newGoal ? [buildCreateGoalMutation(newGoal)] : []),
      buildUpdateTaskMutation(task, { goalId, sortIndex }),
    ];
    if (await dispatch(enqueueMutations(mutations))) {
      const goal = selectRecord(getState(), 'goal', goalId);
      const undo = updateTask(task.id, { goalId: task.goalId, sortIndex: task.sortIndex });
      showToast({
        message: goal ? t('toasts.moved', { title: goal.title }) : t('toasts.removedFromGoal'),
        action: { label: t('common:actions.undo'), onPress: () => void dispatch(undo) },
      });
    }
  }

  return (
    <GoalPickerSheet
      {...sheetProps}
      title={task.title}
      label={t('menu.move')}
      selectedGoalId={task.goalId}
      onSelect={({ goalId, newGoal }) => moveTask(goalId, newGoal)}
    >
      {task.goalId !== null && (
        <Button
          size="medium"
          variant="secondary"
          label={t('people.noGoal')}
          onPress={() => {
            sheetProps.onClose();
            void moveTask(null);
          }}
        />
      )}
    </GoalPickerSheet>
  );
}
