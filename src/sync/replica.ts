import type { Change } from '../domain/records';
import type { OutboxItem } from './mutation';
import type { Notice } from './notice';
import type { RecordTables } from './recordTable';

/** The device's copy of one user's data. */
export interface ReplicaState {
  /** Records as the server confirmed them. */
  records: RecordTables;
  /** Null until the first pull completes, and whenever the next pull must start over. */
  cursor: string | null;
  /** Ordered by `sequence`. */
  outbox: readonly OutboxItem[];
  notices: readonly Notice[];
}

/** One step from a `ReplicaState` to the next, applied to storage and then to memory. */
export interface ReplicaChange {
  records?: Change[];
  cursor?: string | null;
  savedItems?: OutboxItem[];
  removedItemIds?: string[];
  savedNotices?: Notice[];
  removedNoticeIds?: string[];
  /** The key of a stored draft, cleared in the same atomic write as `savedItems`. */
  clearedDraftKey?: string;
}

export interface Replica {
  getState(): ReplicaState;
  /**
   * Stores the change that `buildChange` returns, then applies it in memory. Commits run one at a
   * time, so `buildChange` sees the result of every earlier one. Rejects with a `StorageError`.
   */
  commit(buildChange: (state: ReplicaState) => ReplicaChange): Promise<void>;
}
