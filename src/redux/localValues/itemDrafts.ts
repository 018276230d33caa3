import * as v from 'valibot';
import type { ItemFields } from '../../domain/clarify/itemFields';
import { defineLocalCollection } from './localValue';

/** The clarify form's unsaved edits, by item id. */
export const itemFieldDrafts = defineLocalCollection<ItemFields | null>({
  name: 'itemFieldDrafts',
  schema: v.object({
    title: v.string(),
    details: v.string(),
    dueAt: v.nullable(v.string()),
    urgency: v.picklist(['low', 'normal', 'high', 'critical']),
    contextIds: v.array(v.string()),
  }),
  defaultValue: null,
});

/** The first next action typed for an item that is to become a goal, by item id. */
export const firstActionDrafts = defineLocalCollection({
  name: 'firstActionDrafts',
  schema: v.string(),
  defaultValue: '',
});
