import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { RECORD_TYPES } from './record-types.js';

const ChangeSchema = defineComponent(
  'Change',
  v.variant(
    'type',
    Object.entries(RECORD_TYPES).map(([type, { schema }]) =>
      v.object({ type: v.literal(type), id: v.string(), record: v.nullable(schema) }),
    ),
  ),
);

export const ChangePageSchema = defineComponent(
  'ChangePage',
  v.object({ changes: v.array(ChangeSchema), cursor: v.string(), hasMore: v.boolean() }),
);
export type ChangePage = v.InferOutput<typeof ChangePageSchema>;

export const ChangeQuerySchema = v.object({ cursor: v.optional(v.string()) });
export type ChangeQuery = v.InferOutput<typeof ChangeQuerySchema>;
