import type { RecordType } from '../../src/domain/records';
import { buildFiling, buildUndoMutations } from '../../src/redux/mutations/clarifications';
import { buildComment, buildCreateCommentMutation } from '../../src/redux/mutations/comments';
import { buildCreateGoalMutation, buildGoal } from '../../src/redux/mutations/goals';
import { buildCreateInboxItemMutation, buildInboxItem } from '../../src/redux/mutations/inboxItems';
import { buildUpdateTaskMutation } from '../../src/redux/mutations/tasks';
import { selectRecords } from '../../src/redux/selectors/records';
import { selectUserId } from '../../src/redux/selectors/session';
import type { RootState } from '../../src/redux/store';
import type { Mutation } from '../../src/sync/mutation';
import type { Random } from './Random';

export interface ActionInput {
  state: RootState;
  random: Random;
  /** A text that no other action uses. */
  text: string;
  teammateEmail: string;
}

export interface UserAction {
  /** Returns no mutation if the device holds no record that the action applies to. */
  buildMutations(input: ActionInput): Mutation[];
  /** True if a later edit may replace the typed text. */
  isReplaceable?: boolean;
}

function pickRecords<Type extends RecordType>({ state, random }: ActionInput, type: Type) {
  const record = random.pickElement(selectRecords(state, type));
  return record ? [record] : [];
}

function pickOwnTasks(input: ActionInput) {
  const userId = selectUserId(input.state);
  return pickRecords(input, 'task').filter(({ creatorId }) => creatorId === userId);
}

const capture: UserAction = {
  buildMutations: ({ text }) => [buildCreateInboxItemMutation(buildInboxItem({ text }))],
};

const createGoal: UserAction = {
  buildMutations: ({ state, text }) => [buildCreateGoalMutation(buildGoal(state, { title: text }))],
};

const clarify: UserAction = {
  buildMutations(input) {
    const items = selectRecords(input.state, 'inboxItem').filter((item) => !item.clarificationId);
    const item = input.random.pickElement(items);
    const goalId = pickRecords(input, 'goal')[0]?.id ?? null;
    return item ? buildFiling(input.state, [item], { outcome: 'task', goalId }).mutations : [];
  },
};

const undoClarification: UserAction = {
  buildMutations: (input) => buildUndoMutations(input.state, pickRecords(input, 'clarification')),
};

const rename: UserAction = {
  isReplaceable: true,
  buildMutations: (input) =>
    pickOwnTasks(input).map((task) => buildUpdateTaskMutation(task, { title: input.text })),
};

const changeUrgency: UserAction = {
  buildMutations(input) {
    const urgency = input.random.pickElement(['low', 'high', 'critical'] as const);
    return pickRecords(input, 'task').map((task) => buildUpdateTaskMutation(task, { urgency }));
  },
};

const comment: UserAction = {
  buildMutations: (input) =>
    pickRecords(input, 'task').map((task) => {
      // A removed member can no longer read their private comments.
      const isCreator = task.creatorId === selectUserId(input.state);
      const visibility = isCreator && input.random.isChosen(50) ? 'private' : 'shared';
      const fields = { taskId: task.id, body: input.text, visibility } as const;
      return buildCreateCommentMutation(task, buildComment(input.state, fields));
    }),
};

const changeMembers: UserAction = {
  buildMutations(input) {
    const role = input.random.pickElement(['delegate', 'delegate', 'reader', null] as const);
    const members = role ? [{ email: input.teammateEmail, role }] : [];
    return pickOwnTasks(input).map(({ id, title }) => ({
      request: { operation: 'setTaskMembers', path: { id }, body: { members } },
      edit: { type: 'task', id, fields: {} },
      patches: [],
      subject: title,
      requiresReviewOnConflict: true,
    }));
  },
};

/** An action that is listed twice is chosen twice as often. */
export const USER_ACTIONS = [
  ...[capture, capture, createGoal, clarify, clarify, undoClarification],
  ...[rename, rename, changeUrgency, comment, comment, changeMembers, changeMembers],
];
