import { useEffect, useState } from 'react';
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

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    location.getPosition().then(
      (fix) =>
        setPresence(({ placeIds }) => ({
          fix,
          placeIds: matchPlaces(places, fix, timestamp, placeIds),
        })),
      // The previous fix stays in use until it is too old.
      () => undefined,
    );
  }, [isEnabled, location, places, timestamp]);

  const placeIds = isEnabled ? matchPlaces(places, presence.fix, timestamp, presence.placeIds) : [];
  return placeIds.flatMap((id) => places.filter((place) => place.id === id));
}
