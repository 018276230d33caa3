import type { Comment, Task } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  type Patch,
} from '../../sync/patches';
import { selectUser, selectUserId } from '../selectors/session';
import type { RootState } from '../store';
import { buildActivityPatches } from './goals';

type NewCommentFields = Pick<Comment, 'taskId' | 'body' | 'visibility'> &
  Partial<Pick<Comment, 'actionable' | 'createdAt'>>;

/** Returns the record that the server will create for these fields. */
export function buildComment(state: RootState, fields: NewCommentFields): Comment {
  const now = new Date().toISOString();
  return {
    id: createId(),
    authorId: selectUserId(state),
    authorName: selectUser(state)?.displayName ?? '',
    actionable: false,
    checked: false,
    createdAt: now,
    sharedAt: fields.visibility === 'shared' ? now : null,
    editedAt: null,
    version: 1,
    ...fields,
  };
}

/** Returns the part of `comment` that a request carries. */
export function toNewComment({ id, body, visibility, actionable }: Comment) {
  return { id, body, visibility, actionable };
}

/** The local effect of adding `comment` to `task`, by whichever request. */
export function buildNewCommentPatches(task: Task, comment: Comment): Patch[] {
  const isLatest = comment.createdAt > (task.latestCommentAt ?? '');
  return [
    buildCreatePatch('comment', comment),
    ...(isLatest
      ? [buildUpdatePatch('task', task.id, { latestCommentAt: comment.createdAt })]
      : []),
    ...buildActivityPatches(task.goalId),
  ];
}

export function buildCreateCommentMutation(task: Task, comment: Comment): Mutation {
  return {
    request: { operation: 'createComment', path: { id: task.id }, body: toNewComment(comment) },
    patches: buildNewCommentPatches(task, comment),
    subject: task.title,
    typedText: comment.body,
  };
}

export type CommentChanges = Partial<Pick<Comment, 'body' | 'actionable' | 'checked'>>;

export function buildUpdateCommentMutation(
  task: Task,
  comment: Comment,
  fields: CommentChanges,
): Mutation {
  return {
    request: { operation: 'updateComment', path: { id: comment.id }, body: fields },
    edit: { type: 'comment', id: comment.id, fields },
    patches: [
      buildUpdatePatch('comment', comment.id, {
        ...fields,
        ...(fields.body !== undefined && { editedAt: new Date().toISOString() }),
        ...(fields.actionable === false && { checked: false }),
      }),
      ...buildActivityPatches(task.goalId),
    ],
    subject: task.title,
    typedText: fields.body,
  };
}

/** Sends no version, so that a teammate who checks the comment meanwhile does not block this. */
export function buildDeleteCommentMutation(task: Task, comment: Comment): Mutation {
  return {
    request: { operation: 'deleteComment', path: { id: comment.id } },
    patches: [buildDeletePatch('comment', comment.id), ...buildActivityPatches(task.goalId)],
    subject: task.title,
  };
}
