import { createTextMatcher } from '../inbox/createTextMatcher';
import type { Task } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';

const MAX_RESULT_COUNT = 20;

/** Returns the tasks offered for a note, last changed first. A `query` also finds completed tasks. */
export function findNoteTargets(tasks: readonly Task[], query: string): Task[] {
  const matchesQuery = createTextMatcher(query);
  const includesDone = query.trim() !== '';
  return tasks
    .filter((task) => isTaskOpen(task) || (includesDone && task.status === 'done'))
    .filter((task) => matchesQuery(task, task.title))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .slice(0, MAX_RESULT_COUNT);
}
