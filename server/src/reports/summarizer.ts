import { OPEN_TASK_STATUSES, type Locale } from '../common/enums.js';
import type { RecordOf } from '../sync/record-types.js';
import type { Report, ReportAction } from './reports.schemas.js';

export type Task = RecordOf<'task'>;
export type Comment = RecordOf<'comment'>;

/** A task that is selected, or that has a selected comment, as the caller may see it. */
export interface TaskThread {
  task: Task;
  goalTitle: string | null;
  isTaskSelected: boolean;
  /** Oldest first. Those outside `selectedComments` only show whether a question was answered. */
  allComments: Comment[];
  /** Oldest first. Selecting a task selects all of its comments. */
  selectedComments: Comment[];
}

export interface SummaryRequest {
  user: { id: string; name: string };
  locale: Locale;
  regionCode?: string;
  today: string;
  threads: TaskThread[];
}

export interface Summary {
  nextActions: ReportAction[];
  /** One entry for each delegated thread, the most important first. */
  delegated: { taskId: string; text: string; sourceIds: string[] }[];
}

/** Injection token and interface. `summarize` rejects on any failure. */
export abstract class Summarizer {
  abstract readonly kind: Report['summarizer'];
  abstract summarize(request: SummaryRequest): Promise<Summary>;
}

export function isTaskOpen({ status }: Task): boolean {
  return OPEN_TASK_STATUSES.includes(status);
}

/** Neither a delegated task nor any of its comments may be the source of a next action. */
export function isDelegated(task: Task, userId: string): boolean {
  return isTaskOpen(task) && task.delegateId !== null && task.delegateId !== userId;
}

export function getDelegateName({ members }: Task): string {
  const delegate = members.find(({ role }) => role === 'delegate');
  return delegate?.displayName ?? delegate?.email ?? '';
}
