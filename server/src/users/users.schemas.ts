import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { createTitleSchema, LocaleSchema } from '../common/fields.js';

export const UserSchema = defineComponent(
  'User',
  v.object({
    id: v.string(),
    email: v.string(),
    displayName: v.nullable(v.string()),
    locale: LocaleSchema,
    createdAt: v.string(),
  }),
);

export const UserUpdateSchema = defineComponent(
  'UserUpdate',
  v.object({ displayName: v.optional(createTitleSchema(60)), locale: v.optional(LocaleSchema) }),
);
export type UserUpdate = v.InferOutput<typeof UserUpdateSchema>;
