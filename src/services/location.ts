import type { PositionFix } from '../domain/contexts/deviceData';

/** Requires the `location` permission. The app calls it in the foreground only. */
export interface LocationService {
  /** Returns a recent fix. Rejects if location services are off or no fix arrives in time. */
  getPosition(): Promise<PositionFix>;
}
