import type { Task } from '../records';
import { findPrefixLength, insertSorted, removeSorted, type Comparator } from '../sortedArray';
import {
  createCriteriaMatcher,
  filterTasks,
  hasCriteria,
  isClosedView,
  type NextFilter,
  type NextView,
} from './nextFilter';
import {
  createRankComparator,
  DUE_SECTIONS,
  getSectionIndex,
  type DueSection,
  type ReferenceDates,
} from './rankTasks';

export interface NextSection {
  name: DueSection | 'done' | 'archived';
  taskIds: string[];
}

export interface NextList {
  /** The most useful action in the applied context. It is not repeated in `sections`. */
  leadTaskId: string | null;
  /** The sections that have tasks, in display order. */
  sections: NextSection[];
  /** Every matching task in rank order, the lead included. */
  tasks: readonly Task[];
  /** The tasks with status `open`, which excludes those that await a decision on a suggestion. */
  actionableCount: number;
}

/** Returns the part of a view's order that depends on each task alone, so that it can be kept. */
export function getViewComparator(view: NextView, dates: ReferenceDates): Comparator<Task> {
  return isClosedView(view) ? compareClosingTime : createRankComparator(dates, []);
}

/**
 * `viewTasks` are the tasks of `filter.view`, sorted by `getViewComparator`. `nextActions` holds
 * each goal's next action, which does not depend on `filter`.
 */
export function buildNextList(
  viewTasks: readonly Task[],
  nextActions: readonly Task[],
  filter: NextFilter,
  userId: string,
  dates: ReferenceDates,
): NextList {
  const matchingTasks = hasCriteria(filter)
    ? viewTasks.filter(createCriteriaMatcher(filter, dates.today))
    : viewTasks;
  if (isClosedView(filter.view)) {
    const taskIds = matchingTasks.map(({ id }) => id);
    const sections = taskIds.length > 0 ? [{ name: filter.view, taskIds }] : [];
    return { leadTaskId: null, sections, tasks: matchingTasks, actionableCount: 0 };
  }

  const matchingActions = filterTasks(nextActions, filter, userId, dates.today);
  const tasks = insertSorted(
    removeSorted(matchingTasks, matchingActions, getViewComparator(filter.view, dates)),
    matchingActions,
    createRankComparator(dates, matchingActions),
  );
  const actionableTasks = tasks.filter(({ status }) => status === 'open');
  const hasLead = filter.view === 'mine' && filter.contextId !== null;
  const leadTask = hasLead ? actionableTasks[0] : undefined;
  return {
    leadTaskId: leadTask?.id ?? null,
    sections: splitSections(leadTask ? tasks.filter((task) => task !== leadTask) : tasks, dates),
    tasks,
    actionableCount: actionableTasks.length,
  };
}

function splitSections(rankedTasks: readonly Task[], dates: ReferenceDates): NextSection[] {
  const findSectionStart = (index: number) =>
    findPrefixLength(rankedTasks, (task) => getSectionIndex(task, dates) < index);
  return DUE_SECTIONS.map((name, index) => ({
    name,
    taskIds: rankedTasks
      .slice(findSectionStart(index), findSectionStart(index + 1))
      .map(({ id }) => id),
  })).filter(({ taskIds }) => taskIds.length > 0);
}

/** Orders done or archived tasks newest first. */
function compareClosingTime(first: Task, second: Task): number {
  const firstTime = first.completedAt ?? first.updatedAt;
  const secondTime = second.completedAt ?? second.updatedAt;
  if (firstTime !== secondTime) {
    return firstTime > secondTime ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}
