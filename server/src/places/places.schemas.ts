import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { createStringSchema, createTitleSchema, IdSchema } from '../common/fields.js';

export const PlaceSchema = defineComponent(
  'Place',
  v.object({
    id: v.string(),
    label: v.string(),
    lat: v.number(),
    lng: v.number(),
    radiusM: v.number(),
    address: v.string(),
  }),
);

const PlaceFieldsSchema = v.object({
  label: createTitleSchema(60),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  radiusM: v.pipe(v.number(), v.integer(), v.minValue(50), v.maxValue(2000)),
  address: v.optional(createStringSchema(500)),
});

export const NewPlaceSchema = defineComponent(
  'NewPlace',
  v.object({ id: IdSchema, ...PlaceFieldsSchema.entries }),
);
export type NewPlace = v.InferOutput<typeof NewPlaceSchema>;

export const PlaceUpdateSchema = defineComponent('PlaceUpdate', v.partial(PlaceFieldsSchema));
export type PlaceUpdate = v.InferOutput<typeof PlaceUpdateSchema>;
