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
      // `data` is usable without the repair, which the next load attempts again.
      await this.repairDamage(data).catch(() => undefined);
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
      // These go first: data without an owner is removed at the next launch or sign-in.
      await this.removeKeys([OWNER_KEY, CURSOR_KEY]);
      const keys = Object.keys(await this.storage.getAll());
      await this.removeKeys(keys.filter((key) => !key.startsWith(DEVICE_VALUE_PREFIX)));
    });
  }

  private async repairDamage({ obsoleteKeys, repair }: StoredData): Promise<void> {
    await this.removeKeys(obsoleteKeys);
    await this.writeReplicaChange(repair);
  }

  /** The app may be killed between any two writes. Records precede the cursor, so none is skipped. */
  private async writeReplicaChange(change: ReplicaChange): Promise<void> {
    const { records = [], cursor, savedItems = [], savedNotices = [] } = change;
    const { removedItemIds = [], removedNoticeIds = [], clearedDraftKey } = change;
    await this.setEntries(
      records.filter(({ record }) => record).map((row): Entry => [getRecordKey(row), row.record]),
    );
    await this.removeKeys(records.filter(({ record }) => !record).map(getRecordKey));
    await this.writeAtomically(
      [
        ...savedItems.map((item): Entry => [getItemKey(item.id), item]),
        ...savedNotices.map((notice): Entry => [getNoticeKey(notice.id), notice]),
        ...(cursor === undefined ? [] : [[CURSOR_KEY, cursor] satisfies Entry]),
      ],
      [
        ...(clearedDraftKey ? [clearedDraftKey] : []),
        ...removedItemIds.map(getItemKey),
        ...removedNoticeIds.map(getNoticeKey),
      ],
    );
  }

  /**
   * Text moves between drafts, items and notices, and must never be in two of them. The storage
   * cannot set and remove in one write, so `removedKeys` are set to null first.
   */
  private async writeAtomically(entries: Entry[], removedKeys: string[]): Promise<void> {
    if (entries.length === 0) {
      // A plain removal succeeds on full storage too.
      return this.removeKeys(removedKeys);
    }
    await this.setEntries([...entries, ...removedKeys.map((key): Entry => [key, null])]);
    // The change is stored. A null value reads as absent, and the next load removes it.
    await this.removeKeys(removedKeys).catch(() => undefined);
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
