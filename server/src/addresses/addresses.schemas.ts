import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { createTextSchema } from '../common/fields.js';

const AddressSchema = defineComponent(
  'Address',
  v.object({
    id: v.string(),
    /** A town, or a street with its number. */
    name: v.string(),
    /** What contains it, such as the town or the country. May be empty. */
    locality: v.string(),
    lat: v.number(),
    lng: v.number(),
  }),
);
export type Address = v.InferOutput<typeof AddressSchema>;

export const AddressQuerySchema = defineComponent(
  'AddressQuery',
  v.object({ text: createTextSchema(200) }),
);
export type AddressQuery = v.InferOutput<typeof AddressQuerySchema>;

export const AddressResultsSchema = defineComponent(
  'AddressResults',
  v.object({ addresses: v.array(AddressSchema) }),
);
