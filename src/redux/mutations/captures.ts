import { fitTitle } from '../../domain/clarify/fitTitle';
import { readItemFields } from '../../domain/clarify/itemFields';
import { groupBy } from '../../domain/groupBy';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem, Task } from '../../domain/records';
import { getAppendedSortIndex } from '../../domain/tasks/taskOrder';
import type { Mutation } from '../../sync/mutation';
import { selectGoalTasks } from '../selectors/goals';
import type { RootState } from '../store';
import { buildFiling, type Filing } from './clarifications';
import { buildComment, buildCreateCommentMutation } from './comments';
import { buildInboxItem } from './inboxItems';
import { buildCreateTaskMutation, buildTask } from './tasks';

export type CapturedText = Pick<InboxItem, 'text' | 'tokens'>;

/** The items are a millisecond apart, which keeps them in the order of `captures`. */
export function buildInboxItems(captures: readonly CapturedText[], capturedAt: Date): InboxItem[] {
  return captures.map((capture, index) =>
    buildInboxItem({
      ...capture,
      capturedAt: new Date(capturedAt.getTime() + index).toISOString(),
    }),
  );
}

/** Files each of `items` that names a goal into that goal. */
export function buildNamedGoalFiling(state: RootState, items: readonly InboxItem[]): Filing {
  const itemsByGoalId = groupBy(items, (item) => getItemCapture(item).goalId);
  const filings = [...itemsByGoalId].flatMap(([goalId, goalItems]) =>
    goalId === null ? [] : buildFiling(state, goalItems, { outcome: 'task', goalId }),
  );
  return {
    items: filings.flatMap((filing) => filing.items),
    clarifications: filings.flatMap((filing) => filing.clarifications),
    mutations: filings.flatMap((filing) => filing.mutations),
  };
}

/** Appends one task to the goal for each of `captures`. What its fields omit becomes a comment. */
export function buildCapturedTaskMutations(
  state: RootState,
  goalId: string,
  captures: readonly CapturedText[],
): Mutation[] {
  let precedingTasks: readonly Task[] = selectGoalTasks(state, goalId);
  return captures.flatMap((capture) => {
    const { dueAt, urgency, contextIds, ...texts } = readItemFields(capture);
    const { title, remainder } = fitTitle(texts, TEXT_LIMITS.taskTitle);
    const sortIndex = getAppendedSortIndex(precedingTasks);
    const task = buildTask(state, { title, goalId, sortIndex, dueAt, urgency, contextIds });
    precedingTasks = [task];
    if (remainder === '') {
      return [buildCreateTaskMutation(task)];
    }
    const comment = buildComment(state, {
      taskId: task.id,
      body: remainder,
      visibility: 'private',
    });
    return [buildCreateTaskMutation(task), buildCreateCommentMutation(task, comment)];
  });
}
