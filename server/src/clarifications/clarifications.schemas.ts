import * as v from 'valibot';
import { EmbeddedCommentSchema } from '../comments/comments.schemas.js';
import { defineComponent } from '../common/component.js';
import { OUTCOMES } from '../common/enums.js';
import { CalendarDateSchema, IdSchema, InstantSchema } from '../common/fields.js';
import { NewGoalSchema } from '../goals/goals.schemas.js';
import { NewTaskSchema } from '../tasks/tasks.schemas.js';

export const ClarificationSchema = defineComponent(
  'Clarification',
  v.object({
    id: v.string(),
    inboxItemId: v.string(),
    outcome: defineComponent('Outcome', v.picklist(OUTCOMES)),
    taskId: v.nullable(v.string()),
    goalId: v.nullable(v.string()),
    commentId: v.nullable(v.string()),
    createdGoalId: v.nullable(v.string()),
    snoozedUntil: v.nullable(v.string()),
    clarifiedAt: v.string(),
  }),
);

const commonFields = { id: IdSchema, clarifiedAt: v.optional(InstantSchema) };

export const NewClarificationSchema = defineComponent(
  'NewClarification',
  v.variant('outcome', [
    v.object({
      ...commonFields,
      outcome: v.picklist(['task', 'completed']),
      task: NewTaskSchema,
      comment: v.optional(EmbeddedCommentSchema),
      createdGoalId: v.nullish(IdSchema),
    }),
    v.object({
      ...commonFields,
      outcome: v.literal('goal'),
      goal: NewGoalSchema,
      task: v.optional(NewTaskSchema),
    }),
    v.object({
      ...commonFields,
      outcome: v.literal('comment'),
      comment: v.object({ ...EmbeddedCommentSchema.entries, taskId: IdSchema }),
    }),
    v.object({
      ...commonFields,
      outcome: v.literal('snoozed'),
      snoozedUntil: v.nullable(CalendarDateSchema),
    }),
    v.object({ ...commonFields, outcome: v.literal('deleted') }),
  ]),
);
export type NewClarification = v.InferOutput<typeof NewClarificationSchema>;
