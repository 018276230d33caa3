import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast/showToast';
import type { Place } from '../../domain/records';
import { useAppDispatch, useAppStore } from '../../hooks/useAppStore';
import { selectContexts } from '../../redux/selectors/contexts';
import { selectRecord } from '../../redux/selectors/records';
import { createPlace, deletePlace, updatePlace } from '../../redux/thunks/places';
import type { PlaceDraft } from './usePlaceDraft';

export function usePlaceWrites(isForContextEditor: boolean) {
  const { t } = useTranslation(['places', 'common']);
  const dispatch = useAppDispatch();
  const store = useAppStore();

  /** Resolves with the place's id, or null if storage failed. */
  async function saveDraft({ initialPlace, fields }: PlaceDraft): Promise<string | null> {
    // A place that another device has deleted meanwhile is saved as a new one.
    if (initialPlace && selectRecord(store.getState(), 'place', initialPlace.id)) {
      return (await dispatch(updatePlace(initialPlace, fields))) ? initialPlace.id : null;
    }
    const placeId = await dispatch(createPlace(fields, { hasOwnContext: !isForContextEditor }));
    if (placeId && !isForContextEditor) {
      const hasContext = selectContexts(store.getState()).some(
        (context) => context.placeId === placeId,
      );
      showToast({
        message: t(hasContext ? 'created' : 'createdWithoutContext', { name: fields.label }),
      });
    }
    return placeId;
  }

  /** Resolves with false if storage failed. */
  async function removePlace(place: Place): Promise<boolean> {
    const undoDeletion = await dispatch(deletePlace(place));
    if (undoDeletion) {
      showToast({
        message: t('deleted', { name: place.label }),
        action: { label: t('common:actions.undo'), onPress: () => dispatch(undoDeletion) },
      });
    }
    return undoDeletion !== null;
  }

  return { saveDraft, removePlace };
}
