import { DAY_MS } from '../../common/clock.js';
import { shortenText } from '../shorten-text.js';
import type { Comment, SummaryRequest, Task, TaskThread } from '../summarizer.js';
import { parseCommitments, parseRequests, type ParsedRequest } from './parse-requests.js';
import {
  ACCEPTANCE_PATTERN,
  DEFERRAL_PATTERN,
  FULFILMENT_PATTERN,
  RETRACTION_PATTERN,
} from './patterns.js';
import { isAddressedTo, isInformative } from './words.js';

const MAX_TEXT_LENGTH = 160;

/** An older promise is assumed to be kept, and an older statement to be known. */
const MAX_RECENT_COMMENT_AGE_MS = 14 * DAY_MS;

type User = SummaryRequest['user'];

/** Something in a comment that waits for the user. */
export interface OpenItem {
  kind: 'checkbox' | 'commitment' | ParsedRequest['kind'];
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

function isRecent({ createdAt }: Comment, today: string): boolean {
  return Date.parse(today) - Date.parse(createdAt) <= MAX_RECENT_COMMENT_AGE_MS;
}

function formatRequest({ text, antecedent }: ParsedRequest): string {
  return antecedent ? `${text} (“${antecedent}”)` : text;
}

function findCheckboxItems(comment: Comment, task: Task, user: User): OpenItem[] {
  const addressee =
    comment.visibility === 'private' ? 'user' : getAddressee(comment.body, task, user);
  const isForUser = addressee === 'user' || (addressee === 'anyone' && isAssignee(task, user.id));
  if (comment.checked || !isForUser) return [];
  const authorName = comment.authorId === user.id ? '' : comment.authorName;
  const request = parseRequests(comment.body, authorName).find(({ kind }) => kind === 'request');
  return [{ kind: 'checkbox', text: request ? formatRequest(request) : comment.body, comment }];
}

/** "Will do" and "Let me check" are replies, but settle nothing. */
function isPromise({ body }: Comment, { kind }: ParsedRequest): boolean {
  const isAcceptance = kind !== 'question' && ACCEPTANCE_PATTERN.test(body.trim());
  return (isAcceptance || DEFERRAL_PATTERN.test(body)) && !FULFILMENT_PATTERN.test(body);
}

function findRequestItems(
  comment: Comment,
  { task, allComments }: TaskThread,
  { user, today }: SummaryRequest,
): OpenItem[] {
  const requests = parseRequests(comment.body, comment.authorName);
  if (requests.length === 0) return [];
  const replies = allComments
    .slice(allComments.indexOf(comment) + 1)
    .filter(({ visibility }) => visibility === 'shared');

  const isSettledBy = (reply: Comment, request: ParsedRequest) =>
    reply.authorId === user.id
      ? !(isRecent(reply, today) && isPromise(reply, request))
      : reply.authorId === comment.authorId && RETRACTION_PATTERN.test(reply.body);

  // What names nobody is for the assignee or, when the assignee asks, for the creator.
  const isDefaultAddressee =
    isAssignee(task, user.id) ||
    (task.creatorId === user.id && comment.authorId === task.delegateId);
  const isTeammateAnswer = ({ authorId, authorName, body }: Comment) =>
    ![comment.authorId, user.id].includes(authorId) &&
    !isAddressedTo(body, user.name) &&
    parseRequests(body, authorName).length === 0;
  const isForUser = ({ kind, sentence }: ParsedRequest) => {
    const sentenceAddressee = getAddressee(sentence, task, user);
    const addressee =
      sentenceAddressee === 'anyone' ? getAddressee(comment.body, task, user) : sentenceAddressee;
    if (addressee !== 'anyone') return addressee === 'user';
    return isDefaultAddressee && !(kind === 'question' && replies.some(isTeammateAnswer));
  };

  const items = requests
    .filter(
      (request) => !replies.some((reply) => isSettledBy(reply, request)) && isForUser(request),
    )
    .map((request) => ({ kind: request.kind, text: formatRequest(request), comment }));
  // One reply answers all of a comment's questions, so they are one item.
  const questions = items.filter(({ kind }) => kind === 'question').map(({ text }) => text);
  const otherItems = items.filter(({ kind }) => kind !== 'question');
  return questions.length === 0
    ? otherItems
    : [...otherItems, { kind: 'question', text: questions.join(' '), comment }];
}

/** Only the user's latest comment of each visibility counts: a later one supersedes a promise. */
function findCommitmentItems(comment: Comment, { allComments }: TaskThread, today: string) {
  const latestComment = allComments.findLast(
    ({ authorId, visibility, actionable }) =>
      authorId === comment.authorId && visibility === comment.visibility && !actionable,
  );
  if (comment !== latestComment || !isRecent(comment, today)) return [];
  return parseCommitments(comment.body).map((text): OpenItem => ({
    kind: 'commitment',
    text,
    comment,
  }));
}

/** Returns the user's open checkboxes, questions, requests and commitments, oldest first. */
export function findOpenItems(thread: TaskThread, request: SummaryRequest): OpenItem[] {
  const items: OpenItem[] = [];
  for (const comment of thread.selectedComments) {
    if (comment.actionable) {
      items.push(...findCheckboxItems(comment, thread.task, request.user));
    } else if (comment.authorId !== request.user.id) {
      items.push(...findRequestItems(comment, thread, request));
    } else if (comment.visibility === 'private' || items.every(({ kind }) => kind === 'checkbox')) {
      // A shared promise after an open request only repeats that request.
      items.push(...findCommitmentItems(comment, thread, request.today));
    }
  }
  return items.map((item) => ({ ...item, text: shortenText(item.text, MAX_TEXT_LENGTH) }));
}

/** Returns the conversation's last shared comment, if it is a teammate's recent, informative one. */
export function findTeammateUpdate(
  { task, allComments }: TaskThread,
  { user, today }: SummaryRequest,
) {
  const comment = allComments.findLast(({ visibility }) => visibility === 'shared');
  if (!comment || comment.authorId === user.id || comment.checked) return undefined;
  const isRelevant =
    isRecent(comment, today) &&
    isInformative(comment.body) &&
    getAddressee(comment.body, task, user) !== 'teammate';
  return isRelevant ? comment : undefined;
}
