import { ApiError } from '../common/api-error.js';
import type { MemberRole } from '../common/enums.js';

export type TaskRole = 'creator' | MemberRole;

/** Every role may also read, comment, and keep its own contexts and follow-ups. */
const PERMITTED_ROLES = {
  /** Title, due date, status, goal and order. */
  editDetails: ['creator'],
  /** Urgency, next update and the guided update. */
  reportProgress: ['creator', 'delegate'],
  checkOthersComments: ['creator', 'delegate'],
  manageMembers: ['creator'],
  leave: ['delegate', 'reader'],
  nudge: ['creator', 'delegate'],
  suggestCompletion: ['delegate'],
  decideSuggestion: ['creator'],
} satisfies Record<string, TaskRole[]>;

export type TaskAction = keyof typeof PERMITTED_ROLES;

export function assertPermission(role: TaskRole, action: TaskAction): void {
  const permittedRoles: TaskRole[] = PERMITTED_ROLES[action];
  if (!permittedRoles.includes(role)) {
    throw new ApiError('forbidden', `The role ${role} lacks the permission ${action}.`);
  }
}

export function assertAuthor(comment: { authorId: string | null }, userId: string): void {
  if (comment.authorId !== userId) {
    throw new ApiError('forbidden', 'Only the author may edit or delete a comment.');
  }
}
