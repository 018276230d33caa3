import type { CalendarDate } from '../dates/calendarDate';
import { getItemCapture, isItemDue } from '../inbox/inboxItem';
import { getTaskRole } from '../permissions/taskPermissions';
import type { FollowUp, InboxItem, Task } from '../records';
import { isTaskOpen, isTaskOverdue } from '../tasks/taskStatus';

const ATTENTION_KINDS = [
  'inboxItem',
  'followUp',
  'missedUpdate',
  'overdueDelegated',
  'suggestion',
] as const;

export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export interface AttentionItem {
  kind: AttentionKind;
  /** The id of the inbox item, of the follow-up, or else of the task. */
  id: string;
  /** The date or instant since which it has needed attention. */
  since: string;
}

interface AttentionSources {
  tasks: readonly Task[];
  unclarifiedItems: readonly InboxItem[];
  dueFollowUps: readonly FollowUp[];
}

/** Returns what Next shows above its sections until it is handled: by kind, then oldest first. */
export function findAttentionItems(
  { tasks, unclarifiedItems, dueFollowUps }: AttentionSources,
  userId: string,
  today: CalendarDate,
): AttentionItem[] {
  const items: AttentionItem[] = [];
  for (const item of unclarifiedItems.filter((candidate) => isItemDue(candidate, today))) {
    items.push({ kind: 'inboxItem', id: item.id, since: getItemCapture(item).dueAt ?? today });
  }
  for (const { id, remindAt } of dueFollowUps) {
    items.push({ kind: 'followUp', id, since: remindAt });
  }
  for (const task of tasks) {
    const item = canNeedAttention(task) && getTaskAttention(task, userId, today);
    if (item) {
      items.push(item);
    }
  }
  return items.sort(compareAttention);
}

/** False if `task` has no attention item for any user on any date. */
export function canNeedAttention(task: Task): boolean {
  const { status, delegateId, nextUpdateAt } = task;
  return (
    isTaskOpen(task) && (status === 'suggested' || delegateId !== null || nextUpdateAt !== null)
  );
}

/** A task has one item at most. A pending suggestion makes its missed dates irrelevant. */
function getTaskAttention(task: Task, userId: string, today: CalendarDate): AttentionItem | null {
  const { id, dueAt, nextUpdateAt } = task;
  if (task.status === 'suggested') {
    return task.creatorId === userId ? { kind: 'suggestion', id, since: task.updatedAt } : null;
  }
  if (task.delegateId !== null && task.creatorId === userId && isTaskOverdue(task, today)) {
    return { kind: 'overdueDelegated', id, since: dueAt ?? today };
  }
  if (nextUpdateAt !== null && nextUpdateAt < today && getTaskRole(task, userId) !== 'reader') {
    return { kind: 'missedUpdate', id, since: nextUpdateAt };
  }
  return null;
}

function compareAttention(first: AttentionItem, second: AttentionItem): number {
  if (first.kind !== second.kind) {
    return ATTENTION_KINDS.indexOf(first.kind) - ATTENTION_KINDS.indexOf(second.kind);
  }
  return first.since + first.id < second.since + second.id ? -1 : 1;
}
