import type { Task } from '../records';
import { compareTaskOrder } from './taskOrder';
import { isTaskOpen } from './taskStatus';

export interface TaskGroups {
  /** In the goal's order. */
  open: Task[];
  /** Most recently completed first. */
  done: Task[];
  /** In the goal's order. */
  archived: Task[];
}

export function groupTasksByStatus(tasks: readonly Task[]): TaskGroups {
  return {
    open: tasks.filter(isTaskOpen).sort(compareTaskOrder),
    done: tasks.filter(({ status }) => status === 'done').sort(compareLatestCompletion),
    archived: tasks.filter(({ status }) => status === 'archived').sort(compareTaskOrder),
  };
}

function compareLatestCompletion(first: Task, second: Task): number {
  if (first.completedAt === second.completedAt) {
    return compareTaskOrder(first, second);
  }
  return (first.completedAt ?? '') > (second.completedAt ?? '') ? -1 : 1;
}
