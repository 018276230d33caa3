import { generateKeyBetween } from 'fractional-indexing';
import type { Task } from '../records';

type OrderedTask = Pick<Task, 'id' | 'sortIndex'>;

/** Orders a goal's tasks. The id breaks the tie when two devices chose the same `sortIndex`. */
export function compareTaskOrder(first: OrderedTask, second: OrderedTask): number {
  if (first.sortIndex !== second.sortIndex) {
    return first.sortIndex < second.sortIndex ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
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
