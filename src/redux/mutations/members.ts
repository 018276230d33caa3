import type { Block, Task } from '../../domain/records';
import type { ShareChoices } from '../../domain/sharing/shareChoices';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildDeletePatch } from '../../sync/patches';
import { selectRecords } from '../selectors/records';
import type { RootState } from '../store';

const TASK_CHILD_TYPES = ['comment', 'followUp', 'notification', 'suggestion'] as const;

/** Has no patches: nobody appears to have gained or lost the task until the server confirms it. */
export function buildSetMembersMutation(task: Task, choices: ShareChoices): Mutation {
  return {
    request: { operation: 'setTaskMembers', path: { id: task.id }, body: choices },
    edit: { type: 'task', id: task.id, fields: {} },
    patches: [],
    subject: task.title,
    requiresReviewOnConflict: true,
  };
}

/** Returns the arguments of `buildSetMembersMutation`, or null for any other mutation. */
export function getShareRequest({
  request,
}: Mutation): { taskId: string; choices: ShareChoices } | null {
  if (request.operation !== 'setTaskMembers') {
    return null;
  }
  const { members, sharedCommentIds = [] } = request.body;
  return { taskId: request.path.id, choices: { members, sharedCommentIds } };
}

export function buildLeaveTaskMutation(
  state: RootState,
  task: Task,
  { blocksCreator }: { blocksCreator: boolean },
): Mutation {
  const block: Block | undefined = blocksCreator
    ? {
        id: createId(),
        userId: task.creatorId,
        displayName: task.creatorName,
        email: task.creatorEmail,
      }
    : undefined;
  return {
    request: { operation: 'leaveTask', path: { id: task.id }, body: { blockId: block?.id } },
    patches: [
      buildDeletePatch('task', task.id),
      ...TASK_CHILD_TYPES.flatMap((type) =>
        selectRecords(state, type)
          .filter(({ taskId }) => taskId === task.id)
          .map(({ id }) => buildDeletePatch(type, id)),
      ),
      ...(block ? [buildCreatePatch('block', block)] : []),
    ],
    subject: task.title,
  };
}

export function buildDeleteBlockMutation({ id, displayName, email }: Block): Mutation {
  return {
    request: { operation: 'deleteBlock', path: { id } },
    patches: [buildDeletePatch('block', id)],
    subject: displayName ?? email,
  };
}
