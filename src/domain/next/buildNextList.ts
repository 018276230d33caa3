import type { Task } from '../records';
import { reusePreviousOrder } from '../reusePreviousOrder';
import { filterTasks, type NextFilter } from './nextFilter';
import {
  DUE_SECTIONS,
  rankTasks,
  type DueSection,
  type RankedTask,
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
  /** The ranking of an open view and the dates that it holds for, which a later call can reuse. */
  ranking?: { rankedTasks: RankedTask[]; dates: ReferenceDates };
}

/**
 * `nextActionIds` holds each goal's next action, which does not depend on `filter`.
 * `previousList`, an earlier result for the same view, affects only the speed.
 */
export function buildNextList(
  allTasks: readonly Task[],
  nextActionIds: ReadonlySet<string>,
  filter: NextFilter,
  userId: string,
  dates: ReferenceDates,
  previousList?: NextList,
): NextList {
  const matchingTasks = filterTasks(allTasks, filter, userId, dates.today);
  if (filter.view === 'done' || filter.view === 'archived') {
    const tasks = reusePreviousOrder(matchingTasks, previousList?.tasks ?? []).sort(
      compareClosingTime,
    );
    const taskIds = tasks.map(({ id }) => id);
    const sections = tasks.length > 0 ? [{ name: filter.view, taskIds }] : [];
    return { leadTaskId: null, sections, tasks, actionableCount: 0 };
  }

  const previousRanking =
    previousList?.ranking?.dates === dates ? previousList.ranking.rankedTasks : [];
  const rankedTasks = rankTasks(matchingTasks, nextActionIds, dates, previousRanking);
  const hasLead = filter.view === 'mine' && filter.contextId !== null;
  const sections = DUE_SECTIONS.map((name): NextSection => ({ name, taskIds: [] }));
  const tasks: Task[] = [];
  let leadTaskId: string | null = null;
  let actionableCount = 0;
  for (const { task, sectionIndex } of rankedTasks) {
    const isActionable = task.status === 'open';
    tasks.push(task);
    actionableCount += Number(isActionable);
    if (hasLead && isActionable && leadTaskId === null) {
      leadTaskId = task.id;
    } else {
      sections[sectionIndex]?.taskIds.push(task.id);
    }
  }
  const filledSections = sections.filter(({ taskIds }) => taskIds.length > 0);
  return {
    leadTaskId,
    sections: filledSections,
    tasks,
    actionableCount,
    ranking: { rankedTasks, dates },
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
