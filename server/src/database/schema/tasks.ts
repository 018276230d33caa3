import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { TASK_STATUSES, URGENCIES, VISIBILITIES } from '../../common/enums.js';
import { bytewiseText, instant } from './columns.js';
import { contexts } from './contexts.js';
import { goals } from './goals.js';
import { userReference, users } from './users.js';

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey(),
    creatorId: userReference(),
    goalId: uuid().references(() => goals.id, { onDelete: 'set null' }),
    title: text().notNull(),
    status: text({ enum: TASK_STATUSES }).notNull(),
    /** Whether restoring the goal reopens this task. */
    archivedWithGoal: boolean().notNull().default(false),
    urgency: text({ enum: URGENCIES }).notNull(),
    dueAt: date(),
    nextUpdateAt: date(),
    sortIndex: bytewiseText().notNull(),
    completedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.goalId, table.sortIndex),
    index().on(table.creatorId),
    index('tasks_without_goal')
      .on(table.creatorId, table.sortIndex)
      .where(sql`goal_id is null`),
  ],
);

/** A column for the task whose deletion also deletes the row. */
export const taskReference = () =>
  uuid()
    .notNull()
    .references(() => tasks.id, { onDelete: 'cascade' });

export const taskContexts = pgTable(
  'task_contexts',
  {
    taskId: taskReference(),
    /** The context's owner: each user's contexts on a task are their own. */
    ownerId: userReference(),
    contextId: uuid()
      .notNull()
      .references(() => contexts.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.contextId] }),
    index().on(table.contextId),
    index().on(table.ownerId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    taskId: taskReference(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    actionable: boolean().notNull().default(false),
    checked: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    sharedAt: instant(),
    editedAt: instant(),
    version: integer().notNull().default(1),
  },
  (table) => [index().on(table.taskId, table.createdAt), index().on(table.authorId)],
);

export const followUps = pgTable(
  'follow_ups',
  {
    id: uuid().primaryKey(),
    taskId: taskReference(),
    ownerId: userReference(),
    remindAt: instant().notNull(),
    done: boolean().notNull().default(false),
    /** Whether closing the task set `done`, in which case reopening it clears `done`. */
    cancelled: boolean().notNull().default(false),
  },
  (table) => [index().on(table.taskId), index().on(table.ownerId)],
);
