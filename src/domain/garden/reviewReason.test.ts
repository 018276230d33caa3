import type { Task } from '../records';
import { getReviewReason, type ReviewReason } from './reviewReason';
import { summarizeGoal } from './summarizeGoal';

const ACTIVE = new Date(2027, 2, 10).toISOString();
const IDLE = new Date(2027, 2, 2).toISOString();

type TaskFields = Partial<Pick<Task, 'status' | 'dueAt' | 'delegateId'>>;

test.each<[string, string, TaskFields[], ReviewReason | null]>([
  ['a next action', ACTIVE, [{}], null],
  ['no tasks', ACTIVE, [], 'noNextAction'],
  ['only a delegated task', ACTIVE, [{ delegateId: 'noa' }], 'noNextAction'],
  ['only an archived task', ACTIVE, [{ status: 'archived' }], 'noNextAction'],
  ['8 idle days', IDLE, [{}], 'idle'],
  ['8 idle days and an overdue task', IDLE, [{ dueAt: '2027-03-09' }], 'overdue'],
  ['8 idle days and every task done', IDLE, [{ status: 'done' }], 'finished'],
])('a goal with %s has the expected review reason', (_name, lastActivityAt, fields, expected) => {
  const tasks = fields.map((task) => ({
    status: 'open' as const,
    dueAt: null,
    delegateId: null,
    ...task,
  }));

  expect(getReviewReason(summarizeGoal({ lastActivityAt }, tasks, '2027-03-10'), tasks)).toBe(
    expected,
  );
});
