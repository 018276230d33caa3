import { useEffect, useEffectEvent, useState } from 'react';
import type { PositionFix } from '../../domain/contexts/deviceData';
import { matchPlaces } from '../../domain/contexts/matchPlaces';
import type { Place } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectPlaces } from '../../redux/selectors/places';

interface Presence {
  fix: PositionFix | null;
  placeIds: string[];
}

/** Returns the places that the device is in. While enabled, each new `timestamp` reads a fix. */
export function useCurrentPlaces(isEnabled: boolean, timestamp: number): Place[] {
  const { location } = useServices();
  const places = useAppSelector(selectPlaces);
  const [presence, setPresence] = useState<Presence>({ fix: null, placeIds: [] });

  // Not a dependency of the effect, because a sync can change `places` in the background.
  const applyFix = useEffectEvent((fix: PositionFix) =>
    setPresence(({ placeIds }) => ({
      fix,
      placeIds: matchPlaces(places, fix, timestamp, placeIds),
    })),
  );

  useEffect(() => {
    if (isEnabled) {
      // After a failure, the previous fix stays in use until it is too old.
      location.getPosition().then(
        (fix) => applyFix(fix),
        () => undefined,
      );
    }
  }, [isEnabled, location, timestamp]);

  const placeIds = isEnabled ? matchPlaces(places, presence.fix, timestamp, presence.placeIds) : [];
  return placeIds.flatMap((id) => places.filter((place) => place.id === id));
}
