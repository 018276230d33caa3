import type { Goal } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { selectGoalSummary } from '../../redux/selectors/goals';
import { Plant } from '../Plant/Plant';

/** The plant of `goal`, as the Garden shows it today. */
export function GoalPlant({ goal, size }: { goal: Goal; size: number }) {
  const today = useToday();
  const { stage, wiltReason } = useAppSelector((state) => selectGoalSummary(state, goal, today));
  return <Plant species={goal.species} stage={stage} isWilted={wiltReason !== null} size={size} />;
}
