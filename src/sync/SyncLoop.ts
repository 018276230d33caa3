import type { Api } from '../api/createApi';
import { RequestError } from '../api/RequestError';
import { getBackoffDelay } from './backoff';
import { StorageError } from './DeviceStorage';
import { pullChanges } from './pullChanges';
import type { Replica } from './replica';
import { sendOutbox } from './sendOutbox';

export type SyncFailure =
  'network' | 'server' | 'rateLimit' | 'storage' | 'unauthorized' | 'accountDeleted';

/** Sends the outbox and pulls changes. One cycle runs at a time, and a failed one is retried. */
export class SyncLoop {
  private runningCycles: Promise<void> | null = null;
  private isCycleRequested = false;
  private isStopped = false;
  private failureCount = 0;
  /** Until this timestamp, `Retry-After` forbids a cycle. */
  private pauseEndTimestamp = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: Api,
    private readonly replica: Replica,
    private readonly onCycleEnd: (failure: SyncFailure | null) => void,
  ) {}

  /**
   * Runs a cycle now, after the current one, or when `Retry-After` has elapsed. Resolves when the
   * loop is idle or paused; never rejects.
   */
  requestSync(): Promise<void> {
    this.isCycleRequested = true;
    this.runningCycles ??= this.runCycles();
    return this.runningCycles;
  }

  /** Stops for good. A request that is in flight no longer changes the replica. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runCycles(): Promise<void> {
    // Lets `requestSync` store this promise before the loop can end and clear it.
    await Promise.resolve();
    while (this.isCycleRequested && !this.isStopped && Date.now() >= this.pauseEndTimestamp) {
      this.isCycleRequested = false;
      clearTimeout(this.retryTimer);
      const errors = await this.runCycle();
      if (!this.isStopped) {
        this.finishCycle(errors);
      }
    }
    this.runningCycles = null;
  }

  /** Resolves with the cycle's errors. It pulls even when sending fails. */
  private async runCycle(): Promise<unknown[]> {
    const replica: Replica = {
      getState: () => this.replica.getState(),
      commit: (buildChange) =>
        this.replica.commit((state) => {
          if (this.isStopped) {
            throw new Error('SyncLoop stopped before the commit');
          }
          return buildChange(state);
        }),
    };
    const errors: unknown[] = [];
    await sendOutbox(this.api, replica).catch((error: unknown) => errors.push(error));
    if (!this.isStopped) {
      await pullChanges(this.api, replica).catch((error: unknown) => errors.push(error));
    }
    return errors;
  }

  private finishCycle(errors: unknown[]): void {
    const [failure = null] = errors.map(getFailure);
    this.failureCount = failure ? this.failureCount + 1 : 0;
    if (failure) {
      this.scheduleRetry(Math.max(...errors.map(getRetryAfterMs)));
    }
    this.onCycleEnd(failure);
  }

  private scheduleRetry(retryAfterMs: number): void {
    this.pauseEndTimestamp = retryAfterMs > 0 ? Date.now() + retryAfterMs : 0;
    const delayMs = Math.max(getBackoffDelay(this.failureCount), retryAfterMs);
    this.retryTimer = setTimeout(() => {
      // The device's clock may have been set back during the pause.
      this.pauseEndTimestamp = 0;
      void this.requestSync();
    }, delayMs);
  }
}

function getRetryAfterMs(error: unknown): number {
  return error instanceof RequestError ? error.retryAfterMs : 0;
}

function getFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) {
    return 'storage';
  }
  if (!(error instanceof RequestError)) {
    return 'server';
  }
  const { kind, code } = error;
  if (code === 'account_deleted') {
    return 'accountDeleted';
  }
  return kind === 'conflict' || kind === 'refusal' ? 'server' : kind;
}
