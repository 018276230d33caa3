import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isCommentVisible, isTaskVisible, selectForCreator } from '../access/visibility.js';
import { defineStatement, isAnyOf, type Database } from '../database/database.js';
import { comments, tasks, users } from '../database/schema/index.js';
import type { TaskMember } from '../members/members.schemas.js';
import { publicUserName } from '../users/users.records.js';
import { MEMBER_SORT_INDEX } from './sort-index.js';

const viewerId = sql.placeholder('viewerId');

const members = sql<TaskMember[]>`(
  select coalesce(json_agg(json_build_object(
    'userId', user_id, 'email', member.email, 'displayName', member.display_name, 'role', role,
    'addedAt', to_char(added_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by added_at, member.email), '[]')
  from task_members join users member on member.id = user_id
  where task_id = ${tasks.id})`;

const contextIds = sql<string[]>`array(
  select context_id from task_contexts
  where task_id = ${tasks.id} and owner_id = ${viewerId} order by position)`;

const latestCommentAt = sql`(
  select max(${comments.createdAt}) from ${comments}
  where ${comments.taskId} = ${tasks.id} and ${isCommentVisible(viewerId)})`.mapWith(
  comments.createdAt,
);

const getLoadStatement = defineStatement((db) =>
  db
    .select({
      ...getTableColumns(tasks),
      creatorName: publicUserName,
      creatorEmail: users.email,
      goalId: selectForCreator<string | null>(viewerId, tasks.goalId, null),
      sortIndex: selectForCreator(viewerId, tasks.sortIndex, MEMBER_SORT_INDEX),
      archivedWithGoal: selectForCreator(viewerId, tasks.archivedWithGoal, false),
      contextIds,
      members,
      latestCommentAt,
    })
    .from(tasks)
    .innerJoin(users, eq(users.id, tasks.creatorId))
    .where(and(isAnyOf(tasks.id, sql.placeholder('ids')), isTaskVisible(viewerId)))
    .prepare('load_tasks'),
);

export async function loadTasks(db: Database, viewerId: string, ids: string[]) {
  const rows = await getLoadStatement(db).execute({ viewerId, ids });
  return rows.map((row) => ({
    ...row,
    delegateId: row.members.find((member) => member.role === 'delegate')?.userId ?? null,
  }));
}
