import type { Comment, Suggestion, Task } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildUpdatePatch } from '../../sync/patches';
import { buildNewCommentPatches } from './comments';
import { buildUpdateTaskMutation } from './tasks';

export type SuggestionDecision = Exclude<Suggestion['state'], 'pending'>;

export function buildCreateSuggestionMutation(task: Task, delegateId: string): Mutation {
  const suggestion: Suggestion = {
    id: createId(),
    taskId: task.id,
    delegateId,
    state: 'pending',
    createdAt: new Date().toISOString(),
    decidedAt: null,
  };
  const fields = { status: 'suggested' } as const;
  return {
    request: { operation: 'createSuggestion', path: { id: task.id }, body: { id: suggestion.id } },
    edit: { type: 'task', id: task.id, fields },
    patches: [
      buildCreatePatch('suggestion', suggestion),
      buildUpdatePatch('task', task.id, fields),
    ],
    subject: task.title,
  };
}

/** `comment`, which must be shared, explains the decision in the same write. */
export function buildDecideSuggestionMutation(
  task: Task,
  suggestion: Suggestion,
  state: SuggestionDecision,
  comment?: Comment,
): Mutation {
  const { edit, patches } = buildUpdateTaskMutation(task, {
    status: state === 'accepted' ? 'done' : 'open',
  });
  return {
    request: {
      operation: 'updateSuggestion',
      path: { id: suggestion.id },
      body: { state, comment: comment && { id: comment.id, body: comment.body } },
    },
    edit,
    patches: [
      ...patches,
      buildUpdatePatch('suggestion', suggestion.id, { state, decidedAt: new Date().toISOString() }),
      ...(comment ? buildNewCommentPatches(task, comment) : []),
    ],
    subject: task.title,
    typedText: comment?.body,
  };
}
