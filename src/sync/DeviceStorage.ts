import { STORAGE_BATCH_SIZE, type StorageService } from '../services/storage';
import type { ReplicaChange } from './replica';
import {
  CURSOR_KEY,
  DEVICE_VALUE_PREFIX,
  FORMAT_VERSION,
  OWNER_KEY,
  getItemKey,
  getNoticeKey,
  getRecordKey,
  parseEntries,
  type StoredData,
} from './storageFormat';

export class StorageError extends Error {}

type Entry = [key: string, value: unknown];

/** Reads and writes the stored format. Operations run one at a time, in the order of the calls. */
export class DeviceStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: StorageService) {}

  load(): Promise<StoredData> {
    return this.runInOrder(async () => {
      const data = parseEntries(await this.storage.getAll());
      if (data.owner && data.owner.formatVersion > FORMAT_VERSION) {
        throw new StorageError(
          `Stored formatVersion ${data.owner.formatVersion} is newer than ${FORMAT_VERSION}`,
        );
      }
      return data;
    });
  }

  /** Stores the result of `buildChange`, and passes it to `onStored` before the next operation. */
  writeChange(
    buildChange: () => ReplicaChange,
    onStored: (change: ReplicaChange) => void,
  ): Promise<void> {
    return this.runInOrder(async () => {
      const change = buildChange();
      await this.writeReplicaChange(change);
      onStored(change);
    });
  }

  /** A null `value` removes the key. */
  writeLocalValue(key: string, value: unknown): Promise<void> {
    return this.runInOrder(() =>
      value === null ? this.removeKeys([key]) : this.setEntries([[key, value]]),
    );
  }

  writeOwner(userId: string): Promise<void> {
    const owner = { formatVersion: FORMAT_VERSION, userId };
    return this.runInOrder(() => this.setEntries([[OWNER_KEY, owner]]));
  }

  /** Removes everything but the device's own values. */
  removeUserData(): Promise<void> {
    return this.runInOrder(async () => {
      const keys = Object.keys(await this.storage.getAll());
      // The cursor goes first and the owner last, so that an interrupted removal is safe.
      await this.removeKeys([CURSOR_KEY]);
      await this.removeKeys(
        keys.filter((key) => key !== OWNER_KEY && !key.startsWith(DEVICE_VALUE_PREFIX)),
      );
      await this.removeKeys([OWNER_KEY]);
    });
  }

  /**
   * The app may be killed between any two writes. Records precede the cursor, so none is skipped,
   * and items are removed last, so at worst one is sent again under its idempotency key.
   */
  private async writeReplicaChange(change: ReplicaChange): Promise<void> {
    const { records = [], savedItems = [], savedNotices = [] } = change;
    const { removedItemIds = [], removedNoticeIds = [] } = change;
    await this.setEntries(
      records.filter(({ record }) => record).map((row): Entry => [getRecordKey(row), row.record]),
    );
    await this.removeKeys(records.filter(({ record }) => !record).map(getRecordKey));

    const entries = [
      ...savedItems.map((item): Entry => [getItemKey(item.id), item]),
      ...savedNotices.map((notice): Entry => [getNoticeKey(notice.id), notice]),
    ];
    if (change.cursor !== undefined) {
      entries.push([CURSOR_KEY, change.cursor]);
    }
    if (change.clearedDraftKey) {
      entries.push([change.clearedDraftKey, null]);
    }
    await this.setEntries(entries);
    await this.removeKeys([
      ...removedItemIds.map(getItemKey),
      ...removedNoticeIds.map(getNoticeKey),
    ]);
  }

  private setEntries(entries: Entry[]): Promise<void> {
    return writeInBatches(entries, (batch) =>
      this.storage.setMany(
        Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
      ),
    );
  }

  private removeKeys(keys: string[]): Promise<void> {
    return writeInBatches(keys, (batch) => this.storage.removeMany(batch));
  }

  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // The caller handles a failure through `result`. The queue only waits for it.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}

async function writeInBatches<Element>(
  elements: Element[],
  writeBatch: (batch: Element[]) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < elements.length; index += STORAGE_BATCH_SIZE) {
    await writeBatch(elements.slice(index, index + STORAGE_BATCH_SIZE)).catch((error: unknown) => {
      throw new StorageError(`Storage write failed: ${String(error)}`);
    });
  }
}
