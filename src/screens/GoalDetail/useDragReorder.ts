import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import type { Task } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { reorderTask } from '../../redux/thunks/goals';

const SCROLL_IDLE_TIMEOUT_MS = 150;
const VERTICAL_ACTIVATION_OFFSET = 5;

/** Returns the list's drag props, and `isScrolling`, which rows check when a touch starts. */
export function useDragReorder(openTasks: readonly Task[]) {
  const dispatch = useAppDispatch();
  const [dropCount, setDropCount] = useState(0);
  const lastScrollTimestamp = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(() => lastScrollTimestamp.set(Date.now()));
  const isScrolling = useCallback(
    () => Date.now() - lastScrollTimestamp.get() < SCROLL_IDLE_TIMEOUT_MS,
    [lastScrollTimestamp],
  );
  // Horizontal movement is left to the system's back gesture.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-VERTICAL_ACTIVATION_OFFSET, VERTICAL_ACTIVATION_OFFSET]),
    [],
  );

  async function dropTask({ from, to }: ReorderableListReorderEvent) {
    const task = openTasks[from];
    if (task) {
      await dispatch(reorderTask(task.id, to));
    }
    // Rows keep their drag offsets until the list renders, also after a drop that wrote nothing.
    setDropCount((count) => count + 1);
  }

  const onReorder = (event: ReorderableListReorderEvent) => void dropTask(event);
  return { dragProps: { panGesture, onScroll, onReorder, extraData: dropCount }, isScrolling };
}
