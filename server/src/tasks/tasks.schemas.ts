import * as v from 'valibot';
import { NewCommentSchema } from '../comments/comments.schemas.js';
import { defineComponent } from '../common/component.js';
import { TASK_STATUSES, URGENCIES } from '../common/enums.js';
import {
  CalendarDateSchema,
  createTitleSchema,
  IdListSchema,
  IdSchema,
  VersionSchema,
} from '../common/fields.js';
import { TaskMemberSchema } from '../members/members.schemas.js';
import { SortIndexSchema } from './sort-index.js';

const UrgencySchema = defineComponent('Urgency', v.picklist(URGENCIES));

export const TaskSchema = defineComponent(
  'Task',
  v.object({
    id: v.string(),
    creatorId: v.string(),
    creatorName: v.string(),
    creatorEmail: v.string(),
    goalId: v.nullable(v.string()),
    title: v.string(),
    status: defineComponent('TaskStatus', v.picklist(TASK_STATUSES)),
    urgency: UrgencySchema,
    dueAt: v.nullable(v.string()),
    nextUpdateAt: v.nullable(v.string()),
    contextIds: v.array(v.string()),
    sortIndex: v.string(),
    delegateId: v.nullable(v.string()),
    members: v.array(TaskMemberSchema),
    latestCommentAt: v.nullable(v.string()),
    completedAt: v.nullable(v.string()),
    archivedWithGoal: v.pipe(
      v.boolean(),
      v.description('True if restoring the goal reopens this task. Always false for members.'),
    ),
    createdAt: v.string(),
    updatedAt: v.string(),
    version: v.number(),
  }),
);

const TitleSchema = createTitleSchema(200);

export const NewTaskSchema = defineComponent(
  'NewTask',
  v.object({
    id: IdSchema,
    title: TitleSchema,
    goalId: v.nullish(IdSchema),
    urgency: v.optional(UrgencySchema),
    dueAt: v.nullish(CalendarDateSchema),
    contextIds: v.optional(IdListSchema),
    sortIndex: v.optional(SortIndexSchema),
  }),
);
export type NewTask = v.InferOutput<typeof NewTaskSchema>;

const scheduleFields = {
  urgency: v.optional(UrgencySchema),
  dueAt: v.nullish(CalendarDateSchema),
  nextUpdateAt: v.nullish(CalendarDateSchema),
};

export const TaskUpdateSchema = defineComponent(
  'TaskUpdate',
  v.object({
    version: VersionSchema,
    title: v.optional(TitleSchema),
    goalId: v.nullish(IdSchema),
    status: v.optional(v.picklist(['open', 'done', 'archived'])),
    ...scheduleFields,
    sortIndex: v.optional(SortIndexSchema),
  }),
);
export type TaskUpdate = v.InferOutput<typeof TaskUpdateSchema>;

export const GuidedUpdateSchema = defineComponent(
  'GuidedUpdate',
  v.object({ version: VersionSchema, comment: v.optional(NewCommentSchema), ...scheduleFields }),
);
export type GuidedUpdate = v.InferOutput<typeof GuidedUpdateSchema>;

export const TaskContextsSchema = defineComponent(
  'TaskContexts',
  v.object({ contextIds: IdListSchema }),
);
export type TaskContexts = v.InferOutput<typeof TaskContextsSchema>;
