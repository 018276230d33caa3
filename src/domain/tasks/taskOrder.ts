import { generateKeyBetween } from 'fractional-indexing';
import type { Task } from '../records';

type OrderedTask = Pick<Task, 'id' | 'sortIndex'>;

/**
 * Returns `sortIndex` extended by the id, which is again a fractional index. Two devices can choose
 * the same `sortIndex`; their order keys still differ, so a third task fits between them.
 */
function getOrderKey({ id, sortIndex }: OrderedTask): string {
  // The leading 0 keeps the key next to `sortIndex`. A valid key cannot end in 0.
  return `${sortIndex}0${id.replace(/-/g, '')}1`;
}

/** Orders a goal's tasks by their order keys. */
export function compareTaskOrder(first: OrderedTask, second: OrderedTask): number {
  const isIdRelevant =
    first.sortIndex.startsWith(second.sortIndex) || second.sortIndex.startsWith(first.sortIndex);
  if (isIdRelevant) {
    return getOrderKey(first) < getOrderKey(second) ? -1 : 1;
  }
  return first.sortIndex < second.sortIndex ? -1 : 1;
}

/** Returns a `sortIndex` after that of every task in `tasks`. */
export function getAppendedSortIndex(tasks: readonly OrderedTask[]): string {
  let lastSortIndex: string | null = null;
  for (const { sortIndex } of tasks) {
    if (lastSortIndex === null || sortIndex > lastSortIndex) {
      lastSortIndex = sortIndex;
    }
  }
  return generateKeyBetween(lastSortIndex, null);
}

/** Returns the `sortIndex` that moves the task with `taskId` to `toIndex` of `orderedTasks`. */
export function getMovedSortIndex(
  orderedTasks: readonly OrderedTask[],
  taskId: string,
  toIndex: number,
): string {
  const otherTasks = orderedTasks.filter(({ id }) => id !== taskId);
  const previousTask = otherTasks[toIndex - 1];
  const nextTask = otherTasks[toIndex];
  const lowerBound = previousTask ? getOrderKey(previousTask) : null;
  let sortIndex = generateKeyBetween(lowerBound, nextTask ? getOrderKey(nextTask) : null);
  // A result that is a prefix of the upper bound can pass that bound once `taskId` extends it.
  while (nextTask && compareTaskOrder({ id: taskId, sortIndex }, nextTask) > 0) {
    sortIndex = generateKeyBetween(lowerBound, sortIndex);
  }
  return sortIndex;
}
