import { eq, type SQL } from 'drizzle-orm';
import type { CommentRow, TaskAccess } from '../access/task-access.js';
import type { NotificationKind, SuggestionState } from '../common/enums.js';
import { notifications } from '../database/schema/index.js';
import type { Write } from '../sync/write.js';
import { getUserProfile } from '../users/users.records.js';
import { createSnippet } from './snippet.js';

const EVENT_TYPES = {
  delegated: 'task.delegated',
  shared: 'task.shared',
  comment: 'comment.created',
  nudge: 'task.nudged',
  suggestion: 'suggestion.changed',
} as const;

interface NotificationContent {
  kind: NotificationKind;
  /** Must be visible to every recipient. */
  comment?: CommentRow;
  suggestionState?: SuggestionState;
}

const recipientColumns = { id: notifications.id, recipientId: notifications.recipientId };

function markNotificationsChanged(write: Write, rows: { id: string; recipientId: string }[]): void {
  for (const { id, recipientId } of rows) write.markChanged('notification', id, [recipientId]);
}

/** Stores a notification, and sends its socket event, for each of `userIds` but the actor. */
export async function notifyUsers(
  write: Write,
  { task }: TaskAccess,
  userIds: string[],
  { kind, comment, suggestionState }: NotificationContent,
): Promise<void> {
  const recipientIds = userIds.filter((userId) => userId !== write.userId);
  if (recipientIds.length === 0) return;

  const subject = { taskId: task.id, taskTitle: task.title, commentId: comment?.id ?? null };
  const values = {
    ...subject,
    kind,
    suggestionState,
    authorId: write.userId,
    createdAt: write.now,
  };
  const rows = await write.db
    .insert(notifications)
    .values(recipientIds.map((recipientId) => ({ ...values, recipientId })))
    .returning(recipientColumns);
  markNotificationsChanged(write, rows);

  const author = await getUserProfile(write.db, write.userId);
  const event = {
    type: EVENT_TYPES[kind],
    ...subject,
    authorName: author.name,
    snippet: createSnippet(comment?.body),
  };
  for (const { id, recipientId } of rows)
    write.sendEvent(recipientId, { ...event, notificationId: id });
}

/** Deletes the notifications that match `condition`, which withdraws them from devices. */
export async function withdrawNotifications(write: Write, condition: SQL): Promise<void> {
  const rows = await write.db.delete(notifications).where(condition).returning(recipientColumns);
  markNotificationsChanged(write, rows);
}

export async function markSnippetsChanged(write: Write, commentId: string): Promise<void> {
  const rows = await write.db
    .select(recipientColumns)
    .from(notifications)
    .where(eq(notifications.commentId, commentId));
  markNotificationsChanged(write, rows);
}
