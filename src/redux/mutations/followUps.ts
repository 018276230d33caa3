import type { FollowUp, Task } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from '../../sync/patches';

export function buildCreateFollowUpMutation(task: Task, remindAt: string): Mutation {
  const id = createId();
  return {
    request: { operation: 'createFollowUp', path: { id: task.id }, body: { id, remindAt } },
    patches: [buildCreatePatch('followUp', { id, taskId: task.id, remindAt, done: false })],
    subject: task.title,
  };
}

export function buildUpdateFollowUpMutation(
  task: Task,
  { id }: FollowUp,
  fields: Partial<Pick<FollowUp, 'remindAt' | 'done'>>,
): Mutation {
  return {
    request: { operation: 'updateFollowUp', path: { id }, body: fields },
    patches: [buildUpdatePatch('followUp', id, fields)],
    subject: task.title,
  };
}

export function buildDeleteFollowUpMutation(task: Task, { id }: FollowUp): Mutation {
  return {
    request: { operation: 'deleteFollowUp', path: { id } },
    patches: [buildDeletePatch('followUp', id)],
    subject: task.title,
  };
}
