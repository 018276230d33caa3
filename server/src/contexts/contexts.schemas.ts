import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { CONTEXT_TYPES } from '../common/enums.js';
import { createStringSchema, createTitleSchema, IdSchema } from '../common/fields.js';

const ContextTypeSchema = defineComponent('ContextType', v.picklist(CONTEXT_TYPES));

export const ContextSchema = defineComponent(
  'Context',
  v.object({
    id: v.string(),
    name: v.string(),
    type: ContextTypeSchema,
    placeId: v.nullable(v.string()),
    calendarKeyword: v.nullable(v.string()),
    createdAt: v.string(),
  }),
);

const NameSchema = createTitleSchema(60);
const optionalFields = {
  type: v.optional(ContextTypeSchema),
  placeId: v.nullish(IdSchema),
  calendarKeyword: v.nullish(createStringSchema(120)),
};

export const NewContextSchema = defineComponent(
  'NewContext',
  v.object({ id: IdSchema, name: NameSchema, ...optionalFields }),
);
export type NewContext = v.InferOutput<typeof NewContextSchema>;

export const ContextUpdateSchema = defineComponent(
  'ContextUpdate',
  v.object({ name: v.optional(NameSchema), ...optionalFields }),
);
export type ContextUpdate = v.InferOutput<typeof ContextUpdateSchema>;
