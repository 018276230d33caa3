import { countDaysBetween, toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import type { Goal, Task } from '../records';
import { isTaskOverdue } from '../tasks/taskStatus';

const MAX_IDLE_DAY_COUNT = 7;

/** 0 is a seedling and 4 is fully grown. */
export type PlantStage = 0 | 1 | 2 | 3 | 4;

export interface GoalSummary {
  doneCount: number;
  /** Archived tasks are not counted. */
  taskCount: number;
  /** `doneCount` divided by `taskCount`, or 0 without tasks. */
  progress: number;
  overdueCount: number;
  idleDayCount: number;
  stage: PlantStage;
  /** Why the plant wilts, or null if it is healthy. */
  wiltReason: 'overdue' | 'idle' | null;
}

export function summarizeGoal(
  goal: Pick<Goal, 'lastActivityAt'>,
  tasks: readonly Pick<Task, 'status' | 'dueAt'>[],
  today: CalendarDate,
): GoalSummary {
  const taskCount = tasks.filter(({ status }) => status !== 'archived').length;
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  const overdueCount = tasks.filter((task) => isTaskOverdue(task, today)).length;
  const idleDayCount = countDaysBetween(toCalendarDate(goal.lastActivityAt), today);
  return {
    doneCount,
    taskCount,
    progress: taskCount === 0 ? 0 : doneCount / taskCount,
    overdueCount,
    idleDayCount,
    stage: getPlantStage(doneCount, taskCount),
    wiltReason: getWiltReason(overdueCount, idleDayCount),
  };
}

/** Stage 0 is a goal without tasks and stage 4 a finished one. Each other stage is a third. */
function getPlantStage(doneCount: number, taskCount: number): PlantStage {
  return taskCount === 0 ? 0 : ((1 + Math.floor((3 * doneCount) / taskCount)) as PlantStage);
}

function getWiltReason(overdueCount: number, idleDayCount: number): GoalSummary['wiltReason'] {
  if (overdueCount > 0) {
    return 'overdue';
  }
  return idleDayCount > MAX_IDLE_DAY_COUNT ? 'idle' : null;
}
