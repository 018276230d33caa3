import { useTranslation } from 'react-i18next';
import type { Goal, Task } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { selectRecord } from '../../redux/selectors/records';
import { moveTaskToGoal } from '../../redux/thunks/goals';
import { updateTask } from '../../redux/thunks/tasks';
import { Button } from '../Button/Button';
import { GoalPickerSheet } from '../GoalPicker/GoalPickerSheet';
import type { SheetStateProps } from '../Sheet/Sheet';
import { showToast } from '../Toast/showToast';

export interface MoveTaskSheetProps extends SheetStateProps {
  task: Task;
}

/** Moves `task` to the end of another goal, or out of its goal. Undo restores its goal and order. */
export function MoveTaskSheet({ task, ...sheetProps }: MoveTaskSheetProps) {
  const { t } = useTranslation(['garden', 'common']);
  const store = useAppStore();

  async function moveTask(goalId: string | null, newGoal?: Goal) {
    if (goalId === task.goalId || !(await store.dispatch(moveTaskToGoal(task, goalId, newGoal)))) {
      return;
    }
    const goal = selectRecord(store.getState(), 'goal', goalId);
    const undo = updateTask(task.id, { goalId: task.goalId, sortIndex: task.sortIndex });
    showToast({
      message: goal ? t('toasts.moved', { title: goal.title }) : t('toasts.movedOut'),
      action: { label: t('common:actions.undo'), onPress: () => void store.dispatch(undo) },
    });
  }

  return (
    <GoalPickerSheet
      {...sheetProps}
      title={task.title}
      label={t('detail.moveToGoal')}
      selectedGoalId={task.goalId}
      onSelect={({ goalId, newGoal }) => void moveTask(goalId, newGoal)}
    >
      {task.goalId !== null && (
        <Button
          label={t('detail.noGoal')}
          variant="secondary"
          size="medium"
          onPress={() => {
            sheetProps.onClose();
            void moveTask(null);
          }}
        />
      )}
    </GoalPickerSheet>
  );
}
