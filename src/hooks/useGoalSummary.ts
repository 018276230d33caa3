import { shallowEqual } from 'react-redux';
import type { GoalSummary } from '../domain/garden/summarizeGoal';
import type { Goal } from '../domain/records';
import { selectGoalSummary } from '../redux/selectors/goals';
import { useAppSelector } from './useAppStore';
import { useToday } from './useToday';

/** Returns the progress and health of `goal`, recomputed at local midnight too. */
export function useGoalSummary(goal: Goal): GoalSummary {
  const today = useToday();
  return useAppSelector((state) => selectGoalSummary(state, goal, today), shallowEqual);
}
