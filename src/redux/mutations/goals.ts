import { chooseSpecies } from '../../domain/garden/chooseSpecies';
import type { Goal } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildUpdatePatch, type Patch } from '../../sync/patches';
import { selectActiveGoals } from '../selectors/goals';
import type { RootState } from '../store';

export type GoalFields = Pick<Goal, 'title' | 'note' | 'species'>;

/** Returns the record that the server will create for these fields. */
export function buildGoal(
  state: RootState,
  fields: Pick<Goal, 'title'> & Partial<GoalFields>,
): Goal {
  const now = new Date().toISOString();
  return {
    id: createId(),
    note: null,
    species: chooseSpecies(selectActiveGoals(state)),
    archived: false,
    lastActivityAt: now,
    createdAt: now,
    version: 1,
    ...fields,
  };
}

/** Returns the part of `goal` that a request carries. */
export function toNewGoal({ id, title, note, species }: Goal) {
  return { id, title, note, species };
}

export function buildCreateGoalMutation(goal: Goal): Mutation {
  return {
    request: { operation: 'createGoal', body: toNewGoal(goal) },
    patches: [buildCreatePatch('goal', goal)],
    subject: goal.title,
    typedText: joinTypedText(goal),
  };
}

export function buildUpdateGoalMutation(goal: Goal, fields: Partial<GoalFields>): Mutation {
  return {
    request: { operation: 'updateGoal', path: { id: goal.id }, body: fields },
    edit: { type: 'goal', id: goal.id, fields },
    patches: [buildUpdatePatch('goal', goal.id, fields), ...buildActivityPatches(goal.id)],
    subject: goal.title,
    typedText: joinTypedText(fields),
  };
}

/** Any change to a goal, its tasks or their comments counts as activity, offline too. */
export function buildActivityPatches(goalId: string | null | undefined): Patch[] {
  const lastActivityAt = new Date().toISOString();
  return goalId ? [buildUpdatePatch('goal', goalId, { lastActivityAt })] : [];
}

function joinTypedText({ title, note }: Partial<GoalFields>): string {
  return [title, note].filter(Boolean).join('\n');
}
