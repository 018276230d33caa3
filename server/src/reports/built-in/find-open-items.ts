import { shortenText } from '../shorten-text.js';
import type { Comment, SummaryRequest, Task, TaskThread } from '../summarizer.js';
import { isRetraction, parseRequests, type ParsedRequest } from './parse-requests.js';
import { isAddressedTo } from './words.js';

const MAX_TEXT_LENGTH = 160;

type User = SummaryRequest['user'];

/** Something in a comment that waits for the user. */
export interface OpenItem {
  kind: 'checkbox' | ParsedRequest['kind'];
  text: string;
  comment: Comment;
}

function getAddressee(text: string, task: Task, user: User): 'user' | 'teammate' | 'anyone' {
  if (isAddressedTo(text, user.name)) return 'user';
  const names = [task.creatorName, ...task.members.map(({ displayName }) => displayName ?? '')];
  return names.some((name) => isAddressedTo(text, name)) ? 'teammate' : 'anyone';
}

/** The task is the user's to do: they are its delegate, or its creator and it has no delegate. */
export function isAssignee(task: Task, userId: string): boolean {
  return (task.delegateId ?? task.creatorId) === userId;
}

function isUsersCheckbox(comment: Comment, task: Task, user: User): boolean {
  if (comment.visibility === 'private') return true;
  const addressee = getAddressee(comment.body, task, user);
  return addressee === 'user' || (addressee === 'anyone' && isAssignee(task, user.id));
}

function findOpenRequests(comment: Comment, { task, allComments }: TaskThread, user: User) {
  const requests = comment.authorId === user.id ? [] : parseRequests(comment.body);
  if (requests.length === 0) return [];

  const replies = allComments
    .slice(allComments.indexOf(comment) + 1)
    .filter(({ visibility }) => visibility === 'shared');
  const isClosed = replies.some(
    ({ authorId, body }) =>
      authorId === user.id || (authorId === comment.authorId && isRetraction(body)),
  );
  if (isClosed) return [];

  // What names nobody is for the assignee or, when the assignee asks, for the creator.
  const isDefaultAddressee =
    isAssignee(task, user.id) ||
    (task.creatorId === user.id && comment.authorId === task.delegateId);
  const hasTeammateReply = replies.some(({ authorId }) => authorId !== comment.authorId);
  return requests.filter(({ kind, sentence }) => {
    const sentenceAddressee = getAddressee(sentence, task, user);
    const addressee =
      sentenceAddressee === 'anyone' ? getAddressee(comment.body, task, user) : sentenceAddressee;
    if (addressee !== 'anyone') return addressee === 'user';
    return isDefaultAddressee && !(kind === 'question' && hasTeammateReply);
  });
}

/** Returns the user's unticked checkboxes and unanswered questions and requests, oldest first. */
export function findOpenItems(thread: TaskThread, user: User): OpenItem[] {
  return thread.selectedComments.flatMap((comment): OpenItem[] => {
    if (comment.actionable) {
      if (comment.checked || !isUsersCheckbox(comment, thread.task, user)) return [];
      const request = parseRequests(comment.body).find(({ kind }) => kind === 'request');
      const text = shortenText(request?.text ?? comment.body, MAX_TEXT_LENGTH);
      return [{ kind: 'checkbox', text, comment }];
    }
    return findOpenRequests(comment, thread, user).map(({ kind, text }) => ({
      kind,
      text: shortenText(text, MAX_TEXT_LENGTH),
      comment,
    }));
  });
}
