import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isCommentVisible } from '../access/visibility.js';
import { isAnyOf, type Database } from '../database/database.js';
import { comments, tasks, users } from '../database/schema/index.js';
import { publicUserName } from '../users/users.records.js';

/** Returns the comments that match `condition` and that the viewer may see, oldest first. */
export function selectComments(db: Database, viewerId: string, condition: SQL) {
  return db
    .select({ ...getTableColumns(comments), authorName: publicUserName })
    .from(comments)
    .innerJoin(tasks, eq(tasks.id, comments.taskId))
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(and(condition, isCommentVisible(viewerId)))
    .orderBy(comments.createdAt, comments.id);
}

export function loadComments(db: Database, viewerId: string, ids: string[]) {
  return selectComments(db, viewerId, isAnyOf(comments.id, ids));
}
