import type { Comment, Task, TaskMember } from '../records';

export type TaskRole = 'creator' | TaskMember['role'];

type TaskWithRoles = Pick<Task, 'creatorId' | 'delegateId'>;

/** Every role may also read, comment, and keep its own contexts and follow-ups. Members may leave. */
const PERMITTED_ROLES = {
  /** Title, due date, status, goal and order. */
  editDetails: ['creator'],
  /** Urgency, next update and the guided update. */
  reportProgress: ['creator', 'delegate'],
  checkOthersComments: ['creator', 'delegate'],
  manageMembers: ['creator'],
  nudge: ['creator', 'delegate'],
  suggestCompletion: ['delegate'],
  decideSuggestion: ['creator'],
} satisfies Record<string, TaskRole[]>;

export type TaskAction = keyof typeof PERMITTED_ROLES;

/** `userId` must be able to see `task`, which holds for every task on the user's device. */
export function getTaskRole(task: TaskWithRoles, userId: string): TaskRole {
  if (task.creatorId === userId) {
    return 'creator';
  }
  return task.delegateId === userId ? 'delegate' : 'reader';
}

/** Decides which controls are enabled. The server enforces the same table. */
export function hasPermission(task: TaskWithRoles, userId: string, action: TaskAction): boolean {
  const permittedRoles: TaskRole[] = PERMITTED_ROLES[action];
  return permittedRoles.includes(getTaskRole(task, userId));
}

/** Editing includes deleting, and adding or removing the checkbox. */
export function canEditComment(comment: Pick<Comment, 'authorId'>, userId: string): boolean {
  return comment.authorId === userId;
}

export function canCheckComment(
  task: TaskWithRoles,
  comment: Pick<Comment, 'authorId'>,
  userId: string,
): boolean {
  return canEditComment(comment, userId) || hasPermission(task, userId, 'checkOthersComments');
}
