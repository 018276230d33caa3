import { URGENCIES } from '../capture/urgencyWords';
import { compareCreation } from '../compareCreation';
import type { CalendarDate } from '../dates/calendarDate';
import type { Task } from '../records';
import type { Comparator } from '../sortedArray';
import { compareTaskOrder } from '../tasks/taskOrder';
import { canBeNextAction } from '../tasks/taskStatus';

export const DUE_SECTIONS = ['overdue', 'today', 'thisWeek', 'upcoming', 'anyTime'] as const;

export type DueSection = (typeof DUE_SECTIONS)[number];

export interface ReferenceDates {
  today: CalendarDate;
  /** The first date that is no longer in this week. */
  nextWeekStart: CalendarDate;
}

/** Creates the ranking of Next: the most useful action sorts first. */
export function createRankComparator(
  dates: ReferenceDates,
  nextActions: readonly Task[],
): Comparator<Task> {
  const nextActionSet = new Set(nextActions);
  return (first, second) =>
    getSectionIndex(first, dates) - getSectionIndex(second, dates) ||
    URGENCIES.indexOf(first.urgency) - URGENCIES.indexOf(second.urgency) ||
    Number(nextActionSet.has(second)) - Number(nextActionSet.has(first)) ||
    compareStrings(first.dueAt, second.dueAt) ||
    compareStrings(first.sortIndex, second.sortIndex) ||
    compareCreation(first, second);
}

/** Returns the first `limit` of `tasks` in the order of `compare`, in linear time. */
export function findTopTasks(
  tasks: readonly Task[],
  compare: Comparator<Task>,
  limit: number,
): Task[] {
  let topTasks: Task[] = [];
  for (const task of tasks) {
    const lastTask = topTasks[limit - 1];
    if (!lastTask || compare(task, lastTask) < 0) {
      topTasks = [...topTasks, task].sort(compare).slice(0, limit);
    }
  }
  return topTasks;
}

/** Returns an index into `DUE_SECTIONS`. */
export function getSectionIndex({ dueAt }: Task, dates: ReferenceDates): number {
  return DUE_SECTIONS.indexOf(getDueSection(dueAt, dates));
}

export function getDueSection(
  dueAt: CalendarDate | null,
  { today, nextWeekStart }: ReferenceDates,
): DueSection {
  if (dueAt === null) {
    return 'anyTime';
  }
  if (dueAt <= today) {
    return dueAt < today ? 'overdue' : 'today';
  }
  return dueAt < nextWeekStart ? 'thisWeek' : 'upcoming';
}

/** Returns the next action among one goal's tasks: the first open one without a delegate. */
export function findNextAction(goalTasks: readonly Task[]): Task | undefined {
  return findTopTasks(goalTasks.filter(canBeNextAction), compareTaskOrder, 1)[0];
}

function compareStrings(first: string | null, second: string | null): number {
  if (first === second) {
    return 0;
  }
  return (first ?? '') < (second ?? '') ? -1 : 1;
}
