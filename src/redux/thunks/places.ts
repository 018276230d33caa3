import { findContextByName } from '../../domain/contexts/contextForm';
import { getChangedFields } from '../../domain/getChangedFields';
import type { PlaceFields } from '../../domain/contexts/placeFields';
import type { Context, Place } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import {
  buildContext,
  buildCreateContextMutation,
  buildUpdateContextMutation,
} from '../mutations/contexts';
import {
  buildCreatePlaceMutation,
  buildDeletePlaceMutation,
  buildUpdatePlaceMutation,
} from '../mutations/places';
import { selectContexts } from '../selectors/contexts';
import type { AppThunk } from '../store';
import { enqueueMutations } from './outbox';

/**
 * Resolves with the new place's id, or with null if storage failed. With `hasOwnContext`, the place
 * also gets a context of its name, so that it leads to suggestions without a further step.
 */
export function createPlace(
  fields: PlaceFields,
  { hasOwnContext }: { hasOwnContext: boolean },
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const place = { id: createId(), ...fields };
    const mutations = [
      buildCreatePlaceMutation(place),
      ...(hasOwnContext ? buildOwnContextMutations(place, selectContexts(getState())) : []),
    ];
    return (await dispatch(enqueueMutations(mutations))) ? place.id : null;
  };
}

/** An existing context of the place's name is adopted, unless something else already suggests it. */
function buildOwnContextMutations(place: Place, contexts: Context[]): Mutation[] {
  const fields = { type: 'place', placeId: place.id } as const;
  const context = findContextByName(contexts, place.label);
  if (!context) {
    return [buildCreateContextMutation(buildContext({ name: place.label, ...fields }))];
  }
  const isUnlinked = context.type === 'manual' || (context.type === 'place' && !context.placeId);
  return isUnlinked ? [buildUpdateContextMutation(context, fields)] : [];
}

/** Resolves with false if storage failed. */
export function updatePlace(initialPlace: Place, fields: PlaceFields): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const changedFields = getChangedFields<PlaceFields>(initialPlace, fields);
    return (
      Object.keys(changedFields).length === 0 ||
      dispatch(enqueueMutations([buildUpdatePlaceMutation(initialPlace, changedFields)]))
    );
  };
}

/** Resolves with the thunk that undoes the deletion, or with null if storage failed. */
export function deletePlace(place: Place): AppThunk<Promise<AppThunk | null>> {
  return async (dispatch, getState) => {
    const contexts = selectContexts(getState()).filter(({ placeId }) => placeId === place.id);
    const isStored = await dispatch(enqueueMutations([buildDeletePlaceMutation(place, contexts)]));
    const inverseMutations = [
      buildCreatePlaceMutation(place),
      ...contexts.map((context) => buildUpdateContextMutation(context, { placeId: place.id })),
    ];
    return isStored ? enqueueMutations(inverseMutations) : null;
  };
}
