import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { MEMBER_ROLES, NOTIFICATION_KINDS, SUGGESTION_STATES } from '../../common/enums.js';
import { instant } from './columns.js';
import { comments, taskReference } from './tasks.js';
import { userReference, users } from './users.js';

export const taskMembers = pgTable(
  'task_members',
  {
    taskId: taskReference(),
    userId: userReference(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    addedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.userId] }),
    index().on(table.userId),
    uniqueIndex('task_members_one_delegate')
      .on(table.taskId)
      .where(sql`role = 'delegate'`),
  ],
);

export const suggestions = pgTable(
  'suggestions',
  {
    id: uuid().primaryKey(),
    taskId: taskReference(),
    delegateId: userReference(),
    state: text({ enum: SUGGESTION_STATES }).notNull(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    index().on(table.taskId),
    index().on(table.delegateId),
    uniqueIndex('suggestions_one_pending')
      .on(table.taskId)
      .where(sql`state = 'pending'`),
  ],
);

/** The snippet is read from the comment, so an edit leaves no stale copy. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: userReference(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    taskId: taskReference(),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    suggestionState: text({ enum: SUGGESTION_STATES }),
    taskTitle: text().notNull(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.recipientId, table.createdAt),
    index().on(table.authorId),
    index().on(table.taskId),
    index().on(table.commentId),
  ],
);

/** The latest nudge of each recipient on each task. */
export const nudges = pgTable(
  'nudges',
  { taskId: taskReference(), recipientId: userReference(), nudgedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.taskId, table.recipientId] }),
    index().on(table.recipientId),
  ],
);

/** `blockedUserId` may not add `ownerId` to a task. */
export const blocks = pgTable(
  'blocks',
  { id: uuid().primaryKey(), ownerId: userReference(), blockedUserId: userReference() },
  (table) => [
    uniqueIndex().on(table.ownerId, table.blockedUserId),
    index().on(table.blockedUserId),
  ],
);
