import * as v from 'valibot';
import { EmbeddedCommentSchema } from '../comments/comments.schemas.js';
import { defineComponent } from '../common/component.js';
import { SUGGESTION_STATES } from '../common/enums.js';
import { IdSchema, VersionSchema } from '../common/fields.js';

export const SuggestionStateSchema = defineComponent(
  'SuggestionState',
  v.picklist(SUGGESTION_STATES),
);

export const SuggestionSchema = defineComponent(
  'Suggestion',
  v.object({
    id: v.string(),
    taskId: v.string(),
    delegateId: v.string(),
    state: SuggestionStateSchema,
    createdAt: v.string(),
    decidedAt: v.nullable(v.string()),
  }),
);

export const NewSuggestionSchema = defineComponent(
  'NewSuggestion',
  v.object({ id: IdSchema, version: VersionSchema }),
);
export type NewSuggestion = v.InferOutput<typeof NewSuggestionSchema>;

export const SuggestionUpdateSchema = defineComponent(
  'SuggestionUpdate',
  v.object({
    version: VersionSchema,
    state: v.picklist(['accepted', 'rejected', 'withdrawn']),
    comment: v.optional(EmbeddedCommentSchema),
  }),
);
export type SuggestionUpdate = v.InferOutput<typeof SuggestionUpdateSchema>;
