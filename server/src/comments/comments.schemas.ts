import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { VISIBILITIES } from '../common/enums.js';
import { createTextSchema, IdSchema, VersionSchema } from '../common/fields.js';

const VisibilitySchema = defineComponent('Visibility', v.picklist(VISIBILITIES));

export const CommentSchema = defineComponent(
  'Comment',
  v.object({
    id: v.string(),
    taskId: v.string(),
    authorId: v.nullable(v.string()),
    authorName: v.string(),
    body: v.string(),
    visibility: VisibilitySchema,
    actionable: v.boolean(),
    checked: v.boolean(),
    createdAt: v.string(),
    sharedAt: v.nullable(v.string()),
    editedAt: v.nullable(v.string()),
    version: v.number(),
  }),
);

const BodySchema = createTextSchema(5000);

/** A comment inside another request, which decides its visibility. */
export const EmbeddedCommentSchema = v.object({ id: IdSchema, body: BodySchema });

export const NewCommentSchema = defineComponent(
  'NewComment',
  v.object({
    ...EmbeddedCommentSchema.entries,
    visibility: VisibilitySchema,
    actionable: v.optional(v.boolean()),
  }),
);
export type NewComment = v.InferOutput<typeof NewCommentSchema>;

export const CommentUpdateSchema = defineComponent(
  'CommentUpdate',
  v.object({
    version: VersionSchema,
    body: v.optional(BodySchema),
    actionable: v.optional(v.boolean()),
    checked: v.optional(v.boolean()),
  }),
);
export type CommentUpdate = v.InferOutput<typeof CommentUpdateSchema>;

export const CommentDeletionSchema = v.optional(v.object({ version: v.optional(VersionSchema) }));
export type CommentDeletion = v.InferOutput<typeof CommentDeletionSchema>;
