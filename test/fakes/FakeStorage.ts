import type { StorageService } from '../../src/services/storage';

export class FakeStorage implements StorageService {
  readonly entries = new Map<string, string>();
  /** While true, `setMany` rejects. */
  isFull = false;

  async getAll() {
    return Object.fromEntries(this.entries);
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('FakeStorage is full');
    }
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]) {
    keys.forEach((key) => this.entries.delete(key));
  }
}
