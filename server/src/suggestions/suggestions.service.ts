import { Injectable } from '@nestjs/common';
import { assertPermission } from '../access/permissions.js';
import { getTaskAudience, lockTask } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { ApiError, assertVersion } from '../common/api-error.js';
import { suggestions } from '../database/schema/index.js';
import { notifyUsers } from '../notifications/notifications.writes.js';
import { loadRecord } from '../sync/record-types.js';
import { WriteService } from '../sync/write.service.js';
import { prepareStatusChange } from '../tasks/task-status.js';
import { updateTaskRows } from '../tasks/tasks.writes.js';
import type { NewSuggestion, SuggestionUpdate } from './suggestions.schemas.js';

@Injectable()
export class SuggestionsService {
  constructor(private readonly writes: WriteService) {}

  createSuggestion(actor: Actor, taskId: string, { id, version }: NewSuggestion) {
    return this.writes.runAndLoad(actor, 'suggestion', id, async (write) => {
      const access = await lockTask(write, taskId);
      const { task } = access;
      assertPermission(access.role, 'suggestCompletion');
      assertVersion(task, version);
      if (task.status !== 'open') {
        throw new ApiError('task_not_open', `The task's status is ${task.status}, not open.`);
      }
      await write.db
        .insert(suggestions)
        .values({ id, taskId, delegateId: write.userId, state: 'pending', createdAt: write.now });
      write.markChanged('suggestion', id, getTaskAudience(access));
      await updateTaskRows(write, [access], { status: 'suggested' });
      await notifyUsers(write, access, [task.creatorId], {
        kind: 'suggestion',
        suggestionState: 'pending',
      });
    });
  }

  updateSuggestion(actor: Actor, id: string, { version, ...decision }: SuggestionUpdate) {
    return this.writes.runAndLoad(actor, 'suggestion', id, async (write) => {
      const getSuggestion = () => loadRecord(write.db, 'suggestion', write.userId, id);
      const access = await lockTask(write, (await getSuggestion()).taskId);
      assertPermission(
        access.role,
        decision.state === 'withdrawn' ? 'suggestCompletion' : 'decideSuggestion',
      );
      assertVersion(access.task, version);
      // Read again under the task's lock.
      const { state } = await getSuggestion();
      if (state !== 'pending') {
        throw new ApiError('suggestion_not_pending', `The suggestion is already ${state}.`);
      }
      const status = decision.state === 'accepted' ? 'done' : 'open';
      await updateTaskRows(
        write,
        [access],
        await prepareStatusChange(write, [access], status, decision),
      );
    });
  }
}
