import { loadComments, selectComments } from '../comments/comments.records.js';
import { requireFound } from '../common/api-error.js';
import { isAnyOf, type Database } from '../database/database.js';
import { comments } from '../database/schema/index.js';
import { loadGoals } from '../goals/goals.records.js';
import { loadTasks } from '../tasks/tasks.records.js';
import type { TaskThread } from './summarizer.js';

/** Returns the threads in the order of `sourceIds`. Throws 404 for an id that is not visible. */
export async function loadThreads(
  db: Database,
  viewerId: string,
  sourceIds: string[],
): Promise<TaskThread[]> {
  const sourceComments = await loadComments(db, viewerId, sourceIds);
  const taskIds = sourceIds.map(
    (id) => sourceComments.find((comment) => comment.id === id)?.taskId ?? id,
  );
  const visibleTasks = await loadTasks(db, viewerId, taskIds);
  const tasks = [...new Set(taskIds)].map((taskId) =>
    requireFound(
      visibleTasks.find(({ id }) => id === taskId),
      taskId,
    ),
  );
  const goalIds = tasks.flatMap(({ goalId }) => goalId ?? []);
  const goals = await loadGoals(db, viewerId, goalIds);
  const visibleComments = await selectComments(db, viewerId, isAnyOf(comments.taskId, taskIds));

  return tasks.map((task) => {
    const isTaskSelected = sourceIds.includes(task.id);
    const allComments = visibleComments.filter(({ taskId }) => taskId === task.id);
    return {
      task,
      goalTitle: goals.find(({ id }) => id === task.goalId)?.title ?? null,
      isTaskSelected,
      allComments,
      selectedComments: allComments.filter(({ id }) => isTaskSelected || sourceIds.includes(id)),
    };
  });
}
