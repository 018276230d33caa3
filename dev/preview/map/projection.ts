import type { Coordinates } from '../../../src/domain/contexts/deviceData';
import {
  METERS_PER_DEGREE,
  normalizeLongitude,
  toRadians,
  type Area,
} from '../../../src/domain/contexts/geography';
import type { MapPin } from '../../../src/services/map';

/** An equirectangular projection around its center, which is accurate enough for a stand-in. */
export interface Camera extends Coordinates {
  metersPerPixel: number;
}

/** Pixels from the center of the map. */
export interface Point {
  x: number;
  y: number;
}

const FITTED_RADIUS_PX = 175;
const CLUSTER_DISTANCE_PX = 48;
const MAX_LATITUDE = 85;

export function fitCamera({ lat, lng, radiusM }: Area): Camera {
  return { lat, lng, metersPerPixel: radiusM / FITTED_RADIUS_PX };
}

function getPixelsPerDegree(camera: Camera): Point {
  const y = METERS_PER_DEGREE / camera.metersPerPixel;
  return { x: y * Math.cos(toRadians(camera.lat)), y };
}

export function projectCoordinates(camera: Camera, { lat, lng }: Coordinates): Point {
  const scale = getPixelsPerDegree(camera);
  return { x: normalizeLongitude(lng - camera.lng) * scale.x, y: (camera.lat - lat) * scale.y };
}

export function unprojectPoint(camera: Camera, { x, y }: Point): Coordinates {
  const scale = getPixelsPerDegree(camera);
  return {
    lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, camera.lat - y / scale.y)),
    lng: normalizeLongitude(camera.lng + x / scale.x),
  };
}

/** Groups each pin with the first earlier pin that is close to it on screen. */
export function clusterPins(camera: Camera, pins: readonly MapPin[]) {
  const clusters: { point: Point; pins: [MapPin, ...MapPin[]] }[] = [];
  for (const pin of pins) {
    const point = projectCoordinates(camera, pin);
    const cluster = clusters.find(
      (other) => Math.hypot(other.point.x - point.x, other.point.y - point.y) < CLUSTER_DISTANCE_PX,
    );
    if (cluster) {
      cluster.pins.push(pin);
    } else {
      clusters.push({ point, pins: [pin] });
    }
  }
  return clusters;
}
