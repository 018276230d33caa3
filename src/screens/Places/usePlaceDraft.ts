import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Coordinates } from '../../domain/contexts/deviceData';
import { getEnclosingArea, type Area } from '../../domain/contexts/geography';
import { RADIUS_M, type PlaceFields } from '../../domain/contexts/placeFields';
import type { Place } from '../../domain/records';

const WORLD_AREA: Area = { lat: 30, lng: 10, radiusM: 5_000_000 };
/** The visible area's radius as a multiple of the radius of what it shows. */
const MARGIN_FACTOR = 1.6;
const MIN_VISIBLE_RADIUS_M = 300;

export interface PlaceDraft {
  /** The place as it was opened. Absent for a new one. */
  initialPlace?: Place;
  fields: PlaceFields;
}

function addMargin({ lat, lng, radiusM }: Area): Area {
  return { lat, lng, radiusM: Math.max(radiusM * MARGIN_FACTOR, MIN_VISIBLE_RADIUS_M) };
}

function toFields({ label, lat, lng, radiusM, address }: Place): PlaceFields {
  return { label, lat, lng, radiusM, address };
}

/** The place being created or edited, and the part of the map that shows it. */
export function usePlaceDraft(places: readonly Place[]) {
  const [draft, setDraft] = useState<PlaceDraft | null>(null);
  const [visibleArea, setVisibleArea] = useState(() => {
    const area = getEnclosingArea(places);
    return area ? addMargin(area) : WORLD_AREA;
  });

  function openPlace(place: Place) {
    setDraft({ initialPlace: place, fields: toFields(place) });
    setVisibleArea(addMargin(place));
  }

  /** Moves the draft's pin, or starts a new place there. */
  function dropPin({ lat, lng }: Coordinates, address = '') {
    const fields = { label: '', radiusM: RADIUS_M.default, ...draft?.fields, lat, lng, address };
    setDraft({ ...draft, fields });
    setVisibleArea(addMargin(fields));
  }

  function updateFields(changes: Partial<PlaceFields>) {
    setDraft((current) => current && { ...current, fields: { ...current.fields, ...changes } });
  }

  function zoomToRadius(radiusM: number) {
    if (draft) {
      setVisibleArea(addMargin({ ...draft.fields, radiusM }));
    }
  }

  const hasChanges = draft?.initialPlace
    ? !shallowEqual(draft.fields, toFields(draft.initialPlace))
    : Boolean(draft?.fields.label);

  return {
    draft,
    hasChanges,
    visibleArea,
    openPlace,
    dropPin,
    updateFields,
    zoomToRadius,
    closeDraft: () => setDraft(null),
  };
}
