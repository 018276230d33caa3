import type { PlaceFields } from '../../domain/contexts/placeFields';
import type { Context, Place } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from '../../sync/patches';

export function buildCreatePlaceMutation(place: Place): Mutation {
  return {
    request: { operation: 'createPlace', body: place },
    patches: [buildCreatePatch('place', place)],
    subject: place.label,
    typedText: place.label,
  };
}

export function buildUpdatePlaceMutation(place: Place, fields: Partial<PlaceFields>): Mutation {
  return {
    request: { operation: 'updatePlace', path: { id: place.id }, body: fields },
    patches: [buildUpdatePatch('place', place.id, fields)],
    subject: place.label,
    typedText: fields.label,
  };
}

/** `contexts` are those that have the place. */
export function buildDeletePlaceMutation({ id, label }: Place, contexts: Context[]): Mutation {
  return {
    request: { operation: 'deletePlace', path: { id } },
    patches: [
      buildDeletePatch('place', id),
      ...contexts.map((context) => buildUpdatePatch('context', context.id, { placeId: null })),
    ],
    subject: label,
  };
}
