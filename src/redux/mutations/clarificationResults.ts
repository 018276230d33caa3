import { fitTitle } from '../../domain/clarify/fitTitle';
import { joinLines, readItemFields, type ItemFields } from '../../domain/clarify/itemFields';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getReturnDate } from '../../domain/inbox/inboxItem';
import { TEXT_LIMITS } from '../../domain/limits';
import type { Clarification, InboxItem, NewClarification, Task } from '../../domain/records';
import { formatAbsoluteDate } from '../../i18n/formatAbsoluteDate';
import { i18n } from '../../i18n/i18n';
import { buildCreatePatch, buildUpdatePatch, type Patch } from '../../sync/patches';
import { selectRecord } from '../selectors/records';
import type { RootState } from '../store';
import { buildComment, buildNewCommentPatches } from './comments';
import { buildActivityPatches, buildGoal, toNewGoal } from './goals';
import { buildTask, toNewTask } from './tasks';

type OmitIdentity<Body> = Body extends unknown ? Omit<Body, 'id' | 'clarifiedAt'> : never;

/** What one outcome makes of one item. */
export interface OutcomeResult {
  body: OmitIdentity<NewClarification>;
  clarificationFields: Partial<Clarification>;
  patches: Patch[];
}

/** Omits contexts that were deleted after the capture, for which the server would refuse. */
function readFields(state: RootState, item: InboxItem): ItemFields {
  const fields = readItemFields(item);
  const contextIds = fields.contextIds.filter((id) => selectRecord(state, 'context', id));
  return { ...fields, contextIds };
}

function buildPrivateComment(state: RootState, item: InboxItem, taskId: string, body: string) {
  return buildComment(state, { taskId, body, visibility: 'private', createdAt: item.capturedAt });
}

/** Returns the attributes that a goal has no field for, as lines of its note. */
function describeAttributes(state: RootState, { dueAt, urgency, contextIds }: ItemFields) {
  return joinLines([
    dueAt ? i18n.t('dates.dueLabel', { date: formatAbsoluteDate(dueAt) }) : '',
    urgency === 'normal' ? '' : i18n.t('urgency.label', { urgency: i18n.t(`urgency.${urgency}`) }),
    contextIds.map((id) => `@${selectRecord(state, 'context', id)?.name}`).join(' '),
  ]);
}

interface TaskOptions extends Pick<Task, 'goalId' | 'sortIndex'> {
  outcome: 'task' | 'completed';
  createdGoalId: string | null;
}

export function buildTaskResult(
  state: RootState,
  item: InboxItem,
  { outcome, goalId, sortIndex, createdGoalId }: TaskOptions,
): OutcomeResult {
  const { dueAt, urgency, contextIds, ...texts } = readFields(state, item);
  const { title, remainder } = fitTitle(texts, TEXT_LIMITS.taskTitle);
  const openTask = buildTask(state, { title, goalId, sortIndex, dueAt, urgency, contextIds });
  const task: Task =
    outcome === 'completed'
      ? { ...openTask, status: 'done', completedAt: openTask.createdAt }
      : openTask;
  const comment = remainder ? buildPrivateComment(state, item, task.id, remainder) : undefined;
  return {
    body: {
      outcome,
      task: toNewTask(task),
      comment: comment && { id: comment.id, body: comment.body },
      createdGoalId,
    },
    clarificationFields: { taskId: task.id, goalId, commentId: comment?.id ?? null, createdGoalId },
    patches: [
      buildCreatePatch('task', task),
      ...(comment ? buildNewCommentPatches(task, comment) : buildActivityPatches(goalId)),
    ],
  };
}

/** With a `firstAction`, that task takes the due date, urgency and contexts; without, the note. */
export function buildGoalResult(
  state: RootState,
  item: InboxItem,
  firstAction: string,
): OutcomeResult {
  const fields = readFields(state, item);
  const { dueAt, urgency, contextIds } = fields;
  const { title, remainder } = fitTitle(fields, TEXT_LIMITS.goalTitle);
  const note = joinLines([remainder, firstAction ? '' : describeAttributes(state, fields)]);
  const goal = buildGoal(state, { title, note: note || null });
  const task = firstAction
    ? buildTask(state, { title: firstAction, goalId: goal.id, dueAt, urgency, contextIds })
    : undefined;
  return {
    body: { outcome: 'goal', goal: toNewGoal(goal), task: task && toNewTask(task) },
    clarificationFields: { goalId: goal.id, taskId: task?.id ?? null },
    patches: [buildCreatePatch('goal', goal), ...(task ? [buildCreatePatch('task', task)] : [])],
  };
}

export function buildCommentResult(state: RootState, item: InboxItem, task: Task): OutcomeResult {
  const comment = buildPrivateComment(state, item, task.id, item.text.trim());
  return {
    body: { outcome: 'comment', comment: { id: comment.id, taskId: task.id, body: comment.body } },
    clarificationFields: { taskId: task.id, commentId: comment.id },
    patches: buildNewCommentPatches(task, comment),
  };
}

export function buildSnoozeResult(item: InboxItem, until: CalendarDate | null): OutcomeResult {
  const snoozedUntil = getReturnDate(item, until);
  return {
    body: { outcome: 'snoozed', snoozedUntil },
    clarificationFields: { snoozedUntil },
    patches: [buildUpdatePatch('inboxItem', item.id, { snoozed: true, snoozedUntil })],
  };
}
