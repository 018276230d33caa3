import { Injectable } from '@nestjs/common';
import { assertPermission } from '../access/permissions.js';
import { lockTask, type TaskAccess } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { postComment } from '../comments/comments.writes.js';
import { assertVersion } from '../common/api-error.js';
import { OPEN_TASK_STATUSES } from '../common/enums.js';
import { DatabaseService } from '../database/database.service.js';
import { restoreGoalIfArchived } from '../goals/goal-archiving.js';
import { recordGoalActivity } from '../goals/goals.writes.js';
import { loadRecord } from '../sync/record-types.js';
import type { Write } from '../sync/write.js';
import { WriteService } from '../sync/write.service.js';
import { insertTask } from './insert-task.js';
import { deleteTaskContexts, insertTaskContexts } from './task-contexts.js';
import { preparePlacement } from './task-placement.js';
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

async function applyUpdate(write: Write, access: TaskAccess, update: TaskUpdate): Promise<void> {
  const { task } = access;
  const { version, status, ...fields } = update;
  const { goalId = task.goalId } = fields;
  const isMoved = goalId !== task.goalId;
  const hasNewStatus = status !== undefined && status !== task.status;

  const changes: TaskChanges = fields;
  if (isMoved) {
    const { sortIndex } = await preparePlacement(write, goalId, fields.sortIndex);
    Object.assign(changes, { sortIndex, archivedWithGoal: false });
  }
  if (hasNewStatus) Object.assign(changes, await prepareStatusChange(write, [access], status));
  await updateTaskRows(write, [access], changes);

  // After the update, so that the restore does not raise this task's version a second time.
  const isOpen = OPEN_TASK_STATUSES.includes(status ?? task.status);
  if (goalId && isOpen && (isMoved || hasNewStatus)) await restoreGoalIfArchived(write, goalId);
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
      await applyUpdate(write, await lockTaskForUpdate(write, id, update), update);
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
      await deleteTaskContexts(write, [id], [write.userId]);
      await insertTaskContexts(write, id, contextIds);
      write.markChanged('task', id);
      if (role === 'creator' && task.goalId) await recordGoalActivity(write, task.goalId);
    });
  }
}
