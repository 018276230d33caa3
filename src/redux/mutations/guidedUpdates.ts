import type { Schedule } from '../../domain/conversation/guidedUpdate';
import type { Comment, Task } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import { buildCreateCommentMutation, toNewComment } from './comments';
import { buildUpdateTaskMutation } from './tasks';

/**
 * Writes `fields` and `comment`, at least one of them present, in one request. After a 409 the
 * comment and each field are sent separately, so that only a conflicting field is dropped.
 */
export function buildGuidedUpdateMutation(
  task: Task,
  fields: Partial<Schedule>,
  comment?: Comment,
): Mutation {
  const parts = [
    ...(comment ? [buildCreateCommentMutation(task, comment)] : []),
    ...Object.entries(fields).map(([name, value]) =>
      buildUpdateTaskMutation(task, { [name]: value }),
    ),
  ];
  return {
    request: {
      operation: 'createGuidedUpdate',
      path: { id: task.id },
      body: { ...fields, comment: comment && toNewComment(comment) },
    },
    edit: { type: 'task', id: task.id, fields },
    patches: parts.flatMap(({ patches }) => patches),
    subject: task.title,
    typedText: comment?.body,
    conflictFallbacks: parts,
  };
}
