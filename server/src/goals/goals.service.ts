import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { lockOwnedRow } from '../access/ownership.js';
import { lockTasks } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { assertVersion } from '../common/api-error.js';
import { goals, tasks } from '../database/schema/index.js';
import { WriteService } from '../sync/write.service.js';
import { setGoalTasksArchived } from './goal-archiving.js';
import type { GoalUpdate, NewGoal } from './goals.schemas.js';
import { insertGoal, recordGoalActivity, removeGoalIfEmpty } from './goals.writes.js';

@Injectable()
export class GoalsService {
  constructor(private readonly writes: WriteService) {}

  createGoal(actor: Actor, goal: NewGoal) {
    return this.writes.runAndLoad(actor, 'goal', goal.id, (write) => insertGoal(write, goal));
  }

  updateGoal(actor: Actor, id: string, { version, ...changes }: GoalUpdate) {
    return this.writes.runAndLoad(actor, 'goal', id, async (write) => {
      // Every write locks tasks before their goal. The opposite order would deadlock with them.
      if (changes.archived !== undefined) await lockTasks(write, eq(tasks.goalId, id));
      const goal = await lockOwnedRow(write, goals, id);
      assertVersion(goal, version);
      await write.db
        .update(goals)
        .set({ ...changes, lastActivityAt: write.now, version: version + 1 })
        .where(eq(goals.id, id));
      write.markChanged('goal', id);
      const { archived = goal.archived } = changes;
      if (archived !== goal.archived) await setGoalTasksArchived(write, id, archived);
    });
  }

  /** Keeps a goal that was edited or has tasks, which is not an error. */
  deleteEmptyGoal(actor: Actor, id: string) {
    return this.writes.run(actor, async (write) => {
      await removeGoalIfEmpty(write, id);
    });
  }

  createGoalCheckIn(actor: Actor, id: string) {
    return this.writes.runAndLoad(actor, 'goal', id, (write) => recordGoalActivity(write, id));
  }
}
