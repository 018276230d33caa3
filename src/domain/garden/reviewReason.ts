import type { Task } from '../records';
import { canBeNextAction } from '../tasks/taskStatus';
import type { GoalSummary } from './summarizeGoal';

export type ReviewReason = 'overdue' | 'idle' | 'finished' | 'noNextAction';

/** Returns why Review includes the goal with this `summary` and these `tasks`, or null. */
export function getReviewReason(
  summary: Pick<GoalSummary, 'progress' | 'wiltReason'>,
  tasks: readonly Pick<Task, 'status' | 'delegateId'>[],
): ReviewReason | null {
  if (summary.progress === 1) {
    return 'finished';
  }
  return summary.wiltReason ?? (tasks.some(canBeNextAction) ? null : 'noNextAction');
}
