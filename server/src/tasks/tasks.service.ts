import { Injectable } from '@nestjs/common';
import { assertPermission } from '../access/permissions.js';
import { lockTask } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { postComment } from '../comments/comments.writes.js';
import { assertVersion } from '../common/api-error.js';
import { DatabaseService } from '../database/database.service.js';
import { recordGoalActivity } from '../goals/goals.writes.js';
import { loadRecord } from '../sync/record-types.js';
import type { Write } from '../sync/write.js';
import { WriteService } from '../sync/write.service.js';
import { getNextSortIndex, insertTask } from './insert-task.js';
import { deleteTaskContexts, insertTaskContexts } from './task-contexts.js';
import { prepareStatusChange } from './task-status.js';
import type { GuidedUpdate, NewTask, TaskContexts, TaskUpdate } from './tasks.schemas.js';
import { updateTaskRows, type TaskChanges } from './tasks.writes.js';

/** Locks the task, then checks the permission for the fields in `update`, then its version. */
async function lockTaskForUpdate(write: Write, id: string, update: TaskUpdate) {
  const { version, urgency, nextUpdateAt, ...details } = update;
  const access = await lockTask(write, id);
  assertPermission(access.role, Object.keys(details).length > 0 ? 'editDetails' : 'reportProgress');
  assertVersion(access.task, version);
  return access;
}

async function prepareMove(write: Write, goalId: string | null): Promise<TaskChanges> {
  if (goalId) await recordGoalActivity(write, goalId);
  return { sortIndex: await getNextSortIndex(write, goalId), archivedWithGoal: false };
}

@Injectable()
export class TasksService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
  ) {}

  createTask(actor: Actor, task: NewTask) {
    return this.writes.runAndLoad(actor, 'task', task.id, (write) => insertTask(write, task));
  }

  getTask(actor: Actor, id: string) {
    return loadRecord(this.database.db, 'task', actor.userId, id);
  }

  updateTask(actor: Actor, id: string, update: TaskUpdate) {
    return this.writes.runAndLoad(actor, 'task', id, async (write) => {
      const access = await lockTaskForUpdate(write, id, update);
      const { version, status, ...fields } = update;
      const { goalId = access.task.goalId } = fields;
      const moveChanges = goalId === access.task.goalId ? {} : await prepareMove(write, goalId);
      const statusChanges =
        status && status !== access.task.status
          ? await prepareStatusChange(write, [access], status)
          : {};
      await updateTaskRows(write, [access], { ...moveChanges, ...statusChanges, ...fields });
    });
  }

  createGuidedUpdate(actor: Actor, id: string, { comment, ...update }: GuidedUpdate) {
    return this.writes.runAndLoad(actor, 'task', id, async (write) => {
      const access = await lockTaskForUpdate(write, id, update);
      const { version, ...fields } = update;
      await updateTaskRows(write, [access], fields);
      if (comment) await postComment(write, access, comment);
    });
  }

  setTaskContexts(actor: Actor, id: string, { contextIds }: TaskContexts) {
    return this.writes.runAndLoad(actor, 'task', id, async (write) => {
      const { task, role } = await lockTask(write, id);
      await deleteTaskContexts(write, id, [write.userId]);
      await insertTaskContexts(write, id, contextIds);
      write.markChanged('task', id);
      if (role === 'creator' && task.goalId) await recordGoalActivity(write, task.goalId);
    });
  }
}
