import type { Coordinates } from './deviceData';

const EARTH_RADIUS_M = 6_371_008.8;

/** The length of one degree of latitude. */
export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** A circle on the ground. */
export interface Area extends Coordinates {
  radiusM: number;
}

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the equivalent longitude from -180 up to 180. */
export function normalizeLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lng - first.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns an area that contains all `areas`, or null if there is none. */
export function getEnclosingArea(areas: readonly Area[]): Area | null {
  const [origin] = areas;
  if (!origin) {
    return null;
  }
  const getMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  // Offsets from one of the areas stay continuous across the 180th meridian.
  const lngOffsets = areas.map(({ lng }) => normalizeLongitude(lng - origin.lng));
  const center = {
    lat: getMidpoint(areas.map(({ lat }) => lat)),
    lng: normalizeLongitude(origin.lng + getMidpoint(lngOffsets)),
  };
  const radiusM = Math.max(...areas.map((area) => getDistanceM(center, area) + area.radiusM));
  return { ...center, radiusM };
}
