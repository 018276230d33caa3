import type { SharedTextEntry, SharedTextService } from '../../src/services/sharedText';
import { createId } from '../../src/sync/createId';

export class FakeSharedText implements SharedTextService {
  entries: SharedTextEntry[] = [];

  addEntry(parts: Partial<SharedTextEntry>) {
    this.entries.push({
      id: createId(),
      title: '',
      text: '',
      url: '',
      sharedAt: Date.now(),
      ...parts,
    });
  }

  async getEntries() {
    return [...this.entries];
  }

  async acknowledgeEntry(entryId: string) {
    this.entries = this.entries.filter(({ id }) => id !== entryId);
  }
}
