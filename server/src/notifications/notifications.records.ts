import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../database/database.js';
import { comments, notifications, users } from '../database/schema/index.js';
import { publicUserName } from '../users/users.records.js';
import { createSnippet } from './snippet.js';

const { recipientId, authorId, ...notificationColumns } = getTableColumns(notifications);

/** Returns the viewer's newest notifications that match `condition`. */
export async function selectNotifications(
  db: Database,
  viewerId: string,
  limit: number,
  condition?: SQL,
) {
  const rows = await db
    .select({ ...notificationColumns, authorName: publicUserName, body: comments.body })
    .from(notifications)
    .leftJoin(users, eq(users.id, authorId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(eq(recipientId, viewerId), condition))
    .orderBy(desc(notifications.createdAt))
    .limit(limit);
  return rows.map(({ body, ...row }) => ({ snippet: createSnippet(body), ...row }));
}

export function loadNotifications(db: Database, viewerId: string, ids: string[]) {
  return selectNotifications(db, viewerId, ids.length, isAnyOf(notifications.id, ids));
}
