import type { Task } from '../records';
import { summarizeGoal } from './summarizeGoal';

const TODAY = '2027-03-10';
const activeGoal = { lastActivityAt: new Date(2027, 2, 10, 9).toISOString() };

function buildTasks(...statuses: Task['status'][]) {
  return statuses.map((status) => ({ status, dueAt: null }));
}

test.each<[Task['status'][], number]>([
  [[], 0],
  [['archived'], 0],
  [['open'], 1],
  [['done', 'open', 'open', 'open'], 1],
  [['done', 'open', 'open'], 2],
  [['done', 'done', 'suggested'], 3],
  [['done', 'archived'], 4],
])('tasks %j give plant stage %i', (statuses, expectedStage) => {
  expect(summarizeGoal(activeGoal, buildTasks(...statuses), TODAY).stage).toBe(expectedStage);
});

test.each([
  ['the start of the day 7 days ago', new Date(2027, 2, 3, 0, 0), null],
  ['the end of the day 8 days ago', new Date(2027, 2, 2, 23, 59), 'idle'],
])('a goal last active at %s has the expected wilt reason', (_description, instant, expected) => {
  expect(summarizeGoal({ lastActivityAt: instant.toISOString() }, [], TODAY).wiltReason).toBe(
    expected,
  );
});

test.each<[Task['status'], string, string | null]>([
  ['open', '2027-03-10', null],
  ['open', '2027-03-09', 'overdue'],
  ['suggested', '2027-03-09', 'overdue'],
  ['done', '2027-03-09', null],
  ['archived', '2027-03-09', null],
])('a task with status %s due on %s gives wilt reason %s', (status, dueAt, expected) => {
  expect(summarizeGoal(activeGoal, [{ status, dueAt }], TODAY).wiltReason).toBe(expected);
});

test.each<[Task['status'][], number]>([
  [[], 0],
  [['archived'], 0],
  [['suggested'], 0],
  [['done', 'open', 'archived'], 0.5],
  [['done', 'archived'], 1],
])('tasks %j give progress %d', (statuses, expectedProgress) => {
  expect(summarizeGoal(activeGoal, buildTasks(...statuses), TODAY).progress).toBe(expectedProgress);
});
