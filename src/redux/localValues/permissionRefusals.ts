import * as v from 'valibot';
import { defineLocalCollection } from './localValue';

/** By permission name: true from a refused system prompt until the permission is granted. */
export const permissionRefusals = defineLocalCollection({
  name: 'permissionRefusals',
  schema: v.boolean(),
  defaultValue: false,
  scope: 'device',
});
