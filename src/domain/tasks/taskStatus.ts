import type { CalendarDate } from '../dates/calendarDate';
import type { Task } from '../records';

/** A task whose completion is only suggested still counts as open. */
export function isTaskOpen({ status }: Pick<Task, 'status'>): boolean {
  return status === 'open' || status === 'suggested';
}

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueAt'>, today: CalendarDate): boolean {
  return task.dueAt !== null && task.dueAt < today && isTaskOpen(task);
}

/** A goal's next action is the first of its tasks for which this holds. */
export function canBeNextAction(task: Pick<Task, 'status' | 'delegateId'>): boolean {
  return task.delegateId === null && isTaskOpen(task);
}
