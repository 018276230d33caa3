import { randomUUID } from 'node:crypto';
import type { Comment, Task, TaskThread } from '../../src/reports/summarizer.js';

const CREATED_AT = '2027-03-09T09:00:00.000Z';

/** An author, a body and further fields. A person's id is their name. */
export type CommentInput = [string, string, Partial<Comment>?];

/** Builds a selected task of Maya's, which Kenji and Lucía read. Its id is its title. */
export function buildThread(
  title: string,
  fields: Partial<Task> = {},
  inputs: CommentInput[] = [],
): TaskThread {
  const { creatorId = 'Maya', delegateId = null } = fields;
  const memberIds = new Set(['Maya', 'Kenji', 'Lucía', delegateId ?? creatorId]);
  memberIds.delete(creatorId);
  const task: Task = {
    id: title,
    title,
    creatorId,
    creatorName: creatorId,
    creatorEmail: 'creator@example.com',
    delegateId,
    members: [...memberIds].map((userId) => ({
      userId,
      displayName: userId,
      email: 'member@example.com',
      role: userId === delegateId ? 'delegate' : 'reader',
      addedAt: CREATED_AT,
    })),
    goalId: null,
    archivedWithGoal: false,
    status: 'open',
    urgency: 'normal',
    dueAt: null,
    nextUpdateAt: null,
    contextIds: [],
    sortIndex: 'a0',
    latestCommentAt: null,
    completedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    version: 1,
    ...fields,
  };
  const comments = inputs.map(([author, body, commentFields]): Comment => ({
    id: randomUUID(),
    taskId: title,
    authorId: author,
    authorName: author,
    body,
    visibility: 'shared',
    actionable: false,
    checked: false,
    createdAt: CREATED_AT,
    sharedAt: CREATED_AT,
    editedAt: null,
    version: 1,
    ...commentFields,
  }));
  return {
    task,
    goalTitle: null,
    isTaskSelected: true,
    allComments: comments,
    selectedComments: comments,
  };
}
