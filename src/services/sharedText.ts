/** One use of the system share sheet. An absent part is an empty string, and parts may repeat. */
export interface SharedTextEntry {
  /** A UUID that is stable across reads. */
  id: string;
  title: string;
  text: string;
  url: string;
  /** Milliseconds since the Unix epoch. */
  sharedAt: number;
}

/** The durable queue that the share sheet appends to while the app is closed or in the background. */
export interface SharedTextService {
  /** Returns every unacknowledged entry, oldest first. */
  getEntries(): Promise<SharedTextEntry[]>;
  /** Removes an entry; idempotent. Call it only after the text is stored. */
  acknowledgeEntry(entryId: string): Promise<void>;
}
