import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../components/Icon/Icon';
import { TaskRow } from '../../components/TaskRow/TaskRow';
import { Touchable } from '../../components/Touchable/Touchable';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { styles } from './GoalDetail.styles';
import { TaskNotes } from './TaskNotes';
import { useReorderActions } from './useReorderActions';

const DRAG_DELAY_MS = 220;

interface OpenTaskRowProps {
  taskId: string;
  index: number;
  isLast: boolean;
  isScrolling: () => boolean;
  onOpenMenu: (taskId: string) => void;
}

/** A task with its notes and a handle. Holding the handle drags the row; tapping it opens the menu. */
export const OpenTaskRow = memo(function OpenTaskRow({
  taskId,
  index,
  isLast,
  isScrolling,
  onOpenMenu,
}: OpenTaskRowProps) {
  const { t } = useTranslation('garden');
  const { haptics } = useServices();
  const task = useRecord('task', taskId);
  const startDrag = useReorderableDrag();
  const reorderActions = useReorderActions(taskId, index, isLast);
  const didTouchStopScrollRef = useRef(false);
  if (!task) {
    return null;
  }

  function handleLongPress() {
    if (!didTouchStopScrollRef.current && !isScrolling()) {
      haptics.playEffect('selection');
      startDrag();
    }
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    reorderActions.find(({ name }) => name === nativeEvent.actionName)?.onPress();
  }

  return (
    <TaskRow
      taskId={taskId}
      isGoalHidden
      accessibilityActions={reorderActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runAccessibilityAction}
      endAccessory={
        <Touchable
          aria-label={t('detail.taskOptions', { title: task.title })}
          accessibilityHint={t('detail.dragHint')}
          delayLongPress={DRAG_DELAY_MS}
          feedback="dim"
          onPressIn={() => {
            didTouchStopScrollRef.current = isScrolling();
          }}
          onLongPress={handleLongPress}
          onPress={() => onOpenMenu(taskId)}
          style={styles.handle}
        >
          <Icon name="grip-vertical" size={20} color="textMuted" />
        </Touchable>
      }
      style={styles.row}
    >
      <TaskNotes task={task} />
    </TaskRow>
  );
});
