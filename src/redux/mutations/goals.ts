import { chooseSpecies } from '../../domain/garden/chooseSpecies';
import type { Goal, Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { createId } from '../../sync/createId';
import type { Mutation, OutboxItem } from '../../sync/mutation';
import { buildCreatePatch, buildUpdatePatch, type Patch } from '../../sync/patches';
import { selectActiveGoals, selectGoalTasks } from '../selectors/goals';
import { selectPendingItems } from '../selectors/sync';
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

/** Archives `goal` with its open tasks, or restores it with the tasks archived that way. */
export function buildSetGoalArchivedMutation(
  state: RootState,
  goal: Goal,
  archived: boolean,
): Mutation {
  const now = new Date().toISOString();
  const affectedTasks = selectGoalTasks(state, goal.id).filter((task) =>
    archived ? isTaskOpen(task) : task.archivedWithGoal,
  );
  const pendingItems = selectPendingItems(state);
  return {
    request: { operation: 'updateGoal', path: { id: goal.id }, body: { archived } },
    edit: { type: 'goal', id: goal.id, fields: { archived } },
    patches: [
      buildUpdatePatch('goal', goal.id, { archived, lastActivityAt: now }),
      ...affectedTasks.map((task) =>
        buildUpdatePatch('task', task.id, {
          status: archived ? 'archived' : 'open',
          archivedWithGoal: archived,
          updatedAt: now,
          version: task.version + countQueuedEdits(pendingItems, task) + 1,
        }),
      ),
    ],
    subject: goal.title,
  };
}

/** Counts the edits that will each raise `task.version` when the server accepts them. */
function countQueuedEdits(pendingItems: readonly OutboxItem[], task: Task): number {
  return pendingItems.filter(
    ({ mutation, base }) => mutation.edit?.id === task.id && base?.version === task.version,
  ).length;
}

/** Records activity on `goal` without changing it. */
export function buildGoalCheckInMutation(goal: Goal): Mutation {
  return {
    request: { operation: 'createGoalCheckIn', path: { id: goal.id } },
    patches: buildActivityPatches(goal.id),
    subject: goal.title,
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

/** It has no patch, because the server keeps a goal that has gained tasks. */
export function buildDeleteEmptyGoalMutation({ id, title }: Goal): Mutation {
  return { request: { operation: 'deleteEmptyGoal', path: { id } }, patches: [], subject: title };
}
