import { compareCreation } from '../compareCreation';
import type { Comment, Task } from '../records';

export interface TaskNotes {
  /** The comment that holds what was captured with the task. */
  details: Comment | undefined;
  /** Actionable comments that are not checked, oldest first. */
  openActions: Comment[];
}

/** Returns those of a task's `comments` that Goal detail shows under the task. */
export function getTaskNotes(
  task: Pick<Task, 'createdAt'>,
  comments: readonly Comment[],
): TaskNotes {
  const orderedComments = [...comments].sort(compareCreation);
  const [firstComment] = orderedComments;
  // Captured details start private. Once shared, only their date identifies them.
  const hasDetails =
    firstComment?.actionable === false &&
    (firstComment.visibility === 'private' || firstComment.createdAt < task.createdAt);
  return {
    details: hasDetails ? firstComment : undefined,
    openActions: orderedComments.filter(({ actionable, checked }) => actionable && !checked),
  };
}
