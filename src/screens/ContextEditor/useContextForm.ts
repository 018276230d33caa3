import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  validateContextForm,
  type ContextForm,
  type ContextFormErrors,
} from '../../domain/contexts/contextForm';
import type { Context } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { contextContactIds } from '../../redux/localValues/contexts';
import { selectContexts } from '../../redux/selectors/contexts';
import { selectRecord } from '../../redux/selectors/records';

/** The editor's values. `newPlaceId` is a place just saved on the map, which becomes the choice. */
export function useContextForm(context: Context | undefined, newPlaceId: string | undefined) {
  const contexts = useAppSelector(selectContexts);
  const storedContactIds = useAppSelector(contextContactIds.selectEntries);
  const [initialForm] = useState<ContextForm>({
    name: context?.name ?? '',
    type: context?.type ?? 'place',
    placeId: context?.placeId ?? null,
    calendarKeyword: context?.calendarKeyword ?? '',
    contactIds: (context && storedContactIds[context.id]) ?? [],
  });
  const [values, setValues] = useState(initialForm);
  const [errors, setErrors] = useState<ContextFormErrors>({});
  const [handledPlaceId, setHandledPlaceId] = useState(newPlaceId);
  const newPlace = useAppSelector((state) => selectRecord(state, 'place', newPlaceId));
  const selectedPlace = useAppSelector((state) => selectRecord(state, 'place', values.placeId));
  const form = { ...values, placeId: selectedPlace?.id ?? null };

  function updateForm(changes: Partial<ContextForm>) {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setErrors({});
  }

  if (newPlace && newPlace.id !== handledPlaceId) {
    setHandledPlaceId(newPlace.id);
    updateForm({ placeId: newPlace.id, name: form.name || newPlace.label });
  }

  /** Shows and returns the errors of `submittedForm`. */
  function validateForm(submittedForm: ContextForm): ContextFormErrors {
    const otherContexts = contexts.filter(({ id }) => id !== context?.id);
    const newErrors = validateContextForm(submittedForm, otherContexts);
    setErrors(newErrors);
    return newErrors;
  }

  return { form, errors, hasChanges: !shallowEqual(values, initialForm), updateForm, validateForm };
}
