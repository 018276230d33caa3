import type { CalendarDate } from '../dates/calendarDate';
import { summarizeGoal, type PlantStage } from '../garden/summarizeGoal';
import type { Goal } from '../records';
import type { WidgetGoal } from './widgetGoal';
import { WIDGET_PLANT_LIMIT } from './widgetSnapshot';

export interface ChosenPlant {
  goal: Goal;
  stage: PlantStage;
  isWilted: boolean;
}

/** Returns at most `WIDGET_PLANT_LIMIT` of `goals` in their order, preferring those wilted on `date`. */
export function choosePlants(goals: readonly WidgetGoal[], date: CalendarDate): ChosenPlant[] {
  const plants = goals.map(({ goal, stage, firstDueTask }) => {
    // A goal has an overdue task exactly when its first due task is overdue.
    const { wiltReason } = summarizeGoal(goal, firstDueTask ? [firstDueTask] : [], date);
    return { goal, stage, isWilted: wiltReason !== null };
  });
  const chosenPlants = [
    ...plants.filter(({ isWilted }) => isWilted),
    ...plants.filter(({ isWilted }) => !isWilted),
  ].slice(0, WIDGET_PLANT_LIMIT);
  return plants.filter((plant) => chosenPlants.includes(plant));
}
