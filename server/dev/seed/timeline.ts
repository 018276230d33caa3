import { HOUR_MS } from '../../src/common/clock.js';
import type { AdjustableClock } from '../adjustable-clock.js';

/** Collects writes with their ages, then runs them oldest first with the clock set back. */
export class Timeline {
  private readonly steps: { ageHours: number; run: () => Promise<unknown> }[] = [];

  /** Steps of the same age run in the order that they were added. */
  addStep(ageHours: number, run: () => Promise<unknown>): void {
    this.steps.push({ ageHours, run });
  }

  async runSteps(clock: AdjustableClock): Promise<void> {
    for (const step of this.steps.toSorted((first, second) => second.ageHours - first.ageHours)) {
      clock.offsetMs = -step.ageHours * HOUR_MS;
      await step.run();
    }
    clock.offsetMs = 0;
  }
}
