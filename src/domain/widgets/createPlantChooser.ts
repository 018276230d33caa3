import type { CalendarDate } from '../dates/calendarDate';
import { summarizeGoal, type PlantStage } from '../garden/summarizeGoal';
import type { Goal, Task } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';
import { WIDGET_PLANT_LIMIT } from './widgetSnapshot';

export interface ChosenPlant {
  goal: Goal;
  stage: PlantStage;
  isWilted: boolean;
}

/**
 * Returns a function that chooses at most `WIDGET_PLANT_LIMIT` of `goals` for a date, preferring
 * wilted ones and keeping their order. Their tasks are read once, not once per date.
 */
export function createPlantChooser(
  goals: readonly Goal[],
  getGoalTasks: (goal: Goal) => readonly Task[],
  today: CalendarDate,
): (date: CalendarDate) => ChosenPlant[] {
  const candidates = goals.map((goal) => {
    const goalTasks = getGoalTasks(goal);
    const { stage } = summarizeGoal(goal, goalTasks, today);
    return { goal, stage, firstDueTask: findFirstDueTask(goalTasks) };
  });

  return (date) => {
    const plants = candidates.map(({ goal, stage, firstDueTask }) => {
      // A goal has an overdue task exactly when its first due task is overdue.
      const { wiltReason } = summarizeGoal(goal, firstDueTask ? [firstDueTask] : [], date);
      return { goal, stage, isWilted: wiltReason !== null };
    });
    const chosenPlants = [
      ...plants.filter(({ isWilted }) => isWilted),
      ...plants.filter(({ isWilted }) => !isWilted),
    ].slice(0, WIDGET_PLANT_LIMIT);
    return plants.filter((plant) => chosenPlants.includes(plant));
  };
}

/** Returns the open task with the earliest due date. */
function findFirstDueTask(tasks: readonly Task[]): Task | undefined {
  let firstTask: Task | undefined;
  for (const task of tasks) {
    if (task.dueAt && isTaskOpen(task) && (!firstTask?.dueAt || task.dueAt < firstTask.dueAt)) {
      firstTask = task;
    }
  }
  return firstTask;
}
