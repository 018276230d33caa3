import { useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Task } from '../../domain/records';
import type { GoalRow } from './goalRows';

type ScrollFailure = Parameters<NonNullable<FlatListProps<GoalRow>['onScrollToIndexFailed']>>[0];

/** Returns list props that reveal a task appended to `openTasks` while the user is typing. */
export function useScrollToAddedTask(openTasks: readonly Task[]) {
  const ref = useRef<FlatList<GoalRow>>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const previousCountRef = useRef(openTasks.length);

  function onContentSizeChange() {
    if (isKeyboardVisible && openTasks.length > previousCountRef.current) {
      ref.current?.scrollToIndex({ index: openTasks.length - 1, viewPosition: 1 });
    }
    previousCountRef.current = openTasks.length;
  }

  /** The row is not measured yet, so its offset is estimated. */
  function onScrollToIndexFailed({ index, averageItemLength }: ScrollFailure) {
    ref.current?.scrollToOffset({ offset: (index + 1) * averageItemLength });
  }

  return { ref, onContentSizeChange, onScrollToIndexFailed };
}
