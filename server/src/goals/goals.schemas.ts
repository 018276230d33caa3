import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { SPECIES } from '../common/enums.js';
import {
  createStringSchema,
  createTitleSchema,
  IdSchema,
  VersionSchema,
} from '../common/fields.js';

const SpeciesSchema = defineComponent('Species', v.picklist(SPECIES));

export const GoalSchema = defineComponent(
  'Goal',
  v.object({
    id: v.string(),
    title: v.string(),
    note: v.nullable(v.string()),
    species: SpeciesSchema,
    archived: v.boolean(),
    lastActivityAt: v.string(),
    createdAt: v.string(),
    version: v.number(),
  }),
);

const TitleSchema = createTitleSchema(120);
const optionalFields = {
  note: v.nullish(createStringSchema(5000)),
  species: v.optional(SpeciesSchema),
};

export const NewGoalSchema = defineComponent(
  'NewGoal',
  v.object({ id: IdSchema, title: TitleSchema, ...optionalFields }),
);
export type NewGoal = v.InferOutput<typeof NewGoalSchema>;

export const GoalUpdateSchema = defineComponent(
  'GoalUpdate',
  v.object({
    version: VersionSchema,
    title: v.optional(TitleSchema),
    ...optionalFields,
    archived: v.optional(v.boolean()),
  }),
);
export type GoalUpdate = v.InferOutput<typeof GoalUpdateSchema>;
