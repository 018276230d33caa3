import type { Goal } from '../../domain/records';

export interface GoalChoice {
  goalId: string;
  /** Set when the user named a new goal. The caller creates it. */
  newGoal?: Goal;
}
