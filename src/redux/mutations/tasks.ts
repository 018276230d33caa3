import type { Task } from '../../domain/records';
import { getAppendedSortIndex } from '../../domain/tasks/taskOrder';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildUpdatePatch } from '../../sync/patches';
import { selectGoalTasks } from '../selectors/goals';
import { selectUser, selectUserId } from '../selectors/session';
import type { RootState } from '../store';
import { buildActivityPatches } from './goals';

export type NewTaskFields = Pick<Task, 'title'> &
  Partial<Pick<Task, 'goalId' | 'urgency' | 'dueAt' | 'contextIds' | 'sortIndex'>>;

export type TaskChanges = Partial<
  Pick<Task, 'title' | 'goalId' | 'urgency' | 'dueAt' | 'nextUpdateAt' | 'sortIndex'> & {
    status: Exclude<Task['status'], 'suggested'>;
  }
>;

/** Returns the record that the server will create for these fields, last in its goal. */
export function buildTask(state: RootState, fields: NewTaskFields): Task {
  const now = new Date().toISOString();
  return {
    id: createId(),
    creatorId: selectUserId(state),
    creatorName: selectUser(state)?.displayName ?? '',
    creatorEmail: selectUser(state)?.email ?? '',
    goalId: null,
    status: 'open',
    urgency: 'normal',
    dueAt: null,
    nextUpdateAt: null,
    contextIds: [],
    sortIndex: getAppendedSortIndex(selectGoalTasks(state, fields.goalId ?? null)),
    delegateId: null,
    members: [],
    latestCommentAt: null,
    completedAt: null,
    archivedWithGoal: false,
    createdAt: now,
    updatedAt: now,
    version: 1,
    ...fields,
  };
}

/** Returns the part of `task` that a request carries. */
export function toNewTask({ id, title, goalId, urgency, dueAt, contextIds, sortIndex }: Task) {
  return { id, title, goalId, urgency, dueAt, contextIds, sortIndex };
}

export function buildCreateTaskMutation(task: Task): Mutation {
  return {
    request: { operation: 'createTask', body: toNewTask(task) },
    patches: [buildCreatePatch('task', task), ...buildActivityPatches(task.goalId)],
    subject: task.title,
    typedText: task.title,
  };
}

export function buildUpdateTaskMutation(task: Task, fields: TaskChanges): Mutation {
  const updatedAt = new Date().toISOString();
  const derivedFields = getDerivedFields(task, fields, updatedAt);
  return {
    request: { operation: 'updateTask', path: { id: task.id }, body: fields },
    edit: { type: 'task', id: task.id, fields },
    patches: [
      buildUpdatePatch('task', task.id, { ...fields, ...derivedFields, updatedAt }),
      ...buildActivityPatches(task.goalId),
      ...buildActivityPatches(fields.goalId),
    ],
    subject: task.title,
    typedText: fields.title,
  };
}

/** Returns the fields that the server derives from a change of `status` or `goalId`. */
function getDerivedFields(task: Task, changes: TaskChanges, now: string): Partial<Task> {
  const { status = task.status, goalId = task.goalId } = changes;
  if (status === task.status && goalId === task.goalId) {
    return {};
  }
  const completedAt = status === 'done' ? (task.completedAt ?? now) : task.completedAt;
  return { completedAt: status === 'open' ? null : completedAt, archivedWithGoal: false };
}

export function buildSetTaskContextsMutation(task: Task, contextIds: string[]): Mutation {
  return {
    request: { operation: 'setTaskContexts', path: { id: task.id }, body: { contextIds } },
    patches: [buildUpdatePatch('task', task.id, { contextIds })],
    subject: task.title,
  };
}
