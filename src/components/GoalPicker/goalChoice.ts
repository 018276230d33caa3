import type { Goal } from '../../domain/records';
import { foldText } from '../../domain/text/foldText';
import { toSingleLine } from '../../domain/text/toSingleLine';
import { buildGoal } from '../../redux/mutations/goals';
import { selectActiveGoals } from '../../redux/selectors/goals';
import type { RootState } from '../../redux/store';

export interface GoalChoice {
  goalId: string;
  /** Set when the user named a new goal. The caller creates it. */
  newGoal?: Goal;
}

/** Chooses the active goal whose title is `text`, or else a new goal with that title. */
export function chooseGoalByTitle(state: RootState, text: string): GoalChoice {
  const title = toSingleLine(text);
  const goal = selectActiveGoals(state).find((entry) => foldText(entry.title) === foldText(title));
  if (goal) {
    return { goalId: goal.id };
  }
  const newGoal = buildGoal(state, { title });
  return { goalId: newGoal.id, newGoal };
}
