import { and, eq, getTableColumns, type Placeholder, type SQL } from 'drizzle-orm';
import { isCommentVisible } from '../access/visibility.js';
import type { Database } from '../database/database.js';
import { comments, tasks, users } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';
import { publicUserName } from '../users/users.records.js';

/** Returns the comments that match `condition` and that the viewer may see, oldest first. */
export function selectComments(db: Database, viewerId: string | Placeholder, condition: SQL) {
  return db
    .select({ ...getTableColumns(comments), authorName: publicUserName })
    .from(comments)
    .innerJoin(tasks, eq(tasks.id, comments.taskId))
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(and(condition, isCommentVisible(viewerId)))
    .orderBy(comments.createdAt, comments.id);
}

export const loadComments = defineLoader(comments, (db, isRequested) =>
  selectComments(db, VIEWER_ID, isRequested),
);
