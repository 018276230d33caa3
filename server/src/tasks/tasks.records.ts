import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isCommentVisible, isTaskVisible, selectForCreator } from '../access/visibility.js';
import type { Database } from '../database/database.js';
import { comments, tasks, users } from '../database/schema/index.js';
import type { TaskMember } from '../members/members.schemas.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';
import { publicUserName } from '../users/users.records.js';
import { MEMBER_SORT_INDEX } from './sort-index.js';

const members = sql<TaskMember[]>`(
  select coalesce(json_agg(json_build_object(
    'userId', user_id, 'email', member.email, 'displayName', member.display_name, 'role', role,
    'addedAt', to_char(added_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by added_at, member.email), '[]')
  from task_members join users member on member.id = user_id
  where task_id = ${tasks.id})`;

const contextIds = sql<string[]>`array(
  select context_id from task_contexts
  where task_id = ${tasks.id} and owner_id = ${VIEWER_ID} order by position)`;

const latestCommentAt = sql`(
  select max(${comments.createdAt}) from ${comments}
  where ${comments.taskId} = ${tasks.id} and ${isCommentVisible(VIEWER_ID)})`.mapWith(
  comments.createdAt,
);

const loadTaskRows = defineLoader(tasks, (db, isRequested) =>
  db
    .select({
      ...getTableColumns(tasks),
      creatorName: publicUserName,
      creatorEmail: users.email,
      goalId: selectForCreator<string | null>(VIEWER_ID, tasks.goalId, null),
      sortIndex: selectForCreator(VIEWER_ID, tasks.sortIndex, MEMBER_SORT_INDEX),
      archivedWithGoal: selectForCreator(VIEWER_ID, tasks.archivedWithGoal, false),
      contextIds,
      members,
      latestCommentAt,
    })
    .from(tasks)
    .innerJoin(users, eq(users.id, tasks.creatorId))
    .where(and(isRequested, isTaskVisible(VIEWER_ID))),
);

export async function loadTasks(db: Database, viewerId: string, ids: string[]) {
  const rows = await loadTaskRows(db, viewerId, ids);
  // The spread comes last: V8 would create a hidden class per row for a property added after it.
  return rows.map((row) => ({
    delegateId: row.members.find((member) => member.role === 'delegate')?.userId ?? null,
    ...row,
  }));
}
