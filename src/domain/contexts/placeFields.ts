import type { Address, Place } from '../records';

export const RADIUS_M = { min: 50, max: 2000, step: 50, default: 150 } as const;

export type PlaceFields = Omit<Place, 'id'>;

export function clampRadius(radiusM: number): number {
  return Math.min(RADIUS_M.max, Math.max(RADIUS_M.min, Math.round(radiusM)));
}

export function formatAddress({ name, locality }: Address): string {
  return locality === '' ? name : `${name}, ${locality}`;
}
