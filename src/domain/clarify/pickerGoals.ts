import type { Goal } from '../records';

const MAX_PICKER_GOAL_COUNT = 7;

type PickerGoal = Pick<Goal, 'id' | 'lastActivityAt'>;

export function compareRecentActivity(first: PickerGoal, second: PickerGoal): number {
  return Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt);
}

/**
 * Returns the goals that the picker's grid shows, in the order of `goals`: those in `pinnedIds`,
 * then the most recently active, up to `MAX_PICKER_GOAL_COUNT`.
 */
export function choosePickerGoals<Candidate extends PickerGoal>(
  goals: readonly Candidate[],
  pinnedIds: readonly string[] = [],
): Candidate[] {
  const getRank = ({ id }: Candidate) => (pinnedIds.includes(id) ? 0 : 1);
  const chosenGoals = [...goals]
    .sort(
      (first, second) => getRank(first) - getRank(second) || compareRecentActivity(first, second),
    )
    .slice(0, MAX_PICKER_GOAL_COUNT);
  return goals.filter((goal) => chosenGoals.includes(goal));
}
