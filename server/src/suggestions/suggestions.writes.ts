import { and, eq, sql } from 'drizzle-orm';
import { getTaskAudience, type TaskAccess } from '../access/task-access.js';
import { insertComment } from '../comments/comments.writes.js';
import { getOnlyRow } from '../database/database.js';
import { notifications, suggestions } from '../database/schema/index.js';
import { notifyUsers, withdrawNotifications } from '../notifications/notifications.writes.js';
import type { Write } from '../sync/write.js';
import type { SuggestionUpdate } from './suggestions.schemas.js';

export type Decision = Omit<SuggestionUpdate, 'version'>;

/** Ends the pending suggestion of a `suggested` task. The caller sets the task's new status. */
export async function settleSuggestion(
  write: Write,
  access: TaskAccess,
  decision: Decision,
): Promise<void> {
  const { state } = decision;
  const taskId = access.task.id;
  const audience = getTaskAudience(access);
  const { id, delegateId } = await write.db
    .update(suggestions)
    .set({ state, decidedAt: write.now })
    .where(and(eq(suggestions.taskId, taskId), eq(suggestions.state, 'pending')))
    .returning()
    .then(getOnlyRow);
  write.markChanged('suggestion', id, audience);
  await withdrawNotifications(
    write,
    sql`${notifications.taskId} = ${taskId} and ${notifications.suggestionState} = 'pending'`,
  );

  const comment =
    decision.comment &&
    (await insertComment(write, access, { ...decision.comment, visibility: 'shared' }));
  // The delegate gets one notification for both the decision and its comment, unless removed.
  if (audience.includes(delegateId)) {
    await notifyUsers(write, access, [delegateId], {
      kind: 'suggestion',
      suggestionState: state,
      comment,
    });
  }
  if (comment) {
    const otherIds = audience.filter((userId) => userId !== delegateId);
    await notifyUsers(write, access, otherIds, { kind: 'comment', comment });
  }
}
