import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { createTextSchema, IdSchema } from '../common/fields.js';

export const NewFeedbackSchema = defineComponent(
  'NewFeedback',
  v.object({ id: IdSchema, text: createTextSchema(5000) }),
);
export type NewFeedback = v.InferOutput<typeof NewFeedbackSchema>;
