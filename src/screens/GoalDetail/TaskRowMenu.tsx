import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet/ActionSheet';
import { MoveTaskSheet } from '../../components/MoveTaskSheet/MoveTaskSheet';
import type { Task } from '../../domain/records';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useReorderActions } from './useReorderActions';

interface TaskRowMenuProps {
  /** The menu is open while this is the id of one of `openTasks`. */
  taskId: string | null;
  openTasks: readonly Task[];
  onClose: () => void;
}

export function TaskRowMenu({ taskId, openTasks, onClose }: TaskRowMenuProps) {
  const [movingTask, setMovingTask] = useState<Task | null>(null);
  const index = openTasks.findIndex(({ id }) => id === taskId);
  const task = openTasks[index];
  return (
    <>
      {task && (
        <TaskActionSheet
          task={task}
          index={index}
          isLast={index === openTasks.length - 1}
          onMove={() => setMovingTask(task)}
          onClose={onClose}
        />
      )}
      {movingTask && <MoveTaskSheet isOpen task={movingTask} onClose={() => setMovingTask(null)} />}
    </>
  );
}

interface TaskActionSheetProps {
  task: Task;
  index: number;
  isLast: boolean;
  onMove: () => void;
  onClose: () => void;
}

function TaskActionSheet({ task, index, isLast, onMove, onClose }: TaskActionSheetProps) {
  const { t } = useTranslation('garden');
  const { archiveTask } = useTaskActions();
  const actions: SheetAction[] = [
    ...useReorderActions(task.id, index, isLast),
    { label: t('detail.moveToGoal'), icon: 'sprout', onPress: onMove },
    { label: t('detail.archiveTask'), icon: 'archive', onPress: () => void archiveTask(task) },
  ];
  return <ActionSheet isOpen title={task.title} actions={actions} onClose={onClose} />;
}
