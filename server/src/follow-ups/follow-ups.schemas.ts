import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { IdSchema, InstantSchema } from '../common/fields.js';

export const FollowUpSchema = defineComponent(
  'FollowUp',
  v.object({ id: v.string(), taskId: v.string(), remindAt: v.string(), done: v.boolean() }),
);

export const NewFollowUpSchema = defineComponent(
  'NewFollowUp',
  v.object({ id: IdSchema, remindAt: InstantSchema }),
);
export type NewFollowUp = v.InferOutput<typeof NewFollowUpSchema>;

export const FollowUpUpdateSchema = defineComponent(
  'FollowUpUpdate',
  v.object({ remindAt: v.optional(InstantSchema), done: v.optional(v.boolean()) }),
);
export type FollowUpUpdate = v.InferOutput<typeof FollowUpUpdateSchema>;
