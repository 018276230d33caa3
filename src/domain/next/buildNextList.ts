import type { Task } from '../records';
import { reusePreviousOrder } from '../reusePreviousOrder';
import { filterTasks, type NextFilter } from './nextFilter';
import {
  DUE_SECTIONS,
  findNextActionIds,
  rankTasks,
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
  tasks: Task[];
  /** The tasks with status `open`, which excludes those that await a decision on a suggestion. */
  actionableCount: number;
}

/**
 * `allTasks` is unfiltered, because a goal's next action does not depend on `filter`.
 * `previousTasks`, the `tasks` of an earlier result, affects only the speed.
 */
export function buildNextList(
  allTasks: readonly Task[],
  filter: NextFilter,
  userId: string,
  dates: ReferenceDates,
  previousTasks: readonly Task[] = [],
): NextList {
  const matchingTasks = reusePreviousOrder(
    filterTasks(allTasks, filter, userId, dates.today),
    previousTasks,
  );
  if (filter.view === 'done' || filter.view === 'archived') {
    const tasks = matchingTasks.sort(compareClosingTime);
    const taskIds = tasks.map(({ id }) => id);
    const sections = tasks.length > 0 ? [{ name: filter.view, taskIds }] : [];
    return { leadTaskId: null, sections, tasks, actionableCount: 0 };
  }

  const rankedTasks = rankTasks(matchingTasks, findNextActionIds(allTasks), dates);
  const tasks = rankedTasks.map(({ task }) => task);
  const actionableTasks = tasks.filter(({ status }) => status === 'open');
  const hasLead = filter.view === 'mine' && filter.contextId !== null;
  const leadTask = hasLead ? actionableTasks[0] : undefined;
  const sections = DUE_SECTIONS.map((name): NextSection => ({ name, taskIds: [] }));
  for (const { task, sectionIndex } of rankedTasks) {
    if (task !== leadTask) {
      sections[sectionIndex]?.taskIds.push(task.id);
    }
  }
  return {
    leadTaskId: leadTask?.id ?? null,
    sections: sections.filter(({ taskIds }) => taskIds.length > 0),
    tasks,
    actionableCount: actionableTasks.length,
  };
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
