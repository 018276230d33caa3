import { Clock } from '../src/common/clock.js';

/** The system clock plus an offset, for writing history and for testing expiry. */
export class AdjustableClock extends Clock {
  offsetMs = 0;

  override getNow(): string {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }
}
