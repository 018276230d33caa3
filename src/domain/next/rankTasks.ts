import { URGENCIES } from '../capture/urgencyWords';
import { compareCreation } from '../compareCreation';
import type { CalendarDate } from '../dates/calendarDate';
import type { Task } from '../records';
import { compareTaskOrder } from '../tasks/taskOrder';
import { canBeNextAction } from '../tasks/taskStatus';

export const DUE_SECTIONS = ['overdue', 'today', 'thisWeek', 'upcoming', 'anyTime'] as const;

export type DueSection = (typeof DUE_SECTIONS)[number];

export interface ReferenceDates {
  today: CalendarDate;
  /** The first date that is no longer in this week. */
  nextWeekStart: CalendarDate;
}

export interface RankedTask {
  task: Task;
  /** An index into `DUE_SECTIONS`. */
  sectionIndex: number;
  /** An index into `URGENCIES`, which starts with the most urgent. */
  urgencyIndex: number;
  isNextAction: boolean;
}

/** The ranking of Next: the most useful action sorts first. */
function compareRank(first: RankedTask, second: RankedTask): number {
  return (
    first.sectionIndex - second.sectionIndex ||
    first.urgencyIndex - second.urgencyIndex ||
    Number(second.isNextAction) - Number(first.isNextAction) ||
    compareStrings(first.task.dueAt, second.task.dueAt) ||
    compareStrings(first.task.sortIndex, second.task.sortIndex) ||
    compareCreation(first.task, second.task)
  );
}

/** With more changed tasks than this, sorting is faster than inserting each one. */
const MAX_INSERTION_COUNT = 20;

/** `previousRanking`, an earlier result for the same `dates`, affects only the speed. */
export function rankTasks(
  tasks: readonly Task[],
  nextActionIds: ReadonlySet<string>,
  dates: ReferenceDates,
  previousRanking: readonly RankedTask[] = [],
): RankedTask[] {
  const changedTasks = new Set(tasks);
  const ranking = previousRanking.filter(
    ({ task, isNextAction }) =>
      isNextAction === nextActionIds.has(task.id) && changedTasks.delete(task),
  );
  const additions = Array.from(changedTasks, (task) => toRankedTask(task, nextActionIds, dates));
  if (additions.length > MAX_INSERTION_COUNT) {
    return ranking.concat(additions).sort(compareRank);
  }
  for (const addition of additions) {
    const index = ranking.findIndex((rankedTask) => compareRank(addition, rankedTask) < 0);
    ranking.splice(index === -1 ? ranking.length : index, 0, addition);
  }
  return ranking;
}

/** Returns the first `limit` tasks of `rankTasks`, in linear time. */
export function findTopTasks(
  tasks: readonly Task[],
  nextActionIds: ReadonlySet<string>,
  dates: ReferenceDates,
  limit: number,
): Task[] {
  let topTasks: RankedTask[] = [];
  for (const task of tasks) {
    const rankedTask = toRankedTask(task, nextActionIds, dates);
    const lastTask = topTasks[limit - 1];
    if (!lastTask || compareRank(rankedTask, lastTask) < 0) {
      topTasks = [...topTasks, rankedTask].sort(compareRank).slice(0, limit);
    }
  }
  return topTasks.map(({ task }) => task);
}

function toRankedTask(
  task: Task,
  nextActionIds: ReadonlySet<string>,
  dates: ReferenceDates,
): RankedTask {
  return {
    task,
    sectionIndex: DUE_SECTIONS.indexOf(getDueSection(task.dueAt, dates)),
    urgencyIndex: URGENCIES.indexOf(task.urgency),
    isNextAction: nextActionIds.has(task.id),
  };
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

/** Returns the id of each goal's next action: its first open task without a delegate. */
export function findNextActionIds(tasks: readonly Task[]): Set<string> {
  const tasksByGoalId = new Map<string, Task>();
  for (const task of tasks) {
    if (task.goalId !== null && canBeNextAction(task)) {
      const firstTask = tasksByGoalId.get(task.goalId);
      if (!firstTask || compareTaskOrder(task, firstTask) < 0) {
        tasksByGoalId.set(task.goalId, task);
      }
    }
  }
  return new Set(Array.from(tasksByGoalId.values(), ({ id }) => id));
}

function compareStrings(first: string | null, second: string | null): number {
  if (first === second) {
    return 0;
  }
  return (first ?? '') < (second ?? '') ? -1 : 1;
}
