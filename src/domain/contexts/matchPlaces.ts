import type { Place } from '../records';
import type { PositionFix } from './deviceData';
import { getDistanceM } from './geography';

const MAX_FIX_AGE_MS = 5 * 60_000;
/** A fix from Wi-Fi alone is about this accurate, and must still enter the smallest place. */
const WIFI_ACCURACY_M = 100;
const EXIT_MARGIN_M = 30;

/**
 * Returns the ids of the places that the device is in, nearest first. Entering needs the fix inside
 * the radius, widened by half its accuracy. Leaving one of `previousPlaceIds` needs the fix's whole
 * circle outside, so that a jittering fix does not flicker at the edge.
 */
export function matchPlaces(
  places: readonly Place[],
  fix: PositionFix | null,
  timestamp: number,
  previousPlaceIds: readonly string[],
): string[] {
  // iOS marks an invalid fix with a negative accuracy.
  if (!fix || fix.accuracyM < 0 || timestamp - fix.timestamp > MAX_FIX_AGE_MS) {
    return [];
  }
  return places
    .map((place) => ({ place, distanceM: getDistanceM(place, fix) }))
    .filter(({ place: { id, radiusM }, distanceM }) =>
      previousPlaceIds.includes(id)
        ? distanceM <= radiusM + fix.accuracyM + EXIT_MARGIN_M
        : fix.accuracyM <= Math.max(radiusM, WIFI_ACCURACY_M) &&
          distanceM <= radiusM + fix.accuracyM / 2,
    )
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => place.id);
}
