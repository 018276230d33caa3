import * as v from 'valibot';
import { defineLocalCollection } from './localValue';

/** By context id: the address book's ids of a person context's contacts. They never sync. */
export const contextContactIds = defineLocalCollection({
  name: 'contextContactIds',
  schema: v.array(v.string()),
  defaultValue: [],
});

/** By context id or permission name: the timestamp until which Next hides its banner. */
export const bannerDismissalEnds = defineLocalCollection({
  name: 'bannerDismissalEnds',
  schema: v.number(),
  defaultValue: 0,
});
