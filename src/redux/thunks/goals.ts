import type { Goal } from '../../domain/records';
import {
  buildCreateGoalMutation,
  buildGoal,
  buildUpdateGoalMutation,
  type GoalFields,
} from '../mutations/goals';
import type { AppThunk } from '../store';
import { enqueueMutations } from './outbox';

/**
 * Creates a goal from `fields`, or sends those that differ from `initialGoal`. Resolves with the
 * resulting goal, or with null if storage failed.
 */
export function saveGoal(fields: GoalFields, initialGoal?: Goal): AppThunk<Promise<Goal | null>> {
  return async (dispatch, getState) => {
    if (!initialGoal) {
      const goal = buildGoal(getState(), fields);
      return (await dispatch(enqueueMutations([buildCreateGoalMutation(goal)]))) ? goal : null;
    }
    const changes = Object.entries(fields).filter(
      ([name, value]) => value !== initialGoal[name as keyof GoalFields],
    );
    const mutation = buildUpdateGoalMutation(initialGoal, Object.fromEntries(changes));
    const isStored = changes.length === 0 || (await dispatch(enqueueMutations([mutation])));
    return isStored ? { ...initialGoal, ...fields } : null;
  };
}
