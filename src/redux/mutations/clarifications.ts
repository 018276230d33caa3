import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import type { Clarification, Goal, InboxItem, Task } from '../../domain/records';
import { getAppendedSortIndex } from '../../domain/tasks/taskOrder';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from '../../sync/patches';
import { selectIsGoalRemovable } from '../selectors/clarifications';
import { selectGoalTasks } from '../selectors/goals';
import { selectRecord } from '../selectors/records';
import type { RootState } from '../store';
import {
  buildCommentResult,
  buildGoalResult,
  buildSnoozeResult,
  buildTaskResult,
  type OutcomeResult,
} from './clarificationResults';
import { buildCreateGoalMutation, buildDeleteEmptyGoalMutation } from './goals';

/** What the user chose for an item. `newGoal` is the record for `goalId` if it does not exist yet. */
export type Decision =
  | { outcome: 'task' | 'completed'; goalId: string | null; newGoal?: Goal }
  | { outcome: 'goal'; firstAction?: string }
  | { outcome: 'comment'; task: Task }
  | { outcome: 'snoozed'; snoozedUntil: CalendarDate | null }
  | { outcome: 'deleted' };

/** One decision applied to one or several items. */
export interface Filing {
  /** The items as they were before the decision. */
  items: readonly InboxItem[];
  /** One for each of `items`, in the same order. */
  clarifications: Clarification[];
  /** Enqueue them together, in this order. */
  mutations: Mutation[];
}

/** `items` need not be stored yet, so a capture can be created and filed in one outbox write. */
export function buildFiling(
  state: RootState,
  items: readonly InboxItem[],
  decision: Decision,
): Filing {
  const buildResult = createResultBuilder(state, decision);
  const filing: Filing = { items, clarifications: [], mutations: [] };
  for (const item of items) {
    const result = buildResult(item);
    const clarification: Clarification = {
      id: createId(),
      inboxItemId: item.id,
      outcome: decision.outcome,
      taskId: null,
      goalId: null,
      commentId: null,
      createdGoalId: null,
      snoozedUntil: null,
      clarifiedAt: new Date().toISOString(),
      ...result.clarificationFields,
    };
    filing.clarifications.push(clarification);
    filing.mutations.push(buildCreateClarificationMutation(item, clarification, result));
  }
  return 'newGoal' in decision && decision.newGoal
    ? { ...filing, mutations: addNewGoal(filing.mutations, decision.newGoal) }
    : filing;
}

/** Creates `goal` first, and removes it again if every one of `mutations` is refused. */
function addNewGoal(mutations: readonly Mutation[], goal: Goal): Mutation[] {
  const cleanup = buildDeleteEmptyGoalMutation(goal);
  return [
    buildCreateGoalMutation(goal),
    // One cleanup suffices: it is sent after all of `mutations`.
    ...mutations.map((mutation, index) =>
      index === 0 ? { ...mutation, cleanup, typedText: goal.title } : mutation,
    ),
  ];
}

function createResultBuilder(
  state: RootState,
  decision: Decision,
): (item: InboxItem) => OutcomeResult {
  switch (decision.outcome) {
    case 'task':
    case 'completed': {
      const { outcome, goalId } = decision;
      const createdGoalId = decision.newGoal?.id ?? null;
      let precedingTasks: readonly Pick<Task, 'id' | 'sortIndex'>[] = selectGoalTasks(
        state,
        goalId,
      );
      return (item) => {
        const sortIndex = getAppendedSortIndex(precedingTasks);
        precedingTasks = [{ id: item.id, sortIndex }];
        return buildTaskResult(state, item, { outcome, goalId, sortIndex, createdGoalId });
      };
    }
    case 'goal':
      return (item) => buildGoalResult(state, item, decision.firstAction?.trim() ?? '');
    case 'comment':
      return (item) => buildCommentResult(state, item, decision.task);
    case 'snoozed':
      return (item) => buildSnoozeResult(item, decision.snoozedUntil);
    case 'deleted':
      return () => ({ body: { outcome: 'deleted' }, clarificationFields: {}, patches: [] });
  }
}

function buildCreateClarificationMutation(
  item: InboxItem,
  clarification: Clarification,
  { body, patches }: OutcomeResult,
): Mutation {
  const { id, outcome, clarifiedAt } = clarification;
  const itemPatches =
    outcome === 'snoozed' ? [] : [buildUpdatePatch('inboxItem', item.id, { clarificationId: id })];
  return {
    request: {
      operation: 'createClarification',
      path: { id: item.id },
      body: { id, clarifiedAt, ...body },
    },
    patches: [buildCreatePatch('clarification', clarification), ...itemPatches, ...patches],
    subject: getItemCapture(item).title,
    typedText: body.outcome === 'goal' ? body.task?.title : undefined,
  };
}

/** Undoes `clarifications`, each of which must satisfy `selectCanUndo`. */
export function buildUndoMutations(
  state: RootState,
  clarifications: readonly Clarification[],
): Mutation[] {
  const removedTaskIds = clarifications.map(({ taskId }) => taskId);
  return clarifications.map(({ id, inboxItemId, outcome, taskId, commentId, ...goalIds }) => {
    const item = selectRecord(state, 'inboxItem', inboxItemId);
    const createdGoalId = outcome === 'goal' ? goalIds.goalId : goalIds.createdGoalId;
    const itemFields =
      outcome === 'snoozed' ? { snoozed: false, snoozedUntil: null } : { clarificationId: null };
    const patches = [
      buildDeletePatch('clarification', id),
      buildUpdatePatch('inboxItem', inboxItemId, itemFields),
    ];
    if (commentId) patches.push(buildDeletePatch('comment', commentId));
    if (taskId && outcome !== 'comment') patches.push(buildDeletePatch('task', taskId));
    if (createdGoalId && selectIsGoalRemovable(state, createdGoalId, removedTaskIds)) {
      patches.push(buildDeletePatch('goal', createdGoalId));
    }
    return {
      request: { operation: 'deleteClarification', path: { id } },
      patches,
      subject: item ? getItemCapture(item).title : '',
    };
  });
}
