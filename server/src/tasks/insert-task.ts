import { sql } from 'drizzle-orm';
import { defineStatement } from '../database/database.js';
import { tasks } from '../database/schema/index.js';
import { restoreGoalIfArchived } from '../goals/goal-archiving.js';
import type { Write } from '../sync/write.js';
import { insertTaskContexts } from './task-contexts.js';
import { preparePlacement } from './task-placement.js';
import type { NewTask } from './tasks.schemas.js';

const getInsertStatement = defineStatement((db) =>
  db
    .insert(tasks)
    .values({
      id: sql.placeholder('id'),
      creatorId: sql.placeholder('creatorId'),
      goalId: sql.placeholder('goalId'),
      title: sql.placeholder('title'),
      status: sql.placeholder('status'),
      urgency: sql.placeholder('urgency'),
      dueAt: sql.placeholder('dueAt'),
      sortIndex: sql.placeholder('sortIndex'),
      completedAt: sql.placeholder('completedAt'),
      createdAt: sql.placeholder('now'),
      updatedAt: sql.placeholder('now'),
    })
    .prepare('insert_task'),
);

export async function insertTask(
  write: Write,
  task: NewTask,
  status: 'open' | 'done' = 'open',
): Promise<void> {
  const { id, title, goalId = null, urgency = 'normal', dueAt = null, contextIds = [] } = task;
  const { sortIndex, isGoalArchived } = await preparePlacement(write, goalId, task.sortIndex);
  await getInsertStatement(write.db).execute({
    id,
    creatorId: write.userId,
    goalId,
    title,
    status,
    urgency,
    dueAt,
    sortIndex,
    completedAt: status === 'done' ? write.now : null,
    now: write.now,
  });
  await insertTaskContexts(write, id, contextIds);
  write.markChanged('task', id);
  if (goalId && isGoalArchived && status === 'open') await restoreGoalIfArchived(write, goalId);
}
