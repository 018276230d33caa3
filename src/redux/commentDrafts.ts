import * as v from 'valibot';
import { defineLocalCollection } from './localValue';

/** The composer's state, by task id. `visibility` is null until the user types or chooses. */
export const commentDrafts = defineLocalCollection({
  name: 'commentDraft',
  schema: v.object({
    text: v.string(),
    visibility: v.nullable(v.picklist(['private', 'shared'])),
    actionable: v.boolean(),
  }),
  defaultValue: { text: '', visibility: null, actionable: false },
});
