// SQL conditions for what a user may see. Every other record is visible to its owner alone.
import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { comments, taskMembers, tasks } from '../database/schema/index.js';

type ViewerId = string | Placeholder;

/** For a query on `tasks`: the viewer is the creator or a member. */
export function isTaskVisible(viewerId: ViewerId): SQL {
  return sql`(${tasks.creatorId} = ${viewerId} or exists (
    select from ${taskMembers}
    where ${taskMembers.taskId} = ${tasks.id} and ${taskMembers.userId} = ${viewerId}
  ))`;
}

/** For a query on `comments` joined with `tasks`. */
export function isCommentVisible(viewerId: ViewerId): SQL {
  return sql`(${isTaskVisible(viewerId)}
    and (${comments.visibility} = 'shared' or ${comments.authorId} = ${viewerId}))`;
}

/** A column of `tasks` that only the creator sees. Members get `fallback`. */
export function selectForCreator<T>(viewerId: ViewerId, column: Column, fallback: T): SQL<T> {
  return sql`case when ${tasks.creatorId} = ${viewerId} then ${column} else ${fallback} end`;
}

/** A query for the `task_id` of each task that the user sees together with someone else. */
export function selectSharedTaskIds(userId: string): SQL {
  return sql`
    select task_id from task_members where user_id = ${userId}
    union
    select task_id from task_members join tasks on id = task_id where creator_id = ${userId}`;
}
