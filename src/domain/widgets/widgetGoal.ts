import { toCalendarDate } from '../dates/calendarDate';
import { summarizeGoal, type PlantStage } from '../garden/summarizeGoal';
import { findNextAction } from '../next/rankTasks';
import type { Goal, Task } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';

/** What the widgets need of a goal's tasks. None of it depends on the date. */
export interface WidgetGoal {
  goal: Goal;
  stage: PlantStage;
  /** The open task with the earliest due date. */
  firstDueTask: Task | undefined;
  nextAction: Task | undefined;
}

export function buildWidgetGoal(goal: Goal, goalTasks: readonly Task[]): WidgetGoal {
  return {
    goal,
    stage: summarizeGoal(goal, goalTasks, toCalendarDate(goal.lastActivityAt)).stage,
    firstDueTask: findFirstDueTask(goalTasks),
    nextAction: findNextAction(goalTasks),
  };
}

function findFirstDueTask(tasks: readonly Task[]): Task | undefined {
  let firstTask: Task | undefined;
  for (const task of tasks) {
    if (task.dueAt && isTaskOpen(task) && (!firstTask?.dueAt || task.dueAt < firstTask.dueAt)) {
      firstTask = task;
    }
  }
  return firstTask;
}
