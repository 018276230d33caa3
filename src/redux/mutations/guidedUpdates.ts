import type { Schedule } from '../../domain/conversation/guidedUpdate';
import type { Comment, Task } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import { buildCreateCommentMutation, toNewComment } from './comments';
import { buildUpdateTaskMutation } from './tasks';

/**
 * Writes `fields` and `comment`, at least one of them present, in one request. After a 409 they
 * are sent separately, so that the comment is posted even if the fields conflict.
 */
export function buildGuidedUpdateMutation(
  task: Task,
  fields: Partial<Schedule>,
  comment?: Comment,
): Mutation {
  const fieldsMutation = buildUpdateTaskMutation(task, fields);
  const parts = [
    ...(comment ? [buildCreateCommentMutation(task, comment)] : []),
    ...(Object.keys(fields).length > 0 ? [fieldsMutation] : []),
  ];
  return {
    request: {
      operation: 'createGuidedUpdate',
      path: { id: task.id },
      body: { ...fields, comment: comment && toNewComment(comment) },
    },
    edit: fieldsMutation.edit,
    patches: parts.flatMap(({ patches }) => patches),
    subject: task.title,
    typedText: comment?.body,
    conflictFallbacks: parts,
  };
}
