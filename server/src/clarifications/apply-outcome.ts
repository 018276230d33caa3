import { assertOwnedIds } from '../access/ownership.js';
import { lockTask } from '../access/task-access.js';
import { insertComment } from '../comments/comments.writes.js';
import { goals, type clarifications } from '../database/schema/index.js';
import { insertGoal } from '../goals/goals.writes.js';
import type { InboxItemRow } from '../inbox-items/inbox-items.writes.js';
import type { Write } from '../sync/write.js';
import { insertTask } from '../tasks/insert-task.js';
import type { NewClarification } from './clarifications.schemas.js';

type OutcomeResults = Pick<
  typeof clarifications.$inferInsert,
  'taskId' | 'goalId' | 'commentId' | 'createdGoalId' | 'snoozedUntil'
>;

/** Creates the records that the outcome asks for, and returns their ids. */
export async function applyOutcome(
  write: Write,
  item: InboxItemRow,
  request: NewClarification,
): Promise<OutcomeResults> {
  const insertPrivateComment = async (taskId: string, comment: { id: string; body: string }) => {
    const access = await lockTask(write, taskId);
    await insertComment(write, access, { ...comment, visibility: 'private' }, item.capturedAt);
  };

  switch (request.outcome) {
    case 'task':
    case 'completed': {
      const { task, comment, createdGoalId } = request;
      if (createdGoalId) await assertOwnedIds(write, goals, [createdGoalId]);
      await insertTask(write, task, request.outcome === 'completed' ? 'done' : 'open');
      if (comment) await insertPrivateComment(task.id, comment);
      return { taskId: task.id, goalId: task.goalId, commentId: comment?.id, createdGoalId };
    }
    case 'goal': {
      const { goal, task } = request;
      await insertGoal(write, goal);
      if (task) await insertTask(write, { ...task, goalId: goal.id });
      return { goalId: goal.id, taskId: task?.id };
    }
    case 'comment': {
      const { taskId, ...comment } = request.comment;
      await insertPrivateComment(taskId, comment);
      return { taskId, commentId: comment.id };
    }
    case 'snoozed':
      return { snoozedUntil: request.snoozedUntil };
    case 'deleted':
      return {};
  }
}
