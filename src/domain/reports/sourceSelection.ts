import type { Goal, Task } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';

export const MAX_REPORT_SOURCE_COUNT = 50;

const MAX_DATE = '9999-12-31';

export interface SourceGroup {
  /** A goal's id, `noGoal` or `shared`. */
  id: string;
  goal: Goal | null;
  taskIds: string[];
}

/** Groups the open tasks by goal, then the user's own without a goal, then those of others. */
export function groupOpenTasks(
  goals: readonly Goal[],
  tasks: readonly Task[],
  userId: string,
): SourceGroup[] {
  const groups: SourceGroup[] = [
    ...goals.map((goal) => ({ id: goal.id, goal, taskIds: [] })),
    { id: 'noGoal', goal: null, taskIds: [] },
    { id: 'shared', goal: null, taskIds: [] },
  ];
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  for (const task of tasks.filter(isTaskOpen).sort(compareDueDates)) {
    const fallbackId = task.creatorId === userId ? 'noGoal' : 'shared';
    (groupsById.get(task.goalId ?? '') ?? groupsById.get(fallbackId))?.taskIds.push(task.id);
  }
  return groups.filter(({ taskIds }) => taskIds.length > 0);
}

/** Earliest due date first, so that a group over the limit keeps its earliest tasks. */
function compareDueDates(first: Task, second: Task): number {
  const hasSameDate = first.dueAt === second.dueAt;
  const firstKey = hasSameDate ? first.sortIndex : (first.dueAt ?? MAX_DATE);
  const secondKey = hasSameDate ? second.sortIndex : (second.dueAt ?? MAX_DATE);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Adds as many of `ids` as the limit allows. */
export function addSourceIds(selectedIds: readonly string[], ids: readonly string[]) {
  const allIds = [...new Set([...selectedIds, ...ids])];
  return {
    selectedIds: allIds.slice(0, MAX_REPORT_SOURCE_COUNT),
    isTruncated: allIds.length > MAX_REPORT_SOURCE_COUNT,
  };
}
