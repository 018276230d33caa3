import type { Comment } from '../records';
import { hasMember, type MemberChoice, type ShareChoices } from './shareChoices';

export interface ShareSummary {
  delegateEmails: string[];
  readerEmails: string[];
  removedEmails: string[];
  visibleCommentCount: number;
  privateCommentCount: number;
}

/** Returns who will see the task, and how many of `comments`, once `choices` are confirmed. */
export function summarizeShare(
  previousMembers: readonly MemberChoice[],
  { members, sharedCommentIds }: ShareChoices,
  comments: readonly Comment[],
): ShareSummary {
  const listEmails = (role: MemberChoice['role']) =>
    members.filter((member) => member.role === role).map(({ email }) => email);
  const visibleCommentCount = comments.filter(
    ({ id, visibility }) => visibility === 'shared' || sharedCommentIds.includes(id),
  ).length;
  return {
    delegateEmails: listEmails('delegate'),
    readerEmails: listEmails('reader'),
    removedEmails: previousMembers
      .map(({ email }) => email)
      .filter((email) => !hasMember(members, email)),
    visibleCommentCount,
    privateCommentCount: comments.length - visibleCommentCount,
  };
}
