import type { Task } from '../records';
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
  taskCount: number;
  /** The tasks with status `open`, which excludes those that await a decision on a suggestion. */
  actionableCount: number;
}

/** `tasks` must be all tasks, because a goal's next action does not depend on `filter`. */
export function buildNextList(
  tasks: readonly Task[],
  filter: NextFilter,
  userId: string,
  dates: ReferenceDates,
): NextList {
  const matchingTasks = filterTasks(tasks, filter, userId, dates.today);
  const taskCount = matchingTasks.length;
  if (filter.view === 'done' || filter.view === 'archived') {
    const taskIds = matchingTasks.sort(compareClosingTime).map(({ id }) => id);
    const sections = taskCount > 0 ? [{ name: filter.view, taskIds }] : [];
    return { leadTaskId: null, sections, taskCount, actionableCount: 0 };
  }

  const rankedTasks = rankTasks(matchingTasks, findNextActionIds(tasks), dates);
  const actionableTasks = rankedTasks.filter(({ task }) => task.status === 'open');
  const hasLead = filter.view === 'mine' && filter.contextId !== null;
  const leadTask = hasLead ? actionableTasks[0]?.task : undefined;
  const sections = DUE_SECTIONS.map((name): NextSection => ({ name, taskIds: [] }));
  for (const { task, sectionIndex } of rankedTasks) {
    if (task !== leadTask) {
      sections[sectionIndex]?.taskIds.push(task.id);
    }
  }
  return {
    leadTaskId: leadTask?.id ?? null,
    sections: sections.filter(({ taskIds }) => taskIds.length > 0),
    taskCount,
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
