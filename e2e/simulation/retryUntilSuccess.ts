import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const RETRY_INTERVAL_MS = 100;

/** Repeats `operation` through a server restart. Rethrows its error after `TIMEOUT_MS`. */
export async function retryUntilSuccess<Result>(operation: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await delay(RETRY_INTERVAL_MS);
    }
  }
}
