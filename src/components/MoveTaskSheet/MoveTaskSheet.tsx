import { useTranslation } from 'react-i18next';
import type { Goal, Task } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { selectRecord } from '../../redux/selectors/records';
import { moveTaskToGoal } from '../../redux/thunks/goals';
import { updateTask } from '../../redux/thunks/tasks';
import { Button } from '../Button/Button';
import { GoalPickerSheet } from '../GoalPicker/GoalPickerSheet';
import type { SheetStateProps } from '../Sheet/Sheet';

export interface MoveTaskSheetProps extends SheetStateProps {
  task: Task;
}

/** Moves `task` to the end of another goal, or out of its goal. Undo restores its goal and order. */
export function MoveTaskSheet({ task, ...sheetProps }: MoveTaskSheetProps) {
  const { t } = useTranslation('garden');
  const store = useAppStore();
  const writeWithUndo = useUndoableWrite();

  function moveTask(goalId: string | null, newGoal?: Goal) {
    if (goalId === task.goalId) {
      return;
    }
    const goal = newGoal ?? selectRecord(store.getState(), 'goal', goalId);
    void writeWithUndo(
      goal ? t('toasts.moved', { title: goal.title }) : t('toasts.movedOut'),
      moveTaskToGoal(task, goalId, newGoal),
      updateTask(task.id, { goalId: task.goalId, sortIndex: task.sortIndex }),
    );
  }

  return (
    <GoalPickerSheet
      {...sheetProps}
      title={task.title}
      label={t('detail.moveToGoal')}
      selectedGoalId={task.goalId}
      onSelect={({ goalId, newGoal }) => moveTask(goalId, newGoal)}
    >
      {task.goalId !== null && (
        <Button
          label={t('detail.noGoal')}
          variant="secondary"
          size="medium"
          onPress={() => {
            sheetProps.onClose();
            moveTask(null);
          }}
        />
      )}
    </GoalPickerSheet>
  );
}
