/** Persistent key-value storage on the device. */
export interface StorageService {
  /** Returns every stored entry. */
  getAll(): Promise<Record<string, string>>;
  /** Writes `entries` atomically. `entries` holds at most `STORAGE_BATCH_SIZE` keys. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes `keys`, which holds at most `STORAGE_BATCH_SIZE` keys. */
  removeMany(keys: string[]): Promise<void>;
}

/** Stays under SQLite's limit of 999 bound parameters per statement. */
export const STORAGE_BATCH_SIZE = 400;
