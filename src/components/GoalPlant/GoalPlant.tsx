import type { Goal } from '../../domain/records';
import { useGoalSummary } from '../../hooks/useGoalSummary';
import { Plant, type PlantProps } from '../Plant/Plant';

export interface GoalPlantProps extends Pick<PlantProps, 'size' | 'isAnimated' | 'style'> {
  goal: Goal;
}

/** The plant of `goal`, which springs at each completed task. An archived goal does not wilt. */
export function GoalPlant({ goal, ...props }: GoalPlantProps) {
  const summary = useGoalSummary(goal);
  return (
    <Plant
      // A recycled card must not animate from the previous goal's state.
      key={goal.id}
      {...props}
      species={goal.species}
      stage={summary.stage}
      growthStep={summary.stage + summary.doneCount}
      isWilted={!goal.archived && summary.wiltReason !== null}
    />
  );
}
