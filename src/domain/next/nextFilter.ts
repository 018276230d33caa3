import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { Task, Urgency } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';

export const NEXT_VIEWS = ['mine', 'waiting', 'shared', 'done', 'archived'] as const;

/** Every task belongs to exactly one view. */
export type NextView = (typeof NEXT_VIEWS)[number];

export const TASK_WINDOWS = ['today', '7', '30'] as const;

/** How far ahead a due date may be: today, or at most 7 or 30 days after today. */
export type TaskWindow = (typeof TASK_WINDOWS)[number];

const WINDOW_DAY_COUNTS: Record<TaskWindow, number> = { today: 0, '7': 7, '30': 30 };

/** The `goalId` that matches the tasks without a goal. */
export const NO_GOAL_ID = 'none';

/** A null field matches every task. */
export interface NextFilter {
  view: NextView;
  contextId: string | null;
  goalId: string | null;
  urgency: Urgency | null;
  /** Matches the open tasks that are due within the window, overdue or undated. */
  window: TaskWindow | null;
}

export const DEFAULT_NEXT_FILTER: NextFilter = {
  view: 'mine',
  contextId: null,
  goalId: null,
  urgency: null,
  window: null,
};

export function isClosedView(view: NextView): view is 'done' | 'archived' {
  return view === 'done' || view === 'archived';
}

export function getTaskView(task: Task, userId: string): NextView {
  if (task.status === 'done' || task.status === 'archived') {
    return task.status;
  }
  if ((task.delegateId ?? task.creatorId) === userId) {
    return 'mine';
  }
  return task.creatorId === userId ? 'waiting' : 'shared';
}

/** Returns the tasks that Next lists for `filter`, in their input order. Widgets count the same. */
export function filterTasks(
  tasks: readonly Task[],
  filter: NextFilter,
  userId: string,
  today: CalendarDate,
): Task[] {
  const matchesCriteria = createCriteriaMatcher(filter, today);
  return tasks.filter((task) => getTaskView(task, userId) === filter.view && matchesCriteria(task));
}

/** Returns how many tasks each view would list with the other fields of `filter`. */
export function countTasksByView(
  tasks: readonly Task[],
  filter: NextFilter,
  userId: string,
  today: CalendarDate,
): Record<NextView, number> {
  const matchesCriteria = createCriteriaMatcher(filter, today);
  const counts = { mine: 0, waiting: 0, shared: 0, done: 0, archived: 0 };
  for (const task of tasks.filter(matchesCriteria)) {
    counts[getTaskView(task, userId)] += 1;
  }
  return counts;
}

/** True if `filter` restricts its view by context, goal, urgency or window. */
export function hasCriteria({ contextId, goalId, urgency, window }: NextFilter): boolean {
  return [contextId, goalId, urgency, window].some((value) => value !== null);
}

/** Creates a predicate for every field of `filter` but its view. */
export function createCriteriaMatcher(filter: NextFilter, today: CalendarDate) {
  const { contextId, goalId, urgency } = filter;
  const windowEnd = filter.window && addDays(today, WINDOW_DAY_COUNTS[filter.window]);
  return (task: Task) =>
    (contextId === null || task.contextIds.includes(contextId)) &&
    (goalId === null || (task.goalId ?? NO_GOAL_ID) === goalId) &&
    (urgency === null || task.urgency === urgency) &&
    (windowEnd === null || (isTaskOpen(task) && (task.dueAt ?? today) <= windowEnd));
}
