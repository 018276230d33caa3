import type { PositionFix } from '../../../src/domain/contexts/deviceData';
import type { LocationService } from '../../../src/services/location';
import { createSessionValue } from './createSessionValue';
import { simulateForegrounding } from './simulateForegrounding';

type Position = Omit<PositionFix, 'timestamp'>;

export interface PreviewLocation extends LocationService {
  /** Null models a phone without a fix. */
  setPosition(position: Position | null): void;
}

export function createPreviewLocation(): PreviewLocation {
  const position = createSessionValue<Position | null>('tendril.position', null);
  return {
    async getPosition() {
      const value = position.getValue();
      if (!value) {
        throw new Error('No position is set in the preview panel');
      }
      return { ...value, timestamp: Date.now() };
    },
    setPosition(value) {
      position.setValue(value);
      simulateForegrounding();
    },
  };
}
