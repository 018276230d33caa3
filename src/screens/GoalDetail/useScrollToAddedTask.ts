import { useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { TaskGroups } from '../../domain/tasks/groupTasks';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsRecordPending } from '../../redux/selectors/sync';
import type { GoalRow } from './goalRows';

type ScrollFailure = Parameters<NonNullable<FlatListProps<GoalRow>['onScrollToIndexFailed']>>[0];

/** The delay before each attempt, in which the list mounts and measures new rows. */
const LAYOUT_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 20;

/** Returns list props that scroll to a task added on this device, but not to one that is pulled. */
export function useScrollToAddedTask({ open, done, archived }: TaskGroups) {
  const store = useAppStore();
  const ref = useRef<FlatList<GoalRow>>(null);
  const didScrollFailRef = useRef(false);
  const taskCount = open.length + done.length + archived.length;
  const previousTaskCountRef = useRef(taskCount);
  const lastIndex = open.length - 1;
  const lastTaskId = open[lastIndex]?.id;

  useEffect(() => {
    const hasNewTask = taskCount > previousTaskCountRef.current;
    previousTaskCountRef.current = taskCount;
    if (!hasNewTask || !lastTaskId || !selectIsRecordPending(store.getState(), lastTaskId)) {
      return;
    }
    let attemptCount = 0;
    const timer = setInterval(() => {
      attemptCount += 1;
      didScrollFailRef.current = false;
      ref.current?.scrollToIndex({ index: lastIndex, viewPosition: 1 });
      if (!didScrollFailRef.current || attemptCount === MAX_ATTEMPT_COUNT) {
        clearInterval(timer);
      }
    }, LAYOUT_DELAY_MS);
    return () => clearInterval(timer);
  }, [lastIndex, lastTaskId, store, taskCount]);

  /** `scrollToIndex` calls this synchronously if the row is not measured. Scrolling mounts more. */
  function onScrollToIndexFailed({ highestMeasuredFrameIndex }: ScrollFailure) {
    didScrollFailRef.current = true;
    ref.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
  }

  return { ref, onScrollToIndexFailed };
}
