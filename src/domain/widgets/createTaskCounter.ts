import type { CalendarDate } from '../dates/calendarDate';
import { getNextWeekStart } from '../dates/workingWeek';
import { groupBy } from '../groupBy';
import { filterTasks, type NextFilter } from '../next/nextFilter';
import { createRankComparator, findTopTasks } from '../next/rankTasks';
import type { Task, Urgency } from '../records';
import { WIDGET_TASK_LIMIT } from './widgetSnapshot';

interface TaskCounterOptions {
  /** Each goal's next action. */
  nextActions: readonly Task[];
  filter: NextFilter;
  userId: string;
  regionCode: string;
  /** The latest date that the counter is called with. */
  lastDate: CalendarDate;
}

interface CountedTasks {
  getCount: (urgency: Urgency) => number;
  /** The first `WIDGET_TASK_LIMIT` tasks in the order of Next. */
  topTasks: Task[];
}

/**
 * Returns a function that counts the tasks that `filter` matches on a date. Tasks with equal `dueAt`
 * match together and keep their relative rank on every date, so each such group is read only once.
 */
export function createTaskCounter(
  tasks: readonly Task[],
  { nextActions, filter, userId, regionCode, lastDate }: TaskCounterOptions,
): (date: CalendarDate) => CountedTasks {
  const createComparator = (today: CalendarDate) =>
    createRankComparator(
      { today, nextWeekStart: getNextWeekStart(today, regionCode) },
      nextActions,
    );
  const compareOnLastDate = createComparator(lastDate);
  // A task that matches on one date also matches on every later date.
  const tasksByDueDate = groupBy(
    filterTasks(tasks, filter, userId, lastDate),
    ({ dueAt }) => dueAt,
  );
  const groups = Array.from(tasksByDueDate, ([dueAt, groupTasks]) => ({
    dueAt,
    counts: countByUrgency(groupTasks),
    topTasks: findTopTasks(groupTasks, compareOnLastDate, WIDGET_TASK_LIMIT),
  }));
  const allTopTasks = groups.flatMap(({ topTasks }) => topTasks);

  return (date) => {
    const matchingTasks = filterTasks(allTopTasks, filter, userId, date);
    const dueDates = new Set(matchingTasks.map(({ dueAt }) => dueAt));
    const matchingGroups = groups.filter(({ dueAt }) => dueDates.has(dueAt));
    return {
      getCount: (urgency) => matchingGroups.reduce((sum, { counts }) => sum + counts[urgency], 0),
      topTasks: findTopTasks(matchingTasks, createComparator(date), WIDGET_TASK_LIMIT),
    };
  };
}

function countByUrgency(tasks: readonly Task[]): Record<Urgency, number> {
  const counts = { critical: 0, high: 0, normal: 0, low: 0 };
  for (const { urgency } of tasks) {
    counts[urgency] += 1;
  }
  return counts;
}
